import { sortByValue } from '../../core/collections.js';
import { getDistanceM } from '../../domain/geometry.js';
import { expandBox, getBoundingBox, isInsideOutline } from '../shapes.js';
import { createBoxIndex } from '../spatialIndexes.js';

const MAX_NEIGHBORHOOD_RADIUS_M = 1500;
const RADIUS_PER_CENTER_DISTANCE = 3;

function getAreaBox({ lat, lng, radiusM, outline }) {
  return outline ? getBoundingBox(outline.flat()) : expandBox([lng, lat, lng, lat], radiusM);
}

function isInsideArea(coordinate, area) {
  return area.outline ? isInsideOutline(coordinate, area.outline) : getDistanceM(coordinate, area) <= area.radiusM;
}

/** A neighbourhood that is mapped as a point has no known size: the further away it is, the larger it would have to be. */
function estimateRadiusM(area, coordinate) {
  if (area.outline) return area.radiusM;
  const distanceM = getDistanceM(coordinate, area);
  return area.radiusM > MAX_NEIGHBORHOOD_RADIUS_M ? area.radiusM + distanceM : RADIUS_PER_CENTER_DISTANCE * distanceM;
}

/** Indexes neighbourhoods and settlements. An area without an `outline` is the circle of its `radiusM`. */
export function createAreaIndex(areas) {
  const boxIndex = createBoxIndex(areas, getAreaBox);
  return {
    /** Returns the areas that contain `coordinate`, the most specific first. */
    findAreas(coordinate) {
      const { lat, lng } = coordinate;
      const containingAreas = boxIndex
        .findIntersecting([lng, lat, lng, lat])
        .filter((area) => isInsideArea(coordinate, area));
      return sortByValue(containingAreas, (area) => estimateRadiusM(area, coordinate));
    },
  };
}
