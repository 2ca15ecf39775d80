import { createContext, useContext, useEffect, useState } from 'react';
import { subscribeToConnectivity } from '../services/connectivity.js';

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }) {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => subscribeToConnectivity(setIsOnline), []);
  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline() {
  return useContext(ConnectivityContext);
}
