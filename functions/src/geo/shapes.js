// Region files store a point as `[lng, lat]`, a line as an array of points, and a box as `[west, south, east, north]`.
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export function getBoundingBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function expandBox(box, marginM) {
  return new CheapRuler(box[1], 'meters').bufferBBox(box, marginM);
}

/** Tests by ray casting. `lines` need not be joined into rings, so a relation's member ways serve as they are. */
export function isInsideOutline({ lat, lng }, lines) {
  let crossingCount = 0;
  for (const line of lines) {
    for (let index = 1; index < line.length; index += 1) {
      const [startLng, startLat] = line[index - 1];
      const [endLng, endLat] = line[index];
      if (Math.min(startLat, endLat) > lat || Math.max(startLat, endLat) <= lat) continue;
      const crossingLng = startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
      if (crossingLng > lng) crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}

/** Creates a spatial index of `items`, each of which has `lat` and `lng`. */
export function createPointIndex(items) {
  const tree = new KDBush(items.length);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();

  function findInBounds({ south, west, north, east }) {
    if (west <= east) return tree.range(west, south, east, north).map((index) => items[index]);
    return [...findInBounds({ south, west, north, east: 180 }), ...findInBounds({ south, west: -180, north, east })];
  }

  function findNearest({ lat, lng }, { maxCount = 1, maxDistanceM, filter = () => true } = {}) {
    const maxDistanceKm = maxDistanceM === undefined ? undefined : maxDistanceM / 1000;
    return around(tree, lng, lat, maxCount, maxDistanceKm, (index) => filter(items[index])).map(
      (index) => items[index],
    );
  }

  return { findInBounds, findNearest };
}

/** Creates a spatial index of `items` by `getBox(item)`. */
export function createBoxIndex(items, getBox) {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return { findIntersecting: () => [] };
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...getBox(item));
  tree.finish();
  return { findIntersecting: (box) => tree.search(...box).map((index) => items[index]) };
}
