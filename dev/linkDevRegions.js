import { mkdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { listRegionDirectories } from '../functions/src/geo/regions/regionFiles.js';
import { IMPORTED_REGIONS_DIRECTORY, SAMPLE_REGIONS_DIRECTORY } from './paths.js';

const DEV_REGIONS_DIRECTORY = path.join(import.meta.dirname, '.cache/devRegions');

/** Returns a directory that links to every imported region and to the sample town, where the seed data lies. */
export async function linkDevRegions() {
  const importedDirectories = await listRegionDirectories(IMPORTED_REGIONS_DIRECTORY);
  const regionDirectories = [path.join(SAMPLE_REGIONS_DIRECTORY, 'zerin'), ...importedDirectories];
  await rm(DEV_REGIONS_DIRECTORY, { recursive: true, force: true });
  await mkdir(DEV_REGIONS_DIRECTORY, { recursive: true });
  await Promise.all(
    regionDirectories.map((directory, index) => symlink(directory, path.join(DEV_REGIONS_DIRECTORY, String(index)))),
  );
  return DEV_REGIONS_DIRECTORY;
}
