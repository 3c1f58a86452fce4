import { api, type Me, type TokenPair } from '../api/generated';
import { signedIn, signedOut } from './session';
import type { AppThunk } from './store';

const SIGN_OUT_TIMEOUT_MS = 4_000;

export function signIn({
  user,
  accessToken,
  refreshToken,
}: TokenPair & { user: Me }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.startSession({ accessToken, refreshToken });
    dispatch(api.util.resetApiState());
    dispatch(signedIn(user));
  };
}

/** Drops the tokens and everything that the device stores for the user. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, adapters }) => {
    await apiClient.endSession();
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    adapters.clearLocation?.();
    await adapters.files.deleteAllFiles();
  };
}

/** Without a connection, the sign-in record expires by itself. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient
      .request({ method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
    await dispatch(clearSession());
  };
}
