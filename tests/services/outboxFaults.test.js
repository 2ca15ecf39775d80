import { netInfoMock } from '@react-native-community/netinfo';
import { listFileUris } from 'expo-file-system';
import fc from 'fast-check';
import { signInWithCustomToken } from 'firebase/auth';
import seedrandom from 'seedrandom';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { backend, createTestUser, getPoints, importServerModule, listDocuments } from '../support/backend.js';
import {
  createUnsentReport,
  getOutboxItems,
  loseResponse,
  outbox,
  rejectWithTimeout,
  startOutbox,
} from '../support/outbox.js';
import { createTestServices, services } from '../support/renderApp.jsx';
import { installFakeMedia } from '../support/reports.js';

const USER_COUNT = 10;
/** The daily limit, so that a report that is counted twice keeps the user's last one out. */
const REPORTS_PER_USER = 20;
const REPORTS_PER_SESSION = 4;
const REQUEST_FAULT_PROBABILITY = 0.2;
const MEDIA_FAULT_PROBABILITY = 0.1;
const TEST_TIMEOUT_MS = 300_000;

const REQUEST_FAULTS = {
  lostRequest: rejectWithTimeout,
  lostResponse: loseResponse,
  droppedConnection(sendRequest) {
    netInfoMock.setConnected(false);
    return sendRequest();
  },
  appEndedBeforeRequest() {
    outbox.stop();
    return rejectWithTimeout();
  },
  appEndedBeforeResponse(sendRequest) {
    outbox.stop();
    return sendRequest();
  },
};

const random = seedrandom(String(fc.readConfigureGlobal().seed));
const selectRandom = (values) => values[Math.floor(random() * values.length)];
const injectedFaults = [];

function injectRequestFault(sendRequest) {
  if (random() >= REQUEST_FAULT_PROBABILITY) return sendRequest();
  injectedFaults.push(selectRandom(Object.keys(REQUEST_FAULTS)));
  return REQUEST_FAULTS[injectedFaults.at(-1)](sendRequest);
}

function injectMediaFault(methodName) {
  const shouldFail = random() < MEDIA_FAULT_PROBABILITY;
  if (shouldFail) injectedFaults.push(`MediaStore.${methodName}`);
  return shouldFail;
}

async function createReporter(userIndex) {
  const user = await createTestUser();
  const reports = await Promise.all(
    Array.from({ length: REPORTS_PER_USER }, (_value, reportIndex) => {
      const coordinate = offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 100 * userIndex, northM: 100 * reportIndex });
      return createUnsentReport(user, { ...coordinate, photoCount: [4, 3, 2][reportIndex] ?? 1 });
    }),
  );
  return { user, reports, unfiledReports: [...reports], isFinished: false };
}

/** Starts the app as the reporter, files some reports, and sends until the Outbox is idle or a fault ends the app. */
async function runSession(reporter) {
  netInfoMock.setConnected(true);
  await signInWithCustomToken(services.backend.auth, reporter.user.customToken);
  netInfoMock.setConnected(false);
  await startOutbox(reporter.user, injectRequestFault);
  for (const report of reporter.unfiledReports.splice(0, REPORTS_PER_SESSION)) await outbox.enqueueReport(report);
  for (const item of getOutboxItems().filter(({ status }) => status === 'failed')) await outbox.retryItem(item);

  netInfoMock.setConnected(true);
  await outbox.syncItems();
  outbox.stop();
  reporter.isFinished = reporter.unfiledReports.length === 0 && getOutboxItems().length === 0;
}

it(
  'files 200 reports exactly once while requests, responses, the MediaStore and the app fail at random',
  async () => {
    const { sweepPhotos } = await importServerModule('functions/src/reports/photoUploads.js');
    await createTestServices();
    const reporters = await Promise.all(Array.from({ length: USER_COUNT }, (_value, index) => createReporter(index)));
    const mediaStore = installFakeMedia();

    mediaStore.shouldFail = injectMediaFault;
    while (reporters.some(({ isFinished }) => !isFinished)) {
      await runSession(selectRandom(reporters.filter(({ isFinished }) => !isFinished)));
    }
    mediaStore.shouldFail = () => false;
    await sweepPhotos(backend.dependencies);

    const storedReports = await listDocuments('reports');
    const expectedSummaries = reporters.flatMap(({ user, reports }) =>
      reports.map(({ id, photoPaths }) => [id, user.uid, photoPaths.length]),
    );
    expect(injectedFaults).toEqual(expect.arrayContaining([...Object.keys(REQUEST_FAULTS), 'MediaStore.upload']));
    expect(storedReports.map(({ id, authorId, photoUrls }) => [id, authorId, photoUrls.length]).sort()).toEqual(
      expectedSummaries.sort(),
    );
    expect(await Promise.all(reporters.map(({ user }) => getPoints(user)))).toEqual(Array(USER_COUNT).fill(200));
    expect([...mediaStore.files.keys()].sort()).toEqual(storedReports.flatMap(({ photoUrls }) => photoUrls).sort());
    expect(listFileUris()).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
