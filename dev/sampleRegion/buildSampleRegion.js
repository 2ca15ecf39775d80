import { buildRegion } from '../../scripts/geo/buildRegion.js';
import { SAMPLE_REGIONS_DIRECTORY } from '../paths.js';
import { SAMPLE_EXTRACT_PATH } from './extractPath.js';

/** Imports Zerin, the fictional sample town, into `SAMPLE_REGIONS_DIRECTORY`. */
export function buildSampleRegion() {
  return buildRegion({ source: SAMPLE_EXTRACT_PATH, regionName: 'zerin', outputDirectory: SAMPLE_REGIONS_DIRECTORY });
}
