import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';

export const NORTH_BRIDGE = { lat: 35.90755, lng: 43.8028 };
export const CENTRAL_BRIDGE = { lat: 35.90039, lng: 43.80374 };
export const UNCONNECTED_ROAD = { lat: 35.87992, lng: 43.78682 };
export const OUTSIDE_COVERAGE = { lat: 36.5, lng: 43.8 };

/** Crosses the river: fastest by `NORTH_BRIDGE`, and a few seconds slower by `CENTRAL_BRIDGE`. */
export const TWO_BRIDGE_TRIP = { origin: SAMPLE_TOWN_CENTER, destination: { lat: 35.909, lng: 43.8095 } };

/** Crosses `CENTRAL_BRIDGE`. Any other bridge takes more than twice as long. */
export const ONE_BRIDGE_TRIP = { origin: SAMPLE_TOWN_CENTER, destination: { lat: 35.9012, lng: 43.809 } };

/** Follows the one-way Post Office Street from its start to its end. */
export const ONE_WAY_TRIP = { origin: { lat: 35.89953, lng: 43.79532 }, destination: { lat: 35.89362, lng: 43.7959 } };
