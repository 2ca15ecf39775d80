import { defineCallable } from '../core/definitions.js';
import { findNearestPoisSchema } from '../domain/geoSchemas.js';
import { GAZETTEER_FUNCTION_OPTIONS } from './functionOptions.js';

export const findNearestPois = defineCallable({
  access: 'guest',
  schema: findNearestPoisSchema,
  options: GAZETTEER_FUNCTION_OPTIONS,
  handler: ({ input }, { geo, clock }) => geo.findNearestPois({ ...input, nowMs: clock.getNowMs() }),
});
