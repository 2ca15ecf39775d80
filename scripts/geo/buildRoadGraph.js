import path from 'node:path';
import { execa } from 'execa';
import { createValhallaConfig } from '../../functions/src/geo/routing/valhallaConfig.js';

/** Builds the Valhalla tiles of the `.osm.pbf` file at `extractPath` into `regionDirectory`. */
export async function buildRoadGraph({ extractPath, regionDirectory }) {
  const config = await createValhallaConfig(regionDirectory);
  await execa('valhalla', ['build_tiles', '--inline-config', JSON.stringify(config), path.resolve(extractPath)], {
    preferLocal: true,
    localDir: import.meta.dirname,
  });
}
