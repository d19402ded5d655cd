import type { ReactElement } from "react";
import { Field } from "@/components/ui/field";
import { ChevronRightIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { getCurrency } from "@/lib/domain/currencies";
import { createMoneyFormat } from "@/lib/domain/money-format";

const EXAMPLE_AMOUNT = 123_450;

export function CurrencyField({
  currencyCode,
  onPress,
}: {
  currencyCode: string;
  onPress: () => void;
}): ReactElement {
  const { colors } = useAppTheme();
  const { name } = getCurrency(currencyCode);
  const example = createMoneyFormat(useServices().locale, currencyCode).formatAmount(
    EXAMPLE_AMOUNT,
  );
  return (
    <Field label="Currency">
      <Touchable
        aria-label={`Currency, ${name}, ${currencyCode}`}
        onPress={onPress}
        className="min-h-[50px] flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3.5 py-2"
      >
        <Text variant="row">{currencyCode}</Text>
        <Text tone="muted" className="flex-1">{`${name} · ${example}`}</Text>
        <ChevronRightIcon size={18} color={colors.mutedForeground} />
      </Touchable>
    </Field>
  );
}
