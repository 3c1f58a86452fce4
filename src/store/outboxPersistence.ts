import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createPersistoid,
  getStoredState,
  KEY_PREFIX,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import { v7 as createTimeOrderedUuid } from 'uuid';

import { persistSlice } from './persistence';

interface Outbox {
  items: { id: string }[];
}

type StoredOutbox = Outbox & NonNullable<PersistedState>;
type OutboxConfig = PersistConfig<Outbox>;

async function readRow(config: OutboxConfig, rowKey: string): Promise<StoredOutbox | undefined> {
  try {
    const state = await getStoredState({ ...config, keyPrefix: '', key: rowKey });
    return state as StoredOutbox | undefined;
  } catch (error) {
    console.warn(`Reading storage key ${rowKey} failed; it is kept for the next launch`, error);
    return undefined;
  }
}

/** Resolves false when the write failed. */
async function writeRow(config: OutboxConfig, outbox: StoredOutbox): Promise<boolean> {
  let isWritten = true;
  const writer = createPersistoid({ ...config, writeFailHandler: () => (isWritten = false) });
  writer.update(outbox);
  await writer.flush();
  return isWritten;
}

/** Moves the items of every readable earlier row into this launch's row. */
async function mergeEarlierRows(name: string, config: OutboxConfig): Promise<PersistedState> {
  const rowKeys = (await AsyncStorage.getAllKeys())
    .filter(key => key.startsWith(`${KEY_PREFIX}${name}:`))
    .sort();
  const rows = await Promise.all(rowKeys.map(rowKey => readRow(config, rowKey)));
  const readableRows = rows.filter(row => row !== undefined);
  if (!readableRows[0]) {
    return undefined;
  }
  // A launch that ended between the write and the removal below leaves an item in two rows.
  const itemsById = new Map(readableRows.flatMap(row => row.items).map(item => [item.id, item]));
  const outbox = { items: [...itemsById.values()], _persist: readableRows[0]._persist };
  if (await writeRow(config, outbox)) {
    await AsyncStorage.removeMany(rowKeys.filter((_, index) => rows[index])).catch(error =>
      console.warn(`Removing the earlier rows of ${name} failed`, error),
    );
  }
  return outbox;
}

/**
 * Like `persistSlice`, for items that exist nowhere else. redux-persist overwrites a row whose read
 * failed, so each launch writes to a new row and removes only the earlier rows that it has read.
 * `migrate` gets the version of the oldest row, so it must accept items of a newer shape too.
 */
export function persistOutbox<State extends Outbox>(
  name: string,
  reducer: Reducer<State>,
  options?: Pick<PersistConfig<State>, 'version' | 'migrate'>,
): Reducer<State> {
  return persistSlice(`${name}:${createTimeOrderedUuid()}`, reducer, {
    ...options,
    getStoredState: ({ key, storage }) => mergeEarlierRows(name, { key, storage }),
  });
}
