// Regenerates sampleTown.osm.pbf from `source/`: `node dev/sampleRegion/generateExtract.js`. It needs osmium on PATH.
import { execa } from 'execa';
import { SAMPLE_EXTRACT_PATH } from './extractPath.js';
import { createNameTags, getGridCoordinate } from './source/grid.js';
import { createLandscapeFeatures } from './source/landscape.js';
import { readTable } from './source/readTable.js';
import { createStreetFeatures } from './source/streets.js';

function escapeOplText(text) {
  return text.replace(/[ ,=@%]/g, (character) => `%${character.codePointAt(0).toString(16)}%`);
}

function formatOplTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `${key}=${escapeOplText(value)}`)
    .join(',');
}

/** Returns `features` in osmium's OPL text format. Ways that pass through the same grid point share its node. */
function formatOpl(features) {
  const nodeLines = [];
  const wayLines = [];
  const wayNodeIds = new Map();

  function addNode(point, tags = {}) {
    const { lat, lng } = getGridCoordinate(point);
    const nodeId = `n${nodeLines.length + 1}`;
    nodeLines.push(`${nodeId} T${formatOplTags(tags)} x${lng.toFixed(7)} y${lat.toFixed(7)}`);
    return nodeId;
  }

  function getWayNodeId(point) {
    if (!wayNodeIds.has(String(point))) wayNodeIds.set(String(point), addNode(point));
    return wayNodeIds.get(String(point));
  }

  for (const { tags, points } of features) {
    if (points.length === 1) addNode(points[0], tags);
    else wayLines.push(`w${wayLines.length + 1} T${formatOplTags(tags)} N${points.map(getWayNodeId).join(',')}`);
  }
  return [...nodeLines, ...wayLines, ''].join('\n');
}

const pointFeatures = readTable('points.json').map(({ point, names, tags }) => ({
  tags: names ? { ...tags, ...createNameTags(names) } : tags,
  points: [point],
}));
const input = formatOpl([...createStreetFeatures(), ...createLandscapeFeatures(), ...pointFeatures]);
const formatOptions = ['--input-format=opl', '--output-format=pbf,add_metadata=false'];
await execa('osmium', ['cat', ...formatOptions, '--overwrite', `--output=${SAMPLE_EXTRACT_PATH}`, '-'], { input });
