import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sumValues } from '../../functions/src/core/collections.js';
import { isRegionDirectory } from '../../functions/src/geo/regions/regionFiles.js';
import { buildGazetteer, isGazetteerFeature, writeGazetteer } from './buildGazetteer.js';
import { buildRoadGraph } from './buildRoadGraph.js';
import { downloadExtract } from './downloadExtract.js';
import { readOsmFeatures } from './readOsmFeatures.js';

const REGION_NAME = /^[\p{L}\d][\p{L}\d_-]*$/u;

async function resolveExtractPath(source, stagingDirectory, onProgress) {
  if (!/^https?:\/\//i.test(source)) return source;
  const extractPath = path.join(stagingDirectory, `downloaded-${path.basename(new URL(source).pathname)}`);
  await downloadExtract(source, { extractPath, onProgress: (ratio) => onProgress('Downloading', ratio) });
  return extractPath;
}

async function writeRegion(extractPath, regionDirectory, onProgress) {
  const features = await readOsmFeatures(extractPath, {
    filter: isGazetteerFeature,
    onProgress: (ratio) => onProgress('Reading the extract', ratio),
  });

  onProgress('Building the gazetteer');
  const gazetteer = buildGazetteer(features);
  // Ways follow nodes, so a file that is cut off between two blocks can parse and still lack them.
  if (gazetteer.region.coveragePoints.length === 0) {
    throw new Error(`${extractPath} has no roads: it is empty or truncated`);
  }
  await writeGazetteer(regionDirectory, gazetteer);

  onProgress('Building the road graph');
  await buildRoadGraph({ extractPath, regionDirectory });
  return gazetteer;
}

function countEntries({ streets, areas, pois, landmarks }) {
  return {
    streets: streets.length,
    houses: sumValues(streets.map((street) => street.houses.length)),
    areas: areas.length,
    pois: pois.length,
    landmarks: landmarks.length,
  };
}

/**
 * Builds `<outputDirectory>/<regionName>` from the `.osm.pbf` path or URL `source`, and returns its entry counts.
 * An existing region is replaced only by a complete new one. `onProgress` receives a step's name and an optional ratio.
 */
export async function buildRegion({ source, regionName, outputDirectory, onProgress = () => {} }) {
  if (!REGION_NAME.test(regionName)) {
    throw new Error(`The region name must consist of letters, digits, "-" and "_", received "${regionName}"`);
  }
  const regionDirectory = path.join(outputDirectory, regionName);
  if (existsSync(regionDirectory) && !isRegionDirectory(regionDirectory)) {
    throw new Error(`${regionDirectory} exists and is not a region, so it is not replaced`);
  }
  // The fixed name lets the next import remove what an interrupted one left behind.
  const stagingDirectory = path.join(outputDirectory, `.staging-${regionName}`);
  const removeStagingDirectory = () => rm(stagingDirectory, { recursive: true, force: true });
  await removeStagingDirectory();
  await mkdir(stagingDirectory, { recursive: true });

  try {
    const extractPath = await resolveExtractPath(source, stagingDirectory, onProgress);
    const newRegionDirectory = path.join(stagingDirectory, 'new');
    const gazetteer = await writeRegion(extractPath, newRegionDirectory, onProgress);
    if (existsSync(regionDirectory)) await rename(regionDirectory, path.join(stagingDirectory, 'previous'));
    await rename(newRegionDirectory, regionDirectory);
    return countEntries(gazetteer);
  } finally {
    await removeStagingDirectory();
  }
}
