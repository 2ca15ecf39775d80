import { createSimulatedDriveLocation } from '../../dev/driveSimulation.js';
import { createSimulatedLocation } from '../../dev/simulatedLocation.js';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { createCoordinate, createRoute } from '../support/driveFixtures.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPlayback() {
  const driveSession = { getState: () => ({ drive: { route: createRoute([0, 0], [0, 100], [1000, 100]) } }) };
  const driveLocation = createSimulatedDriveLocation({
    driveSession,
    location: createSimulatedLocation(createCoordinate([0, 0])),
  });
  const onPosition = jest.fn();
  await driveLocation.startDriveLocation({ onPosition });
  return { driveLocation, onPosition };
}

it('moves along the route at 50 km/h', async () => {
  const { onPosition } = await startPlayback();

  jest.advanceTimersByTime(36_000);

  expect(getDistanceM(onPosition.mock.lastCall[0], createCoordinate([400, 100]))).toBeLessThan(1);
});

it('leaves no timer behind when it stops', async () => {
  const { driveLocation } = await startPlayback();

  await driveLocation.stopDriveLocation();

  expect(jest.getTimerCount()).toBe(0);
});
