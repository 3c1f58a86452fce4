import { createSelector } from '@reduxjs/toolkit';

import type { ServiceEntryDetail, VehicleDetail } from '../../api/generated';
import type { RootState } from '../reducers';
import { applyEdit } from './applyEdit';
import { EMPTY_GARAGE, type GarageSnapshotState } from './snapshot';

export interface GarageVehicle extends VehicleDetail {
  /** The nickname, or the model when there is none. */
  name: string;
  /** In no particular order. */
  entries: ServiceEntryDetail[];
}

export function selectUserId(state: RootState): string | undefined {
  return state.session.user?.id;
}

function selectOwnSnapshot(state: RootState): GarageSnapshotState | undefined {
  return state.garageSnapshot.userId === selectUserId(state) ? state.garageSnapshot : undefined;
}

export function selectIsGarageFetched(state: RootState): boolean {
  return selectOwnSnapshot(state)?.isFetched ?? false;
}

const selectOwnEdits = createSelector(
  [(state: RootState) => state.garageOutbox.items, selectUserId],
  (items, userId) => items.filter(item => item.userId === userId),
);

export const selectPendingEdits = createSelector([selectOwnEdits], items =>
  items.filter(item => !item.refusal),
);

export const selectRefusedEdits = createSelector([selectOwnEdits], items =>
  items.filter(item => item.refusal),
);

/** The edits that a sign-out would lose, pending and refused. */
export function selectUnsyncedEditCount(state: RootState): number {
  return selectOwnEdits(state).length;
}

/** What the rider sees: the server's garage with the pending edits applied. */
export const selectGarage = createSelector(
  [(state: RootState) => selectOwnSnapshot(state)?.garage ?? EMPTY_GARAGE, selectPendingEdits],
  (garage, items) => items.map(item => item.edit).reduce(applyEdit, garage),
);

export const selectVehicles = createSelector([selectGarage], ({ vehicles, entries }) =>
  vehicles.map((vehicle): GarageVehicle => ({
    ...vehicle,
    name: vehicle.nickname || vehicle.modelName,
    entries: entries.filter(entry => entry.vehicleId === vehicle.id),
  })),
);

export function selectVehicle(state: RootState, vehicleId: string): GarageVehicle | undefined {
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}

export function selectIsEntryPending(state: RootState, entryId: string): boolean {
  return selectPendingEdits(state).some(
    ({ edit }) =>
      (edit.type === 'createEntry' && edit.entry.id === entryId) ||
      (edit.type === 'updateEntry' && edit.id === entryId),
  );
}
