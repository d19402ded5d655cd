import type { ReactElement } from "react";
import { View } from "react-native";
import { ChevronLeftIcon, ChevronRightIcon } from "@/components/ui/icons";
import { RoundButton } from "@/components/ui/round-button";
import { SegmentedPicker } from "@/components/ui/segmented-picker";
import { Text } from "@/components/ui/text";
import { selectSpendingPeriod } from "@/hooks/ui-stores";
import { formatPeriodTitle } from "@/lib/domain/period-labels";
import {
  containsDate,
  GRANULARITIES,
  type Granularity,
  getPeriodRange,
  type Period,
  shiftPeriod,
} from "@/lib/domain/periods";

const GRANULARITY_LABELS = { day: "Day", month: "Month", year: "Year" };

export function PeriodSelector({ period, today }: { period: Period; today: Date }): ReactElement {
  const range = getPeriodRange(period);

  function changeGranularity(granularity: Granularity): void {
    selectSpendingPeriod({
      granularity,
      anchorDate: containsDate(range, today) ? null : period.anchorDate,
    });
  }

  return (
    <View className="gap-3 px-5 pb-3">
      <SegmentedPicker
        label="Period length"
        options={GRANULARITIES}
        getOptionLabel={(granularity) => GRANULARITY_LABELS[granularity]}
        value={period.granularity}
        onChange={changeGranularity}
      />
      <View className="flex-row items-center gap-2">
        <RoundButton
          label={`Previous ${period.granularity}`}
          icon={ChevronLeftIcon}
          onPress={() => selectSpendingPeriod(shiftPeriod(period, -1))}
        />
        <Text role="heading" aria-live="polite" variant="row" className="flex-1 text-center">
          {formatPeriodTitle(period, today)}
        </Text>
        <RoundButton
          label={`Next ${period.granularity}`}
          icon={ChevronRightIcon}
          disabled={range.end > today}
          onPress={() => selectSpendingPeriod(shiftPeriod(period, 1))}
        />
      </View>
    </View>
  );
}
