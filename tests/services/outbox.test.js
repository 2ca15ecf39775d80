import AsyncStorage from '@react-native-async-storage/async-storage';
import { netInfoMock } from '@react-native-community/netinfo';
import { millisecondsInHour } from 'date-fns/constants';
import { listFileUris } from 'expo-file-system';
import { signInWithCustomToken } from 'firebase/auth';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { REPORT_RATE_LIMIT } from '../../functions/src/domain/reports.js';
import { endSession } from '../../services/session.js';
import {
  backend,
  callFunction,
  createTestUser,
  getDocument,
  getPoints,
  importServerModule,
  listDocuments,
} from '../support/backend.js';
import {
  createUnsentReport,
  getOutboxItems,
  loseResponse,
  outbox,
  rejectWithTimeout,
  startOutbox,
} from '../support/outbox.js';
import { recordRateLimitEvents } from '../support/rateLimits.js';
import { createTestServices, services } from '../support/renderApp.jsx';
import { createTestReport, fetchPhoto, getImageMetadata, installFakeMedia } from '../support/reports.js';

const OTHER_COORDINATE = offsetCoordinate(SAMPLE_TOWN_CENTER, { northM: 500 });
let user;

beforeEach(async () => {
  user = await createTestUser();
  await createTestServices({ user });
  await startOutbox(user);
});

async function fileReport(fields) {
  const report = await createUnsentReport(user, fields);
  await outbox.enqueueReport(report);
  await outbox.syncItems();
  return report;
}

function simulateReconnect() {
  netInfoMock.setConnected(false);
  netInfoMock.setConnected(true);
  return outbox.syncItems();
}

async function getPhotoWidths(report) {
  const { photoUrls } = await getDocument(`reports/${report.id}`);
  return Promise.all(photoUrls.map(async (url) => (await getImageMetadata((await fetchPhoto(url)).bytes)).width));
}

it('removes the item and its local photos once the server has the report', async () => {
  const report = await fileReport({ photoCount: 2 });

  expect(await getPhotoWidths(report)).toEqual([64, 65]);
  expect(getOutboxItems()).toEqual([]);
  expect(listFileUris()).toEqual([]);
});

it('dates a report by its capture, not by its arrival', async () => {
  const { id, capturedAtMs } = await fileReport({ capturedAtMs: Date.now() - millisecondsInHour });

  const { createdAt } = await getDocument(`reports/${id}`);
  expect(createdAt.toMillis() / millisecondsInHour).toBeCloseTo(capturedAtMs / millisecondsInHour);
});

it('rejects a report that the phone cannot store', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(fileReport()).rejects.toThrow('could not be written');
  expect(getOutboxItems()).toEqual([]);
});

describe('retries', () => {
  it('count a report once when its response is lost and the app restarts 3 times', async () => {
    await startOutbox(user, loseResponse);
    await fileReport();

    await startOutbox(user, loseResponse);
    await startOutbox(user, loseResponse);
    await startOutbox(user);

    expect(getOutboxItems()).toEqual([]);
    expect(await listDocuments('reports')).toHaveLength(1);
    expect(await getPoints(user)).toBe(10);
    expect((await getDocument(`rateLimits/reports_${user.uid}`)).eventTimesMs).toHaveLength(1);
  });

  it('back off, and stop after 5 attempts', async () => {
    const attemptTimesMs = [];
    await startOutbox(user, () => {
      attemptTimesMs.push(Date.now());
      return rejectWithTimeout();
    });
    jest.useFakeTimers({ now: 0 });

    await fileReport();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    jest.useRealTimers();

    expect(attemptTimesMs).toEqual([0, 5000, 25_000, 105_000, 425_000]);
    expect(getOutboxItems()).toMatchObject([{ status: 'failed', attempts: 5, lastError: 'no_connection' }]);
  });

  it('use no attempt when the connection drops during a request', async () => {
    await startOutbox(user, (sendRequest) => {
      netInfoMock.setConnected(false);
      return sendRequest();
    });

    await fileReport();

    expect(getOutboxItems()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  it('give 3 working photos and no orphan after photo 2 of 3 failed to upload', async () => {
    const mediaStore = installFakeMedia();
    mediaStore.shouldFail = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
    const report = await fileReport({ photoCount: 3 });
    expect(getOutboxItems()).toMatchObject([{ attempts: 1, lastError: 'photo_storage_unavailable' }]);

    await simulateReconnect();

    expect(await getPhotoWidths(report)).toEqual([64, 65, 66]);
    expect(mediaStore.files.size).toBe(3);
  });
});

describe('at the daily limit', () => {
  beforeEach(() => recordRateLimitEvents(user, REPORT_RATE_LIMIT, 20));

  it('an item waits without using an attempt', async () => {
    await fileReport();

    expect(getOutboxItems()).toMatchObject([{ status: 'limited', attempts: 0, lastError: 'daily_limit_reached' }]);
  });

  it('an item whose uploads were swept uploads them again', async () => {
    const { sweepPhotos } = await importServerModule('functions/src/reports/photoUploads.js');
    const report = await fileReport({ photoCount: 2 });
    backend.clock.advanceMs(25 * millisecondsInHour);
    await sweepPhotos(backend.dependencies);
    expect(await listDocuments('photos')).toEqual([]);

    await outbox.retryItem(report);

    expect(await getPhotoWidths(report)).toEqual([64, 65]);
  });
});

it('can send a report whose photo file is missing without its photos', async () => {
  const report = await fileReport({ photoPaths: ['photos/missing.jpg'] });
  expect(getOutboxItems()).toMatchObject([{ status: 'failed', attempts: 1, lastError: 'invalid_photo' }]);

  await outbox.retryWithoutPhotos(report);

  expect(await getPhotoWidths(report)).toEqual([]);
});

describe('a duplicate that the server finds', () => {
  it('waits for an answer without blocking later items', async () => {
    const existing = await createTestReport();

    await fileReport();
    await fileReport(OTHER_COORDINATE);

    expect(getOutboxItems()).toMatchObject([
      { status: 'duplicate', duplicate: { id: existing.id, isOwnReport: false } },
    ]);
  });

  it("is recognised as the user's own report from another phone", async () => {
    await createTestReport({ authorId: user.uid });

    await fileReport();

    expect(getOutboxItems()).toMatchObject([{ duplicate: { isOwnReport: true } }]);
  });

  it('is filed when the report to confirm has ended', async () => {
    const author = await createTestUser();
    const existing = await createTestReport({ authorId: author.uid });
    const report = await fileReport();
    await callFunction(author, 'deleteReport', { reportId: existing.id });

    await outbox.answerDuplicate(report, 'confirm');

    expect(await listDocuments('reports')).toMatchObject([{ id: report.id }]);
  });

  it('waits for another answer when the user has already dismissed the existing report', async () => {
    const existing = await createTestReport();
    await callFunction(user, 'castVote', { reportId: existing.id, kind: 'dismiss' });
    const report = await fileReport();

    await outbox.answerDuplicate(report, 'confirm');

    expect(getOutboxItems()).toMatchObject([{ status: 'duplicate', lastError: 'already_voted' }]);
  });
});

describe('a change of user', () => {
  it('keeps the item instead of submitting it as the other user', async () => {
    const otherUser = await createTestUser();
    const functionNames = [];
    await startOutbox(user, async (sendRequest, { functionName }) => {
      functionNames.push(functionName);
      await sendRequest();
      await signInWithCustomToken(services.backend.auth, otherUser.customToken);
    });

    await fileReport({ photoCount: 1 });

    expect(functionNames).toEqual(['uploadPhoto']);
    expect(getOutboxItems()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  it('stores nothing when a request fails after sign-out', async () => {
    await startOutbox(user, () => endSession(services, user.uid).then(rejectWithTimeout));

    await fileReport({ photoCount: 1 });

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(user.uid));
  });
});
