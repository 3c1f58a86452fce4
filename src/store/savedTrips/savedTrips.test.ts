import { configureStore } from '@reduxjs/toolkit';

import { buildChat, buildMessage } from '../../../test/builders/chats';
import { buildTrack } from '../../../test/builders/tracks';
import { buildTrip } from '../../../test/builders/trips';
import { buildMe, buildPage } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { NETWORK_ERROR } from '../../api/errors';
import { sessionExpired, sessionSlice, signedIn, signedOut } from '../session';
import { loadSavedTrips, readSavedGpx } from './files';
import { refreshSavedThread, refreshSavedTrips } from './refresh';
import { isFullySaved, savedTripsSlice, selectSavedTrip } from './slice';

const TRIP = buildTrip({ isJoined: true, canOpenChat: true, trackId: 'track-1' });
const FORECAST = { days: [{ date: TRIP.startDate, tempMin: -12, tempMax: -6, summary: 'snow' }] };
const ROSTER = { participants: [{ phone: '+79000000005' }] };
const NOT_FOUND = { status: 404, code: 'not_found' };

const failWith = error => () => Promise.reject(error);

function createDevice(overrides = {}) {
  const routes = {
    '/trips/trip-1': TRIP,
    '/trips/trip-1/forecast': FORECAST,
    '/trips/trip-1/roster': ROSTER,
    '/trips/trip-1/track': buildTrack({ fileUrl: '/trips/trip-1/track/file' }),
    '/trips/trip-1/track/file': '<gpx/>',
    '/chats/trip-1': buildChat(),
    '/chats/trip-1/messages': buildPage([buildMessage(1)]),
    ...overrides,
  };
  const request = jest.fn(async ({ url }) =>
    typeof routes[url] === 'function' ? routes[url]() : routes[url],
  );
  const adapters = createFakeAdapters();
  const { dispatch, getState } = configureStore({
    reducer: { session: sessionSlice.reducer, savedTrips: savedTripsSlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: { apiClient: { request }, adapters } } }),
  });
  dispatch(signedIn(buildMe()));
  return {
    routes,
    request,
    dispatch,
    refresh: (page = buildPage([TRIP])) => dispatch(refreshSavedTrips(page)),
    getSavedTrip: () => selectSavedTrip(getState(), TRIP.id),
    readContent: () => adapters.files.readText('trip-trip-1.json').catch(() => null),
    readGpx: () => dispatch(readSavedGpx(TRIP.id)).catch(() => null),
  };
}

async function createDeviceWithTrip(overrides?) {
  const device = createDevice(overrides);
  await device.refresh();
  return device;
}

test('refresh saves every part of a joined trip', async () => {
  const device = await createDeviceWithTrip();
  expect([isFullySaved(device.getSavedTrip()), await device.readGpx()]).toEqual([true, '<gpx/>']);
});

test('refresh skips a waitlisted trip', async () => {
  const device = createDevice();
  await device.refresh(buildPage([buildTrip({ isWaitlisted: true })]));
  expect(device.request).not.toHaveBeenCalled();
});

test('refresh saves a trip from a later page', async () => {
  const device = createDevice({ '/trips/mine': buildPage([TRIP]) });
  await device.refresh({ items: [], nextCursor: 'cursor' });
  expect(device.getSavedTrip()).toBeDefined();
});

test('refresh downloads the GPX file once', async () => {
  const device = await createDeviceWithTrip();
  await device.refresh();
  expect(device.request.mock.calls.filter(([{ url }]) => url.endsWith('/file'))).toHaveLength(1);
});

test('refresh keeps the card when the GPX download fails', async () => {
  const device = createDevice({ '/trips/trip-1/track/file': failWith(NETWORK_ERROR) });
  await expect(device.refresh()).rejects.toBe(NETWORK_ERROR);
  expect(isFullySaved(device.getSavedTrip())).toBe(false);
});

test('refresh deletes the GPX file of a detached track', async () => {
  const device = await createDeviceWithTrip();
  device.routes['/trips/trip-1'] = { ...TRIP, trackId: null };
  await device.refresh();
  expect(await device.readGpx()).toBeNull();
});

test.each([
  ['fails', failWith(NETWORK_ERROR)],
  ['has no days', { days: [] }],
])('refresh keeps the last forecast when the next one %s', async (_, response) => {
  const device = await createDeviceWithTrip();
  const { forecast } = device.getSavedTrip();
  device.routes['/trips/trip-1/forecast'] = response;
  await device.refresh();
  expect(device.getSavedTrip().forecast).toEqual(forecast);
});

test('refresh keeps the trip when its request fails', async () => {
  const device = await createDeviceWithTrip();
  device.routes['/trips/trip-1'] = failWith(NETWORK_ERROR);
  await expect(device.refresh(buildPage([]))).rejects.toBe(NETWORK_ERROR);
  expect(device.getSavedTrip()).toBeDefined();
});

test.each([
  ['the trip is hidden', failWith(NOT_FOUND)],
  ['the rider has left', buildTrip()],
  ['the trip has ended', { ...TRIP, hasEnded: true }],
])('refresh deletes the files when %s', async (_, response) => {
  const device = await createDeviceWithTrip();
  device.routes['/trips/trip-1'] = response;
  await device.refresh(buildPage([]));
  expect([await device.readContent(), await device.readGpx()]).toEqual([null, null]);
});

test('refresh drops phone numbers of a completed trip even if the roster request fails', async () => {
  const device = await createDeviceWithTrip({ '/trips/trip-1': { ...TRIP, isGuide: true } });
  expect(await device.readContent()).toContain('+79000000005');
  device.routes['/trips/trip-1'] = { ...TRIP, isGuide: true, status: 'completed' };
  device.routes['/trips/trip-1/roster'] = failWith(NETWORK_ERROR);
  await device.refresh(buildPage([]));
  expect(await device.readContent()).not.toContain('+79000000005');
});

test('refresh writes nothing after a sign-out during its requests', async () => {
  const device = createDevice();
  device.routes['/chats/trip-1'] = () => device.dispatch(signedOut());
  await device.refresh();
  expect([await device.readContent(), await device.readGpx()]).toEqual([null, null]);
});

test('refreshSavedThread stores a new message', async () => {
  const device = await createDeviceWithTrip();
  device.routes['/chats/trip-1/messages'] = buildPage([buildMessage(2), buildMessage(1)]);
  await device.dispatch(refreshSavedThread(TRIP.id));
  expect(await device.readContent()).toContain('Text 2');
});

describe('loadSavedTrips after an expired sign-in', () => {
  async function signInAgain(user) {
    const device = await createDeviceWithTrip();
    device.dispatch(sessionExpired());
    device.dispatch(signedIn(user));
    await device.dispatch(loadSavedTrips());
    return device;
  }

  test('restores the trips of the same user', async () => {
    expect((await signInAgain(buildMe())).getSavedTrip().trip.data).toEqual(TRIP);
  });

  test('deletes the trips of another user', async () => {
    const device = await signInAgain(buildMe({ id: 'other-user' }));
    expect([device.getSavedTrip(), await device.readContent()]).toEqual([undefined, null]);
  });
});
