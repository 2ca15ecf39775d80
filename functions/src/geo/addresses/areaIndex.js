import { getDistanceM } from '../../domain/geometry.js';
import { sortByValue } from '../collections.js';
import { createBoxIndex, expandBox, getBoundingBox, isInsideOutline } from '../shapes.js';

function getAreaBox({ lat, lng, radiusM, outline }) {
  return outline ? getBoundingBox(outline.flat()) : expandBox([lng, lat, lng, lat], radiusM);
}

function isInsideArea(coordinate, area) {
  return area.outline ? isInsideOutline(coordinate, area.outline) : getDistanceM(coordinate, area) <= area.radiusM;
}

/** Indexes neighbourhoods and settlements. An area without an `outline` is the circle of its `radiusM`. */
export function createAreaIndex(areas) {
  const boxIndex = createBoxIndex(areas, getAreaBox);
  return {
    /** Returns the areas that contain `coordinate`: the smallest first, and the nearest first among equals. */
    findAreas(coordinate) {
      const { lat, lng } = coordinate;
      const containingAreas = boxIndex
        .findIntersecting([lng, lat, lng, lat])
        .filter((area) => isInsideArea(coordinate, area));
      const areasByDistance = sortByValue(containingAreas, (area) => getDistanceM(coordinate, area));
      return sortByValue(areasByDistance, (area) => area.radiusM);
    },
  };
}
