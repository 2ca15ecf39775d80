import { millisecondsInDay } from 'date-fns/constants';
import { MAX_POI_COUNT } from '../functions/src/domain/geoSchemas.js';
import { getErrorReason } from '../utils/errors.js';

const TILE_LIFETIME_MS = millisecondsInDay / 2;

/** Records when each POI was fetched, which bounds how long its `openIntervals` apply. */
function addFetchTime(pois, fetchedAtMs) {
  return pois.map((poi) => ({ ...poi, fetchedAtMs }));
}

function convertPois(pois) {
  return { pois, isTruncated: pois.length === MAX_POI_COUNT };
}

function convertCoverageRefusal(error) {
  if (getErrorReason(error) !== 'outside_coverage') throw error;
  return { pois: [], isOutsideCoverage: true };
}

export async function searchLocations(backend, request) {
  const results = await backend.callFunction('searchAddress', request);
  return addFetchTime(results, Date.now());
}

/** Creates the POI requests. Each puts its response into `cache` and returns that entry. */
export function createPoiRequests(backend, cache) {
  const pendingTileRequests = new Map();

  async function fetchEntry(key, functionName, request) {
    const response = await backend.callFunction(functionName, request).then(convertPois, convertCoverageRefusal);
    const fetchedAtMs = Date.now();
    const entry = {
      ...response,
      key,
      language: request.language,
      fetchedAtMs,
      pois: addFetchTime(response.pois, fetchedAtMs),
    };
    await cache.putEntry(entry);
    return entry;
  }

  async function readOrFetchTile({ key, bounds }, language) {
    const entry = await cache.getEntry(key);
    const isFresh = entry?.language === language && Date.now() - entry.fetchedAtMs < TILE_LIFETIME_MS;
    return isFresh ? entry : fetchEntry(key, 'findPois', { bounds, language });
  }

  /** Requests `tile` unless it is cached or already requested. */
  function loadTile(tile, language) {
    const requestKey = `${language}/${tile.key}`;
    if (!pendingTileRequests.has(requestKey)) {
      const request = readOrFetchTile(tile, language).finally(() => pendingTileRequests.delete(requestKey));
      pendingTileRequests.set(requestKey, request);
    }
    return pendingTileRequests.get(requestKey);
  }

  function fetchNearest(request) {
    return fetchEntry(`nearest/${request.categories}/${request.isOpenNow}`, 'findNearestPois', request);
  }

  return { loadTile, fetchNearest };
}
