import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createCouponStore, createRedemptionStore } from '../services/rewardsStores.js';
import { getLoadStatus } from '../utils/loadStatus.js';
import { useAuth } from './AuthContext.jsx';
import { useIsOnline } from './ConnectivityContext.jsx';
import { useServices } from './ServicesContext.jsx';

const NO_RECORDS = [];
const RewardsContext = createContext(null);

/** Listens from sign-in onwards, so the codes are on the phone before the user loses the connection at a till. */
export function RewardsProvider({ children }) {
  const services = useServices();
  const { uid } = useAuth();
  const [attemptCount, setAttemptCount] = useState(0);
  const stores = useMemo(
    () => ({ coupons: createCouponStore(services, uid), redemptions: createRedemptionStore(services, uid) }),
    [services, uid],
  );

  useEffect(() => {
    if (!uid) return;
    const unsubscribeFunctions = Object.values(stores).map((store) => store.getState().subscribeToServer());
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [attemptCount, stores, uid]);

  return <RewardsContext value={{ stores, retry: () => setAttemptCount(attemptCount + 1) }}>{children}</RewardsContext>;
}

/**
 * Returns `{ records, status, retry, store }`, where `status` is `loading`, `ready` or `error`.
 *
 * @param {'coupons' | 'redemptions'} storeName
 */
export function useRewardsRecords(storeName) {
  const { stores, retry } = useContext(RewardsContext);
  const store = stores[storeName];
  const { records, isUnreachable } = useStore(store);
  const isOnline = useIsOnline();
  const status = getLoadStatus({ isLoaded: records !== null, hasFailed: isUnreachable || !isOnline });
  return { records: records ?? NO_RECORDS, status, retry, store };
}
