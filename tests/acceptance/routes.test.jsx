import { screen } from '@testing-library/react-native';
import { REPORT_QUERY_LIMIT } from '../../services/reportQueries.js';
import { createTestReport, createTestReports } from '../support/reports.js';
import { findRouteOptions, openPlanner } from '../support/routePlanner.js';
import { NORTH_BRIDGE } from '../support/sampleTrips.js';

it('check 9: the route that avoids an active pothole is listed first, with 0 hazards', async () => {
  await createTestReport({ ...NORTH_BRIDGE, category: 'pothole_crack' });

  await openPlanner();

  const routeOptions = await findRouteOptions();
  expect(routeOptions[0]).toHaveAccessibleName(/, 0 hazards$/);
  expect(routeOptions[0]).toBeChecked();
  expect(routeOptions.at(-1)).toHaveAccessibleName(/, 1 hazard$/);
  expect(screen.getByRole('heading', { name: 'Fewest hazards' })).toBeOnTheScreen();
});

it('check 9: every pothole is counted when there are more than one query returns', async () => {
  const reportCount = REPORT_QUERY_LIMIT + 5;
  await createTestReports(Array(reportCount).fill({ ...NORTH_BRIDGE, address: 'North Bridge' }));

  await openPlanner();

  const routeOptions = await findRouteOptions();
  expect(routeOptions[0]).toHaveAccessibleName(/, 0 hazards$/);
  expect(routeOptions.at(-1)).toHaveAccessibleName(new RegExp(`, ${reportCount} hazards$`));
});
