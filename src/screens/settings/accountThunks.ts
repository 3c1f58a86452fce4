import { createFileName } from '../../adapters/files';
import { getToday } from '../../lib/dates';
import { clearSession } from '../../store/sessionThunks';
import type { AppThunk } from '../../store/store';

// Both requests cover every record of the account.
const ACCOUNT_REQUEST_TIMEOUT_MS = 120_000;

/** Bypasses the query cache, which would keep a copy of the export in storage. */
export function exportAccountData(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, adapters }) => {
    const data = await apiClient.request({
      url: '/me/export',
      timeout: ACCOUNT_REQUEST_TIMEOUT_MS,
    });
    await adapters.files.exportFile({
      fileName: createFileName(`Koleya ${getToday()}`, 'json'),
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.request({ method: 'DELETE', url: '/me', timeout: ACCOUNT_REQUEST_TIMEOUT_MS });
    await dispatch(clearSession());
  };
}
