import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { RootState } from './reducers';
import type { AppStore } from './store';

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}

/** True while the app is online and in the foreground. */
export function selectIsActive(state: RootState): boolean {
  return state.api.config.online && state.api.config.focused;
}

/** Reports connectivity and foreground changes to RTK Query. Returns the unsubscribe function. */
export function watchConnectivity(store: AppStore, apiUrl: string): () => void {
  // The default probe asks a Google host, which can be blocked where the API is reachable.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  return setupListeners(
    store.dispatch,
    (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      const unsubscribeNetInfo = NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          const isOnline = isConnected !== false && isInternetReachable !== false;
          if (isOnline !== selectIsOnline(store.getState())) {
            dispatch(isOnline ? onOnline() : onOffline());
          }
        },
      );
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          // iOS delivers no network events in the background.
          void NetInfo.refresh();
        }
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
      });
      return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
      };
    },
  );
}
