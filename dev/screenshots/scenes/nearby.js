import { getGridCoordinate } from '../../sampleRegion/source/grid.js';

const OUTSIDE_COVERAGE = { lat: 48.85, lng: 2.35 };
/** Beside a workshop with weekly hours, a phone number, a website and a coupon. */
const WORKSHOP_SCENE = { path: '/nearby', login: 'driver', position: getGridCoordinate([-0.2, -2.2]) };

function waitForResults({ page, t }) {
  return page.getByText(t('nearby.credit')).last().waitFor();
}

async function searchPharmacies(context) {
  await context.page.getByRole('textbox').fill(context.t('poi.pharmacy'));
  await waitForResults(context);
}

async function openWorkshop({ page, t, pressControl }) {
  await pressControl(/Hawkar|هاوكار|هاوکار/);
  await page.getByText(t('nearby.couponsHere')).waitFor();
  await page.getByText(t('common.loading')).waitFor({ state: 'detached' });
}

export const scenes = [
  { name: 'nearby', path: '/nearby', login: 'driver', prepare: waitForResults },
  {
    name: 'nearby-hazards',
    path: '/nearby',
    async prepare({ page, t, pressControl }) {
      await pressControl(t('nearby.hazards'), 'tab');
      await page.getByRole('progressbar').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'nearby-no-hazards',
    path: '/nearby',
    position: OUTSIDE_COVERAGE,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('nearby.hazards'), 'tab');
      await page.getByText(t('nearby.noHazards.title')).waitFor();
    },
  },
  {
    name: 'nearby-no-data',
    path: '/nearby',
    permissions: { location: 'denied' },
    prepare: ({ page, t }) => page.getByText(t('nearby.noData.title')).waitFor(),
  },
  {
    name: 'nearby-offline',
    path: '/nearby',
    async prepare({ page, t }) {
      await waitForResults({ page, t });
      await page.context().setOffline(true);
      await page.getByText(t('nearby.cachedPlaces')).waitFor();
    },
  },
  {
    ...WORKSHOP_SCENE,
    name: 'poi-sheet',
    async prepare(context) {
      await openWorkshop(context);
      // A real click would scroll the sheet's header out of view.
      await context.page.locator('[aria-expanded=false]').dispatchEvent('click');
    },
  },
  { ...WORKSHOP_SCENE, name: 'poi-sheet-collapsed', prepare: openWorkshop },
  { name: 'layers', path: '/', login: 'driver', prepare: ({ t, pressControl }) => pressControl(t('map.layers')) },
  {
    name: 'search-empty',
    path: '/search',
    prepare: ({ page, t }) => page.getByText(t('search.intro.title')).waitFor(),
  },
  { name: 'search', path: '/search', prepare: searchPharmacies },
  {
    name: 'search-recent',
    path: '/search',
    async prepare({ page, t, pressControl }) {
      await searchPharmacies({ page, t });
      await pressControl(t('poi.pharmacy'));
      await pressControl(t('common.close'));
      await pressControl(t('map.search'));
      await page.getByText(t('search.clearRecent')).waitFor();
    },
  },
  {
    name: 'search-no-results',
    path: '/search',
    async prepare({ page, t }) {
      await page.getByRole('textbox').fill('Qwxz');
      await page.getByText(t('search.empty.title')).waitFor();
    },
  },
  {
    name: 'search-error',
    path: '/search',
    async prepare({ page, t }) {
      await page.route('**/api-searchAddress', (route) => route.abort());
      await page.getByRole('textbox').fill(t('poi.pharmacy'));
      await page.getByText(t('common.loadFailed')).waitFor();
    },
  },
];
