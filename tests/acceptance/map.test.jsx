import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { createTestUser, getPoints } from '../support/backend.js';
import { getReportMarkerLabels } from '../support/map.js';
import { pressControl, renderApp } from '../support/renderApp.jsx';
import { createTestReport, createTestReports } from '../support/reports.js';
import { castTestVotes } from '../support/votes.js';

it('check 2: shows an empty map with "No reports yet" to a signed-in user with GPS', async () => {
  await renderApp({ user: await createTestUser() });

  await screen.findByLabelText('Karwan Tyres');

  expect(await screen.findByText('No reports yet')).toBeVisible();
  expect(getReportMarkerLabels()).toEqual([]);
});

it('check 5: shows only accident pins with the Accident filter', async () => {
  await createTestReports([
    { category: 'accident', ...offsetCoordinate(SAMPLE_TOWN_CENTER, { northM: 300 }) },
    { category: 'pothole_crack' },
    { category: 'construction', ...offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 300 }) },
  ]);
  await renderApp();
  await waitFor(() => expect(getReportMarkerLabels()).toHaveLength(3));

  await pressControl('Accidents');

  await waitFor(() => expect(getReportMarkerLabels()).toEqual(['Report: Accident']));
});

it("check 6: raises the author's balance by 2 when another user confirms", async () => {
  const author = await createTestUser({ points: 10 });
  const report = await createTestReport({ authorId: author.uid });
  await renderApp({ user: author });
  await screen.findByLabelText('10 points');

  await castTestVotes(1, { reportId: report.id, kind: 'confirm' });

  expect(await screen.findByLabelText('12 points')).toBeVisible();
});

it('check 6: adds no points for a confirm after the tenth', async () => {
  const author = await createTestUser();
  const report = await createTestReport({ authorId: author.uid });
  await castTestVotes(10, { reportId: report.id, kind: 'confirm' });
  await renderApp({ user: await createTestUser() });

  await pressControl('Report: Pothole');
  await pressControl('Still there · 10');
  await screen.findByText('Thanks for the update');

  expect(await getPoints(author)).toBe(20);
});
