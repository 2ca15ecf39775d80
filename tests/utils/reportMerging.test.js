import { getBoundsAround } from '../../functions/src/domain/geometry.js';
import { mergeReports } from '../../utils/reportMerging.js';
import { createCoordinate, createHazard } from '../support/driveFixtures.js';

const nearReport = createHazard('near', [0, 100]);
const farReport = createHazard('far', [0, 5000]);

it('drops only the missing reports that lie within the complete bounds', () => {
  const completeBounds = getBoundsAround(createCoordinate([0, 0]), 1000);

  expect(mergeReports([nearReport, farReport], { reports: [], completeBounds })).toEqual([farReport]);
});

it('drops no report without complete bounds', () => {
  expect(mergeReports([nearReport], { reports: [farReport] })).toEqual([nearReport, farReport]);
});

it('replaces a known report with its new version', () => {
  const confirmedReport = { ...nearReport, confirmCount: 1 };

  expect(mergeReports([nearReport], { reports: [confirmedReport] })).toEqual([confirmedReport]);
});
