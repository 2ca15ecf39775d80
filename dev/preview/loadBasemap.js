import { readOsmFeatures } from '../../scripts/geo/readOsmFeatures.js';
import { projectLatLng } from './map/mercator.js';

/** 8 decimals of a world coordinate are 0.4 m. */
const COORDINATE_DECIMALS = 8;

function getLayerName({ highway = '', natural, waterway, leisure }) {
  if (/^(motorway|trunk|primary|secondary)$/.test(highway)) return 'mainRoad';
  if (/^tertiary$|_link$/.test(highway)) return 'connectingRoad';
  if (/^(residential|unclassified|living_street|pedestrian|service)$/.test(highway)) return 'localRoad';
  if (natural === 'water' || waterway === 'riverbank') return 'water';
  if (waterway === 'river') return 'river';
  return leisure === 'park' ? 'park' : null;
}

function isSamePoint(a, b) {
  return a.lat === b.lat && a.lng === b.lng;
}

/** Joins lines that share endpoints, and returns the closed rings. A ring that the extract clips cannot be filled. */
function assembleRings(lines) {
  const remainingLines = new Set(lines);
  const rings = [];
  for (const firstLine of remainingLines) {
    const ring = [];
    let line = firstLine;
    while (line) {
      remainingLines.delete(line);
      ring.push(...(ring.length === 0 || isSamePoint(line[0], ring.at(-1)) ? line : line.toReversed()));
      line = [...remainingLines].find((next) => [next[0], next.at(-1)].some((end) => isSamePoint(end, ring.at(-1))));
    }
    if (isSamePoint(ring[0], ring.at(-1))) rings.push(ring);
  }
  return rings;
}

function createShapes({ tags, lines }) {
  const layerName = getLayerName(tags);
  const isArea = layerName === 'water' || layerName === 'park';
  return (isArea ? assembleRings(lines) : lines).map((line) => ({
    layerName,
    points: line.map(({ lat, lng }) =>
      projectLatLng({ latitude: lat, longitude: lng }).map((value) => Number(value.toFixed(COORDINATE_DECIMALS))),
    ),
  }));
}

/** Returns the streets, water and parks of `.osm.pbf` extracts for the preview's map, as `[{ layerName, points }]`. */
export async function loadBasemap(extractPaths) {
  const featureLists = await Promise.all(
    extractPaths.map((extractPath) => readOsmFeatures(extractPath, { filter: (tags) => getLayerName(tags) !== null })),
  );
  return featureLists.flat().flatMap(createShapes);
}
