import { screen } from '@testing-library/react-native';
import { backend, callFunction, createTestUser, getDocument, getPoints } from '../support/backend.js';
import { pressControl, renderApp, services, setOnline } from '../support/renderApp.jsx';
import { submitTestReport } from '../support/reports.js';
import { castTestVotes, createQueuedReport } from '../support/votes.js';

async function openQueue() {
  const moderator = await createTestUser({ role: 'moderator' });
  await renderApp({ user: moderator, path: '/moderation' });
  return moderator;
}

const getStatus = async (report) => (await getDocument(`reports/${report.id}`)).status;

describe('access', () => {
  it('asks a guest who follows the link to sign in', async () => {
    await renderApp({ path: '/moderation' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it.each(['coupons/new', 'coupons/any-id', 'check-code'])('denies a user who follows a link to %s', async (route) => {
    await renderApp({ user: await createTestUser(), path: `/moderation/${route}` });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });

  it('closes the open queue when the role is revoked', async () => {
    const moderator = await openQueue();
    await screen.findByText('Nothing to review');

    await backend.firestore.doc(`users/${moderator.uid}`).update({ role: 'user' });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });
});

describe('queue', () => {
  it('shows a report with three flags, with its photo, note, map and reasons', async () => {
    const report = await submitTestReport(await createTestUser(), { note: 'My neighbour’s car', photoCount: 1 });
    await castTestVotes(3, { reportId: report.id, kind: 'flag', flagReason: 'personal_data' });

    await openQueue();

    expect(await screen.findByText('My neighbour’s car')).toBeOnTheScreen();
    expect(screen.getByText('Shows a person or number plate')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByTestId('map-marker')).toBeOnTheScreen();
  });

  it('lists the report that has waited longest first', async () => {
    await createQueuedReport({ note: 'Note 2', queuedAtMs: 2000 });
    await createQueuedReport({ note: 'Note 1', queuedAtMs: 1000 });

    await openQueue();

    await screen.findByText('Note 2');
    expect(screen.getAllByText(/^Note/)[0]).toHaveTextContent('Note 1');
  });

  it.each([
    ['Keep', 'active'],
    ['Resolve', 'resolved'],
  ])('%s empties the queue and leaves the report %s', async (buttonName, expectedStatus) => {
    const report = await createQueuedReport();
    await openQueue();

    await pressControl(buttonName);

    await screen.findByText('Nothing to review');
    expect(await getStatus(report)).toBe(expectedStatus);
  });

  it('Remove, once confirmed, costs the author 10 points', async () => {
    const author = await createTestUser({ points: 30 });
    await createQueuedReport({ authorId: author.uid });
    await openQueue();

    await pressControl('Remove');
    await screen.findByText('Remove this report?');
    await pressControl('Remove');

    await screen.findByText('Report removed');
    expect(await getPoints(author)).toBe(20);
  });

  it('drops a report that another moderator decides on', async () => {
    const report = await createQueuedReport();
    await openQueue();
    await screen.findByRole('button', { name: 'Keep' });

    const otherModerator = await createTestUser({ role: 'moderator' });
    await callFunction(otherModerator, 'moderateReport', { reportId: report.id, action: 'keep' });

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('gives the reason for a failed decision and offers it again', async () => {
    await createQueuedReport();
    await openQueue();
    await screen.findByRole('button', { name: 'Keep' });
    jest.spyOn(services.backend, 'callFunction').mockRejectedValueOnce({ code: 'functions/internal' });

    await pressControl('Keep');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep' })).toBeEnabled();
  });

  it('does not call the queue empty while offline', async () => {
    await openQueue();
    await screen.findByText('Nothing to review');

    await setOnline(false);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
