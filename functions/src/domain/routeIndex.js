import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getDistanceM } from './geometry.js';

/**
 * Indexes the segments of a line of at least two `coordinates`, so that a look-up costs the same on a line of any
 * length. `distancesM[i]` is the distance along the line from its start to `coordinates[i]`.
 */
export function createRouteIndex(coordinates) {
  const segmentTree = new Flatbush(coordinates.length - 1);
  const distancesM = [0];
  for (let index = 1; index < coordinates.length; index += 1) {
    const start = coordinates[index - 1];
    const end = coordinates[index];
    distancesM.push(distancesM[index - 1] + getDistanceM(start, end));
    segmentTree.add(
      Math.min(start.lng, end.lng),
      Math.min(start.lat, end.lat),
      Math.max(start.lng, end.lng),
      Math.max(start.lat, end.lat),
    );
  }
  segmentTree.finish();
  return { coordinates, distancesM, lengthM: distancesM.at(-1), segmentTree };
}

/**
 * Projects `coordinate` onto each segment within `radiusM` of it, in driving order.
 * Returns `[{ segmentIndex, coordinate, distanceAlongM, offsetM }]`, where `offsetM` is the distance to the segment.
 */
export function findRouteProjections({ coordinates, distancesM, segmentTree }, coordinate, radiusM) {
  const ruler = new CheapRuler(coordinate.lat, 'meters');
  const point = [coordinate.lng, coordinate.lat];

  function projectOntoSegment(segmentIndex) {
    const segment = coordinates.slice(segmentIndex, segmentIndex + 2).map(({ lat, lng }) => [lng, lat]);
    const { point: projectedPoint, t: fraction } = ruler.pointOnLine(segment, point);
    const segmentLengthM = distancesM[segmentIndex + 1] - distancesM[segmentIndex];
    return {
      segmentIndex,
      coordinate: { lat: projectedPoint[1], lng: projectedPoint[0] },
      distanceAlongM: distancesM[segmentIndex] + fraction * segmentLengthM,
      offsetM: ruler.distance(point, projectedPoint),
    };
  }

  return segmentTree
    .search(...ruler.bufferPoint(point, radiusM))
    .sort((first, second) => first - second)
    .map(projectOntoSegment)
    .filter((projection) => projection.offsetM <= radiusM);
}

/**
 * Returns the nearest projection of each pass, in driving order. A pass lasts from entering the circle of `radiusM`
 * around `coordinate` until leaving it, so a route that doubles back has two.
 */
export function findRoutePasses(routeIndex, coordinate, radiusM) {
  const passes = [];
  for (const projection of findRouteProjections(routeIndex, coordinate, radiusM)) {
    const startsOutsideCircle = getDistanceM(routeIndex.coordinates[projection.segmentIndex], coordinate) > radiusM;
    if (passes.length === 0 || startsOutsideCircle) passes.push(projection);
    else if (projection.offsetM < passes.at(-1).offsetM) passes[passes.length - 1] = projection;
  }
  return passes;
}
