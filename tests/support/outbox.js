import { randomUUID } from 'node:crypto';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { createOutbox } from '../../services/outbox.js';
import { writeCacheFile } from './cacheFiles.js';
import { services } from './renderApp.jsx';
import { createTestJpeg } from './reports.js';

/** The Outbox that `startOutbox` started last. */
export let outbox = null;

afterEach(() => outbox?.stop());

/**
 * Ends the running Outbox and starts that of `user` from the phone's storage, as a restart of the app does. Resolves
 * after its first sync. Each callable goes through `interceptCall(sendRequest, { functionName, data })`.
 */
export async function startOutbox(user, interceptCall = (sendRequest) => sendRequest()) {
  function callFunction(functionName, data, options) {
    const sendRequest = (overrides) => services.backend.callFunction(functionName, data, { ...options, ...overrides });
    return interceptCall(sendRequest, { functionName, data });
  }
  outbox?.stop();
  outbox = createOutbox(user.uid, { ...services, backend: { ...services.backend, callFunction } });
  outbox.start();
  await outbox.syncItems();
}

export function getOutboxItems() {
  return outbox.store.getState().items;
}

/** Returns a report for `enqueueReport`. Its photo at index `n` is stored on the phone and is 64 + `n` px wide. */
export async function createUnsentReport(user, { photoCount = 0, ...fields } = {}) {
  const photoPaths = [];
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    const imageUri = writeCacheFile(await createTestJpeg({ width: 64 + photoIndex }));
    photoPaths.push(await services.photos.storePhoto(user.uid, imageUri));
  }
  const defaults = { id: randomUUID(), category: 'pothole_crack', ...SAMPLE_TOWN_CENTER, capturedAtMs: Date.now() };
  return { ...defaults, photoPaths, ...fields };
}

/** Rejects as the Functions client does when no response arrives. */
export function rejectWithTimeout() {
  return Promise.reject(Object.assign(new Error('deadline-exceeded'), { code: 'functions/deadline-exceeded' }));
}

/** Lets the server handle a request, and withholds its response. */
export function loseResponse(sendRequest) {
  return sendRequest().then(rejectWithTimeout, rejectWithTimeout);
}
