import { createAddressIndex } from '../addresses/addressIndex.js';
import { createPointIndex } from '../spatialIndexes.js';
import { createLazyLoader } from './lazyLoader.js';
import { readRegionFile, readRegionJson, REGION_FORMAT_VERSION } from './regionFiles.js';

/** A region covers the surroundings of its roads, which the importer samples about once a kilometre. */
const COVERAGE_RADIUS_M = 2000;

/** Reads a region's coverage. Each index, with its files and libraries, loads on first use. */
export async function openRegion(regionDirectory) {
  const { formatVersion, coveragePoints } = await readRegionFile(regionDirectory, 'region');
  if (formatVersion !== REGION_FORMAT_VERSION) {
    throw new Error(
      `${regionDirectory} has formatVersion ${formatVersion}, expected ${REGION_FORMAT_VERSION}: import the region again`,
    );
  }
  const coverageIndex = createPointIndex(coveragePoints.map(([lng, lat]) => ({ lat, lng })));

  const loadAddressData = createLazyLoader(async () => ({
    streets: await readRegionFile(regionDirectory, 'streets'),
    areas: await readRegionFile(regionDirectory, 'areas'),
  }));

  const loadPoiIndex = createLazyLoader(async () => {
    const { createPoiIndex } = await import('../pois/poiIndex.js');
    return createPoiIndex(await readRegionFile(regionDirectory, 'pois'));
  });

  return {
    isCovering(coordinate, marginM = 0) {
      return coverageIndex.findNearest(coordinate, { maxDistanceM: COVERAGE_RADIUS_M + marginM }).length > 0;
    },
    loadPoiIndex,
    loadAddressIndex: createLazyLoader(async () => createAddressIndex(await loadAddressData())),
    loadSearchIndex: createLazyLoader(async () => {
      const { createSearchIndex } = await import('../search/searchIndex.js');
      const landmarks = await readRegionFile(regionDirectory, 'landmarks');
      const termIndexJson = await readRegionJson(regionDirectory, 'termIndex');
      return createSearchIndex({
        ...(await loadAddressData()),
        landmarks,
        termIndexJson,
        poiIndex: await loadPoiIndex(),
      });
    }),
    loadRouter: createLazyLoader(async () => {
      const { createRouter } = await import('../routing/createRouter.js');
      return createRouter({ regionDirectory });
    }),
  };
}
