import { groupByKey, sortByValue } from '../../functions/src/core/collections.js';
import { joinWords, tokenizeText } from '../../functions/src/geo/search/tokenize.js';
import { expandBox } from '../../functions/src/geo/shapes.js';
import { createBoxIndex } from '../../functions/src/geo/spatialIndexes.js';
import { isPath } from './classifyFeature.js';
import { getCentralCoordinate } from './featureGeometry.js';
import { readAliases, readHouseNumber, readNames, readPostalNames, readRoadName, readStreetName } from './readTags.js';

/** Ways and houses with one street name belong to different streets when they are further apart than this. */
const MAX_STREET_GAP_M = 300;

function splitIntoClusters(members) {
  const boxIndex = createBoxIndex(members, ({ box }) => box);
  const unvisitedMembers = new Set(members);
  const clusters = [];
  for (const firstMember of unvisitedMembers) {
    // Iterating a Set also visits the items that are added meanwhile, so this is a breadth-first search.
    const cluster = new Set([firstMember]);
    for (const member of cluster) {
      unvisitedMembers.delete(member);
      for (const neighbor of boxIndex.findIntersecting(expandBox(member.box, MAX_STREET_GAP_M))) cluster.add(neighbor);
    }
    clusters.push([...cluster]);
  }
  return clusters;
}

function createStreet(members) {
  const roads = members.filter(({ isRoad }) => isRoad);
  // A search returns the first house with a number, which should be the building and not a shop inside it.
  const houses = sortByValue(
    members.filter(({ isRoad }) => !isRoad),
    ({ tags }) => (tags.building ? 0 : 1),
  );
  const tags = Object.assign({ name: members[0].streetName }, ...roads.map((road) => road.tags));
  const lines = roads.flatMap((road) => road.lines);
  return {
    id: `street-${members[0].id}`,
    names: readNames(tags),
    aliases: readAliases(tags),
    postalNames: readPostalNames(houses.map((house) => house.tags)),
    ...(roads.length > 0 ? getCentralCoordinate(lines) : houses[0].center),
    prominence: roads.every((road) => isPath(road.tags)) ? 'low' : 'normal',
    lines,
    houses: houses.map((house) => ({ number: readHouseNumber(house.tags), ...house.center })),
  };
}

/** Joins named `roads` and `houses` into streets. Houses whose street is not mapped form a street without lines. */
export function buildStreets({ roads, houses }) {
  const members = [
    ...roads.map((road) => ({ ...road, isRoad: true, streetName: readRoadName(road.tags) })),
    ...houses.map((house) => ({ ...house, isRoad: false, streetName: readStreetName(house.tags) })),
  ].filter(({ streetName }) => streetName);
  const membersByName = groupByKey(members, ({ streetName }) => joinWords(tokenizeText(streetName)));
  return [...membersByName.values()].flatMap(splitIntoClusters).map(createStreet);
}
