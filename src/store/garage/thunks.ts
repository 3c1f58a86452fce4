import { v4 as createUuid } from 'uuid';

import { type ApiError, toApiError } from '../../api/errors';
import type { Garage } from '../../api/generated';
import type { AppThunk } from '../store';
import { createEditRequest, type GarageEdit } from './edits';
import { editAccepted, editQueued, type QueuedEdit, refusalChanged } from './outbox';
import { type GarageVehicle, selectPendingEdits, selectUserId } from './selectors';
import { garageFetched } from './snapshot';
import { syncFailed, syncStarted, syncSucceeded } from './syncStatus';

// These say nothing about the edit: an ended sign-in, a timeout and a rate limit.
const TRANSIENT_STATUSES = [401, 408, 429];

/** Applies `edit` on this device at once. `useGarageSync` sends it. */
export function queueEdit(edit: GarageEdit, subject: string): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId) {
      dispatch(editQueued({ id: createUuid(), userId, edit, subject }));
    }
  };
}

export function queueReadingUpdate(vehicle: GarageVehicle, reading: number): AppThunk {
  // On a device whose clock is behind, the update must still replace the reading that it shows.
  const editTime = Math.max(Date.now(), Date.parse(vehicle.readingUpdatedAt) + 1);
  const changes = { reading, editedAt: new Date(editTime).toISOString() };
  return queueEdit({ type: 'updateReading', id: vehicle.id, changes }, vehicle.name);
}

function isRefusal({ status, code }: ApiError): boolean {
  // A response without an error code came from a proxy, not from the API.
  return (
    status !== null && status < 500 && !TRANSIENT_STATUSES.includes(status) && code !== 'unknown'
  );
}

function sendEdit(item: QueuedEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    try {
      await apiClient.request(createEditRequest(item.edit));
    } catch (error) {
      const refusal = toApiError(error);
      if (!isRefusal(refusal)) {
        throw error;
      }
      dispatch(refusalChanged({ id: item.id, refusal }));
      return;
    }
    // After a change of user the edit stays in the outbox. Sending it again is harmless.
    if (selectUserId(getState()) === item.userId) {
      dispatch(editAccepted(item));
    }
  };
}

/** Sends one edit, or fetches the garage when none is pending. Resolves true when up to date. */
function runSyncStep(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return true;
    }
    const [item] = selectPendingEdits(getState());
    if (item) {
      await dispatch(sendEdit(item));
      return false;
    }
    const garage = await apiClient.request<Garage>({ url: '/garage' });
    if (selectUserId(getState()) !== userId) {
      return false;
    }
    dispatch(garageFetched({ userId, garage }));
    return selectPendingEdits(getState()).length === 0;
  };
}

/**
 * Sends the signed-in user's pending edits in order, then fetches their garage. One request is in
 * flight at a time, so a fetched garage is never older than an accepted edit.
 */
export function syncGarage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().garageSync.isSyncing) {
      return;
    }
    dispatch(syncStarted());
    try {
      let isUpToDate = false;
      while (!isUpToDate) {
        isUpToDate = await dispatch(runSyncStep());
      }
      dispatch(syncSucceeded());
    } catch (error) {
      dispatch(syncFailed(toApiError(error)));
    }
  };
}
