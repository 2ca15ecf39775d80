import { getGeohashRanges } from '../domain/geohashRanges.js';
import { offsetCoordinate } from '../domain/geometry.js';
import { isReportExpired } from '../domain/reports.js';
import { decodePolyline } from '../geo/routing/polyline.js';

/** Detours are expected within this margin of the box around the plain routes. */
const MIN_MARGIN_M = 1000;
const MARGIN_TO_DISTANCE_RATIO = 0.15;
/** Bounds the cost of one request. The router does not avoid reports past the limit; the app still counts them. */
const MAX_REPORTS_PER_RANGE = 2500;

/** Returns the bounds in which the router looks for detours from `plainRoutes`. */
export function getDetourBounds(plainRoutes) {
  const coordinates = plainRoutes.flatMap((route) => decodePolyline(route.polyline));
  const getCorner = (selectExtreme) =>
    coordinates.reduce((corner, { lat, lng }) => ({
      lat: selectExtreme(corner.lat, lat),
      lng: selectExtreme(corner.lng, lng),
    }));
  const marginM = Math.max(MIN_MARGIN_M, plainRoutes[0].distanceM * MARGIN_TO_DISTANCE_RATIO);
  const southWest = offsetCoordinate(getCorner(Math.min), { eastM: -marginM, northM: -marginM });
  const northEast = offsetCoordinate(getCorner(Math.max), { eastM: marginM, northM: marginM });
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

function queryRange(firestore, { start, end }) {
  return firestore
    .collection('publicReports')
    .where('geohash', '>=', start)
    .where('geohash', '<=', end)
    .select('lat', 'lng', 'expiresAt')
    .limit(MAX_REPORTS_PER_RANGE)
    .get();
}

/** Returns the coordinates of the active, unexpired reports around `plainRoutes`. */
export async function loadTripHazards(plainRoutes, { firestore, clock }) {
  const ranges = getGeohashRanges(getDetourBounds(plainRoutes));
  const snapshots = await Promise.all(ranges.map((range) => queryRange(firestore, range)));
  return snapshots
    .flatMap((snapshot) => snapshot.docs.map((document) => document.data()))
    .filter(({ expiresAt }) => !isReportExpired({ expiresAtMs: expiresAt?.toMillis() }, clock.getNowMs()))
    .map(({ lat, lng }) => ({ lat, lng }));
}
