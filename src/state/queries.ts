/**
 * Reading the database from components. Every write marks every query stale, so no screen can miss
 * a change. Only the queries of the focused screen run again at once; the others wait for focus.
 * `enabled` is a callback, so that a change of focus renders nothing by itself.
 */
import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type Query,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import type { PageRange } from '../database/queries/paging';
import type { ErrorLog } from '../platform/errorLog';
import { useAppContext, type AppContext } from './appContext';

const PAGE_SIZE = 50;
const SNAPSHOT_KEY = 'snapshot';

// The default is a timer, which delays every result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(errorLog: ErrorLog): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => errorLog.logError(error) }),
    defaultOptions: {
      // Results are dropped with their last reader, so a screen never opens on outdated data.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restarts a load that is under way too, because it may have read the database before the write. */
export function invalidateDatabaseQueries(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ predicate: isLiveQuery });
  void queryClient.invalidateQueries({ predicate: isLiveQuery });
}

/** Runs the queries that have waited for focus. Call it after each navigation. */
export function refetchStaleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) => isLiveQuery(query) && query.isStaleByTime(Infinity),
  });
}

function isLiveQuery(query: Query): boolean {
  return query.queryKey[0] !== SNAPSHOT_KEY;
}

export interface QueryState<Data> {
  /** `undefined` until the first result arrives. */
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

type Loader<Data> = (context: AppContext) => Promise<Data>;

/** `queryKey` holds every value that `load` reads. When it changes, the old data stays meanwhile. */
export function useDatabaseQuery<Data>(queryKey: QueryKey, load: Loader<Data>): QueryState<Data> {
  const context = useAppContext();
  const navigation = useNavigation();
  return useQuery({
    queryKey,
    queryFn: () => load(context),
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Loads once and ignores later writes, so that a form's values never change under the maker. */
export function useSnapshotQuery<Data>(load: Loader<Data>): UseQueryResult<Data> {
  const context = useAppContext();
  return useQuery({
    queryKey: [SNAPSHOT_KEY, useId()],
    queryFn: () => load(context),
  });
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  /** `data` belongs to the previous `queryKey`. */
  isPlaceholderData: boolean;
  loadNextPage: () => void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (context: AppContext, range: PageRange) => Promise<Item[]>,
): PagedQueryState<Item> {
  const context = useAppContext();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(context, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => query.data?.pages.flat(), [query.data]),
    isError: query.isError,
    isPlaceholderData: query.isPlaceholderData,
    refetch: query.refetch,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
