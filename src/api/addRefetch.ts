import type { PagedListState } from './usePagedList';

/** Makes a pull on `list` also refresh another query of its screen. */
export function addRefetch<Item>(
  list: PagedListState<Item>,
  refetchOther: () => PromiseLike<unknown>,
): PagedListState<Item> {
  return { ...list, refetch: () => Promise.all([list.refetch(), refetchOther()]) };
}
