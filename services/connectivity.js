import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS. `isConnected` needs no polling.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` with the current state and on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(onChange) {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
