import { createValhallaConfig } from './valhallaConfig.js';

export async function createRouter({ regionDirectory }) {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(await createValhallaConfig(regionDirectory));
  return {
    async findRoutes({ origin, destination }) {
      const locations = [origin, destination].map(({ lat, lng }) => ({ lat, lon: lng }));
      const response = await actor.route({ locations, costing: 'auto', alternates: 2, directions_type: 'none' });
      return [response, ...(response.alternates ?? [])].map(({ trip }) => ({
        polyline: trip.legs[0].shape,
        distanceM: Math.round(trip.summary.length * 1000),
        durationS: Math.round(trip.summary.time),
      }));
    },
  };
}
