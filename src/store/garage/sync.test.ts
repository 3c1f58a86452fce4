import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore } from 'redux-persist';

import { buildEntry, buildGarage } from '../../../test/builders/garage';
import { buildMe } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { dropConnection, FakeServer, refuseWith } from '../../../test/FakeServer';
import { signedOut } from '../session';
import { signIn } from '../sessionThunks';
import { createAppStore } from '../store';
import { selectGarage, selectRefusedEdits, selectUnsyncedEditCount } from './selectors';
import { queueEdit, syncGarage } from './thunks';

const ENTRIES = 'POST /garage/entries';
const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;
const readItem = AsyncStorage.getItem;

let server;
let savedEntries;

function saveEntry({ body }) {
  savedEntries.set(body.id, body);
}

function signInAs(store, userId) {
  const user = buildMe({ id: userId });
  return store.dispatch(signIn({ user, accessToken: `token-${userId}`, refreshToken: 'refresh' }));
}

/** Starts the app on the storage that earlier launches of the test left. */
async function launchStore() {
  await jest.advanceTimersByTimeAsync(100);
  const store = createAppStore(createFakeAdapters(), { apiUrl: 'https://koleya.test' });
  await new Promise(resolve => persistStore(store, null, resolve));
  await signInAs(store, 'ivan');
  return store;
}

function queueEntries(store, ...ids) {
  for (const id of ids) {
    store.dispatch(queueEdit({ type: 'createEntry', entry: buildEntry({ id }) }, 'Moose'));
  }
}

function listEntryIds(store) {
  return selectGarage(store.getState()).entries.map(entry => entry.id);
}

function refuseReads(isRefused) {
  AsyncStorage.getItem = async key => {
    const row = await readItem(key);
    return isRefused(key, row) ? Promise.reject(new Error('Row too big')) : row;
  };
}

async function expireSignIn(store) {
  server.routes[ENTRIES] = refuseWith(401, 'unauthorized');
  await store.dispatch(syncGarage());
  server.routes[ENTRIES] = saveEntry;
}

beforeEach(() => {
  savedEntries = new Map();
  server = new FakeServer({
    'GET /garage': () => buildGarage({ entries: [...savedEntries.values()] }),
    'POST /auth/refresh': refuseWith(401, 'unauthorized'),
    [ENTRIES]: saveEntry,
  });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  AsyncStorage.getItem = readItem;
  jest.mocked(console.warn).mockRestore();
});

test('an entry whose response is lost is saved once', async () => {
  const store = await launchStore();
  queueEntries(store, 'first');
  server.routes[ENTRIES] = request => {
    saveEntry(request);
    dropConnection();
  };
  await store.dispatch(syncGarage());
  server.routes[ENTRIES] = saveEntry;
  await store.dispatch(syncGarage());
  expect([listEntryIds(store), selectUnsyncedEditCount(store.getState())]).toEqual([['first'], 0]);
});

test('a restart in mid-sync sends the remaining edits in order', async () => {
  const store = await launchStore();
  queueEntries(store, 'first', 'second');
  server.routes[ENTRIES] = () => new Promise(() => {});
  void store.dispatch(syncGarage());
  const restartedStore = await launchStore();
  server.routes[ENTRIES] = saveEntry;
  await restartedStore.dispatch(syncGarage());
  expect([...savedEntries.keys()]).toEqual(['first', 'second']);
});

test('an accepted edit stays visible when the garage cannot be fetched', async () => {
  const store = await launchStore();
  queueEntries(store, 'first');
  server.routes['GET /garage'] = dropConnection;
  await store.dispatch(syncGarage());
  expect(listEntryIds(store)).toEqual(['first']);
});

test('an edit made during a fetch is sent by the same sync', async () => {
  const store = await launchStore();
  const sync = store.dispatch(syncGarage());
  queueEntries(store, 'first');
  await sync;
  expect([...savedEntries.keys()]).toEqual(['first']);
});

test('a refused edit does not hold up the next one', async () => {
  const store = await launchStore();
  queueEntries(store, 'orphan', 'valid');
  server.routes[ENTRIES] = request =>
    request.body.id === 'orphan' ? refuseWith(404, 'not_found')() : saveEntry(request);
  await store.dispatch(syncGarage());
  expect(listEntryIds(store)).toEqual(['valid']);
  expect(selectRefusedEdits(store.getState())).toMatchObject([
    { edit: { entry: { id: 'orphan' } } },
  ]);
});

test.each([
  [500, 'internal_error'],
  [429, 'rate_limited'],
  [404, undefined],
])('an edit stays pending after status %d with code %s', async (status, code) => {
  const store = await launchStore();
  queueEntries(store, 'first');
  server.routes[ENTRIES] = refuseWith(status, code);
  await store.dispatch(syncGarage());
  expect(listEntryIds(store)).toEqual(['first']);
});

test('an oversized cache row loses neither the garage nor its queued entries', async () => {
  const store = await launchStore();
  await store.dispatch(syncGarage());
  queueEntries(store, 'first', 'second');
  await jest.advanceTimersByTimeAsync(5_000);
  await AsyncStorage.setItem('persist:cache', JSON.stringify('x'.repeat(3 * 1024 * 1024)));
  refuseReads((_, row) => row?.length > ANDROID_ROW_LIMIT);
  const restartedStore = await launchStore();
  expect(selectGarage(restartedStore.getState())).toMatchObject({
    vehicles: [{ id: 'moose' }],
    entries: [{ id: 'first' }, { id: 'second' }],
  });
});

test('edits from before and during a launch that cannot read the outbox both survive', async () => {
  queueEntries(await launchStore(), 'first');
  refuseReads(key => key.includes('garageOutbox'));
  queueEntries(await launchStore(), 'second');
  refuseReads(() => false);
  expect(listEntryIds(await launchStore())).toEqual(['first', 'second']);
});

test('repeated launches leave one outbox row', async () => {
  queueEntries(await launchStore(), 'first');
  await launchStore();
  await launchStore();
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter(key => key.includes('garageOutbox'))).toHaveLength(1);
});

test("another user neither sees nor sends an expired user's edits", async () => {
  const store = await launchStore();
  queueEntries(store, 'first');
  await expireSignIn(store);
  await signInAs(store, 'olga');
  await store.dispatch(syncGarage());
  expect([listEntryIds(store), savedEntries.size]).toEqual([[], 0]);
});

test("an expired user's edits sync on their return, even after another user signed out", async () => {
  const store = await launchStore();
  queueEntries(store, 'first');
  await expireSignIn(store);
  await signInAs(store, 'olga');
  store.dispatch(signedOut());
  await signInAs(store, 'ivan');
  await store.dispatch(syncGarage());
  expect([...savedEntries.keys()]).toEqual(['first']);
});

test("a garage that arrives after a change of user is not shown as the new user's", async () => {
  const store = await launchStore();
  server.routes['GET /garage'] = async ({ accessToken }) => {
    await signInAs(store, 'olga');
    return accessToken === 'token-ivan' ? buildGarage() : dropConnection();
  };
  await store.dispatch(syncGarage());
  expect(selectGarage(store.getState()).vehicles).toEqual([]);
});

test('sign-out clears the garage and the outbox', async () => {
  const store = await launchStore();
  await store.dispatch(syncGarage());
  queueEntries(store, 'first');
  store.dispatch(signedOut());
  expect(selectGarage((await launchStore()).getState())).toMatchObject({
    vehicles: [],
    entries: [],
  });
});
