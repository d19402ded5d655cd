import type { ReactElement } from "react";
import { ProgressBar, ProgressFill } from "@/components/ui/progress-bar";
import { useAppTheme } from "@/components/ui/theme-context";
import type { BudgetStatus } from "@/lib/domain/totals";

/** Hexadecimal alpha of 70%. */
const PLANNED_WARNING_ALPHA = "B3";

type BudgetBarProps = { status: BudgetStatus; surface: "card" | "hero" };

/** The planned share of the budget, with the spent share as a stronger segment inside it. */
export function BudgetBar({ status, surface }: BudgetBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { track, planned, spent, warning } = {
    card: {
      track: colors.muted,
      planned: colors.chartBar,
      spent: colors.primary,
      warning: colors.warning,
    },
    hero: {
      track: colors.heroTrack,
      planned: colors.heroBar,
      spent: colors.heroForeground,
      warning: colors.heroWarning,
    },
  }[surface];

  return (
    <ProgressBar label="Budget used" ratio={status.plannedRatio} trackColor={track}>
      <ProgressFill
        ratio={status.plannedRatio}
        color={status.isOverBudget ? warning + PLANNED_WARNING_ALPHA : planned}
      />
      <ProgressFill ratio={status.spentRatio} color={status.isOverBudget ? warning : spent} />
    </ProgressBar>
  );
}
