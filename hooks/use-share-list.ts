import type { ListDetail } from "@/lib/domain/entities";
import { buildShareText } from "@/lib/domain/share-text";
import { presentToast } from "./toasts";
import { useServices } from "./use-services";
import { useMoneyFormat } from "./use-settings";

export function useShareList(): (detail: ListDetail) => void {
  const { shareText } = useServices();
  const money = useMoneyFormat();
  return (detail) => {
    shareText(buildShareText(detail, money)).catch(() =>
      presentToast({ type: "error", message: "Couldn't share the list — try again" }),
    );
  };
}
