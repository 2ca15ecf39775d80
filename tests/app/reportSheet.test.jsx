import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { callFunction, createTestUser, getDocument, listDocuments } from '../support/backend.js';
import { startDriveFromPlanner } from '../support/drive.js';
import { getMapCamera } from '../support/map.js';
import { pressControl, renderApp, restartApp, services, setOnline } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

const PHOTO_URLS = ['https://photos.example.test/1.jpg', 'https://photos.example.test/2.jpg'];

async function openReport(report, user) {
  await renderApp({ user, path: `/report/${report.id}` });
  await screen.findByRole('heading', { name: 'Pothole' });
}

async function openOwnReport(fields) {
  const user = await createTestUser();
  const report = await createTestReport({ authorId: user.uid, ...fields });
  await openReport(report, user);
  return report;
}

describe('a link', () => {
  it('moves the map to a distant report', async () => {
    const heidelberg = { lat: 49.41, lng: 8.69 };

    await openReport(await createTestReport(heidelberg));

    await waitFor(() => expect(getMapCamera()).toMatchObject(heidelberg));
  });

  it('says when its report no longer exists', async () => {
    await renderApp({ path: '/report/deleted-report' });

    expect(await screen.findByText('No longer on the map')).toBeOnTheScreen();
  });

  it('opens its report on a fresh install, after Welcome has reloaded the app', async () => {
    const report = await createTestReport();
    await renderApp({ isFreshInstall: true, path: `/report/${report.id}` });
    await screen.findByRole('radio', { name: 'English' });

    await restartApp();
    await pressControl(/guest/);

    expect(await screen.findByRole('heading', { name: 'Pothole' })).toBeOnTheScreen();
  });

  it('does not end a drive', async () => {
    const view = await renderApp({ user: await createTestUser(), path: '/route-planner' });
    await startDriveFromPlanner('Drive without a destination');

    await act(async () => router.navigate('/report/shared-report'));

    await waitFor(() => expect(view.getPathname()).toBe('/drive'));
    expect(services.driveSession.getState().drive).not.toBeNull();
  });

  it('does not open its report again at the next start', async () => {
    await openReport(await createTestReport());

    await restartApp();
    await screen.findByLabelText('Report: Pothole');

    expect(screen.queryByRole('heading', { name: 'Pothole' })).not.toBeOnTheScreen();
  });
});

describe('a guest', () => {
  it('sees the details of a tapped pin', async () => {
    const coordinate = offsetCoordinate(SAMPLE_TOWN_CENTER, { northM: 120 });
    await createTestReport({
      ...coordinate,
      address: 'Bazaar Street 41',
      note: '<b>Deep</b> {{hole}}',
      createdAtMs: Date.now() - 25.1 * 60_000,
    });
    await renderApp();

    await pressControl('Report: Pothole');

    for (const text of [
      'Active · 120 m away',
      'Bazaar Street 41',
      /^Reported 25 min/,
      '<b>Deep</b> {{hole}}',
      'Community member',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shares the address, the coordinates and the link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const report = await createTestReport({ address: 'Bazaar Street 41' });
    await openReport(report);

    await pressControl('Share');

    expect(shareSpy).toHaveBeenCalledWith({
      message: `Pothole\nBazaar Street 41\n35.90000, 43.80000\nagadar://report/${report.id}`,
    });
  });

  it('pages through the photos full screen', async () => {
    await openReport(await createTestReport({ photoUrls: PHOTO_URLS }));

    await pressControl('Photo 1 of 2');
    await pressControl('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('is asked to sign in before voting', async () => {
    const report = await createTestReport();
    const view = await renderApp({ path: `/report/${report.id}` });

    await pressControl('Still there · 0');

    await waitFor(() => expect(view.getPathname()).toBe('/sign-in'));
  });
});

describe('a signed-in user', () => {
  it('sees their vote counted before the server answers', async () => {
    await openReport(await createTestReport({ dismissCount: 1 }), await createTestUser());
    jest.spyOn(services.backend, 'callFunction').mockReturnValue(new Promise(() => {}));

    await pressControl('Gone · 1');

    expect(await screen.findByRole('button', { name: 'Gone · 2', selected: true })).toBeDisabled();
  });

  it('sees a failed vote rolled back with the reason', async () => {
    await openReport(await createTestReport(), await createTestUser());
    await setOnline(false);

    await pressControl('Still there · 0');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Still there · 0' })).toBeEnabled();
  });

  it('sees their earlier vote and the time of the last confirm', async () => {
    const [report, user] = await Promise.all([createTestReport(), createTestUser()]);
    await callFunction(user, 'castVote', { reportId: report.id, kind: 'confirm' });

    await openReport(report, user);

    expect(await screen.findByText('You said it is still there')).toBeOnTheScreen();
    expect(screen.getByText(/last confirmed just now/)).toBeOnTheScreen();
  });

  it('flags a report with a reason', async () => {
    await openReport(await createTestReport(), await createTestUser());

    await pressControl('Flag this report');
    await pressControl('Shows a person or number plate');
    await screen.findByLabelText('You flagged this report');

    expect(await listDocuments('votes')).toMatchObject([{ kind: 'flag', flagReason: 'personal_data' }]);
  });
});

describe('the author', () => {
  async function typeNote(note) {
    await pressControl('Edit note');
    fireEvent.changeText(await screen.findByDisplayValue('Left lane'), note);
  }

  it('edits the note', async () => {
    await openOwnReport({ note: 'Left lane' });
    await typeNote('Right lane');

    await pressControl('Save');

    expect(await screen.findByText('Right lane')).toBeOnTheScreen();
  });

  it('keeps the typed note when saving fails', async () => {
    await openOwnReport({ note: 'Left lane' });
    await typeNote('Right lane');
    await setOnline(false);

    await pressControl('Save');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Right lane')).toBeOnTheScreen();
  });

  it('deletes the report after a confirmation', async () => {
    const report = await openOwnReport();

    await pressControl('Delete');
    await pressControl('Delete report');
    await screen.findByText('Report deleted');

    expect(await getDocument(`reports/${report.id}`)).toBeUndefined();
  });

  it('learns why a report has left the map', async () => {
    await openOwnReport({ status: 'removed' });

    expect(await screen.findByText('A moderator removed this report.')).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  it('lets a moderator remove an unflagged report from its sheet', async () => {
    await openReport(await createTestReport(), await createTestUser({ role: 'moderator' }));

    await pressControl('Remove');
    await screen.findByText('Remove this report?');
    await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('A moderator removed this report.')).toBeOnTheScreen();
  });

  it('says so in an open sheet when the report ends, and hides its note', async () => {
    const report = await createTestReport({ note: 'Offensive text' });
    await openReport(report);

    await callFunction(await createTestUser({ role: 'moderator' }), 'moderateReport', {
      reportId: report.id,
      action: 'remove',
    });

    expect(await screen.findByText('This report has been resolved or taken down.')).toBeOnTheScreen();
    expect(screen.queryByText('Offensive text')).toBeNull();
  });
});
