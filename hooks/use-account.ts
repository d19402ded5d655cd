import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { RecordCounts } from "@/lib/domain/repository";
import { STARTUP_QUERY_KEY } from "./startup";
import { resetUiStores } from "./ui-stores";
import { type ReadState, useDataQuery } from "./use-data-query";
import { useServices } from "./use-services";

/** "deleteDatabaseFile" is for a database that cannot be opened. */
export type DeletionMethod = "deleteAccountData" | "deleteDatabaseFile";

export type AccountDeletion = { deleteAccount: () => void; isPending: boolean; isError: boolean };

export function useRecordCounts(): ReadState<RecordCounts> {
  return useDataQuery(["recordCounts"], (repository) => repository.getRecordCounts());
}

export function useDeleteAccount(method: DeletionMethod): AccountDeletion {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    meta: { reportsOwnError: true },
    mutationFn: () => repository[method](),
    async onSuccess() {
      // Startup finds no profile, so it clears the preferences and vacuums the file.
      await queryClient.refetchQueries({ queryKey: STARTUP_QUERY_KEY });
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey[0] !== STARTUP_QUERY_KEY[0],
      });
      resetUiStores();
    },
  });
  return { deleteAccount: () => mutate(), isPending, isError };
}
