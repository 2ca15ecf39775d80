import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { locationMock } from 'expo-location';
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

it('recovers from a render error through the error screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn(() => null);
  await renderApp({ path: '/nearby', prepareServices: (services) => (services.maps = { ...services.maps, MapView }) });
  MapView.mockImplementation(() => {
    throw new Error('The map failed to render');
  });
  await pressControl('Map', 'tab');
  await screen.findByText('Something went wrong');

  MapView.mockImplementation(() => null);
  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  logError.mockRestore();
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

it('shows the balance after an offline restart', async () => {
  await renderApp({ user: await createTestUser({ points: 40 }) });
  await screen.findByLabelText('40 points');

  await setOnline(false);
  await restartApp();

  expect(await screen.findByLabelText('40 points')).toBeOnTheScreen();
});

it('signs out when the account is deleted on another phone', async () => {
  const user = await createTestUser({ displayName: 'Dilan' });
  await renderApp({ user, path: '/profile' });
  await screen.findByText('Dilan');

  await backend.firestore.doc(`users/${user.uid}`).delete();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
