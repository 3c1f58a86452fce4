import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Adapters } from '../adapters/adapters';
import { ApiClient } from '../api/ApiClient';
import { api } from '../api/generated';
import { SocketConnection } from '../api/SocketConnection';
import type { AppConfig } from '../config';
import { createRootReducer, type RootState } from './reducers';
import { sessionExpired } from './session';

interface ThunkDependencies {
  apiClient: ApiClient;
  adapters: Adapters;
  config: AppConfig;
  socket: SocketConnection;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters, config: AppConfig): AppStore {
  const apiClient = new ApiClient(config.apiUrl, adapters.tokenStorage, () => {
    store.dispatch(sessionExpired());
    store.dispatch(api.util.resetApiState());
  });
  const socket = new SocketConnection(config.apiUrl, apiClient, adapters.createSocket);
  const dependencies: ThunkDependencies = { apiClient, adapters, config, socket };
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
