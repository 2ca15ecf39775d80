import { abortCalls, pressButton, runSteps, waitForText } from '../sceneSteps.js';

const TRIP_PATH = '/route-planner?lat=35.904059&lng=43.807663&name=Shifa%20Hospital';
const TRIP_SCENE = { path: TRIP_PATH, login: 'driver', position: { lat: 35.8925, lng: 43.7905 } };

const waitForRoutes = ({ page }) => page.getByRole('radio').first().waitFor();
const selectLastRoute = ({ page }) => page.getByRole('radio').last().click();
const suspendRouteRequests = ({ page }) => page.route('**/api-findRoutes', () => {});

export const scenes = [
  { name: 'planner-guest', path: '/route-planner', prepare: waitForText('routes.signInMessage') },
  { name: 'planner-empty', path: '/route-planner', login: 'driver', prepare: waitForText('routes.introduction') },
  { ...TRIP_SCENE, name: 'planner', prepare: waitForRoutes },
  {
    ...TRIP_SCENE,
    name: 'planner-loading',
    prepare: runSteps(suspendRouteRequests, pressButton('routes.swap'), waitForText('routes.loading.message')),
  },
  { ...TRIP_SCENE, name: 'planner-warnings', prepare: selectLastRoute },
  {
    ...TRIP_SCENE,
    name: 'planner-unreachable',
    prepare: runSteps(abortCalls('findRoutes'), pressButton('routes.swap'), waitForText('errors.no_connection')),
  },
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
