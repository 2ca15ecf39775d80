// Checks the Android manifest and Info.plist that `expo prebuild` wrote into the directory given as the argument.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];
// expo-dev-client adds the local network prompt, and removes it from release builds.
const EXPECTED_IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function checkAndroidManifest(projectDirectory) {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  const applicationAttributes = manifest.application[0].$;

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.notEqual(applicationAttributes['android:usesCleartextTraffic'], 'true');
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
  assert.equal(applicationAttributes['android:supportsRtl'], 'true');
}

async function checkInfoPlist(projectDirectory) {
  const infoPlist = plist.parse(await readFile(path.join(projectDirectory, 'ios/Agadar/Info.plist'), 'utf8'));
  const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(prompts.sort(), EXPECTED_IOS_PROMPTS);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

await checkAndroidManifest(process.argv[2]);
await checkInfoPlist(process.argv[2]);
console.log('The manifest and Info.plist request only the expected permissions and allow no cleartext traffic.');
