import { defineCallable } from '../core/definitions.js';
import { searchAddressSchema } from '../domain/geoSchemas.js';
import { SEARCH_FUNCTION_OPTIONS } from './functionOptions.js';

export const searchAddress = defineCallable({
  access: 'guest',
  schema: searchAddressSchema,
  options: SEARCH_FUNCTION_OPTIONS,
  handler: ({ input }, { geo, clock }) => geo.searchAddress({ ...input, nowMs: clock.getNowMs() }),
});
