import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Increment this when the server can no longer read regions from an earlier importer. */
export const REGION_FORMAT_VERSION = 1;

function getRegionFilePath(regionDirectory, fileName) {
  return path.join(regionDirectory, `${fileName}.json`);
}

/** @param {'region' | 'areas' | 'streets' | 'pois' | 'landmarks' | 'termIndex'} fileName */
export function readRegionJson(regionDirectory, fileName) {
  return readFile(getRegionFilePath(regionDirectory, fileName), 'utf8');
}

export async function readRegionFile(regionDirectory, fileName) {
  return JSON.parse(await readRegionJson(regionDirectory, fileName));
}

export function writeRegionFile(regionDirectory, fileName, content) {
  return writeFile(getRegionFilePath(regionDirectory, fileName), JSON.stringify(content));
}

export function isRegionDirectory(directory) {
  return existsSync(getRegionFilePath(directory, 'region'));
}

/** Returns the paths of the complete regions in `dataDirectory`, which does not exist before the first import. */
export async function listRegionDirectories(dataDirectory) {
  const entryNames = existsSync(dataDirectory) ? await readdir(dataDirectory) : [];
  return entryNames.map((entryName) => path.join(dataDirectory, entryName)).filter(isRegionDirectory);
}
