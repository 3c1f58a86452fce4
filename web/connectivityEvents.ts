import NetInfo from '@react-native-community/netinfo';

/** In Chromium NetInfo listens to `navigator.connection` only, and can miss going offline. */
export function forwardConnectivityEvents(): void {
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => void NetInfo.refresh());
  }
}
