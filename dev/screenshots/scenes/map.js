import { estimateViewport } from '../../../utils/viewport.js';
import { SAMPLE_TOWN_CENTER } from '../../sampleRegion/center.js';

const MEMBER_REPORT_PATH = '/report/seed-report-0';
const DRIVER_REPORT_PATH = '/report/seed-report-3';

async function waitForPins({ page, t }) {
  await page
    .getByAltText(t('map.hazardMarker', { category: t('hazard.pothole_crack') }))
    .first()
    .waitFor();
  await page.getByText(t('map.poiCredit')).waitFor();
}

function createSheetWaiter(key) {
  return async ({ page, t }) => {
    await page.getByRole('button', { name: t(key) }).waitFor();
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  };
}

async function zoomOut(page, zoomDelta) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 300 * zoomDelta);
  await page.waitForTimeout(1000);
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

export const scenes = [
  { name: 'map', path: '/', login: 'driver', prepare: waitForPins },
  {
    name: 'map-heat',
    path: '/',
    async prepare(context) {
      await waitForPins(context);
      await context.pressControl(context.t('map.heatmap'));
      await zoomOut(context.page, 2);
    },
  },
  {
    name: 'map-zoomed-out-without-location',
    path: '/',
    permissions: { location: 'denied' },
    storage: { 'map.viewport': estimateViewport({ center: SAMPLE_TOWN_CENTER, zoom: 12.8 }) },
    prepare: ({ page }) => page.getByTestId('map-view').getByRole('button').first().waitFor(),
  },
  {
    name: 'map-empty',
    path: '/',
    login: 'driver',
    position: { lat: 35.9, lng: 43.822 },
    prepare: ({ page, t }) => page.getByText(t('map.empty.title')).waitFor(),
  },
  {
    name: 'map-offline',
    path: '/',
    async prepare(context) {
      await waitForPins(context);
      await context.page.context().setOffline(true);
      await context.page.getByText(context.t('common.offline')).first().waitFor();
    },
  },
  { name: 'report', path: MEMBER_REPORT_PATH, login: 'driver', prepare: createSheetWaiter('common.share') },
  { name: 'report-own', path: DRIVER_REPORT_PATH, login: 'driver', prepare: createSheetWaiter('report.note.edit') },
  {
    name: 'report-moderator',
    path: MEMBER_REPORT_PATH,
    login: 'moderator',
    prepare: createSheetWaiter('moderation.action.remove'),
  },
  {
    name: 'report-flag',
    path: MEMBER_REPORT_PATH,
    login: 'driver',
    prepare: ({ t, pressControl }) => pressControl(t('report.flag.action')),
  },
  {
    name: 'report-note',
    path: DRIVER_REPORT_PATH,
    login: 'driver',
    prepare: ({ t, pressControl }) => pressControl(t('report.note.edit')),
  },
  {
    name: 'report-photo',
    path: MEMBER_REPORT_PATH,
    prepare: ({ t, pressControl }) => pressControl(t('report.photo.position', { number: 1, total: 2 })),
  },
  {
    name: 'report-missing',
    path: '/report/deleted-report',
    prepare: ({ page, t }) => page.getByText(t('report.missingTitle')).waitFor(),
  },
];
