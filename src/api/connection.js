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
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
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

const subscribeToConnection = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}
