import type { PagedListState } from './usePagedList';

interface ListSource {
  error?: unknown;
  isFetching?: boolean;
  refetch?: () => unknown;
}

/** Presents a list that is loaded whole as the single page of a `PagedList`. */
export function createListState<Item>(
  items: Item[] | undefined,
  { error, isFetching = false, refetch }: ListSource = {},
): PagedListState<Item> {
  return {
    items,
    error,
    isFetching,
    isLoadingMore: false,
    hasMore: false,
    canRefetchInPlace: true,
    loadMore: () => undefined,
    refetch: async () => refetch?.(),
  };
}
