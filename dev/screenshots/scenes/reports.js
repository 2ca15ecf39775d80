import { millisecondsInHour } from 'date-fns/constants';
import { offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import { createOutboxItem } from '../../../utils/outboxItems.js';
import { createDraft, createManualPin } from '../../../utils/reportDraft.js';
import { estimateViewport } from '../../../utils/viewport.js';
import { drawHazardPhoto } from '../../drawHazardPhoto.js';
import { SAMPLE_TOWN_CENTER } from '../../sampleRegion/center.js';
import { TEST_LOGINS } from '../../seed/logins.js';

const NEW_REPORT_SCENE = { path: '/report/new', login: 'driver' };
const OUTBOX_SCENE = { path: '/settings/outbox', login: 'driver' };
const FAILED_POTHOLE = { status: 'failed', category: 'pothole_crack', lastError: 'no_connection' };
const PHOTO_PATH = `data:image/svg+xml;base64,${btoa(drawHazardPhoto('pothole_crack'))}`;

/** Returns the storage of an Outbox whose items are not due, so that the scene sends nothing. */
function createOutboxStorage(fieldsList) {
  const times = { capturedAtMs: Date.now() - millisecondsInHour, nextAttemptAtMs: Date.now() + millisecondsInHour };
  const items = fieldsList.map((fields) =>
    createOutboxItem({ id: fields.status, ...SAMPLE_TOWN_CENTER, ...times, ...fields }),
  );
  return { [`user/${TEST_LOGINS.driver.uid}/outbox`]: { items } };
}

function createDraftStorage() {
  const draft = createDraft({ id: 'draft', pin: createManualPin(SAMPLE_TOWN_CENTER), nowMs: Date.now() });
  const fields = { category: 'pothole_crack', note: 'Deep hole in the right lane', photoPaths: [PHOTO_PATH] };
  return { [`user/${TEST_LOGINS.driver.uid}/reportDraft`]: { ...draft, ...fields } };
}

async function sendPothole({ t, pressControl }) {
  await pressControl(t('hazard.pothole_crack'), 'radio');
  await pressControl(t('newReport.send'));
}

async function fillForm({ page, t, pressControl }) {
  await pressControl(t('hazard.pothole_crack'), 'radio');
  await pressControl(t('newReport.takePhoto'));
  await pressControl(t('camera.shutter'));
  await page.locator('img[src^="data:image/jpeg"]').waitFor();
}

export const scenes = [
  { ...NEW_REPORT_SCENE, name: 'new-report', prepare: fillForm },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-camera',
    prepare: ({ t, pressControl }) => pressControl(t('newReport.takePhoto')),
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-location-denied',
    permissions: { location: 'denied' },
    storage: { 'map.viewport': estimateViewport({ center: SAMPLE_TOWN_CENTER, zoom: 15 }) },
    prepare: ({ t, pressControl }) => pressControl(t('newReport.send')),
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-camera-denied',
    permissions: { camera: 'denied' },
    prepare: ({ t, pressControl }) => pressControl(t('newReport.takePhoto')),
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-pending',
    async prepare({ page, t, pressControl }) {
      await page.route('**/api-submitReport', (route) => route.abort());
      await sendPothole({ t, pressControl });
      await page.getByAltText(t('map.pendingMarker', { category: t('hazard.pothole_crack') })).waitFor();
    },
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-check-pin',
    position: { ...SAMPLE_TOWN_CENTER, accuracyM: 800 },
    prepare: sendPothole,
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-duplicate',
    storage: createOutboxStorage([FAILED_POTHOLE]),
    prepare: sendPothole,
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'new-report-restored',
    storage: createDraftStorage(),
    prepare: ({ page, t }) => page.getByText(t('newReport.startOver')).waitFor(),
  },
  {
    ...NEW_REPORT_SCENE,
    name: 'location-picker',
    storage: { 'map.viewport': estimateViewport({ center: SAMPLE_TOWN_CENTER, zoom: 16 }) },
    async prepare({ page, t, pressControl }) {
      await pressControl(t('newReport.searchLocation'));
      await pressControl(t('search.pin.title'), 'tab');
      await page.getByTestId('map-view').last().click();
    },
  },
  {
    name: 'map-pending',
    path: '/',
    login: 'driver',
    storage: createOutboxStorage([
      { ...FAILED_POTHOLE, ...offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: -225, northM: 330 }) },
      {
        status: 'limited',
        category: 'accident',
        ...offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: -180, northM: -420 }),
      },
    ]),
    prepare: ({ page, t }) => page.getByText(t('map.poiCredit')).waitFor(),
  },
  {
    ...OUTBOX_SCENE,
    name: 'outbox',
    storage: createOutboxStorage([
      { status: 'duplicate', category: 'traffic_light', duplicate: { id: 'seed-report-4', isOwnReport: false } },
      { ...FAILED_POTHOLE, address: 'Bazaar Street 18, Zerin', photoPaths: [PHOTO_PATH] },
      { status: 'limited', category: 'construction', lastError: 'daily_limit_reached' },
    ]),
    prepare: ({ page, t }) => page.getByText(t('outbox.status.failed'), { exact: true }).waitFor(),
  },
  { ...OUTBOX_SCENE, name: 'outbox-empty', prepare: ({ page, t }) => page.getByText(t('outbox.emptyTitle')).waitFor() },
];
