import ngeohash from 'ngeohash';
import { getRangesForCells } from '../functions/src/domain/geohashRanges.js';
import { getBoundsAround, getDistanceM } from '../functions/src/domain/geometry.js';
import { ROUTE_HAZARD_RADIUS_M } from '../functions/src/domain/routes.js';

/** Cells of about 150 by 150 m. */
const CELL_PRECISION = 7;
const SAMPLE_SPACING_M = 150;
const SAMPLE_RADIUS_M = SAMPLE_SPACING_M / 2 + ROUTE_HAZARD_RADIUS_M;
/** Each range costs one query; fewer ranges include more reports beside the routes. */
const MAX_CORRIDOR_RANGE_COUNT = 40;

function interpolateCoordinate(start, end, fraction) {
  return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
}

/** Returns both ends of a line and a coordinate every `SAMPLE_SPACING_M` along it. */
function sampleLine(coordinates) {
  const samples = [coordinates[0], coordinates.at(-1)];
  let distanceToSampleM = SAMPLE_SPACING_M;
  for (let index = 1; index < coordinates.length; index += 1) {
    const segmentLengthM = getDistanceM(coordinates[index - 1], coordinates[index]);
    while (distanceToSampleM < segmentLengthM) {
      samples.push(
        interpolateCoordinate(coordinates[index - 1], coordinates[index], distanceToSampleM / segmentLengthM),
      );
      distanceToSampleM += SAMPLE_SPACING_M;
    }
    distanceToSampleM -= segmentLengthM;
  }
  return samples;
}

/** Returns geohash ranges that contain every coordinate within `ROUTE_HAZARD_RADIUS_M` of any of `routes`. */
export function getCorridorRanges(routes) {
  const cells = routes
    .flatMap((route) => sampleLine(route.coordinates))
    .map((sample) => getBoundsAround(sample, SAMPLE_RADIUS_M))
    .flatMap(({ south, west, north, east }) => ngeohash.bboxes(south, west, north, east, CELL_PRECISION));
  return getRangesForCells([...new Set(cells)], MAX_CORRIDOR_RANGE_COUNT);
}
