import { createNodeCoordinateTable } from './nodeCoordinates.js';
import { readOsmElements } from './readOsmElements.js';

const PASS_COUNT = 3;

function getMemberIds({ members = [] }, memberType) {
  return members.filter(({ type, role }) => type === memberType && role !== 'inner').map(({ ref }) => ref);
}

/** A way that was clipped at the extract's border has missing nodes. A line must not bridge such a gap. */
function splitAtMissingNodes(coordinates) {
  const lines = [[]];
  for (const coordinate of coordinates) {
    if (coordinate) lines.at(-1).push(coordinate);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 0);
}

/**
 * Returns the nodes, ways and relations for which `filter(tags, type)` is true, as `{ id, type, tags, lines }`.
 * `lines` is an array of coordinate arrays: one coordinate for a node, and the outer members for a relation.
 * The file is streamed three times, so memory grows with the selected features and not with the extract.
 */
export async function readOsmFeatures(extractPath, { filter, onProgress = () => {} }) {
  const runPass = (passIndex, onElement) =>
    readOsmElements(extractPath, { onElement, onProgress: (ratio) => onProgress((passIndex + ratio) / PASS_COUNT) });

  const elements = [];
  let hasLocationsOnWays = false;
  await runPass(0, (element) => {
    if (element.optional_features?.includes('LocationsOnWays')) hasLocationsOnWays = true;
    if (element.tags && filter(element.tags, element.type)) elements.push(element);
  });
  // Such a file omits untagged nodes, and the parser ignores the coordinates in its ways, so roads would lose their shape.
  if (hasLocationsOnWays) {
    throw new Error(`${extractPath} has LocationsOnWays: import the input of osmium add-locations-to-ways instead`);
  }

  const memberWayIds = elements.flatMap((element) => getMemberIds(element, 'way'));
  const nodeIdsByMemberWayId = new Map(memberWayIds.map((wayId) => [wayId, []]));
  await runPass(1, ({ type, id, refs }) => {
    if (type === 'way' && nodeIdsByMemberWayId.has(id)) nodeIdsByMemberWayId.set(id, refs);
  });

  function getNodeIdLists(element) {
    if (element.type === 'node') return [[element.id]];
    if (element.type === 'way') return [element.refs];
    return [
      ...getMemberIds(element, 'way').map((wayId) => nodeIdsByMemberWayId.get(wayId)),
      ...getMemberIds(element, 'node').map((nodeId) => [nodeId]),
    ];
  }

  const nodeTable = createNodeCoordinateTable(elements.flatMap(getNodeIdLists).flat());
  await runPass(2, (element) => {
    if (element.type === 'node') nodeTable.storeNode(element);
  });

  const features = elements.map((element) => ({
    id: `${element.type[0]}${element.id}`,
    type: element.type,
    tags: element.tags,
    lines: getNodeIdLists(element).flatMap((nodeIds) => splitAtMissingNodes(nodeIds.map(nodeTable.getCoordinate))),
  }));
  return features.filter((feature) => feature.lines.length > 0);
}
