import { mkdir } from 'node:fs/promises';
import { groupByKey } from '../../functions/src/core/collections.js';
import { createAddressIndex } from '../../functions/src/geo/addresses/addressIndex.js';
import { REGION_FORMAT_VERSION, writeRegionFile } from '../../functions/src/geo/regions/regionFiles.js';
import { buildTermIndex } from '../../functions/src/geo/search/candidateIndex.js';
import { createDocumentStore } from '../../functions/src/geo/search/searchDocuments.js';
import { buildCoveragePoints } from './buildCoverage.js';
import { buildAreas, buildLandmarks, buildPois, findCountryCodesByTimeZone } from './buildEntries.js';
import { buildStreets } from './buildStreets.js';
import { getFeatureKind, isHouse } from './classifyFeature.js';
import { addGeometry } from './featureGeometry.js';

/** An area lies in another one only when that is clearly larger; similar sizes are neighbours that overlap. */
const MIN_PARENT_AREA_RATIO = 2;

export function isGazetteerFeature(tags, elementType) {
  return getFeatureKind(tags, elementType) !== null || isHouse(tags);
}

/** Adds `areaIds`, and an `address` that names only the surrounding area, to a street or an area. */
function addLocality(entry, addressIndex) {
  const minRadiusM = MIN_PARENT_AREA_RATIO * (entry.radiusM ?? 0);
  const areas = addressIndex.findAreas(entry).filter((area) => area.radiusM > minRadiusM);
  return {
    ...entry,
    areaIds: areas.map(({ id }) => id),
    address: { locality: areas.find((area) => !area.isBlock)?.names },
  };
}

/** Adds `areaIds` and completes the `address` of a POI or a landmark. It never takes a neighbour's house number. */
function addAddress(entry, addressIndex) {
  const { street, block, locality } = addressIndex.findAddress(entry);
  const address = entry.address ? { ...entry.address, locality } : { street, block, locality };
  // The mapped street has the translations that `addr:street` lacks.
  if (street && street.local === address.street.local) address.street = street;
  return { ...entry, areaIds: addressIndex.findAreas(entry).map(({ id }) => id), address };
}

/** Converts the features from `readOsmFeatures` to the contents of a region's files, by file name. */
export function buildGazetteer(osmFeatures) {
  const features = osmFeatures.map(addGeometry);
  const featuresByKind = groupByKey(features, ({ tags, type }) => getFeatureKind(tags, type));
  const listFeatures = (kind) => featuresByKind.get(kind) ?? [];

  const areas = buildAreas(listFeatures('area'));
  const streets = buildStreets({ roads: listFeatures('road'), houses: features.filter(({ tags }) => isHouse(tags)) });
  const pois = buildPois(listFeatures('poi'), findCountryCodesByTimeZone(features));
  const landmarks = buildLandmarks(listFeatures('landmark'));
  const addressIndex = createAddressIndex({ streets, areas });

  const entryFiles = {
    areas: areas.map((area) => addLocality(area, addressIndex)),
    streets: streets.map((street) => addLocality(street, addressIndex)),
    pois: pois.map((poi) => addAddress(poi, addressIndex)),
    landmarks: landmarks.map((landmark) => addAddress(landmark, addressIndex)),
  };
  return {
    region: { formatVersion: REGION_FORMAT_VERSION, coveragePoints: buildCoveragePoints(listFeatures('road')) },
    ...entryFiles,
    termIndex: buildTermIndex(createDocumentStore(entryFiles)),
  };
}

export async function writeGazetteer(regionDirectory, gazetteer) {
  await mkdir(regionDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(gazetteer)) {
    await writeRegionFile(regionDirectory, fileName, content);
  }
}
