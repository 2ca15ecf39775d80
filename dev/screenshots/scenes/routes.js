const TRIP_PATH = '/route-planner?lat=35.904059&lng=43.807663&name=Shifa%20Hospital';
const TRIP_SCENE = { path: TRIP_PATH, login: 'driver', position: { lat: 35.8925, lng: 43.7905 } };

function waitForText(key) {
  return ({ page, t }) => page.getByText(t(key)).first().waitFor();
}

async function selectLastRoute({ page }) {
  await page.getByRole('radio').last().click();
}

export const scenes = [
  { name: 'planner-empty', path: '/route-planner', login: 'driver', prepare: waitForText('routes.introduction') },
  { ...TRIP_SCENE, name: 'planner', prepare: ({ page }) => page.getByRole('radio').first().waitFor() },
  {
    ...TRIP_SCENE,
    name: 'planner-loading',
    async prepare({ page, t, pressControl }) {
      await page.route('**/api-findRoutes', () => {});
      await pressControl(t('routes.swap'));
    },
  },
  { ...TRIP_SCENE, name: 'planner-warnings', prepare: selectLastRoute },
  {
    ...TRIP_SCENE,
    name: 'planner-without-location',
    permissions: { location: 'denied' },
    prepare: waitForText('routes.noPosition.denied'),
  },
  {
    ...TRIP_SCENE,
    name: 'planner-outside-coverage',
    path: '/route-planner?lat=35.96&lng=43.86',
    prepare: waitForText('errors.outside_coverage'),
  },
];
