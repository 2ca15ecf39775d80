// Citadel Avenue has seeded reports between the town centre and this destination, 600 m to its north.
const PLANNER_PATH = '/route-planner?lat=35.9054&lng=43.7997&name=Citadel Avenue';

function createDriveScene({ startKey = 'routes.start', prepareDrive, ...sceneFields }) {
  return {
    path: PLANNER_PATH,
    login: 'driver',
    ...sceneFields,
    async prepare(context) {
      const { page, t, pressControl } = context;
      const endButton = page.getByRole('button', { name: t('drive.end'), exact: true });
      const voiceNotice = page.getByText(t('voice.missingTitle'));
      await page.getByRole('button', { name: t(startKey), exact: true }).click();
      await endButton.or(voiceNotice).waitFor();
      if (await voiceNotice.isVisible()) await pressControl(t('common.continue'));
      await prepareDrive(context);
    },
  };
}

export const scenes = [
  createDriveScene({
    name: 'drive',
    position: { lat: 35.8986, lng: 43.8 },
    prepareDrive: ({ page, t }) => page.getByText(t('drive.then'), { exact: true }).waitFor(),
  }),
  createDriveScene({
    name: 'drive-passed-hazard',
    position: { lat: 35.9011, lng: 43.79995 },
    prepareDrive: ({ page, t }) => page.getByRole('button', { name: t('drive.stillThere') }).waitFor(),
  }),
  createDriveScene({
    name: 'drive-report',
    prepareDrive: ({ t, pressControl }) => pressControl(t('tabs.newReport')),
  }),
  createDriveScene({
    name: 'drive-arrived',
    path: '/route-planner?lat=35.9005&lng=43.8&name=Citadel Avenue',
    prepareDrive: ({ page, t }) => page.getByText(t('drive.status.arrived.title')).waitFor(),
  }),
  createDriveScene({
    name: 'drive-offline-without-destination',
    path: '/route-planner',
    position: { lat: 35.8944, lng: 43.7788 },
    startKey: 'routes.driveWithoutDestination',
    async prepareDrive({ page, t }) {
      await page.getByText(t('drive.title')).waitFor();
      await page.context().setOffline(true);
    },
  }),
  {
    name: 'alert-settings',
    path: '/settings/alerts',
    login: 'driver',
    position: { lat: 35.95, lng: 43.8 },
    permissions: { notifications: 'denied' },
    prepare: ({ page, t }) => page.getByText(t('alerts.voiceTest')).waitFor(),
  },
];
