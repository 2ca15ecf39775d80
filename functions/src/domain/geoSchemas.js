import { z } from 'zod';
import { POI_CATEGORIES } from './categories.js';
import { coordinateSchema, createBoundedArraySchema, languageSchema } from './commonSchemas.js';

export const MAX_SEARCH_QUERY_LENGTH = 120;
export const MAX_SEARCH_RESULT_COUNT = 10;
/** The largest height and width of the bounds of one `findPois` request. */
const MAX_POI_BOUNDS_SPAN_DEGREES = 0.1;
export const MAX_POI_COUNT = 300;
export const MAX_NEAREST_POI_COUNT = 30;

const { lat: latitudeSchema, lng: longitudeSchema } = coordinateSchema.shape;

function isAllowedPoiArea({ south, west, north, east }) {
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const spansDegrees = [north - south, widthDegrees].map((span) => Number(span.toFixed(9)));
  return spansDegrees.every((span) => span >= 0 && span <= MAX_POI_BOUNDS_SPAN_DEGREES);
}

const poiBoundsSchema = z
  .object({ south: latitudeSchema, west: longitudeSchema, north: latitudeSchema, east: longitudeSchema })
  .refine(isAllowedPoiArea, `The height and width must be between 0 and ${MAX_POI_BOUNDS_SPAN_DEGREES} degrees`);

/** An omitted list selects every category. */
const poiCategoriesSchema = createBoundedArraySchema(z.enum(POI_CATEGORIES), POI_CATEGORIES.length).nullish();

export const searchAddressSchema = z.object({
  query: z.string().trim().min(1).max(MAX_SEARCH_QUERY_LENGTH),
  language: languageSchema,
  biasCoordinate: coordinateSchema.nullish(),
});

export const findPoisSchema = z.object({
  bounds: poiBoundsSchema,
  categories: poiCategoriesSchema,
  language: languageSchema,
});

export const findNearestPoisSchema = coordinateSchema.extend({
  categories: poiCategoriesSchema,
  language: languageSchema,
  isOpenNow: z.boolean().nullish(),
});

export const reverseGeocodeSchema = coordinateSchema.extend({ language: languageSchema });
