import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationsMock } from 'expo-notifications';
import { router } from 'expo-router';
import { getSpokenTexts } from 'expo-speech';
import { createTestUser } from '../support/backend.js';
import { DESTINATION_POINT, emitDriveFixes, getPlannerPath, startDriveFromPlanner } from '../support/drive.js';
import { createCoordinate } from '../support/driveFixtures.js';
import { renderApp, restartApp } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

function getNotifiedReportIds() {
  return notificationsMock.shownNotifications.map(({ data }) => data.reportId);
}

function waitForNotification(report) {
  return waitFor(() => expect(getNotifiedReportIds()).toContain(report.id));
}

it('check 7: a hazard 300 m away fires one notification, which a new fix and a restart do not repeat', async () => {
  const user = await createTestUser({ alertRadiusM: 500 });
  const pothole = await createTestReport(createCoordinate([0, 300]));
  await renderApp({ user });
  await waitForNotification(pothole);

  await emitDriveFixes([0, 10]);
  await restartApp({ user });
  // This report's notification proves that the restarted app has evaluated the pothole again.
  await waitForNotification(await createTestReport({ category: 'accident', ...createCoordinate([0, 410]) }));

  expect(notificationsMock.shownNotifications).toMatchObject([
    { title: 'Pothole nearby', body: expect.stringContaining('300\u00a0m away') },
    { title: 'Accident nearby' },
  ]);
});

// The hazard is at the destination, where no route can avoid it.

it('check 8: Drive mode speaks a warning on approaching a hazard on the route', async () => {
  await createTestReport(createCoordinate(DESTINATION_POINT));
  await renderApp({ user: await createTestUser({ audioAlerts: true }), path: getPlannerPath() });
  await startDriveFromPlanner();

  await emitDriveFixes([0, 0], [0, 100], [0, 190], [0, 300]);

  expect(getSpokenTexts()).toEqual(['Pothole in 500 metres.']);
  expect(screen.getByText('Pothole ahead')).toBeOnTheScreen();
});

it('check 8: the warning is also spoken straight after the notification of check 7', async () => {
  const pothole = await createTestReport(createCoordinate(DESTINATION_POINT));
  await renderApp({ user: await createTestUser(), position: createCoordinate([9, 365]) });
  await waitForNotification(pothole);
  act(() => router.push(getPlannerPath()));
  await startDriveFromPlanner();

  await emitDriveFixes([9, 365]);

  expect(getSpokenTexts()).toEqual(['Pothole in 300 metres.']);
});
