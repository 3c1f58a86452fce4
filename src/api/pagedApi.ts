import type { Draft, ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { ApiRequest } from './baseApi';
import { api } from './generated';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Endpoints = typeof api.endpoints;

export type ListName = {
  [Name in keyof Endpoints]: Endpoints[Name]['Types']['ResultType'] extends Page<unknown>
    ? Name
    : never;
}[keyof Endpoints];
export type ListItem<Name extends ListName> =
  Endpoints[Name]['Types']['ResultType']['items'][number];
export type ListArgument<Name extends ListName> = Endpoints[Name]['Types']['QueryArg'];

interface ListDefinition {
  query: (argument: object) => ApiRequest;
  providesTags: never[];
}

function getListDefinition(name: ListName): ListDefinition {
  let listDefinition: unknown;
  api.enhanceEndpoints({
    endpoints: { [name]: (definition: unknown) => (listDefinition = definition) },
  });
  return listDefinition as ListDefinition;
}

/** The code generator writes no infinite queries, so this one pages any generated list. */
export const pagedApi = api.injectEndpoints({
  endpoints: build => ({
    getPages: build.infiniteQuery<
      Page<unknown>,
      { name: ListName; argument: object },
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: { name, argument }, pageParam }) =>
        getListDefinition(name).query({ ...argument, cursor: pageParam ?? undefined }),
      providesTags: (_page, _error, { name }) => getListDefinition(name).providesTags,
    }),
  }),
});

type ApiState = Parameters<typeof pagedApi.util.selectCachedArgsForQuery>[0];

/** Edits every cached item of the list `name`, for an optimistic update. Returns the undo. */
export function updateListItems<Name extends ListName>(
  name: Name,
  updateItem: (item: Draft<ListItem<Name>>) => void,
): ThunkAction<() => void, ApiState, unknown, UnknownAction> {
  return (dispatch, getState) => {
    const patches = pagedApi.util
      .selectCachedArgsForQuery(getState(), 'getPages')
      .filter(queryArgument => queryArgument.name === name)
      .map(queryArgument =>
        dispatch(
          pagedApi.util.updateQueryData('getPages', queryArgument, ({ pages }) => {
            pages.flatMap(page => page.items as Draft<ListItem<Name>>[]).forEach(updateItem);
          }),
        ),
      );
    return () => patches.forEach(patch => patch.undo());
  };
}
