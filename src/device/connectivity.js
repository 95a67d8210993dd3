import NetInfo from '@react-native-community/netinfo';

// Without this, NetInfo polls a third-party host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` now and on each change, until the returned function is called. */
export function subscribeToConnectivity(listener) {
  // isConnected is null until the first reading.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
