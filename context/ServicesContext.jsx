import { createContext, useContext } from 'react';
import { AppState } from 'react-native';
import { SWRConfig } from 'swr';
import { subscribeToConnectivity } from '../services/connectivity.js';
import { isTransientError } from '../utils/errors.js';

const ServicesContext = createContext(null);

const SWR_CONFIG = {
  provider: () => new Map(),
  shouldRetryOnError: isTransientError,
  errorRetryCount: 3,
  initFocus(revalidate) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && revalidate());
    return () => subscription.remove();
  },
  initReconnect: (revalidate) => subscribeToConnectivity((isOnline) => isOnline && revalidate()),
};

/** Provides the entry point's `services`, and the SWR cache for the requests made through them. */
export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SWRConfig value={SWR_CONFIG}>{children}</SWRConfig>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}
