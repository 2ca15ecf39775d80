import { defineCallable } from '../core/definitions.js';
import { reverseGeocodeSchema } from '../domain/geoSchemas.js';
import { GAZETTEER_FUNCTION_OPTIONS } from './functionOptions.js';

export const reverseGeocode = defineCallable({
  access: 'user',
  schema: reverseGeocodeSchema,
  options: GAZETTEER_FUNCTION_OPTIONS,
  handler: ({ input }, { geo }) => geo.reverseGeocode(input),
});
