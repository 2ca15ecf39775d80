/** The grid's spacing is 0.01°, about 1 km. */
const GRID_POINTS_PER_DEGREE = 100;

/** Returns points from `start` to `end` that are at most one grid cell apart. */
function sampleSegment([startLng, startLat], [endLng, endLat]) {
  const lengthDegrees = Math.hypot(endLng - startLng, endLat - startLat);
  const stepCount = Math.floor(lengthDegrees * GRID_POINTS_PER_DEGREE) + 1;
  return Array.from({ length: stepCount + 1 }, (_, step) => [
    startLng + ((endLng - startLng) * step) / stepCount,
    startLat + ((endLat - startLat) * step) / stepCount,
  ]);
}

/** Returns the grid points along `roads`. They describe an extract's shape, which is rarely its bounding box. */
export function buildCoveragePoints(roads) {
  const cellsByKey = new Map();
  for (const line of roads.flatMap((road) => road.lines)) {
    for (const point of line.slice(1).flatMap((end, index) => sampleSegment(line[index], end))) {
      const cell = point.map((degrees) => Math.round(degrees * GRID_POINTS_PER_DEGREE));
      cellsByKey.set(String(cell), cell);
    }
  }
  return [...cellsByKey.values()].map((cell) => cell.map((gridIndex) => gridIndex / GRID_POINTS_PER_DEGREE));
}
