import { netInfoMock } from '@react-native-community/netinfo';

/** The app's `fetch` in tests: Node's own, which fails while the NetInfo mock is offline. */
export function fetchWhileOnline(resource, options) {
  if (!netInfoMock.isConnected) return Promise.reject(new TypeError('Network request failed'));
  return testHost.networkGlobals.fetch(String(resource), options);
}
