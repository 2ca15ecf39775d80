import { getGeohashRanges } from '../domain/geohashRanges.js';
import { normalizeBounds } from '../domain/geometry.js';
import { isReportExpired } from '../domain/reports.js';
import { decodePolyline } from '../geo/routing/polyline.js';
import { expandBox, getBoundingBox } from '../geo/shapes.js';

/** Detours are expected within this margin of the box around the plain routes. */
const MIN_MARGIN_M = 1000;
const MARGIN_TO_DISTANCE_RATIO = 0.15;
/** Bounds the cost of one request. The router does not avoid reports past the limit; the app still counts them. */
const MAX_REPORTS_PER_RANGE = 2500;

/** Returns the bounds in which the router looks for detours from `plainRoutes`. */
export function getDetourBounds(plainRoutes) {
  const coordinates = plainRoutes.flatMap((route) => decodePolyline(route.polyline));
  const routeBox = getBoundingBox(coordinates.map(({ lat, lng }) => [lng, lat]));
  const marginM = Math.max(MIN_MARGIN_M, plainRoutes[0].distanceM * MARGIN_TO_DISTANCE_RATIO);
  const [west, south, east, north] = expandBox(routeBox, marginM);
  return normalizeBounds({ south, west, north, east });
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
