import CheapRuler from 'cheap-ruler';
import { sortByValue } from '../../core/collections.js';
import { getDistanceM } from '../../domain/geometry.js';
import { getBoundingBox } from '../shapes.js';
import { createBoxIndex, createPointIndex } from '../spatialIndexes.js';
import { createAreaIndex } from './areaIndex.js';

const MAX_HOUSE_DISTANCE_M = 50;
const MAX_STREET_DISTANCE_M = 50;

function listSegments(street) {
  return street.lines.flatMap((line) => line.slice(1).map((end, index) => ({ street, start: line[index], end })));
}

/** Indexes a region's houses, streets and areas by position. */
export function createAddressIndex({ streets, areas }) {
  const { findAreas } = createAreaIndex(areas);
  const segmentIndex = createBoxIndex(streets.flatMap(listSegments), ({ start, end }) => getBoundingBox([start, end]));
  const houseIndex = createPointIndex(
    streets.flatMap((street) => street.houses.map((house) => ({ street, ...house }))),
  );

  function findNearestStreet({ lat, lng }) {
    const ruler = new CheapRuler(lat, 'meters');
    const candidates = segmentIndex
      .findIntersecting(ruler.bufferPoint([lng, lat], MAX_STREET_DISTANCE_M))
      .map(({ street, start, end }) => ({ street, distanceM: ruler.pointToSegmentDistance([lng, lat], start, end) }))
      .filter(({ distanceM }) => distanceM <= MAX_STREET_DISTANCE_M);
    return sortByValue(candidates, ({ distanceM }) => distanceM)[0];
  }

  function findNearestHouse(coordinate, filter) {
    return houseIndex.findNearest(coordinate, { maxDistanceM: MAX_HOUSE_DISTANCE_M, filter })[0];
  }

  function findStreetAndHouse(coordinate) {
    const { street, distanceM = Infinity } = findNearestStreet(coordinate) ?? {};
    const house = findNearestHouse(coordinate);
    if (house && getDistanceM(coordinate, house) < distanceM) return { street: house.street, house };
    // A point on a road belongs to that road, even when the nearest house is addressed to a side street.
    return { street, house: house && findNearestHouse(coordinate, (candidate) => candidate.street === street) };
  }

  /** Returns the parts that `formatAddress` takes. Each part is `undefined` when nothing is in range. */
  function findAddress(coordinate) {
    const { street, house } = findStreetAndHouse(coordinate);
    const containingAreas = findAreas(coordinate);
    return {
      houseNumber: house?.number,
      street: street?.names,
      block: street ? undefined : containingAreas.find((area) => area.isBlock)?.names,
      locality: containingAreas.find((area) => !area.isBlock)?.names,
    };
  }

  return { findAddress, findAreas };
}
