import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { PurchaseDatePicker } from "@/components/items/purchase-date-picker";
import { Divider } from "@/components/ui/card";
import {
  ArrowDownAZIcon,
  CalendarIcon,
  RepeatIcon,
  SlidersHorizontalIcon,
  SunIcon,
} from "@/components/ui/icons";
import { MenuItem } from "@/components/ui/menu-item";
import { navigateBack } from "@/hooks/navigation";
import { useSetBoughtDate } from "@/hooks/use-items";
import { useShopAgain } from "@/hooks/use-lists";
import { useSettings, useUpdateProfile } from "@/hooks/use-settings";
import { useWriteOnce } from "@/hooks/use-write";
import type { Item, ListSummary } from "@/lib/domain/entities";
import { ListMenu } from "./list-menu";

type ListDetailMenuProps = { list: ListSummary; items: Item[]; onClose: () => void };

export function ListDetailMenu({ list, items, onClose }: ListDetailMenuProps): ReactElement | null {
  const [step, setStep] = useState<"menu" | "pickingDate" | "savingDate">("menu");
  const { sortByCategory, keepScreenOn } = useSettings();
  const updateProfile = useUpdateProfile();
  const shopAgain = useShopAgain(list.id);
  const setBoughtDate = useWriteOnce(useSetBoughtDate(list.id), onClose);
  const boughtItems = items.filter((item) => item.bought);
  const [pickedBoughtAt, setPickedBoughtAt] = useState<string | null>(null);
  const shownBoughtAt = pickedBoughtAt ?? boughtItems[0]?.boughtAt ?? null;

  function openListForm(): void {
    onClose();
    router.navigate(`/lists/${list.id}/edit`);
  }

  // After a failed write the menu returns, and the picker reopens on the picked date.
  async function handleDatePick(boughtAt: string): Promise<void> {
    setPickedBoughtAt(boughtAt);
    setStep("savingDate");
    await setBoughtDate({ boughtItems, boughtAt });
    setStep("menu");
  }

  // Android's picker would open its dialog again if it stayed mounted during the write.
  if (step === "savingDate") return null;
  if (step === "pickingDate" && shownBoughtAt)
    return (
      <PurchaseDatePicker boughtAt={shownBoughtAt} onPick={handleDatePick} onClose={onClose} />
    );

  return (
    <ListMenu list={list} onClose={onClose} onDeleted={navigateBack}>
      <MenuItem
        icon={ArrowDownAZIcon}
        label="Sort by category"
        isOn={sortByCategory}
        onPress={() => updateProfile({ sortByCategory: !sortByCategory })}
      />
      <MenuItem
        icon={SunIcon}
        label="Keep screen on"
        isOn={keepScreenOn}
        onPress={() => updateProfile({ keepScreenOn: !keepScreenOn })}
      />
      <Divider className="mx-5 my-1" />
      {items.length > 0 && <MenuItem icon={RepeatIcon} label="Shop again" onPress={shopAgain} />}
      {shownBoughtAt !== null && (
        <MenuItem
          icon={CalendarIcon}
          label="Set purchase date"
          onPress={() => setStep("pickingDate")}
        />
      )}
      <MenuItem icon={SlidersHorizontalIcon} label="Edit list" onPress={openListForm} />
    </ListMenu>
  );
}
