import { defineCallable } from '../core/definitions.js';
import { findPoisSchema, MAX_POI_COUNT } from '../domain/geoSchemas.js';
import { GAZETTEER_FUNCTION_OPTIONS } from './functionOptions.js';

/** A response of `MAX_POI_COUNT` POIs can be incomplete. */
export const findPois = defineCallable({
  access: 'guest',
  schema: findPoisSchema,
  options: GAZETTEER_FUNCTION_OPTIONS,
  handler: ({ input }, { geo, clock }) => geo.findPois({ ...input, maxCount: MAX_POI_COUNT, nowMs: clock.getNowMs() }),
});
