import Flatbush from 'flatbush';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { splitAtAntimeridian } from '../domain/geohashRanges.js';

/** Creates a spatial index of `items`, each of which has `lat` and `lng`. */
export function createPointIndex(items) {
  const tree = new KDBush(items.length);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();

  function findInBounds(bounds) {
    return splitAtAntimeridian(bounds)
      .flatMap(({ south, west, north, east }) => tree.range(west, south, east, north))
      .map((index) => items[index]);
  }

  function findNearest({ lat, lng }, { maxCount = 1, maxDistanceM, filter = () => true }) {
    const indexes = around(tree, lng, lat, maxCount, maxDistanceM / 1000, (index) => filter(items[index]));
    return indexes.map((index) => items[index]);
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
