import { act, screen, waitFor } from '@testing-library/react-native';
import { deliverNotification, notificationsMock, tapNotification } from 'expo-notifications';
import { router } from 'expo-router';
import { doc, getDocFromServer } from 'firebase/firestore';
import { subscribeToAccountEvents } from '../../services/accountEvents.js';
import { callFunction, createTestUser, createTimestamp, getDocument } from '../support/backend.js';
import { createTestServices, pressControl, renderApp, services } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';
import { castTestVotes } from '../support/votes.js';

const getPushToken = async (user) => (await getDocument(`users/${user.uid}`)).pushToken;

/** The server answers listeners in order, so after this read the app's earlier listeners have their first snapshot. */
function waitForListeners(user) {
  return getDocFromServer(doc(services.backend.firestore, 'votes', `unused_${user.uid}`));
}

describe('banners', () => {
  it('tells the author about a confirm, and opens the report on a tap', async () => {
    const author = await createTestUser();
    const report = await createTestReport({ authorId: author.uid, note: 'Deep hole' });
    await renderApp({ user: author, path: '/profile' });
    await screen.findByText(author.displayName);
    await waitForListeners(author);

    await castTestVotes(1, { reportId: report.id, kind: 'confirm' });
    await pressControl(/Your report was confirmed/);

    expect(await screen.findByText('Deep hole')).toBeOnTheScreen();
  });

  it('skips an event from before the app started', async () => {
    const author = await createTestUser();
    await createTestReport({ authorId: author.uid, lastEventType: 'confirmed', lastEventAt: await createTimestamp(1) });
    const report = await createTestReport({ authorId: author.uid });
    const { backend } = await createTestServices({ user: author });
    const eventTypes = [];
    subscribeToAccountEvents(backend.firestore, author.uid, (event) => eventTypes.push(event.type));
    await waitForListeners(author);

    const moderator = await createTestUser({ role: 'moderator' });
    await callFunction(moderator, 'moderateReport', { reportId: report.id, action: 'remove' });

    await waitFor(() => expect(eventTypes).toEqual(['removed']));
  });
});

describe('system notifications', () => {
  it('shows a muted notification through a channel without sound', async () => {
    const { notifications } = await createTestServices();
    notifications.enableForegroundNotifications();
    await notifications.createNotificationChannels((key) => key);

    await notifications.showNotification({ title: 'Pothole', hasSound: false });

    const [{ channelId }] = notificationsMock.shownNotifications;
    expect(notificationsMock.channels.get(channelId)).toMatchObject({ sound: null });
  });

  it('hides the pushed copy of an event while the app is open', async () => {
    const { notifications } = await createTestServices();
    notifications.enableForegroundNotifications();

    await deliverNotification({ title: 'Resolved', data: { reportId: 'report-1', accountEventType: 'resolved' } });

    expect(notificationsMock.shownNotifications).toEqual([]);
  });
});

describe('notification taps', () => {
  it('opens the report whose notification launched the app', async () => {
    const report = await createTestReport({ note: 'Deep hole' });
    tapNotification({ data: { reportId: report.id } });

    await renderApp({ user: await createTestUser() });

    expect(await screen.findByText('Deep hole')).toBeOnTheScreen();
  });

  it('closes the screens above the map', async () => {
    const report = await createTestReport({ note: 'Deep hole' });
    await renderApp({ user: await createTestUser({ role: 'moderator' }), path: '/profile' });
    await pressControl(/Moderation/);
    await pressControl('Coupons', 'tab');
    await pressControl(/Check code/);

    await act(async () => tapNotification({ data: { reportId: report.id } }));

    await screen.findByText('Deep hole');
    expect(router.canDismiss()).toBe(false);
  });

  it('shows the author a report that has left the map', async () => {
    const author = await createTestUser();
    const report = await createTestReport({ authorId: author.uid, note: 'Deep hole', status: 'resolved' });
    await renderApp({ user: author, path: '/profile' });

    await act(async () => tapNotification({ data: { reportId: report.id, accountEventType: 'resolved' } }));

    expect(await screen.findByText('Deep hole')).toBeOnTheScreen();
  });
});

describe('push token', () => {
  beforeEach(() => {
    notificationsMock.devicePushToken = 'device-1';
  });

  it('is registered when notifications are allowed', async () => {
    const user = await createTestUser();

    await renderApp({ user, path: '/profile' });

    await waitFor(async () => expect(await getPushToken(user)).toBe('android:device-1'));
  });

  it('is not registered when notifications are denied', async () => {
    notificationsMock.permissionStatus = 'denied';
    const user = await createTestUser();

    await renderApp({ user, path: '/profile', prepareServices: ({ backend }) => jest.spyOn(backend, 'callFunction') });

    await screen.findByText(user.displayName);
    expect(services.backend.callFunction).not.toHaveBeenCalledWith('registerPushToken', expect.anything());
  });

  it('is cleared on the server and revoked on the device at sign-out', async () => {
    const user = await createTestUser({ pushToken: 'android:device-1' });
    await renderApp({ user, path: '/profile' });

    await pressControl('Sign out');
    await pressControl('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect([await getPushToken(user), notificationsMock.devicePushToken]).toEqual([null, null]);
  });
});
