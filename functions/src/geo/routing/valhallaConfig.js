import { readFile } from 'node:fs/promises';
import path from 'node:path';

// The output of `valhalla build_config`, without file paths, logging and the HTTP service. That command needs Python.
const DEFAULTS_PATH = path.join(import.meta.dirname, 'valhallaDefaults.json');

/**
 * Returns the Valhalla configuration that builds and reads the road graph in `regionDirectory`. It is never stored in
 * the region, because it holds an absolute path and a region is deployed to another directory than it was built in.
 */
export async function createValhallaConfig(regionDirectory) {
  const config = JSON.parse(await readFile(DEFAULTS_PATH, 'utf8'));
  config.logging = { type: '' };
  config.mjolnir.tile_dir = path.resolve(regionDirectory, 'roadGraph');
  config.mjolnir.include_bicycle = false;
  config.mjolnir.include_pedestrian = false;
  config.mjolnir.data_processing.use_admin_db = false;
  return config;
}
