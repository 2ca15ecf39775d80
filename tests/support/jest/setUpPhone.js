import { configure } from '@testing-library/react-native';
import { initializeI18n } from '../../../services/i18n.js';
import { fetchWhileOnline } from '../network.js';

// expo-router's test library replaces Reanimated with a mock that the real bottom sheet cannot render with.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The test renderer has no native tags, and the bottom sheet warns when its scroll view has none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

Object.assign(globalThis, testHost.networkGlobals, { fetch: fetchWhileOnline });
configure({ asyncUtilTimeout: 20_000 });
initializeI18n((fileName) => jest.requireActual(`../../../locales/${fileName}`));

beforeEach(() => {
  // Updates arrive from the emulators at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
