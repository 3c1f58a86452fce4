import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { CACHE_STORAGE_KEY } from '../api/baseApi';
import { isAccessError } from '../api/errors';
import { api } from '../api/generated';
import { persistSlice } from './persistence';

// Android cannot read a row above 2 MB, and a Cyrillic character takes two bytes.
const MAXIMUM_CACHE_CHARACTERS = 700_000;
// A verification result holds tokens, which belong in the keychain only.
// The markers of the whole place directory would displace every other response.
// A roster holds phone numbers, which only a saved trip keeps, and only until it is completed.
const UNPERSISTED_ENDPOINTS = ['getTripRoster', 'listPlaceMarkers', 'getVerification'];

interface CacheEntry {
  endpointName: string;
  originalArgs: unknown;
  fulfilledTimeStamp?: number;
  data?: unknown;
  error?: unknown;
}

type CacheEntries = Record<string, CacheEntry>;

function isPersistable(entry: CacheEntry): boolean {
  return (
    entry.data !== undefined &&
    !isAccessError(entry.error) &&
    !UNPERSISTED_ENDPOINTS.includes(entry.endpointName)
  );
}

function getPriority(entry: CacheEntry): number {
  // Every screen needs the region names.
  return entry.endpointName === 'listRegions' ? Infinity : (entry.fulfilledTimeStamp ?? 0);
}

function keepFirstPage({ endpointName, data }: CacheEntry): unknown {
  if (endpointName !== 'getPages') {
    return data;
  }
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Selects the most recent responses that fit the size limit. */
function selectPersistedEntries(entries: CacheEntries): CacheEntries {
  const candidates = Object.entries(entries)
    .filter(([, entry]) => isPersistable(entry))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));
  const persistedEntries: CacheEntries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidates) {
    const persistedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: keepFirstPage(entry),
    };
    const entryLength = cacheKey.length + JSON.stringify(persistedEntry).length;
    if (characterCount + entryLength <= MAXIMUM_CACHE_CHARACTERS) {
      persistedEntries[cacheKey] = persistedEntry;
      characterCount += entryLength;
    }
  }
  return persistedEntries;
}

export function createCacheReducer(): typeof api.reducer {
  return persistSlice(CACHE_STORAGE_KEY, api.reducer, {
    whitelist: ['queries'],
    transforms: [createTransform(selectPersistedEntries, null, { whitelist: ['queries'] })],
    // RTK Query merges the stored entries itself, through extractRehydrationInfo.
    stateReconciler: false,
    throttle: 500,
  });
}
