import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { PeriodSelector } from "@/components/spending/period-selector";
import { SpendingContent } from "@/components/spending/spending-content";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useSelectedPeriod, useSpendingReport } from "@/hooks/use-spending";
import { useToday } from "@/hooks/use-today";

export default function SpendingRoute(): ReactElement {
  const today = useToday();
  const period = useSelectedPeriod(today);
  return (
    <Screen title="Spending" onBack={navigateBack}>
      <PeriodSelector period={period} today={today} />
      <ReadBoundary state={useSpendingReport(period, today)} subject="your spending">
        {(report) => <SpendingContent report={report} today={today} />}
      </ReadBoundary>
    </Screen>
  );
}
