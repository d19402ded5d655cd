import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  CopyIcon,
  PencilIcon,
  TrashIcon,
} from "@/components/ui/icons";
import { MenuItem } from "@/components/ui/menu-item";
import { RowText } from "@/components/ui/row-text";
import { Sheet } from "@/components/ui/sheet";
import { useDuplicateList, useSetListStatus } from "@/hooks/use-lists";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useWriteOnce } from "@/hooks/use-write";
import type { ListSummary } from "@/lib/domain/entities";
import { formatBoughtCount } from "@/lib/domain/list-labels";
import { DeleteListDialog } from "./delete-list-dialog";
import { LIST_TYPE_DISPLAY } from "./list-types";
import { RenameListDialog } from "./rename-list-dialog";

type ListMenuProps = {
  list: ListSummary;
  onClose: () => void;
  onDeleted?: () => void;
  /** Further menu items, shown first. */
  children?: ReactNode;
};

/** The actions that Home and List Detail both offer. */
export function ListMenu({ list, onClose, onDeleted, children }: ListMenuProps): ReactElement {
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);
  const { formatAmount } = useMoneyFormat();
  const duplicateList = useWriteOnce(useDuplicateList(), onClose);
  const setListStatus = useWriteOnce(useSetListStatus(list), onClose);

  if (dialog === "rename") return <RenameListDialog list={list} onClose={onClose} />;
  if (dialog === "delete")
    return (
      <DeleteListDialog
        list={list}
        onArchive={() => setListStatus("archived")}
        onDeleted={onDeleted ?? onClose}
        onClose={onClose}
      />
    );

  return (
    <Sheet label="List actions" onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <View className="flex-row items-center gap-3 px-5 pb-3">
          <IconTile icon={LIST_TYPE_DISPLAY[list.type].icon} />
          <RowText
            title={list.name}
            subtitle={`${formatBoughtCount(list)} · ${formatAmount(list.plannedTotal)}`}
          />
        </View>
        <Divider className="mx-5 mb-1" />
        {children}
        <MenuItem icon={PencilIcon} label="Rename" onPress={() => setDialog("rename")} />
        <MenuItem icon={CopyIcon} label="Duplicate" onPress={() => duplicateList(list.id)} />
        {list.status === "archived" ? (
          <MenuItem
            icon={ArchiveRestoreIcon}
            label="Unarchive"
            onPress={() => setListStatus("active")}
          />
        ) : (
          <MenuItem icon={ArchiveIcon} label="Archive" onPress={() => setListStatus("archived")} />
        )}
        <MenuItem
          icon={TrashIcon}
          label="Delete"
          isDestructive
          onPress={() => setDialog("delete")}
        />
      </ScrollView>
    </Sheet>
  );
}
