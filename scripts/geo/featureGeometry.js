import CheapRuler from 'cheap-ruler';
import { groupByKey, sortByValue } from '../../functions/src/core/collections.js';
import { getBoundingBox } from '../../functions/src/geo/shapes.js';

/** Six decimal places resolve 0.1 m. */
function roundDegrees(degrees) {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Lines form closed rings when an even number of them end at each end point. */
function isClosed(lines) {
  const endPoints = lines.flatMap((line) => [line[0], line.at(-1)]);
  return lines.length > 0 && [...groupByKey(endPoints, String).values()].every((points) => points.length % 2 === 0);
}

function getBoxCenter([west, south, east, north]) {
  return { lat: roundDegrees((south + north) / 2), lng: roundDegrees((west + east) / 2) };
}

/** Returns the coordinate on `lines` that is nearest to their centre, which itself may be far from a curved road. */
export function getCentralCoordinate(lines) {
  const center = getBoxCenter(getBoundingBox(lines.flat()));
  const centerPoint = [center.lng, center.lat];
  const ruler = new CheapRuler(center.lat);
  const nearestPoints = lines.map((line) => (line.length > 1 ? ruler.pointOnLine(line, centerPoint).point : line[0]));
  const [[lng, lat]] = sortByValue(nearestPoints, (point) => ruler.distance(point, centerPoint));
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Converts a feature's `lines` to points, and adds its `box`, its `center` and, when it is closed, its `outline`. */
export function addGeometry(feature) {
  const lines = feature.lines.map((line) => line.map(({ lat, lng }) => [roundDegrees(lng), roundDegrees(lat)]));
  const wayLines = lines.filter((line) => line.length > 1);
  const outline = isClosed(wayLines) ? wayLines : undefined;
  const box = getBoundingBox(lines.flat());
  return { ...feature, lines, outline, box, center: outline ? getBoxCenter(box) : getCentralCoordinate(lines) };
}
