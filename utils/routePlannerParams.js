import { z } from 'zod';
import { coordinateSchema } from '../functions/src/domain/commonSchemas.js';
import { formatCoordinate, isolateLeftToRight } from './coordinateText.js';

const numberTextSchema = z.string().trim().min(1).transform(Number);

const paramsSchema = z.object({
  lat: numberTextSchema.pipe(coordinateSchema.shape.lat),
  lng: numberTextSchema.pipe(coordinateSchema.shape.lng),
  name: z.string().trim().catch(''),
});

/** Returns the destination `{ name, lat, lng }` in the planner's URL parameters, or null when they hold no valid one. */
export function parseDestinationParams(params) {
  const { success, data } = paramsSchema.safeParse(params);
  return success ? { ...data, name: data.name || isolateLeftToRight(formatCoordinate(data)) } : null;
}
