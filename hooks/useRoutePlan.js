import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import useSWR from 'swr';
import { useServices } from '../context/ServicesContext.jsx';
import { isReportExpired } from '../functions/src/domain/reports.js';
import { loadCorridorReports } from '../services/corridorReports.js';
import { requestRoutes } from '../services/routes.js';
import { rankRoutes } from '../utils/routeMatching.js';
import { useNowMs } from './useNowMs.js';

/** When a reload fails, the previous result counts up to this age, so that a drive can still start offline. */
const MAX_CORRIDOR_AGE_MS = 15 * millisecondsInMinute;

async function loadCorridor(firestore, routes) {
  return { reports: await loadCorridorReports(firestore, routes), loadedAtMs: Date.now() };
}

/** `hazards` are the active reports along `routes`, or null unless all of them are loaded. */
function useCorridorHazards(routes, requestOptions) {
  const { backend } = useServices();
  const nowMs = useNowMs();
  const key = routes ? ['corridor', ...routes.map((route) => route.polyline)] : null;
  const { data, error, isValidating, mutate } = useSWR(
    key,
    () => loadCorridor(backend.firestore, routes),
    requestOptions,
  );
  const isUsable = data && (!error || nowMs - data.loadedAtMs < MAX_CORRIDOR_AGE_MS);

  return {
    hazards: isUsable ? data.reports.filter((report) => !isReportExpired(report, nowMs)) : null,
    isSettled: Boolean(data || error),
    isLoading: isValidating,
    retry: () => mutate(),
  };
}

/**
 * Requests the routes between two coordinates, then the hazards along them. `routes` is the result of `rankRoutes`. It
 * is empty until both requests have settled, so that the order does not change while the user chooses.
 */
export function useRoutePlan({ origin, destination }) {
  const { backend } = useServices();
  // The planner stays mounted beneath Drive mode, where it must not repeat its requests.
  const isFocused = useIsFocused();
  const key = origin && destination ? ['routes', origin.lat, origin.lng, destination.lat, destination.lng] : null;
  const { data, error, isLoading, mutate } = useSWR(key, () => requestRoutes(backend, { origin, destination }), {
    revalidateOnFocus: false,
    revalidateOnReconnect: isFocused,
  });
  const corridor = useCorridorHazards(data, { revalidateOnFocus: isFocused, revalidateOnReconnect: isFocused });

  return {
    routes: corridor.isSettled ? rankRoutes(data, corridor.hazards) : [],
    error: data || isLoading ? null : error,
    retryRoutes: () => mutate(),
    hazards: corridor.hazards,
    isLoadingHazards: corridor.isLoading,
    retryHazards: corridor.retry,
  };
}
