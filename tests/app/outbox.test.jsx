import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { getOutboxKey } from '../../services/outboxStore.js';
import { readJson, writeJson } from '../../services/storage.js';
import { createOutboxItem } from '../../utils/outboxItems.js';
import { createTestUser, listDocuments } from '../support/backend.js';
import { fetchWhileOnline } from '../support/network.js';
import { startPotholeReport } from '../support/newReport.js';
import { pressControl, renderApp } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

const FAILED_FIELDS = { status: 'failed', attempts: 5, lastError: 'photo_storage_unavailable' };
let user;

beforeEach(async () => {
  user = await createTestUser();
});

afterEach(() => {
  globalThis.fetch = fetchWhileOnline;
});

async function renderWithItem(fields, path = '/settings/outbox') {
  const report = { id: 'unsent', category: 'pothole_crack', ...SAMPLE_TOWN_CENTER, capturedAtMs: Date.now() };
  await writeJson(getOutboxKey(user.uid), { items: [createOutboxItem({ ...report, ...fields })] });
  await renderApp({ user, path });
}

function shortenTimeouts({ backend }) {
  const { callFunction } = backend;
  backend.callFunction = (functionName, data) => callFunction(functionName, data, { timeoutMs: 500 });
}

it('closes the form, and counts one attempt after the timeout, when the server never answers', async () => {
  globalThis.fetch = (url, options) =>
    String(url).endsWith('submitReport') ? new Promise(() => {}) : fetchWhileOnline(url, options);
  await renderApp({ user, prepareServices: shortenTimeouts });
  await startPotholeReport();

  await pressControl('Send report');

  const expectedItems = [{ status: 'pending', attempts: 1 }];
  await waitFor(async () => expect((await readJson(getOutboxKey(user.uid))).items).toMatchObject(expectedItems));
  expect(await screen.findByLabelText('Pending: Pothole')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send report' })).not.toBeOnTheScreen();
});

describe('a Pending pin', () => {
  it('opens the Outbox', async () => {
    await renderWithItem(FAILED_FIELDS, '/');

    await pressControl('Pending: Pothole');

    expect(await screen.findByRole('heading', { name: 'Unsent reports' })).toBeOnTheScreen();
  });

  it('follows the category filter', async () => {
    await renderWithItem(FAILED_FIELDS, '/');
    await screen.findByLabelText('Pending: Pothole');

    await pressControl('Accidents');

    await waitFor(() => expect(screen.queryByLabelText('Pending: Pothole')).not.toBeOnTheScreen());
  });
});

it('says on the map that a report waits for a manual retry', async () => {
  await renderWithItem(FAILED_FIELDS, '/');

  expect(await screen.findByRole('button', { name: /Not sent/ })).toBeOnTheScreen();
});

it('shows why a report failed, and sends it on a manual retry', async () => {
  await renderWithItem(FAILED_FIELDS);
  await screen.findByText(/Photos cannot be stored right now/);

  await pressControl('Try again');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(await listDocuments('reports')).toMatchObject([{ id: 'unsent' }]);
});

it('discards a report after a question', async () => {
  await renderWithItem(FAILED_FIELDS);

  await pressControl('Discard');
  await pressControl('Discard report');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(await listDocuments('reports')).toEqual([]);
});

it.each([
  ['Confirm existing', [{ id: 'existing', confirmCount: 1 }]],
  ['Send as new', [{ id: 'existing', confirmCount: 0 }, { id: 'unsent' }]],
])('answers a duplicate that the server found with "%s"', async (answer, expectedReports) => {
  await createTestReport({ id: 'existing' });
  await renderWithItem();

  await pressControl(answer);

  await screen.findByText('Everything is sent');
  expect(await listDocuments('reports')).toMatchObject(expectedReports);
});
