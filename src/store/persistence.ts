import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

/**
 * Stores a slice in its own storage row, so that a failed read of one loses no other.
 * When the slice's shape changes, pass a higher `version` and a `migrate` function.
 */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  return persistReducer(
    {
      key,
      version: 1,
      storage: AsyncStorage,
      // After a timeout redux-persist would overwrite the row with the initial state.
      timeout: 0,
      writeFailHandler: error => console.error(`Writing storage key ${key} failed`, error),
      ...options,
    },
    reducer,
  ) as unknown as Reducer<State>;
}
