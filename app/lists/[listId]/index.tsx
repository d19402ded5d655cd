import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { ListDetailActions } from "@/components/lists/list-detail-actions";
import { ListDetailContent } from "@/components/lists/list-detail-content";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useKeepScreenOn } from "@/hooks/use-keep-screen-on";
import { useListDetail } from "@/hooks/use-lists";

export default function ListDetailRoute(): ReactElement {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const state = useListDetail(listId);
  useKeepScreenOn();
  return (
    <Screen
      title={state.data?.list.name ?? "List"}
      onBack={navigateBack}
      actions={state.data && !state.isError && <ListDetailActions {...state.data} />}
    >
      <ReadBoundary state={state} subject="this list">
        {(detail) => <ListDetailContent {...detail} />}
      </ReadBoundary>
    </Screen>
  );
}
