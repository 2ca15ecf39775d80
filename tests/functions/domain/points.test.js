import fc from 'fast-check';
import { calculateConfirmPoints, calculateLevel, getLevelProgress } from '../../../functions/src/domain/points.js';

it.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [450, 4],
])('puts %i points at level %i', (points, expectedLevel) => {
  expect(calculateLevel(points)).toBe(expectedLevel);
});

it('measures progress between two level thresholds', () => {
  expect(getLevelProgress(240)).toEqual({ level: 3, missingPoints: 210, progress: 0.16 });
});

it('reaches the next level after exactly missingPoints', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (points) => {
      const { level, missingPoints } = getLevelProgress(points);

      expect(calculateLevel(points + missingPoints - 1)).toBe(level);
      expect(calculateLevel(points + missingPoints)).toBe(level + 1);
    }),
  );
});

it.each([
  [1, 2],
  [10, 20],
  [11, 20],
])('awards %i confirmations a total of %i points', (confirmCount, expectedPoints) => {
  expect(calculateConfirmPoints(confirmCount)).toBe(expectedPoints);
});
