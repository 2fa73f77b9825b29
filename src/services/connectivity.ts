import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** A failed request or a dropped socket rechecks at once, so a school's devices can poll rarely. */
const ONLINE_POLL_INTERVAL_MS = 10 * 60_000;

/**
 * Feeds React Query's online and focus managers, which the rest of the app reads.
 * Online means that `serverUrl` answers, so a school network without internet counts.
 * Returns the function that unsubscribes.
 */
export function watchConnectivity(serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/reachability`,
    reachabilityTest: response => Promise.resolve(response.status === 204),
    reachabilityLongTimeout: ONLINE_POLL_INTERVAL_MS,
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
    onlineManager.setOnline(
      state.isConnected !== false && state.isInternetReachable !== false,
    );
  });
  const appStateSubscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    // iOS delivers no network events to an app in the background.
    if (status === 'active') {
      recheckConnectivity();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
