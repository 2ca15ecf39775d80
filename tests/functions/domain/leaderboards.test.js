import fc from 'fast-check';
import { assignRanks, getWeekStartMs } from '../../../functions/src/domain/leaderboards.js';

it.each([
  ['2027-01-03T23:59:59.999Z', '2026-12-28'],
  ['2027-01-04T00:00:00.000Z', '2027-01-04'],
])('starts the week of %s on %s', (time, expectedDate) => {
  expect(getWeekStartMs(Date.parse(time))).toBe(Date.parse(expectedDate));
});

it('ranks each row one after the number of higher scores', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), (scores) => {
      const rows = scores.toSorted((first, second) => second - first).map((points) => ({ points }));
      const expectedRanks = rows.map((row) => scores.filter((score) => score > row.points).length + 1);

      expect(assignRanks(rows).map((row) => row.rank)).toEqual(expectedRanks);
    }),
  );
});
