import { screen } from '@testing-library/react-native';
import { createCoordinate } from './driveFixtures.js';
import { pressControl, setPosition } from './renderApp.jsx';

/** On Citadel Avenue, which runs almost straight north from the sample town's centre: the route is 670 m long. */
export const DESTINATION_POINT = [-37, 665];

export function getPlannerPath() {
  return `/route-planner?${new URLSearchParams({ ...createCoordinate(DESTINATION_POINT), name: 'North Gate' })}`;
}

/** Presses a button of the Route Planner that starts a drive, and waits for Drive mode. */
export async function startDriveFromPlanner(buttonName = 'Start') {
  await pressControl(buttonName);
  await screen.findByRole('button', { name: 'End' });
}

export async function emitDriveFixes(...points) {
  for (const point of points) await setPosition(createCoordinate(point));
}
