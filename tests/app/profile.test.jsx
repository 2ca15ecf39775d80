import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { denyCameraPermission } from 'expo-camera';
import { listFileUris } from 'expo-file-system';
import { disableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { getUserKey, readJson, writeJson } from '../../services/storage.js';
import { createOutboxItem } from '../../utils/outboxItems.js';
import { backend, createTestUser, getDocument } from '../support/backend.js';
import { interceptFunction } from '../support/interceptFunction.js';
import { pressControl, renderApp, restartApp, services, setOnline } from '../support/renderApp.jsx';
import { createTestReports, submitTestReport } from '../support/reports.js';
import { enterText } from '../support/signInScreen.js';

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Dilan', points: 240, level: 3 });
});

function storeFailedOutboxItem() {
  const fields = { id: randomUUID(), category: 'accident', ...SAMPLE_TOWN_CENTER, capturedAtMs: Date.now() };
  const item = createOutboxItem({ ...fields, status: 'failed', attempts: 5, lastError: 'no_connection' });
  return writeJson(getUserKey(user.uid, 'outbox'), { items: [item], sentReports: [] });
}

function expectProfile(expectedFields) {
  return waitFor(async () => expect(await getDocument(`users/${user.uid}`)).toMatchObject(expectedFields));
}

describe('the Profile tab', () => {
  it('shows the level, points and report totals', async () => {
    await createTestReports([{ authorId: user.uid, confirmCount: 3 }, { authorId: user.uid, confirmCount: 4 }, {}]);

    await renderApp({ user, path: '/profile' });

    for (const label of ['Level: 3', 'Points: 240', 'Reports: 2', 'Confirmations: 7']) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('offers moderation only to a moderator', async () => {
    await renderApp({ user, path: '/profile' });
    await screen.findByText('Dilan');
    expect(screen.queryByText('Moderation')).toBeNull();

    await backend.firestore.doc(`users/${user.uid}`).update({ role: 'moderator' });

    expect(await screen.findByText('Moderation')).toBeOnTheScreen();
  });

  it('opens the system settings for a denied permission', async () => {
    denyCameraPermission();
    await renderApp({ user, path: '/profile' });

    await pressControl('Not allowed');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("leads a guest to the operator's contact", async () => {
    await renderApp({ path: '/profile' });

    await pressControl('Privacy notice');

    expect(await screen.findByText(services.operator.contact)).toBeOnTheScreen();
  });

  it('leads a guest to the data credits', async () => {
    await renderApp({ path: '/profile' });

    await pressControl('About Agadar');

    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves a new display name', async () => {
    await renderApp({ user, path: '/profile' });

    await pressControl('Edit display name');
    await enterText('Display name', 'أبو حسن');
    await pressControl('Save name');

    expect(await screen.findByText('أبو حسن')).toBeOnTheScreen();
    await expectProfile({ displayName: 'أبو حسن' });
  });

  it('names the limit that a display name exceeds', async () => {
    await renderApp({ user, path: '/settings/name' });

    await enterText('Display name', 'a'.repeat(31));
    await pressControl('Save name');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 30 characters.');
  });

  it('says that a name typed offline is not saved, and keeps it in the field', async () => {
    await renderApp({ user, path: '/settings/name' });
    await enterText('Display name', 'Karwan');
    await setOnline(false);

    await pressControl('Save name');

    expect(await screen.findByText('Your change isn’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Karwan');
  });

  it('hides the name on the leaderboard', async () => {
    await renderApp({ user, path: '/profile' });

    await pressControl(/Name on the leaderboard/, 'switch');

    await expectProfile({ isLeaderboardAnonymous: true });
  });

  it('says so when the phone is connected but the server does not answer', async () => {
    await renderApp({ user, path: '/profile' });
    await screen.findByText('Dilan');
    await disableNetwork(services.backend.firestore);

    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    fireEvent.press(screen.getByRole('switch', { name: /Name on the leaderboard/ }));
    jest.advanceTimersByTime(5000);
    jest.useRealTimers();

    expect(await screen.findByText(/Agadar keeps trying while it stays open/)).toBeOnTheScreen();
  });
});

describe('signing out with an unsent report', () => {
  beforeEach(async () => {
    await storeFailedOutboxItem();
    await renderApp({ user, path: '/profile' });
    await screen.findByText('Unsent reports');
    await pressControl('Sign out');
    await screen.findByText('1 report isn’t sent yet');
  });

  it('keeps the report when the user stays', async () => {
    await pressControl('Stay signed in');

    expect(await screen.findByText('Unsent reports')).toBeOnTheScreen();
  });

  it('deletes the report when the user confirms', async () => {
    await pressControl('Delete and sign out');

    await screen.findByText('You’re browsing as a guest');
    await waitFor(async () => expect(await readJson(getUserKey(user.uid, 'outbox'))).toBeNull());
  });
});

describe('My reports', () => {
  it('shows the status and points of each report', async () => {
    await createTestReports([
      { authorId: user.uid, earnedPoints: 14 },
      { authorId: user.uid, earnedPoints: 10, category: 'accident', createdAtMs: Date.UTC(2026, 0, 1) },
    ]);

    await renderApp({ user, path: '/settings/reports' });

    expect(await screen.findByRole('button', { name: /Pothole/ })).toHaveTextContent(/Active.*14$/);
    expect(screen.getByRole('button', { name: /Accident/ })).toHaveTextContent(/Resolved.*10$/);
  });

  it('lists unsent reports above the sent ones', async () => {
    await createTestReports([{ authorId: user.uid }]);
    await storeFailedOutboxItem();

    await renderApp({ user, path: '/settings/reports' });

    await screen.findByText('Pothole');
    expect(screen.getAllByText(/^(Accident|Pothole)$/)[0]).toHaveTextContent('Accident');
  });

  it('loads older reports a page at a time', async () => {
    const newerReports = Array(20).fill({ authorId: user.uid, createdAtMs: Date.now() });
    await createTestReports([...newerReports, { authorId: user.uid, createdAtMs: 1, address: 'Old Street' }]);
    await renderApp({ user, path: '/settings/reports' });

    await pressControl('Show older reports');

    expect(await screen.findByText('Old Street')).toBeOnTheScreen();
    expect(screen.queryByText('Show older reports')).toBeNull();
  });
});

describe('the export', () => {
  it('reports a photo that could not be downloaded', async () => {
    const { photoUrls } = await submitTestReport(user, { photoCount: 1 });
    await backend.dependencies.mediaStore.remove(photoUrls[0]);
    await renderApp({ user, path: '/settings/export' });

    await pressControl('Create and share');

    expect(await screen.findByText(/1 photo couldn’t be downloaded/)).toBeOnTheScreen();
  });

  it('deletes its ZIP at the next start', async () => {
    await renderApp({ user, path: '/settings/export' });
    await pressControl('Create and share');
    await screen.findByText('agadar-export.zip');

    await restartApp({ path: '/settings/export' });

    await waitFor(() => expect(listFileUris()).toEqual([]));
  });
});

describe('deleting the account', () => {
  it('is disabled until DELETE is typed', async () => {
    await renderApp({ user, path: '/settings/delete-account' });

    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('confirms the deletion when the response is lost', async () => {
    const prepareServices = interceptFunction('deleteAccount', async (_data, callServer) => {
      await callServer();
      throw Object.assign(new Error('The request timed out'), { code: 'functions/deadline-exceeded' });
    });
    await renderApp({ user, path: '/settings/delete-account', prepareServices });

    await enterText('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete my account');

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderApp({ user, path: '/settings/delete-account' });
    await enterText('Type DELETE to confirm', 'Delete ');
    await setOnline(false);

    await pressControl('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });
});
