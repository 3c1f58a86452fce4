import { useMemo } from 'react';

import { type ListArgument, type ListItem, type ListName, pagedApi } from './pagedApi';

// Pages are refetched one after another, so a longer list restarts from its first page.
const MAXIMUM_REFETCHED_PAGES = 3;

export interface PagedListState<Item> {
  /** Undefined until the first page for the current argument is available. */
  items: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  /** False when `refetch` would drop loaded pages, and with them the scroll position. */
  canRefetchInPlace: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Pages a generated list endpoint, such as `usePagedList('listTrips', filters)`. */
export function usePagedList<Name extends ListName>(
  name: Name,
  argument: ListArgument<Name>,
  options?: { skip: boolean },
): PagedListState<ListItem<Name>> {
  const query = pagedApi.useGetPagesInfiniteQuery(
    { name, argument: argument ?? {} },
    { ...options, refetchCachedPages: false },
  );
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items as ListItem<Name>[]), [pages]);
  const canRefetchInPlace = (pages?.length ?? 0) <= MAXIMUM_REFETCHED_PAGES;
  return {
    items,
    error: query.error,
    isFetching: query.isFetching,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    canRefetchInPlace,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    refetch: async () => query.refetch({ refetchCachedPages: canRefetchInPlace }),
  };
}
