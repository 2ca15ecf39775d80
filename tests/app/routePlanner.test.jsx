import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { locationMock } from 'expo-location';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { getMapCamera, pressMap } from '../support/map.js';
import { pressControl, services, setOnline, setPosition } from '../support/renderApp.jsx';
import { createTestReport, createTestReports } from '../support/reports.js';
import { findRouteOptions, openPlanner } from '../support/routePlanner.js';
import { NORTH_BRIDGE, OUTSIDE_COVERAGE, TWO_BRIDGE_TRIP, UNCONNECTED_ROAD } from '../support/sampleTrips.js';

const { origin } = TWO_BRIDGE_TRIP;

/** The planner requests routes only once `setPosition` gives it an origin. */
async function openPlannerWithoutPosition() {
  await openPlanner({ position: null });
  await screen.findByText(/Waiting for a GPS signal/);
}

async function planWhileFirestoreIsOffline() {
  await openPlannerWithoutPosition();
  await disableNetwork(services.backend.firestore);
  await setPosition(origin);
}

async function pickOnMap(fieldName, coordinate) {
  await pressControl(fieldName);
  await pressControl('On the map', 'tab');
  pressMap(coordinate);
  await pressControl('Use this location');
}

describe('routes', () => {
  it('lists the warnings of the selected route in driving order', async () => {
    await createTestReports([
      { ...NORTH_BRIDGE, category: 'accident' },
      { ...offsetCoordinate(origin, { northM: 20 }), category: 'construction' },
    ]);
    await openPlanner();

    await userEvent.press((await findRouteOptions()).at(-1));

    const [firstWarning, secondWarning] = screen.getAllByRole('button', { name: /after \d/ });
    expect(firstWarning).toHaveTextContent(/Roadworks.*after 20 m/);
    expect(secondWarning).toHaveTextContent(/Accident.*after 1(\.\d)? km/);
  });

  it('selects the route whose line is tapped', async () => {
    await openPlanner();
    const routeOptions = await findRouteOptions();

    fireEvent.press(screen.getAllByTestId('map-polyline')[1]);

    expect(routeOptions[1]).toBeChecked();
  });

  it('moves the map to a tapped warning', async () => {
    await createTestReport(NORTH_BRIDGE);
    await openPlanner();
    await pressControl(/1 hazard/, 'radio');

    await pressControl(/after \d/);

    await waitFor(() => expect(getMapCamera()).toMatchObject(NORTH_BRIDGE));
  });

  it('does not count an expired accident', async () => {
    await createTestReport({ ...origin, category: 'accident', createdAtMs: Date.UTC(2020, 0) });

    await openPlanner();

    expect(await screen.findByText('Nothing reported on this route')).toBeOnTheScreen();
  });

  it('never shows 0 hazards when the hazards could not be loaded', async () => {
    await planWhileFirestoreIsOffline();

    expect(await screen.findAllByRole('radio', { name: /Unknown/ })).toHaveLength(3);
    expect(screen.queryByText(/0 hazards/)).toBeNull();
  });

  it('counts the hazards after a retry', async () => {
    await createTestReport(NORTH_BRIDGE);
    await planWhileFirestoreIsOffline();
    await findRouteOptions();
    await enableNetwork(services.backend.firestore);

    await pressControl(/Try again/);

    expect(await screen.findByRole('radio', { name: /1 hazard/ })).toBeOnTheScreen();
  });
});

describe('origin and destination', () => {
  it('plans to a destination found by search', async () => {
    await openPlanner({ path: '/route-planner' });
    await pressControl('Choose a destination');

    await userEvent.paste(screen.getByPlaceholderText('Street, place or category'), 'Shifa Hospital');
    await pressControl(/Shifa Hospital/);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: Shifa Hospital' })).toBeOnTheScreen();
  });

  it('plans from a map pin without the location permission', async () => {
    locationMock.permissionStatus = 'denied';
    await openPlanner();

    await pickOnMap('From: My location', origin);

    expect(await findRouteOptions()).toHaveLength(3);
  });

  it('returns from a chosen origin to the current location', async () => {
    await openPlanner({ path: '/route-planner' });
    await pickOnMap('From: My location', NORTH_BRIDGE);

    await pressControl('Use my location');

    expect(screen.getByRole('button', { name: 'From: My location' })).toBeOnTheScreen();
  });

  it('swaps them', async () => {
    await openPlanner();

    await pressControl('Swap starting point and destination');

    await findRouteOptions();
    expect(screen.getByRole('button', { name: 'From: Office' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: My location' })).toBeOnTheScreen();
  });

  it('keeps the selected route while the phone moves a little', async () => {
    await openPlanner();
    await userEvent.press((await findRouteOptions())[1]);

    await setPosition(offsetCoordinate(origin, { northM: 100 }));

    expect(screen.getAllByRole('radio')[1]).toBeChecked();
  });

  it('plans once the location permission is granted', async () => {
    locationMock.permissionStatus = 'undetermined';
    await openPlanner();

    await pressControl('Use my location');
    await pressControl('Continue');

    expect(await findRouteOptions()).toHaveLength(3);
  });
});

describe('without a route', () => {
  it.each([
    ['outside coverage', OUTSIDE_COVERAGE, /no map data for this area/],
    ['on an unconnected road', UNCONNECTED_ROAD, /No road connects these two places/],
    ['at the origin', origin, /are the same place/],
  ])('explains a destination %s', async (_description, destination, expectedMessage) => {
    await openPlanner({ destination });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('plans by itself when the connection returns', async () => {
    await openPlannerWithoutPosition();
    await setOnline(false);
    await setPosition(origin);
    await screen.findByText(/No connection/);

    await setOnline(true);

    expect(await findRouteOptions()).toHaveLength(3);
  });

  it('asks a guest to sign in', async () => {
    await openPlanner({ user: null });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
