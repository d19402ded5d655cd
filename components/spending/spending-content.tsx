import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/ui/card";
import { GroupHeading } from "@/components/ui/group-heading";
import { ChartColumnIcon, InfoIcon, ReceiptIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/link-row";
import { useScrollPadding } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { openPurchases } from "@/hooks/navigation";
import { useSpendingStore } from "@/hooks/ui-stores";
import { formatBucketName } from "@/lib/domain/period-labels";
import type { PeriodSpending, SpendingReport } from "@/lib/domain/spending-report";
import { joinParts } from "@/lib/domain/text";
import { BarChart } from "./bar-chart";
import { CategoryTotals } from "./category-totals";
import { SpendingHeadline } from "./spending-headline";

const EMPTY_TITLE = "No purchases in this period";

export function NoPurchasesMessage(): ReactElement {
  return (
    <StatusPage
      icon={ChartColumnIcon}
      title={EMPTY_TITLE}
      description="Items you tick off a list show up here."
    />
  );
}

function UnpricedLink({ spending }: { spending: PeriodSpending }): ReactElement {
  const { colors } = useAppTheme();
  // The wording is fixed for every count, 1 included.
  const text = `${spending.unpricedItemCount} items without price`;
  return (
    <Touchable
      aria-label={`${text}, add prices`}
      onPress={() => openPurchases(spending.period, "unpriced")}
      className="-mb-3 flex-row items-center gap-2 px-0.5 py-2"
    >
      <InfoIcon size={16} color={colors.mutedForeground} />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {text}
        </Text>
        <Text variant="control" tone="link">
          Add prices
        </Text>
      </View>
    </Touchable>
  );
}

export function SpendingContent({
  report,
  today,
}: {
  report: SpendingReport;
  today: Date;
}): ReactElement {
  const scrollPadding = useScrollPadding();
  const selectedBarIndex = useSpendingStore((state) => state.selectedBarIndex);
  const selectedBar = selectedBarIndex === null ? undefined : report.bars[selectedBarIndex];
  const spending = selectedBar ?? report;
  if (report.bars.every((bar) => bar.purchaseCount === 0)) return <NoPurchasesMessage />;

  return (
    <ScrollView contentContainerStyle={scrollPadding}>
      <Card className="p-4">
        <SpendingHeadline report={report} selectedBar={selectedBar} today={today} />
        <BarChart
          key={report.period.granularity}
          report={report}
          today={today}
          selectedBarIndex={selectedBarIndex}
        />
      </Card>
      {spending.unpricedItemCount > 0 && <UnpricedLink spending={spending} />}
      {spending.purchaseCount === 0 ? (
        <Text tone="muted" className="py-10 text-center">
          {EMPTY_TITLE}
        </Text>
      ) : (
        <>
          <GroupHeading
            title={joinParts(
              ["By category", selectedBar && formatBucketName(selectedBar.period)],
              " · ",
            )}
          />
          <CategoryTotals spending={spending} />
          <Card className="mt-3">
            <LinkRow
              icon={ReceiptIcon}
              title="All purchases"
              value={String(spending.purchaseCount)}
              onPress={() => openPurchases(spending.period, "all")}
            />
          </Card>
        </>
      )}
    </ScrollView>
  );
}
