import useSWR from 'swr';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useLanguage } from '../context/LanguageContext.jsx';
import { usePoiCacheState, usePoiRequests } from '../context/PoiCacheContext.jsx';
import { MAX_NEAREST_POI_COUNT } from '../functions/src/domain/geoSchemas.js';
import { isPoiOpen } from '../utils/openingState.js';
import { selectNearest } from '../utils/proximity.js';
import { roundCoordinate } from '../utils/roundCoordinate.js';
import { useNowMs } from './useNowMs.js';

/** Returns each cached POI once. `entries` are newest first, and the last copy of an id wins. */
function listCachedPois(entries) {
  const pois = entries.flatMap((entry) => entry.pois).reverse();
  return [...new Map(pois.map((poi) => [poi.id, poi])).values()];
}

/**
 * Returns the `pois` of `categories` nearest to `origin`. Offline or after an `error`, `isFromCache` is true and they
 * are chosen from the POIs that this phone has already seen.
 */
export function useNearestPois({ origin, categories, isOpenNow }) {
  const { language } = useLanguage();
  const { fetchNearest } = usePoiRequests();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const cacheEntries = usePoiCacheState((state) => state.entries);
  const request = { ...roundCoordinate(origin), categories, isOpenNow, language };
  const { data, error, mutate } = useSWR(isOnline && ['nearestPois', request], () => fetchNearest(request), {
    keepPreviousData: true,
  });

  const isFromCache = !isOnline || Boolean(error);
  const candidates = isFromCache ? listCachedPois(cacheEntries) : (data?.pois ?? []);
  const matches = candidates.filter(
    (poi) => categories.includes(poi.category) && (!isOpenNow || isPoiOpen(poi, nowMs)),
  );

  return {
    pois: selectNearest(matches, origin).slice(0, MAX_NEAREST_POI_COUNT),
    isLoading: !isFromCache && !data,
    isOutsideCoverage: Boolean(data?.isOutsideCoverage),
    isFromCache,
    error,
    refresh: () => mutate(),
  };
}
