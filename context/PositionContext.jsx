import { createContext, useContext, useEffect, useState } from 'react';
import useSWR from 'swr';
import { createStore, useStore } from 'zustand';
import { getDistanceM } from '../functions/src/domain/geometry.js';
import { useServices } from './ServicesContext.jsx';

const COARSE_STEP_M = 50;
const RESUBSCRIBE_DELAY_MS = 10_000;

const PositionContext = createContext(null);

function createPositionStore() {
  return createStore((set) => ({
    position: null,
    coarsePosition: null,
    setPosition: (position) =>
      set(({ coarsePosition }) => {
        const isWithinStep = position && coarsePosition && getDistanceM(coarsePosition, position) < COARSE_STEP_M;
        return { position, coarsePosition: isWithinStep ? coarsePosition : position };
      }),
  }));
}

/** Returns the SWR state of a permission. It revalidates when the user returns from the system settings. */
export function usePermissionState(name) {
  const { permissions } = useServices();
  return useSWR(['permission', name], () => permissions.getPermission(name), { focusThrottleInterval: 0 });
}

export function PositionProvider({ children }) {
  const { location } = useServices();
  const [store] = useState(createPositionStore);
  const [failureCount, setFailureCount] = useState(0);
  const isGranted = usePermissionState('location').data?.status === 'granted';

  useEffect(() => {
    if (!isGranted) return;
    const { setPosition } = store.getState();
    let timeoutId;
    const unsubscribe = location.subscribeToPosition(setPosition, () => {
      timeoutId = setTimeout(() => setFailureCount(failureCount + 1), RESUBSCRIBE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
      setPosition(null);
    };
  }, [failureCount, isGranted, location, store]);

  return <PositionContext value={store}>{children}</PositionContext>;
}

/** Returns the store `{ position, coarsePosition, setPosition }`, for reading the position without re-rendering. */
export function usePositionStore() {
  return useContext(PositionContext);
}

/** Returns `{ lat, lng, accuracyM, speedMps, timeMs }` or null, and re-renders on every fix. */
export function usePosition() {
  return useStore(usePositionStore(), (state) => state.position);
}

/** Returns a position that changes only after 50 m of movement, for lists and distances. */
export function useCoarsePosition() {
  return useStore(usePositionStore(), (state) => state.coarsePosition);
}
