import { defineCallable } from '../core/definitions.js';
import { findPoisSchema, MAX_POI_COUNT } from '../domain/geoSchemas.js';
import { GAZETTEER_FUNCTION_OPTIONS } from './functionOptions.js';

export const findPois = defineCallable({
  access: 'guest',
  schema: findPoisSchema,
  options: GAZETTEER_FUNCTION_OPTIONS,
  async handler({ input }, { geo, clock }) {
    const pois = await geo.findPois({ ...input, maxCount: MAX_POI_COUNT + 1, nowMs: clock.getNowMs() });
    return { pois: pois.slice(0, MAX_POI_COUNT), isTruncated: pois.length > MAX_POI_COUNT };
  },
});
