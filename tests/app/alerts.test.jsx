import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationsMock, tapNotification } from 'expo-notifications';
import { getSpokenTexts } from 'expo-speech';
import { createTestUser, getDocument } from '../support/backend.js';
import { emitDriveFixes, startDriveFromPlanner } from '../support/drive.js';
import { createCoordinate } from '../support/driveFixtures.js';
import { panMap } from '../support/map.js';
import { pressControl, renderApp } from '../support/renderApp.jsx';
import { createTestReport, createTestReports } from '../support/reports.js';

const SETTINGS_PATH = '/settings/alerts';
const nearbyPothole = { ...createCoordinate([0, 300]), note: 'Deep hole in the right lane' };

async function findNotification() {
  await waitFor(() => expect(notificationsMock.shownNotifications).toHaveLength(1));
  return notificationsMock.shownNotifications[0];
}

describe('proximity alerts', () => {
  it('combine several reports in one notification', async () => {
    await createTestReports([nearbyPothole, { category: 'accident', ...createCoordinate([120, 0]) }]);

    await renderApp({ user: await createTestUser() });

    expect(await findNotification()).toMatchObject({
      title: '2 hazards nearby',
      body: 'Nearest: Accident, 120\u00a0m away',
    });
  });

  it('follow the user, wherever the map is panned', async () => {
    await createTestReport(createCoordinate([0, 5300]));
    await renderApp({ user: await createTestUser() });
    panMap(createCoordinate([-50_000, 0]));

    await emitDriveFixes([0, 5000]);

    expect(await findNotification()).toMatchObject({ title: 'Pothole nearby' });
  });

  it('have no sound when audio alerts are off', async () => {
    await createTestReport(nearbyPothole);

    await renderApp({ user: await createTestUser({ audioAlerts: false }), path: SETTINGS_PATH });

    expect(await findNotification()).toMatchObject({ sound: false });
  });

  it('open the report when tapped', async () => {
    await createTestReport(nearbyPothole);
    await renderApp({ user: await createTestUser() });
    const notification = await findNotification();

    act(() => tapNotification(notification));

    expect(await screen.findByText(nearbyPothole.note)).toBeOnTheScreen();
  });

  it('are a banner that opens the report when notifications are denied', async () => {
    notificationsMock.permissionStatus = 'denied';
    await createTestReport(nearbyPothole);
    await renderApp({ user: await createTestUser() });

    await pressControl(/Pothole nearby/);

    expect(await screen.findByText(nearbyPothole.note)).toBeOnTheScreen();
  });

  it('skip the report that the user has just filed', async () => {
    await renderApp({ user: await createTestUser(), path: '/route-planner' });
    await startDriveFromPlanner('Drive without a destination');
    await emitDriveFixes([0, 0]);
    await pressControl('Report a hazard');
    await pressControl('Accident');
    await screen.findByText('Accident nearby');
    await pressControl('End');

    await createTestReport(nearbyPothole);

    expect(await findNotification()).toMatchObject({ title: 'Pothole nearby' });
  });
});

describe('the alert settings', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser({ alertCategories: ['pothole_crack', 'accident'] });
    await renderApp({ user, path: SETTINGS_PATH });
  });

  function expectSavedSettings(expectedFields) {
    return waitFor(async () => expect(await getDocument(`users/${user.uid}`)).toMatchObject(expectedFields));
  }

  it('save the radius', async () => {
    fireEvent(await screen.findByLabelText('Alert radius'), 'valueChange', 1200);

    await expectSavedSettings({ alertRadiusM: 1200 });
  });

  it('save a category that is turned off', async () => {
    await pressControl(/Potholes/, 'switch');

    await expectSavedSettings({ alertCategories: ['accident'] });
  });

  it('save that audio alerts are off', async () => {
    await pressControl(/Audio alerts/, 'switch');

    await expectSavedSettings({ audioAlerts: false });
  });

  it('speak an example as the voice test', async () => {
    await pressControl('Test the voice');

    await waitFor(() => expect(getSpokenTexts()).toEqual(['Pothole in 300 metres.']));
  });
});
