import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { EllipsisIcon, ShareIcon } from "@/components/ui/icons";
import { RoundButton } from "@/components/ui/round-button";
import { useShareList } from "@/hooks/use-share-list";
import type { Item, ListSummary } from "@/lib/domain/entities";
import { ListDetailMenu } from "./list-detail-menu";

/** The buttons in List Detail's top bar. */
export function ListDetailActions({
  list,
  items,
}: {
  list: ListSummary;
  items: Item[];
}): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const shareList = useShareList();

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <RoundButton label="Share" icon={ShareIcon} onPress={() => shareList({ list, items })} />
      <RoundButton label="List menu" icon={EllipsisIcon} onPress={openMenu} />
      {isMenuOpen && (
        <ListDetailMenu list={list} items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
