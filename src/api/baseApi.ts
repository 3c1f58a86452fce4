import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import type { ApiClient } from './ApiClient';
import { type ApiError, toApiError } from './errors';

export const CACHE_STORAGE_KEY = 'cache';
const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

/**
 * The options of a query that is current on every screen. As defaults of the API, they would make
 * RTK Query delete the responses of closed screens, which offline reading needs.
 */
export const REFETCH_ON_RESUME = { refetchOnFocus: true, refetchOnReconnect: true };

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.request({ ...request, data: body, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** A screen shows cached data at once and revalidates it. `generated.ts` adds the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo(action) {
    const { type, key, payload } = action as { type: string; key?: string; payload?: object };
    if (type === REHYDRATE && key === CACHE_STORAGE_KEY && payload) {
      return { mutations: {}, provided: { tags: {}, keys: {} }, ...payload } as never;
    }
  },
  endpoints: () => ({}),
});
