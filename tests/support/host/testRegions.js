import path from 'node:path';
import { createGeo } from '../../../functions/src/geo/createGeo.js';
import { buildGazetteer, writeGazetteer } from '../../../scripts/geo/buildGazetteer.js';

/** Writes one region, without a road graph, for each list of features, and returns a `Geo` that serves them. */
export async function createGeoFromFeatures(dataDirectory, featureLists) {
  for (const [index, features] of featureLists.entries()) {
    await writeGazetteer(path.join(dataDirectory, `region-${index}`), buildGazetteer(features));
  }
  return createGeo({ dataDirectory });
}

/** The Jest sandbox has a copy of `process.env`, and setting `TZ` there has no effect. */
export const hostEnvironment = process.env;
