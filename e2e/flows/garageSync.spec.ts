import { randomUUID } from 'node:crypto';

import { configureStore } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { NETWORK_ERROR } from '../../src/api/errors';
import { garageOutboxSlice } from '../../src/store/garage/outbox';
import {
  selectGarage,
  selectUnsyncedEditCount,
  selectVehicles,
} from '../../src/store/garage/selectors';
import { garageSnapshotSlice } from '../../src/store/garage/snapshot';
import { garageSyncSlice } from '../../src/store/garage/syncStatus';
import { queueEdit, queueReadingUpdate, syncGarage } from '../../src/store/garage/thunks';
import { expect, test } from '../support/fixtures';
import { createVehicle } from '../support/garage';
import { createRider } from '../support/riders';

// These tests run the app's sync code against the real server, without a browser.

/** Each request takes the next of `outcomes`, and is delivered once none is left. */
function createDevice(rider, outcomes = []) {
  const remainingOutcomes = [...outcomes];
  async function request(config) {
    const outcome = remainingOutcomes.shift() ?? 'delivered';
    const response = outcome === 'requestLost' ? null : await rider.api.request(config);
    return outcome === 'delivered' ? response : Promise.reject(NETWORK_ERROR);
  }
  return configureStore({
    reducer: {
      session: () => rider,
      garageOutbox: garageOutboxSlice.reducer,
      garageSnapshot: garageSnapshotSlice.reducer,
      garageSync: garageSyncSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient: { request } } },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
}

/** Drops what the rider cannot see: edit times, and the rows of their deleted checklist items. */
function getVisibleState({ vehicles, entries, checklistItems }) {
  return {
    vehicles: vehicles.map(vehicle => ({ ...vehicle, readingUpdatedAt: null })),
    entries,
    checklistItems: checklistItems.filter(item => !(item.isDeleted && item.label)),
  };
}

const VEHICLE_FIELDS = {
  type: 'atv',
  modelId: null,
  modelName: 'Homemade',
  nickname: '',
  year: null,
  meter: 'km',
  readingUpdatedAt: '2024-01-01T00:00:00Z',
};
const ENTRY_FIELDS = { date: '2024-06-10', cost: 0, note: '', jobCodes: ['oil'] };
const STARTER_ITEM_ID = randomUUID();

// Each returns a falsy value when the garage has no record to edit.
const EDIT_BUILDERS = [
  ({ value }) => ({
    type: 'createVehicle',
    vehicle: { ...VEHICLE_FIELDS, id: randomUUID(), reading: value },
  }),
  ({ vehicle, value }) =>
    vehicle && { type: 'updateVehicle', id: vehicle.id, changes: { nickname: `No. ${value}` } },
  ({ vehicle, value }) =>
    vehicle && {
      type: 'updateVehicle',
      id: vehicle.id,
      changes: { intervals: { [value % 2 ? 'oil' : 'gearbox']: value % 3 ? value : null } },
    },
  ({ vehicle }) =>
    vehicle?.entries.length === 0 && {
      type: 'updateVehicle',
      id: vehicle.id,
      changes: { meter: vehicle.meter === 'km' ? 'hours' : 'km' },
    },
  ({ vehicle, value }) =>
    vehicle && {
      type: 'updateReading',
      id: vehicle.id,
      changes: { reading: value, editedAt: `2024-02-0${(value % 9) + 1}T00:00:00Z` },
    },
  ({ vehicle, value }) => vehicle && value % 3 === 0 && { type: 'deleteVehicle', id: vehicle.id },
  ({ vehicle, value }) =>
    vehicle && {
      type: 'createEntry',
      entry: { ...ENTRY_FIELDS, id: randomUUID(), vehicleId: vehicle.id, reading: value / 10 },
    },
  ({ entry, value }) => entry && { type: 'updateEntry', id: entry.id, changes: { cost: value } },
  ({ entry }) => entry && { type: 'deleteEntry', id: entry.id },
  ({ value }) => ({ type: 'saveChecklistItem', id: randomUUID(), changes: { label: `${value}` } }),
  ({ item }) => ({ type: 'saveChecklistItem', id: item.id, changes: { checked: !item.checked } }),
  ({ item }) => ({ type: 'deleteChecklistItem', id: item.id }),
  () => ({ type: 'resetChecklist' }),
];

function buildEdit(state, { builderIndex, value }) {
  const pickItem = items => items[value % items.length];
  const { entries, checklistItems } = selectGarage(state);
  return EDIT_BUILDERS[builderIndex]({
    value,
    vehicle: pickItem(selectVehicles(state)),
    entry: pickItem(entries),
    item: pickItem([{ id: STARTER_ITEM_ID }, ...checklistItems.filter(item => !item.isDeleted)]),
  });
}

const step = fc.record({
  builderIndex: fc.noBias(fc.nat(EDIT_BUILDERS.length - 1)),
  value: fc.noBias(fc.nat(5000)),
  isFollowedBySync: fc.boolean(),
});
const outcome = fc.constantFrom('delivered', 'responseLost', 'requestLost');

test('any edits with lost requests and responses end as the rider made them, on both sides', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    fc.array(outcome, { maxLength: 40, size: 'max' }),
    async (steps, outcomes) => {
      const rider = await createRider();
      const device = createDevice(rider, outcomes);
      const neverSyncedDevice = createDevice(rider);
      for (const currentStep of [{ builderIndex: 0, value: 0 }, ...steps]) {
        const edit = buildEdit(device.getState(), currentStep);
        if (edit) {
          device.dispatch(queueEdit(edit, ''));
          neverSyncedDevice.dispatch(queueEdit(edit, ''));
        }
        if (currentStep.isFollowedBySync) {
          await device.dispatch(syncGarage());
        }
      }
      for (let attempt = 0; attempt <= outcomes.length; attempt += 1) {
        await device.dispatch(syncGarage());
        if (!device.getState().garageSync.error) {
          break;
        }
      }

      const expected = getVisibleState(selectGarage(neverSyncedDevice.getState()));
      expect(getVisibleState(await rider.api.get('/garage'))).toEqual(expected);
      expect(getVisibleState(selectGarage(device.getState()))).toEqual(expected);
      expect(selectUnsyncedEditCount(device.getState())).toBe(0);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});

test('two devices that edit one vehicle offline end with both changes', async () => {
  const rider = await createRider();
  const { id } = await createVehicle(rider);
  const devices = [createDevice(rider), createDevice(rider)];
  const [phone, tablet] = devices;
  await Promise.all(devices.map(device => device.dispatch(syncGarage())));

  phone.dispatch(queueEdit({ type: 'updateVehicle', id, changes: { nickname: 'Elk' } }, ''));
  tablet.dispatch(queueReadingUpdate(selectVehicles(tablet.getState())[0], 120));
  for (const device of [tablet, phone, tablet]) {
    await device.dispatch(syncGarage());
  }

  for (const device of devices) {
    expect(selectVehicles(device.getState())).toMatchObject([{ nickname: 'Elk', reading: 120 }]);
  }
});
