import { screen, waitFor } from '@testing-library/react-native';
import { createTestUser, listDocuments } from '../support/backend.js';
import { getMarkerLabels } from '../support/map.js';
import { startPotholeReport, takePhoto, waitForReport } from '../support/newReport.js';
import { pressControl, renderApp, setOnline } from '../support/renderApp.jsx';
import { fetchPhoto, getImageMetadata } from '../support/reports.js';

it('check 3: a pothole with one photo appears on the map and earns 10 points', async () => {
  const user = await createTestUser({ points: 20 });
  await renderApp({ user });

  await startPotholeReport();
  await takePhoto();
  await pressControl('Send report');

  expect(await screen.findByLabelText('Report: Pothole')).toBeOnTheScreen();
  expect(await screen.findByLabelText('30 points')).toBeOnTheScreen();
  const { photoUrls } = await waitForReport(user);
  const photos = await Promise.all(photoUrls.map(async (url) => getImageMetadata((await fetchPhoto(url)).bytes)));
  expect(photos).toMatchObject([{ format: 'jpeg', width: 1280 }]);
});

it('check 4: a report made in airplane mode is Pending until the phone reconnects', async () => {
  await renderApp({ user: await createTestUser() });
  await screen.findByLabelText('0 points');
  await setOnline(false);

  await startPotholeReport();
  await pressControl('Send report');

  expect(await screen.findByLabelText('Pending: Pothole')).toBeOnTheScreen();
  expect(screen.getByText('Pending · 1')).toBeOnTheScreen();
  expect(await listDocuments('reports')).toEqual([]);

  await setOnline(true);

  expect(await screen.findByLabelText('Report: Pothole')).toBeOnTheScreen();
  await waitFor(() => expect(getMarkerLabels()).not.toContain('Pending: Pothole'));
  expect(screen.queryByText(/Pending/)).not.toBeOnTheScreen();
});
