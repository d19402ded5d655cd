/** Queries that every write invalidates. A screen that is out of view refetches when it returns. */
import {
  keepPreviousData,
  type QueryKey,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Page, PageCursor, Repository } from "@/lib/domain/repository";
import { DATA_QUERY_SCOPE } from "./query-client";
import { useServices } from "./use-services";

/** Longer than a shopping trip, so that a covered screen keeps its rows and scroll position. */
const SCREEN_CACHE_TIME_MS = 2 * 60 * 60 * 1000;

/** `data` is undefined until the first result. */
export type ReadState<T> = { data: T | undefined; isError: boolean; refetch: () => void };

export type PagedReadState<T> = ReadState<T[]> & { loadNextPage: () => void };

type DataQueryOptions = {
  /** Returns the result of the previous key while a new key loads. */
  keepsPreviousData?: boolean;
  /** How long a result stays cached once nothing shows it. */
  cacheTimeMs?: number;
};

/** Reads only these properties, so that a refetch with an equal result causes no render. */
function selectReadState<T>({ data, isError, refetch }: UseQueryResult<T>): ReadState<T> {
  return { data, isError, refetch };
}

export function useDataQuery<T>(
  key: QueryKey,
  readData: (repository: Repository) => Promise<T>,
  { keepsPreviousData = false, cacheTimeMs = SCREEN_CACHE_TIME_MS }: DataQueryOptions = {},
): ReadState<T> {
  const { repository } = useServices();
  const query = useQuery({
    queryKey: [DATA_QUERY_SCOPE, ...key],
    queryFn: () => readData(repository),
    subscribed: useIsFocused(),
    gcTime: cacheTimeMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return selectReadState(query);
}

/** Reads once per mount. A form takes its initial values from the result, so it is never cached. */
export function useSnapshotQuery<T>(
  key: QueryKey,
  readData: (repository: Repository) => Promise<T>,
): ReadState<T> {
  const { repository } = useServices();
  return selectReadState(
    useQuery({ queryKey: ["snapshot", ...key], queryFn: () => readData(repository), gcTime: 0 }),
  );
}

export function usePagedQuery<T>(
  key: QueryKey,
  readPage: (repository: Repository, cursor: PageCursor | null) => Promise<Page<T>>,
): PagedReadState<T> {
  const { repository } = useServices();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATA_QUERY_SCOPE, ...key],
    queryFn: ({ pageParam }) => readPage(repository, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    gcTime: SCREEN_CACHE_TIME_MS,
  });

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // Cancelling a refetch would keep stale pages. The first call joins it, and the second appends.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.data.pages.length === data?.pages.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  return { data: data?.pages.flatMap((page) => page.rows), isError, refetch, loadNextPage };
}
