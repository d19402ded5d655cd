import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { CorruptDatabaseError, RecordNotFoundError } from "@/lib/domain/repository";
import type { AppServices } from "@/lib/services";
import { buildFailureState, STARTUP_QUERY_KEY } from "./startup";
import { dismissErrorToast, presentToast } from "./toasts";
import { ignoreError } from "./use-services";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The caller shows the error itself, so no toast appears. */
      reportsOwnError?: boolean;
      /** The error toast offers Retry, because the control that started the write is gone. */
      offersRetry?: boolean;
    };
  }
}

/** First element of the key of every query that a write can make stale. */
export const DATA_QUERY_SCOPE = "data";

function getWriteErrorMessage(error: Error): string {
  return error instanceof RecordNotFoundError
    ? "Couldn't save — it has been deleted"
    : "Couldn't save — storage may be full";
}

export function createQueryClient(services: AppServices): QueryClient {
  /** Damage can be in a page that startup never reads. It leads to the same recovery screen. */
  async function handleCorruption(error: Error): Promise<void> {
    if (!(error instanceof CorruptDatabaseError)) return;
    queryClient.setQueryData(
      STARTUP_QUERY_KEY,
      await buildFailureState(services, "database_corrupt"),
    );
  }

  const queryClient: QueryClient = new QueryClient({
    // The default network mode would pause local reads and writes in airplane mode.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: handleCorruption }),
    mutationCache: new MutationCache({
      onMutate: dismissErrorToast,
      onError(error, variables, _result, mutation) {
        if (error instanceof CorruptDatabaseError || mutation.meta?.reportsOwnError)
          return handleCorruption(error);
        const retryAction = {
          label: "Retry",
          onPress: () => mutation.execute(variables).catch(ignoreError),
        };
        presentToast({
          type: "error",
          message: getWriteErrorMessage(error),
          action: mutation.meta?.offersRetry ? retryAction : undefined,
        });
      },
      onSettled() {
        queryClient.invalidateQueries({ queryKey: [DATA_QUERY_SCOPE] });
      },
    }),
  });
  return queryClient;
}
