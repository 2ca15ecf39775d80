import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE_CODE, LANGUAGES } from './functions/src/domain/languages.js';
import { THEME_COLORS } from './utils/theme.js';

const APPLICATION_ID = 'app.agadar';
const REQUIRED_VARIABLES = [
  'AGADAR_FIREBASE_API_KEY',
  'AGADAR_FIREBASE_PROJECT_ID',
  'AGADAR_FIREBASE_APP_ID',
  'AGADAR_MAPS_ANDROID_API_KEY',
  'AGADAR_MAPS_IOS_API_KEY',
  'AGADAR_OPERATOR_NAME',
  'AGADAR_OPERATOR_CONTACT',
];

function readLocale(projectRoot, languageCode) {
  return JSON.parse(readFileSync(path.join(projectRoot, 'locales', `${languageCode}.json`), 'utf8'));
}

/** Returns the app name and the iOS permission prompts of each language, by its platform language code. */
function createNativeLocales(projectRoot) {
  const entries = LANGUAGES.map(({ code, locale }) => {
    const { common, permissions } = readLocale(projectRoot, code);
    const ios = {
      CFBundleDisplayName: common.appName,
      NSCameraUsageDescription: permissions.camera.purpose,
      NSLocationWhenInUseUsageDescription: permissions.location.purpose,
      NSPhotoLibraryUsageDescription: permissions.photos.purpose,
    };
    return [new Intl.Locale(locale).language, { ios }];
  });
  return Object.fromEntries(entries);
}

function createPlugins(environment, { permissions }) {
  const { light, dark } = THEME_COLORS;
  return [
    'expo-router',
    'expo-font',
    '@react-native-community/datetimepicker',
    // `supportsRTL` and `forcesRTL` stay unset: on iOS either one overwrites `I18nManager.forceRTL` at start-up.
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splashIcon.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.AGADAR_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.AGADAR_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location.purpose,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: permissions.camera.purpose, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-image-picker', { photosPermission: permissions.photos.purpose, microphonePermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: light.accent }],
  ];
}

/** Returns the settings that the running app reads from `Constants.expoConfig.extra.config`. */
function createRuntimeConfig(environment) {
  return {
    firebase: {
      apiKey: environment.AGADAR_FIREBASE_API_KEY,
      projectId: environment.AGADAR_FIREBASE_PROJECT_ID,
      appId: environment.AGADAR_FIREBASE_APP_ID,
    },
    forceLongPolling: environment.AGADAR_FORCE_LONG_POLLING === 'true',
    operator: { name: environment.AGADAR_OPERATOR_NAME, contact: environment.AGADAR_OPERATOR_CONTACT },
  };
}

export default function createAppConfig({ projectRoot }) {
  const environment = process.env;
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. .env.example describes each.`);
  }

  return {
    name: 'Agadar',
    slug: 'agadar',
    scheme: 'agadar',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: createNativeLocales(projectRoot),
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      googleServicesFile: environment.AGADAR_GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptiveIcon.png',
        monochromeImage: './assets/adaptiveIcon.png',
        backgroundColor: THEME_COLORS.light.accent,
      },
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Drive mode speaks while the screen is off.
      infoPlist: { CFBundleAllowMixedLocalizations: true, UIBackgroundModes: ['audio'] },
    },
    plugins: createPlugins(environment, readLocale(projectRoot, DEFAULT_LANGUAGE_CODE)),
    experiments: { reactCompiler: true },
    extra: { config: createRuntimeConfig(environment) },
  };
}
