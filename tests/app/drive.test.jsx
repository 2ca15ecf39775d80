import { act, screen, waitFor } from '@testing-library/react-native';
import { audioMock } from 'expo-audio';
import { isScreenKeptAwake } from 'expo-keep-awake';
import { locationMock } from 'expo-location';
import { notificationsMock } from 'expo-notifications';
import { router } from 'expo-router';
import { getSpokenTexts, speechMock } from 'expo-speech';
import { registeredTaskNames } from 'expo-task-manager';
import { markerRenderSpy } from 'react-native-maps';
import { i18n } from '../../services/i18n.js';
import { backend, createTestUser, getDocument, listDocuments } from '../support/backend.js';
import { DESTINATION_POINT, emitDriveFixes, getPlannerPath, startDriveFromPlanner } from '../support/drive.js';
import { createCoordinate } from '../support/driveFixtures.js';
import { getMapCamera } from '../support/map.js';
import { pressControl, renderApp } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

const NO_DESTINATION_LABEL = 'Drive without a destination';

async function openPlanner({ language = 'en', ...options } = {}) {
  const user = await createTestUser({ language });
  await renderApp({ user, language, path: '/route-planner', ...options });
  return user;
}

/** Starts a drive without a destination, heading north, 300 m before a pothole. */
async function approachPothole() {
  const report = await createTestReport(createCoordinate([0, 300]));
  const user = await openPlanner({ position: null });
  await startDriveFromPlanner(NO_DESTINATION_LABEL);
  await emitDriveFixes([0, 0]);
  await screen.findByText('Pothole nearby');
  return { report, user };
}

describe('on a route', () => {
  beforeEach(async () => {
    await createTestReport(createCoordinate(DESTINATION_POINT));
    await openPlanner({ path: getPlannerPath() });
    await startDriveFromPlanner();
  });

  it('shows the remaining distance and hazards', async () => {
    await emitDriveFixes([0, 200]);

    expect(screen.getByText(/470 m.*1 hazard left/)).toBeOnTheScreen();
  });

  it('ends on arrival', async () => {
    await emitDriveFixes(DESTINATION_POINT);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });

  it('lets the screen turn off after arrival', async () => {
    await emitDriveFixes(DESTINATION_POINT);

    expect(isScreenKeptAwake()).toBe(false);
  });
});

it('keeps the screen awake', async () => {
  await approachPothole();

  expect(isScreenKeptAwake()).toBe(true);
});

it('turns the map with the heading, without rendering a marker again', async () => {
  await approachPothole();
  markerRenderSpy.mockClear();

  await act(() => locationMock.emitPosition(createCoordinate([60, 0]), { isInBackground: true }));

  await waitFor(() => expect(getMapCamera()).toMatchObject({ ...createCoordinate([60, 0]), heading: 90 }));
  expect(markerRenderSpy).not.toHaveBeenCalled();
});

it('sends no proximity notification during a drive', async () => {
  await approachPothole();

  await emitDriveFixes([0, 50]);

  expect(notificationsMock.shownNotifications).toEqual([]);
});

it('shows but does not speak a warning while muted', async () => {
  await createTestReport(createCoordinate([0, 300]));
  await openPlanner();
  await startDriveFromPlanner(NO_DESTINATION_LABEL);

  await pressControl('Mute warnings');
  await emitDriveFixes([0, 0]);
  await screen.findByText('Pothole nearby');
  await emitDriveFixes([0, 50]);

  expect(getSpokenTexts()).toEqual([]);
});

describe('reporting', () => {
  beforeEach(async () => {
    await openPlanner();
    await startDriveFromPlanner(NO_DESTINATION_LABEL);
  });

  it('takes two taps, and uses the position of the first', async () => {
    await emitDriveFixes([0, 100]);

    await pressControl('Report a hazard');
    await emitDriveFixes([0, 180]);
    await pressControl('Accident');

    await waitFor(async () => {
      expect(await listDocuments('reports')).toMatchObject([{ category: 'accident', ...createCoordinate([0, 100]) }]);
    });
  });

  it('does not warn the driver of their own new report', async () => {
    await emitDriveFixes([0, 100]);

    await pressControl('Report a hazard');
    await pressControl('Accident');
    await screen.findByText('Accident nearby');
    await emitDriveFixes([0, 98]);

    expect(getSpokenTexts()).toEqual([]);
  });

  it('names the missing position before the first fix', async () => {
    await pressControl('Report a hazard');

    expect(await screen.findByText(/A report needs your position/)).toBeOnTheScreen();
  });
});

describe('after passing a hazard', () => {
  it.each([
    ['Still there', { confirmCount: 1 }],
    ['Gone', { dismissCount: 1 }],
  ])('"%s" casts the vote', async (label, expectedCounts) => {
    const { report } = await approachPothole();
    await emitDriveFixes([0, 320]);

    await pressControl(label);

    await waitFor(async () => expect(await getDocument(`reports/${report.id}`)).toMatchObject(expectedCounts));
  });

  it('closes the question after 10 seconds without an answer', async () => {
    await approachPothole();
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await emitDriveFixes([0, 320]);
    await screen.findByText('Pothole: still there?', {}, { interval: 1 });

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    jest.useRealTimers();

    expect(screen.queryByText('Pothole: still there?')).toBeNull();
  });
});

it.each([
  ['End is pressed', () => pressControl('End')],
  ['the screen is closed', () => act(async () => router.back())],
  ['the account is deleted', (user) => backend.firestore.doc(`users/${user.uid}`).delete()],
])('stops the location service when %s', async (_name, endDrive) => {
  const { user } = await approachPothole();

  await endDrive(user);

  await waitFor(() => expect(registeredTaskNames.size).toBe(0));
});

describe('before driving', () => {
  it('says that a Kurdish user will hear Arabic', async () => {
    speechMock.voiceLanguages = ['ar-001', 'en-US'];
    await openPlanner({ language: 'ku' });

    await pressControl(i18n.t('routes.driveWithoutDestination'));

    expect(await screen.findByText(i18n.t('voice.fallback.ar'))).toBeOnTheScreen();
  });

  it('says that there is no voice, and then warns with the tone and the card', async () => {
    speechMock.voiceLanguages = [];
    await createTestReport(createCoordinate([0, 300]));
    await openPlanner();
    await pressControl(NO_DESTINATION_LABEL);
    await screen.findByText(/a tone and a vibration warn you/);

    await startDriveFromPlanner('Continue');
    await emitDriveFixes([0, 0]);
    await screen.findByText('Pothole nearby');
    await emitDriveFixes([0, 50]);

    expect(audioMock.playedToneCount).toBe(1);
  });

  it('offers the system settings when the location permission is denied', async () => {
    locationMock.permissionStatus = 'denied';
    await openPlanner();

    await pressControl(NO_DESTINATION_LABEL);

    expect(await screen.findByText(/Drive mode needs your location/)).toBeOnTheScreen();
  });
});
