import { z } from 'zod';
import { LANGUAGE_CODES } from './languages.js';

export const languageSchema = z.enum(LANGUAGE_CODES);

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A UUID or a Firestore-generated id. The alphabet excludes `/` and `_`, which separate paths and composite ids. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** Checks the length first: `z.array(itemSchema).max()` validates every item of an oversized array. */
export function createBoundedArraySchema(itemSchema, maxLength, message) {
  return z.array(z.unknown()).max(maxLength, message).pipe(z.array(itemSchema));
}
