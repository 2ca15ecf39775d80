import { waitFor } from '@testing-library/react-native';
import { locationMock } from 'expo-location';
import { getSpokenTexts, speechMock } from 'expo-speech';
import { executeTask, registeredTaskNames } from 'expo-task-manager';
import { createUserDefaults } from '../../functions/src/domain/users.js';
import { loadAlertLog } from '../../services/alertLog.js';
import { createAnnouncer } from '../../services/announcer.js';
import { backend, createTestUser } from '../support/backend.js';
import { createCoordinate, createHazard, createRoute } from '../support/driveFixtures.js';
import { createTestServices, services, setOnline } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

const TASK_NAME = 'drive-location';
const route = createRoute([0, -600], [0, 900]);
const pothole = createHazard('pothole', [0, 300]);
let user;

beforeEach(async () => {
  user = await createTestUser();
  await createTestServices({ user });
});

afterEach(async () => {
  await services?.driveSession.endDrive();
  jest.restoreAllMocks();
});

async function startDrive({ settings, ...planFields } = {}) {
  await services.driveSession.startDrive(
    {
      route,
      destination: route.coordinates.at(-1),
      hazards: [],
      hasAllRouteHazards: true,
      settings: { ...createUserDefaults(), ...settings },
      ...planFields,
    },
    {
      ...services,
      announcer: await createAnnouncer(services, 'en'),
      alertLog: await loadAlertLog(user.uid, 'drive'),
      notification: { title: 'Title', body: 'Body' },
    },
  );
}

/** Delivers fixes through the location task alone, as with the screen off. */
async function emitFixes(...points) {
  for (const point of points) await locationMock.emitPosition(createCoordinate(point), { isInBackground: true });
}

function leaveRoute() {
  return emitFixes([100, 0], [130, 0], [160, 0]);
}

function getDrive() {
  return services.driveSession.getState().drive;
}

function advanceTime(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

describe('without a connection', () => {
  beforeEach(() => setOnline(false));

  it('warns of the hazards that were loaded with the route', async () => {
    await startDrive({ hazards: [pothole] });

    await emitFixes([0, 0]);

    expect(getSpokenTexts()).toEqual(['Pothole in 300 metres.']);
  });

  it('is silent when audio alerts are off', async () => {
    await startDrive({ hazards: [pothole], settings: { audioAlerts: false } });

    await emitFixes([0, 0]);

    expect(getSpokenTexts()).toEqual([]);
  });

  it.each([
    ['muted', (driveSession) => driveSession.setMuted(true)],
    ['ended', (driveSession) => driveSession.endDrive()],
  ])('stops the current sentence when the drive is %s', async (_name, interruptDrive) => {
    await startDrive({ hazards: [pothole] });
    await emitFixes([0, 0]);

    await interruptDrive(services.driveSession);

    expect(speechMock.queue).toEqual([]);
  });

  it.each([
    [29, 1],
    [31, 2],
  ])('after a restart %i minutes after a warning, has spoken it %i time(s)', async (minutes, expectedCount) => {
    await startDrive({ hazards: [pothole] });
    await emitFixes([0, 0]);
    await services.driveSession.endDrive();
    await createTestServices();
    advanceTime(minutes * 60_000);

    await startDrive({ hazards: [pothole] });
    await emitFixes([0, 0]);

    expect(getSpokenTexts()).toHaveLength(expectedCount);
  });

  it('does not warn from the outdated fixes of a delayed batch', async () => {
    await startDrive({ hazards: [pothole] });
    const locations = [0, 400].map((northM) => {
      const { lat, lng } = createCoordinate([0, northM]);
      return { coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() };
    });

    await executeTask(TASK_NAME, { data: { locations } });

    expect(getSpokenTexts()).toEqual([]);
  });

  it('warns within the alert radius after leaving the route', async () => {
    await startDrive({ hazards: [createHazard('a', [560, 0])] });

    await leaveRoute();
    await emitFixes([180, 0]);

    expect(getSpokenTexts()).toEqual(['Pothole nearby, 400 metres away.']);
  });

  it.each([
    { elapsedMs: 5000, eastM: 300, expectedCount: 1 },
    { elapsedMs: 16_000, eastM: 170, expectedCount: 1 },
    { elapsedMs: 16_000, eastM: 300, expectedCount: 2 },
  ])(
    'has requested $expectedCount route(s) $elapsedMs ms after leaving, $eastM m east',
    async ({ elapsedMs, eastM, expectedCount }) => {
      const callSpy = jest.spyOn(services.backend, 'callFunction');
      await startDrive();
      await leaveRoute();
      await waitFor(() => expect(services.driveSession.getState().isRerouting).toBe(false));

      advanceTime(elapsedMs);
      await emitFixes([eastM, 0]);

      expect(callSpy).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('with a connection', () => {
  it('warns of a report that is filed during the drive', async () => {
    await startDrive();
    await emitFixes([0, 0]);

    await createTestReport({ category: 'accident', ...createCoordinate([0, 420]) });
    await waitFor(() => expect(getDrive().remainingHazardCount).toBe(1));
    await emitFixes([0, 20]);

    expect(getSpokenTexts()).toEqual(['Accident in 400 metres.']);
  });

  it('drops a report that is resolved during the drive', async () => {
    const report = await createTestReport(createCoordinate([0, 600]));
    await startDrive({ hazards: [createHazard(report.id, [0, 600])] });
    await emitFixes([0, 0]);

    await backend.firestore.doc(`publicReports/${report.id}`).delete();

    await waitFor(() => expect(getDrive().remainingHazardCount).toBe(0));
  });

  it('loads the hazards that could not be loaded with the route', async () => {
    await createTestReport(createCoordinate([0, 850]));
    await startDrive({ hasAllRouteHazards: false });

    await emitFixes([0, -600]);

    await waitFor(() => expect(services.driveSession.getState().hasAllRouteHazards).toBe(true));
    expect(getDrive().remainingHazardCount).toBe(1);
  });

  it('follows a new route after leaving the planned one', async () => {
    await startDrive();

    await leaveRoute();
    await waitFor(() => expect(getDrive().route).not.toBe(route));
    await emitFixes([165, 0]);

    expect(services.driveSession.getState()).toMatchObject({
      drive: { phase: 'on_route', progress: { isMatched: true } },
      hasAllRouteHazards: true,
    });
  });
});

describe('while a route request gets no answer', () => {
  beforeEach(async () => {
    await setOnline(false);
    jest.spyOn(services.backend, 'callFunction').mockReturnValue(new Promise(() => {}));
    await startDrive({ hazards: [createHazard('a', [560, 0])] });
    await leaveRoute();
  });

  it('does not warn by radius at once', () => {
    expect(getSpokenTexts()).toEqual([]);
  });

  it('warns by radius after 3 more fixes', async () => {
    await emitFixes([200, 0], [230, 0], [260, 0]);

    expect(getSpokenTexts()).toEqual(['Pothole nearby, 300 metres away.']);
  });
});

describe('the location service', () => {
  it('stops when the drive is ended', async () => {
    await startDrive();

    await services.driveSession.endDrive();

    expect(registeredTaskNames.size).toBe(0);
  });

  it('stops on arrival', async () => {
    await startDrive();

    await emitFixes([0, 890]);

    expect(registeredTaskNames.size).toBe(0);
  });

  it('stops when the system restores it without a drive', async () => {
    registeredTaskNames.add(TASK_NAME);

    await emitFixes([0, 0]);

    expect(registeredTaskNames.size).toBe(0);
  });

  it('leaves no drive behind when it cannot start', async () => {
    locationMock.permissionStatus = 'denied';

    await expect(startDrive()).rejects.toThrow('Not authorized');

    expect(getDrive()).toBeNull();
  });
});
