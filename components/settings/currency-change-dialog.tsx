import type { ReactElement } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { navigateBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/use-services";
import { useMoneyFormat, useUpdateProfile } from "@/hooks/use-settings";
import { useWriteOnce } from "@/hooks/use-write";
import { getCurrency } from "@/lib/domain/currencies";
import { createMoneyFormat } from "@/lib/domain/money-format";

const EXAMPLE_AMOUNT = 1200;

type CurrencyChangeDialogProps = { currencyCode: string; onClose: () => void };

export function CurrencyChangeDialog({
  currencyCode,
  onClose,
}: CurrencyChangeDialogProps): ReactElement {
  const updateProfile = useWriteOnce(useUpdateProfile(), navigateBack);
  const currentExample = useMoneyFormat().formatAmount(EXAMPLE_AMOUNT);
  const newExample = createMoneyFormat(useServices().locale, currencyCode).formatAmount(
    EXAMPLE_AMOUNT,
  );

  return (
    <Dialog
      title={`Change to ${getCurrency(currencyCode).name}?`}
      message={`Your amounts are not converted. Only the way they are shown changes: ${currentExample} becomes ${newExample}.`}
      onClose={onClose}
    >
      <ButtonRow>
        <Button label="Cancel" variant="outline" grow={1} onPress={onClose} />
        <Button label="Change currency" grow={3} onPress={() => updateProfile({ currencyCode })} />
      </ButtonRow>
    </Dialog>
  );
}
