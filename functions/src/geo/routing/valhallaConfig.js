import { readFile } from 'node:fs/promises';
import path from 'node:path';

// The output of `valhalla build_config`, without file paths, logging and the HTTP service. That command needs Python.
const DEFAULTS_PATH = path.join(import.meta.dirname, 'valhallaDefaults.json');

/** Each of Node's 4 worker threads has its own tile cache and search labels. */
const TILE_CACHE_BYTES = 128 * 1024 * 1024;
const RESERVED_LABEL_COUNT = 100_000;

/**
 * Returns the Valhalla configuration that builds and reads the road graph in `regionDirectory`. It is never stored in
 * the region, because it holds an absolute path and a region is deployed to another directory than it was built in.
 */
export async function createValhallaConfig(regionDirectory) {
  const config = JSON.parse(await readFile(DEFAULTS_PATH, 'utf8'));
  config.logging = { type: '' };
  config.mjolnir.tile_dir = path.resolve(regionDirectory, 'roadGraph');
  config.mjolnir.max_cache_size = TILE_CACHE_BYTES;
  config.mjolnir.include_bicycle = false;
  config.mjolnir.include_pedestrian = false;
  // A city extract has no complete country boundary to build that database from.
  config.mjolnir.data_processing.use_admin_db = false;
  config.thor.max_reserved_labels_count_astar = RESERVED_LABEL_COUNT;
  config.thor.max_reserved_labels_count_bidir_astar = RESERVED_LABEL_COUNT;
  return config;
}
