import { millisecondsInHour } from 'date-fns/constants';
import { createOutboxItem } from '../../../utils/outboxItems.js';
import { estimateViewport } from '../../../utils/viewport.js';
import { drawHazardPhoto } from '../../drawHazardPhoto.js';
import { SAMPLE_TOWN_CENTER } from '../../sampleRegion/center.js';
import { TEST_LOGINS } from '../../seed/logins.js';

const NEW_REPORT_SCENE = { path: '/report/new', login: 'driver' };
const OUTBOX_SCENE = { path: '/settings/outbox', login: 'driver' };

/** Returns the storage of an Outbox whose items are not due, so that the scene sends nothing. */
function createOutboxStorage(fieldsList) {
  const times = { capturedAtMs: Date.now() - millisecondsInHour, nextAttemptAtMs: Date.now() + millisecondsInHour };
  const items = fieldsList.map((fields) =>
    createOutboxItem({ id: fields.status, ...SAMPLE_TOWN_CENTER, ...times, ...fields }),
  );
  return { [`user/${TEST_LOGINS.driver.uid}/outbox`]: { items } };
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
      await pressControl(t('hazard.pothole_crack'), 'radio');
      await pressControl(t('newReport.send'));
      await page.getByText(t('map.pendingCount', { pendingCount: 1 })).waitFor();
    },
  },
  {
    ...OUTBOX_SCENE,
    name: 'outbox',
    storage: createOutboxStorage([
      { status: 'duplicate', category: 'traffic_light', duplicate: { id: 'seed-report-4', isOwnReport: false } },
      {
        status: 'failed',
        category: 'pothole_crack',
        address: 'Bazaar Street 18, Zerin',
        photoPaths: [`data:image/svg+xml;base64,${btoa(drawHazardPhoto('pothole_crack'))}`],
        lastError: 'no_connection',
      },
      { status: 'limited', category: 'construction', lastError: 'daily_limit_reached' },
    ]),
    prepare: ({ page, t }) => page.getByText(t('outbox.status.failed'), { exact: true }).waitFor(),
  },
  { ...OUTBOX_SCENE, name: 'outbox-empty', prepare: ({ page, t }) => page.getByText(t('outbox.emptyTitle')).waitFor() },
];
