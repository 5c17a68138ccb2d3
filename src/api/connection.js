import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds reachability of `apiUrl` and app focus to React Query; returns the unsubscriber. */
export function watchConnection(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any answer proves the connection; a failing server shows as an error with retry.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    // Reachability is null during a probe, which must not hide the banner.
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Probes the API after a request got no answer, instead of waiting for the next probe. */
export function checkConnection() {
  if (onlineManager.isOnline()) NetInfo.refresh();
}

const subscribeToConnection = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}
