import AsyncStorage from '@react-native-async-storage/async-storage';
import { netInfoMock } from '@react-native-community/netinfo';
import { act, cleanup, screen, userEvent } from '@testing-library/react-native';
import { locationMock } from 'expo-location';
import { renderRouter } from 'expo-router/testing-library';
import { secureStoreMock } from 'expo-secure-store';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { ServicesProvider } from '../../context/ServicesContext.jsx';
import { connectToEmulators, createEmulatorConfig } from '../../dev/emulators/clientConfig.js';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { createPhoneServices } from '../../services/createPhoneServices.js';
import { writeJson } from '../../services/storage.js';
import { backend } from './backend.js';

/** With an empty Babel cache, the first render compiles every screen. */
const FIRST_RENDER_TIMEOUT_MS = 240_000;

/** The services of the running app. */
export let services = null;

async function stopApp() {
  cleanup();
  if (services) await deleteApp(services.backend.auth.app);
  services = null;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  secureStoreMock.values.clear();
  netInfoMock.isConnected = true;
  Object.assign(locationMock, { permissionStatus: 'granted', promptAnswer: 'granted', lastLocation: null });
});

afterEach(stopApp);

/** Mounts the app after `renderRouter` has returned: the Firebase SDK and SWR would keep its fake timers. */
function DeferredProvider({ appServices, children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    Promise.resolve(true).then(setIsMounted);
  }, []);
  return isMounted && <ServicesProvider services={appServices}>{children}</ServicesProvider>;
}

/** Creates the phone's real services, on mocked native modules and this test's backend, signed in as `user`. */
export async function createTestServices({ user } = {}) {
  await stopApp();
  await backend.loadRules();
  services = createPhoneServices(createEmulatorConfig(backend.projectId));
  connectToEmulators(services.backend, backend);
  if (!netInfoMock.isConnected) await disableNetwork(services.backend.firestore);
  if (user) await signInWithCustomToken(services.backend.auth, user.customToken);
  return services;
}

/**
 * Ends the app and starts it again at `path`, keeping only what the phone stores. `prepareServices(services)` may
 * replace a service first. Returns the result of `renderRouter`.
 */
export async function restartApp({ user, path = '/', prepareServices } = {}) {
  const appServices = await createTestServices({ user });
  await prepareServices?.(appServices);
  const wrapper = ({ children }) => <DeferredProvider appServices={appServices}>{children}</DeferredProvider>;
  const view = renderRouter('./app', { initialUrl: path, wrapper });
  jest.useRealTimers();
  await screen.findByTestId('screens', {}, { timeout: FIRST_RENDER_TIMEOUT_MS });
  return view;
}

/** Starts the app, past Welcome unless `isFreshInstall`. `position: null` gives a phone without a GPS fix. */
export async function renderApp({ isFreshInstall = false, language, position = SAMPLE_TOWN_CENTER, ...options } = {}) {
  if (!isFreshInstall) await writeJson('isWelcomeCompleted', true);
  if (language) await writeJson('language', language);
  if (position) await locationMock.emitPosition(position);
  return restartApp(options);
}

/** Switches airplane mode for NetInfo, `fetch` and Firestore. The state survives `restartApp`. */
export async function setOnline(isOnline) {
  if (services) await (isOnline ? enableNetwork : disableNetwork)(services.backend.firestore);
  await act(async () => netInfoMock.setConnected(isOnline));
}

export async function setPosition(position, options) {
  await act(() => locationMock.emitPosition(position, options));
}

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
