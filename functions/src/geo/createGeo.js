import { removeDuplicates, sortByValue } from '../core/collections.js';
import { createRefusal } from '../core/refusals.js';
import { getDistanceM } from '../domain/geometry.js';
import { MAX_NEAREST_POI_COUNT } from '../domain/geoSchemas.js';
import { DEFAULT_LANGUAGE_CODE } from '../domain/languages.js';
import { formatAddress } from './addresses/formatAddress.js';
import { createLazyLoader } from './regions/lazyLoader.js';
import { listRegionDirectories } from './regions/regionFiles.js';
import { selectResults } from './search/rankMatches.js';

const NEAREST_POI_LIMITS = { maxCount: MAX_NEAREST_POI_COUNT, maxDistanceM: 200_000 };

function applyDefaults({ language = DEFAULT_LANGUAGE_CODE, nowMs = Date.now(), ...request }) {
  return { ...request, language, nowMs };
}

function getEnclosingCircle({ south, west, north, east }) {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 + (west > east ? 180 : 0) };
  return { center, radiusM: getDistanceM(center, { lat: south, lng: west }) };
}

/** Regions may overlap, and then share POIs. */
function mergePois(poiLists) {
  return removeDuplicates(poiLists.flat(), (poi) => poi.id);
}

/**
 * Creates the `Geo` that serves every region in `dataDirectory`. A request's `nowMs` sets the first day of
 * `openIntervals`. The POI and route methods reject with the refusal `outside_coverage`.
 */
export function createGeo({ dataDirectory }) {
  const loadRegions = createLazyLoader(async () => {
    const { openRegion } = await import('./regions/openRegion.js');
    return Promise.all((await listRegionDirectories(dataDirectory)).map(openRegion));
  });

  async function findRegions(coordinates, marginM) {
    const regions = await loadRegions();
    return regions.filter((region) => coordinates.every((coordinate) => region.isCovering(coordinate, marginM)));
  }

  async function requireRegions(coordinates, marginM) {
    const regions = await findRegions(coordinates, marginM);
    if (regions.length > 0) return regions;
    throw createRefusal(
      'failed-precondition',
      'outside_coverage',
      'No imported region covers the requested coordinates',
    );
  }

  return {
    async reverseGeocode(request) {
      const { lat, lng, language } = applyDefaults(request);
      for (const region of await findRegions([{ lat, lng }])) {
        const addressIndex = await region.loadAddressIndex();
        const address = formatAddress(addressIndex.findAddress({ lat, lng }), language);
        if (address) return address;
      }
      return null;
    },

    async searchAddress(request) {
      const regions = await loadRegions();
      const searchIndexes = await Promise.all(regions.map((region) => region.loadSearchIndex()));
      return selectResults(searchIndexes.flatMap((searchIndex) => searchIndex.search(applyDefaults(request))));
    },

    /** Returns the POIs in `bounds`; at most `maxCount`, when it is given. */
    async findPois(request) {
      const { center, radiusM } = getEnclosingCircle(request.bounds);
      const regions = await requireRegions([center], radiusM);
      const poiIndexes = await Promise.all(regions.map((region) => region.loadPoiIndex()));
      const pois = mergePois(poiIndexes.map((poiIndex) => poiIndex.findInBounds(applyDefaults(request))));
      return pois.slice(0, request.maxCount);
    },

    /** Returns the nearest POIs first, those of neighbouring regions included; only open ones with `isOpenNow`. */
    async findNearestPois(request) {
      const origin = { lat: request.lat, lng: request.lng };
      await requireRegions([origin]);
      const regions = await findRegions([origin], NEAREST_POI_LIMITS.maxDistanceM);
      const poiIndexes = await Promise.all(regions.map((region) => region.loadPoiIndex()));
      const indexRequest = { ...applyDefaults(request), ...NEAREST_POI_LIMITS };
      const pois = mergePois(poiIndexes.map((poiIndex) => poiIndex.findNearest(indexRequest)));
      return sortByValue(pois, (poi) => getDistanceM(origin, poi)).slice(0, NEAREST_POI_LIMITS.maxCount);
    },

    /** Returns no routes when the road graph does not connect the two points. A route never leaves its region. */
    async findRoutes(request) {
      for (const region of await requireRegions([request.origin, request.destination])) {
        const router = await region.loadRouter();
        const routes = await router.findRoutes(request);
        if (routes.length > 0) return routes;
      }
      return [];
    },
  };
}
