import { pressButton, runSteps, scrollToText, setOffline, waitForText } from '../sceneSteps.js';

// Citadel Avenue has seeded reports between the town centre and this destination, 600 m to its north.
const DRIVE_SCENE = { path: '/route-planner?lat=35.9054&lng=43.7997&name=Citadel Avenue', login: 'driver' };
const SETTINGS_SCENE = { path: '/settings/alerts', login: 'driver', position: { lat: 35.95, lng: 43.8 } };

function startDrive(buttonKey = 'routes.start') {
  return async ({ page, t, pressControl }) => {
    const endButton = page.getByRole('button', { name: t('drive.end'), exact: true });
    const voiceNotice = page.getByText(t('voice.missingTitle'));
    await page.getByRole('button', { name: t(buttonKey), exact: true }).click();
    await endButton.or(voiceNotice).waitFor();
    if (await voiceNotice.isVisible()) await pressControl(t('common.continue'));
  };
}

const waitForFollowingHazard = ({ page, t }) => page.getByText(t('drive.then'), { exact: true }).waitFor();

export const scenes = [
  {
    ...DRIVE_SCENE,
    name: 'drive',
    position: { lat: 35.8986, lng: 43.8 },
    prepare: runSteps(startDrive(), waitForFollowingHazard),
  },
  {
    ...DRIVE_SCENE,
    name: 'drive-passed-hazard',
    position: { lat: 35.9011, lng: 43.79995 },
    prepare: runSteps(startDrive(), ({ page, t }) =>
      page.getByRole('button', { name: t('drive.stillThere') }).waitFor(),
    ),
  },
  {
    ...DRIVE_SCENE,
    name: 'drive-report',
    prepare: runSteps(startDrive(), pressButton('tabs.newReport'), waitForText('drive.quickReportLabel')),
  },
  {
    ...DRIVE_SCENE,
    name: 'drive-arrived',
    path: '/route-planner?lat=35.9005&lng=43.8&name=Citadel Avenue',
    prepare: runSteps(startDrive(), waitForText('drive.status.arrived.title')),
  },
  {
    ...DRIVE_SCENE,
    name: 'drive-offline-without-destination',
    path: '/route-planner',
    position: { lat: 35.8944, lng: 43.7788 },
    prepare: runSteps(
      startDrive('routes.driveWithoutDestination'),
      waitForText('drive.title'),
      setOffline(),
      waitForText('common.offline'),
    ),
  },
  {
    ...DRIVE_SCENE,
    name: 'drive-location-denied',
    path: '/route-planner',
    permissions: { location: 'denied' },
    prepare: runSteps(pressButton('routes.driveWithoutDestination'), waitForText('drive.locationDenied.message')),
  },
  {
    ...SETTINGS_SCENE,
    name: 'alert-settings',
    permissions: { notifications: 'denied' },
    prepare: waitForText('alerts.voiceTest'),
  },
  { ...SETTINGS_SCENE, name: 'alert-categories', prepare: scrollToText('hazardFilter.traffic_light') },
];
