import { screen } from '@testing-library/react-native';
import { createTestUser } from './backend.js';
import { renderApp } from './renderApp.jsx';
import { TWO_BRIDGE_TRIP } from './sampleTrips.js';

/** Opens the Route Planner as a new user in the town centre, with a `destination` named "Office". */
export async function openPlanner({ destination: { lat, lng } = TWO_BRIDGE_TRIP.destination, ...options } = {}) {
  return renderApp({
    user: await createTestUser(),
    path: `/route-planner?lat=${lat}&lng=${lng}&name=Office`,
    ...options,
  });
}

export function findRouteOptions() {
  return screen.findAllByRole('radio');
}
