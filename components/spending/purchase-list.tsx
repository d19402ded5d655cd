import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { CategoryTile } from "@/components/common/category-icons";
import { GroupedList } from "@/components/common/grouped-list";
import { LineTotal } from "@/components/common/line-total";
import { ReadBoundary } from "@/components/common/read-boundary";
import { DisplayAmount } from "@/components/ui/display-amount";
import { HeroCard } from "@/components/ui/hero-card";
import { CheckIcon, ChevronRightIcon } from "@/components/ui/icons";
import { RowText } from "@/components/ui/row-text";
import { useScrollPadding } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import { Text } from "@/components/ui/text";
import { useAppTheme, useIsCompactLayout } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { useMoneyFormat } from "@/hooks/use-settings";
import { usePurchases, useSpendingReport } from "@/hooks/use-spending";
import { useToday } from "@/hooks/use-today";
import { buildPurchaseRows } from "@/lib/domain/grouped-rows";
import { formatLineTotal, formatQuantity } from "@/lib/domain/item-labels";
import { formatPeriodTitle } from "@/lib/domain/period-labels";
import type { Period } from "@/lib/domain/periods";
import { getScopeTotals, type Purchase, type PurchaseScope } from "@/lib/domain/spending";
import { formatCount } from "@/lib/domain/text";
import { NoPurchasesMessage } from "./spending-content";

type PurchaseListProps = { period: Period; scope: PurchaseScope };

const PurchaseRow = memo(function PurchaseRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { colors } = useAppTheme();
  const money = useMoneyFormat();
  const isCompact = useIsCompactLayout();
  const subtitle = `${purchase.listName} · ${formatQuantity(purchase, money)}`;
  return (
    <Touchable
      aria-label={`Edit ${purchase.name}, ${subtitle}, ${formatLineTotal(purchase, money) ?? "no price"}`}
      onPress={() => router.navigate(`/items/${purchase.id}`)}
      feedback="highlight"
      className="min-h-[58px] flex-row items-center gap-3 py-2 pr-3 pl-4"
    >
      <CategoryTile category={purchase.category} />
      <RowText title={purchase.name} subtitle={subtitle}>
        <LineTotal item={purchase} promptsForPrice />
      </RowText>
      {!isCompact && (
        <ChevronRightIcon size={18} color={colors.mutedForeground} style={{ marginLeft: -6 }} />
      )}
    </Touchable>
  );
});

/** Reads the report that Spending shows, so the two screens cannot disagree. */
function PurchaseTotal({
  period,
  scope,
  today,
}: PurchaseListProps & { today: Date }): ReactElement {
  const { formatAmount } = useMoneyFormat();
  const { data: report, isError } = useSpendingReport(period, today);
  const totals = report && !isError ? getScopeTotals(report, scope) : null;
  return (
    <HeroCard>
      <Text variant="caption" tone="heroMuted">
        {formatPeriodTitle(period, today)}
      </Text>
      <DisplayAmount tone="hero">{totals ? formatAmount(totals.total) : "—"}</DisplayAmount>
      <Text variant="caption" tone="heroMuted">
        {totals ? formatCount(totals.purchaseCount, "purchase") : "Purchases"}
      </Text>
    </HeroCard>
  );
}

export function PurchaseList({ period, scope }: PurchaseListProps): ReactElement {
  const today = useToday();
  const scrollPadding = useScrollPadding();
  const state = usePurchases(period, scope);

  function renderPurchases(purchases: Purchase[]): ReactElement {
    if (purchases.length === 0 && scope === "unpriced") {
      return (
        <StatusPage
          icon={CheckIcon}
          title="Every purchase has a price"
          description="The total for this period is complete."
        />
      );
    }
    if (purchases.length === 0) return <NoPurchasesMessage />;
    return (
      <GroupedList
        rows={buildPurchaseRows(purchases, today)}
        renderValue={(purchase) => <PurchaseRow purchase={purchase} />}
        ListHeaderComponent={<PurchaseTotal period={period} scope={scope} today={today} />}
        contentContainerStyle={scrollPadding}
        onEndReached={state.loadNextPage}
        onEndReachedThreshold={1.5}
      />
    );
  }

  return (
    <ReadBoundary state={state} subject="your purchases">
      {renderPurchases}
    </ReadBoundary>
  );
}
