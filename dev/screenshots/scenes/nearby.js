const OUTSIDE_COVERAGE = { lat: 48.85, lng: 2.35 };

function waitForResults({ page, t }) {
  return page.getByText(t('nearby.credit')).last().waitFor();
}

async function searchCategory(steps, category) {
  await steps.page.getByRole('textbox').fill(steps.t(`poi.${category}`));
  await waitForResults(steps);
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
    name: 'nearby-no-data',
    path: '/nearby',
    position: OUTSIDE_COVERAGE,
    permissions: { location: 'denied' },
    prepare: ({ page, t }) => page.getByText(t('nearby.noData.title')).waitFor(),
  },
  {
    name: 'poi-sheet',
    path: '/nearby',
    login: 'driver',
    async prepare({ page, t, pressControl }) {
      await pressControl(t('poi.tyres'));
      await waitForResults({ page, t });
      await pressControl(t('hours.status.open_all_day'));
      await page.getByText(t('nearby.reportHere')).waitFor();
    },
  },
  { name: 'layers', path: '/', login: 'driver', prepare: ({ t, pressControl }) => pressControl(t('map.layers')) },
  { name: 'search-empty', path: '/search' },
  { name: 'search', path: '/search', prepare: (steps) => searchCategory(steps, 'pharmacy') },
];
