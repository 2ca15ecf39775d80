import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File, listFileUris } from 'expo-file-system';
import { secureStoreMock } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { createTestUser } from '../support/backend.js';
import { pressControl, renderApp, restartApp } from '../support/renderApp.jsx';
import { fetchPhoto, submitTestReport } from '../support/reports.js';
import { enterText, signInOnScreen } from '../support/signInScreen.js';

async function confirmDeletion() {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete my account');
  await screen.findByText('Your account is deleted');
}

it('check 11: the export offers the share sheet a ZIP with profile.json, reports.json and the photos', async () => {
  const user = await createTestUser();
  const report = await submitTestReport(user, { photoCount: 2, note: 'حفرة عميقة' });
  await renderApp({ user, path: '/profile' });

  await pressControl('Export my data');
  await pressControl('Create and share');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const zip = await JSZip.loadAsync(await new File(uri).bytes(), { checkCRC32: true });
  const readJson = async (path) => JSON.parse(await zip.file(path).async('string'));
  expect(mimeType).toBe('application/zip');
  expect(await readJson('profile.json')).toMatchObject({ email: user.email, displayName: user.displayName });
  expect(await readJson('reports.json')).toMatchObject([{ id: report.id, note: 'حفرة عميقة' }]);
  const exportedPhotos = await Promise.all(zip.file(/^photos\//).map((file) => file.async('base64')));
  const storedPhotos = await Promise.all(report.photoUrls.map(fetchPhoto));
  expect(exportedPhotos).toEqual(storedPhotos.map(({ bytes }) => bytes.toString('base64')));
});

it('check 12: after deleting the account, signing in gives a new, empty profile', async () => {
  const user = await createTestUser();
  await submitTestReport(user);
  await renderApp({ user, path: '/profile' });

  await pressControl('Delete account');
  await confirmDeletion();
  await pressControl('Continue');
  await pressControl('Profile', 'tab');
  await pressControl('Sign in');
  await signInOnScreen(user.email);
  await pressControl('Decide later');

  expect(await screen.findByLabelText('Reports: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: 0')).toBeOnTheScreen();
  expect(screen.getByText(/^Driver \d{4}$/)).toBeOnTheScreen();
});

it('check 12: the reports of a deleted account show "deleted user"', async () => {
  const user = await createTestUser();
  const report = await submitTestReport(user);
  await renderApp({ user, path: '/settings/delete-account' });

  await confirmDeletion();
  await restartApp({ path: `/report/${report.id}` });

  expect(await screen.findByText(/deleted user/i)).toBeOnTheScreen();
});

it('check 12: deleting the account erases its data on the phone, exported ZIPs included', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/profile' });
  await pressControl('Delete account');
  await pressControl('Export my data first');
  await pressControl('Create and share');
  await screen.findByText('Your export is ready');
  await pressControl('Back');

  await confirmDeletion();

  await waitFor(async () => {
    const entries = [...(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())), ...secureStoreMock.values];
    expect(JSON.stringify(entries)).not.toContain(user.uid);
  });
  expect(listFileUris()).toEqual([]);
});
