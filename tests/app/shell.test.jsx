import { screen, waitFor } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { locationMock } from 'expo-location';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { readJson, writeJson } from '../../services/storage.js';
import { estimateViewport } from '../../utils/viewport.js';
import { backend, createTestUser, getDocument } from '../support/backend.js';
import { pressControl, renderApp, restartApp, setOnline } from '../support/renderApp.jsx';

it("opens Welcome in the phone's language", async () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'fr' }, { languageCode: 'de' }]);

  await renderApp({ isFreshInstall: true });

  expect(await screen.findByRole('button', { name: 'Als Gast ansehen' })).toBeOnTheScreen();
});

it('leads from an unknown link to the map', async () => {
  await renderApp({ path: '/unknown-link' });

  await pressControl('Open the map');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

describe('the error screen', () => {
  const MapView = jest.fn();
  // jest-expo gives each importer its own wrapper around one shared mock function.
  const hideSplashScreen = requireNativeModule('ExpoSplashScreen').hide.getMockImplementation();

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    MapView.mockImplementation(() => {
      throw new Error('MapView failed to render');
    });
    const prepareServices = (services) => Object.assign(services, { maps: { ...services.maps, MapView } });
    await renderApp({ path: '/profile', prepareServices });
    await screen.findByRole('tab', { name: 'Map' });
    hideSplashScreen.mockClear();
    await pressControl('Map', 'tab');
    await screen.findByText('Something went wrong');
  });

  afterEach(() => console.error.mockRestore());

  it('hides the splash screen', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('renders the app again on retry', async () => {
    MapView.mockImplementation(() => null);

    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});

it('explains a permission, and lets the system ask only after Continue', async () => {
  locationMock.permissionStatus = 'undetermined';
  await renderApp({ path: '/nearby' });
  await pressControl(/Turn on location/);
  await screen.findByText('Use your location?');
  expect(locationMock.permissionStatus).toBe('undetermined');

  await pressControl('Continue');

  expect(await screen.findByText('Around you')).toBeOnTheScreen();
});

it("stores a changed language in the user's profile", async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/settings/language' });

  await pressControl('Deutsch', 'radio');

  await waitFor(async () => expect((await getDocument(`users/${user.uid}`)).language).toBe('de'));
});

describe('after an offline restart', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser({ points: 40 });
    await renderApp({ user, path: '/profile' });
    await screen.findByText(user.displayName);
    await setOnline(false);
    await restartApp({ path: '/profile' });
  });

  it('shows the stored profile', async () => {
    expect(await screen.findByLabelText('Points: 40')).toBeOnTheScreen();
  });

  it('signs out on reconnect when the account was deleted on another phone', async () => {
    await backend.firestore.doc(`users/${user.uid}`).delete();

    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it('says that there is no connection when the profile has never loaded', async () => {
  const prepareServices = () => setOnline(false);

  await renderApp({ user: await createTestUser(), path: '/settings/alerts', prepareServices });

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it('erases the values that reveal where the user was on sign-out', async () => {
  const storedValues = {
    'map.viewport': estimateViewport({ center: SAMPLE_TOWN_CENTER, zoom: 15 }),
    'map.reports': [],
    'pois/tile': { key: 'tile', pois: [] },
    'user/guest/recentSearches': [],
  };
  for (const [key, value] of Object.entries(storedValues)) await writeJson(key, value);
  await renderApp({ user: await createTestUser(), path: '/profile' });
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await pressControl('Sign out');

  for (const key of Object.keys(storedValues)) await waitFor(async () => expect(await readJson(key)).toBeNull());
});
