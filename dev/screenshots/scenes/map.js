import { estimateViewport } from '../../../utils/viewport.js';
import { SAMPLE_TOWN_CENTER } from '../../sampleRegion/center.js';

const MEMBER_REPORT_PATH = '/report/seed-report-0';
const DRIVER_REPORT_PATH = '/report/seed-report-3';
const OUTSIDE_COVERAGE = { lat: 34, lng: 42 };

/** No query range contains the empty `geohash`, so the server's answer leaves the report in the cache. */
function createCachedReport(category) {
  return { id: category, category, ...OUTSIDE_COVERAGE, geohash: '', createdAtMs: Date.now() };
}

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
    name: 'map-first-launch',
    path: '/',
    permissions: { location: 'undetermined' },
    prepare: ({ page, t }) => page.getByText(t('map.locationOff')).waitFor(),
  },
  {
    name: 'map-no-matches',
    path: '/',
    position: OUTSIDE_COVERAGE,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('hazardFilter.pothole_crack'));
      await page.getByText(t('map.noMatches')).waitFor();
      await page.getByText(t('layers.noData')).waitFor();
    },
  },
  {
    name: 'map-marker-list',
    path: '/',
    position: OUTSIDE_COVERAGE,
    storage: { 'map.reports': ['pothole_crack', 'construction', 'poor_lighting'].map(createCachedReport) },
    async prepare({ page, t }) {
      await page.getByText(t('layers.noData')).waitFor();
      await page.context().setOffline(true);
      await page.getByTestId('map-view').getByRole('button').first().click();
      await page.getByText(t('map.markerListTitle')).waitFor();
    },
  },
  {
    name: 'map-empty',
    path: '/',
    login: 'driver',
    position: { lat: 35.9, lng: 43.822 },
    prepare: ({ page, t }) => page.getByText(t('map.empty.title')).waitFor(),
  },
  {
    name: 'map-empty-without-location',
    path: '/',
    permissions: { location: 'denied' },
    storage: { 'map.viewport': estimateViewport({ center: OUTSIDE_COVERAGE, zoom: 16 }) },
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
    name: 'report-voted',
    path: MEMBER_REPORT_PATH,
    login: 'driver',
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('common.share') }).waitFor();
      // The request never reaches the server, so the scene stores no vote.
      await page.route('**/api-castVote', () => {});
      await page.locator('[aria-selected=false]:visible').last().click();
      await page.getByText(t('report.ownVote.dismiss')).waitFor();
    },
  },
  {
    name: 'report-delete',
    path: DRIVER_REPORT_PATH,
    login: 'driver',
    prepare: ({ t, pressControl }) => pressControl(t('common.delete')),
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
    prepare: ({ page }) => page.locator('img[src*=getPhoto]').first().click(),
  },
  {
    name: 'report-missing',
    path: '/report/deleted-report',
    prepare: ({ page, t }) => page.getByText(t('report.missingTitle')).waitFor(),
  },
];
