import CheapRuler from 'cheap-ruler';

function createRuler(lat) {
  return new CheapRuler(lat, 'meters');
}

export function wrapLongitude(lng) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.sign(lng);
}

/** Returns the distance between two coordinates. The error is below 0.1% up to 500 km, away from the poles. */
export function getDistanceM(from, to) {
  return createRuler((from.lat + to.lat) / 2).distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns the bearing in degrees clockwise from north, in [0, 360). */
export function getBearingDegrees(from, to) {
  return (createRuler(from.lat).bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

export function offsetCoordinate(origin, { eastM = 0, northM = 0 }) {
  const [lng, lat] = createRuler(origin.lat).offset([origin.lng, origin.lat], eastM, northM);
  return { lat, lng: wrapLongitude(lng) };
}

/** Clamps the latitudes and wraps the longitudes. `west` exceeds `east` when the result crosses the antimeridian. */
export function normalizeBounds({ south, west, north, east }) {
  const latitudeRange = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (east - west >= 360) return { ...latitudeRange, west: -180, east: 180 };
  return { ...latitudeRange, west: wrapLongitude(west), east: wrapLongitude(east) };
}

/** Returns the bounds that enclose a circle. */
export function getBoundsAround(center, radiusM) {
  const [west, south, east, north] = createRuler(center.lat).bufferPoint([center.lng, center.lat], radiusM);
  return normalizeBounds({ south, west, north, east });
}

export function isWithinBounds({ lat, lng }, { south, west, north, east }) {
  const isWithinLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isWithinLongitudes && lat >= south && lat <= north;
}
