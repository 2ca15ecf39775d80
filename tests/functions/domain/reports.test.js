import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { HAZARD_CATEGORIES } from '../../../functions/src/domain/categories.js';
import { offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import { findDuplicateReport, getExpiresAtMs, noteSchema } from '../../../functions/src/domain/reports.js';

const NOW_MS = Date.UTC(2027, 0, 7);
const CANDIDATE = { category: 'pothole_crack', lat: 33.3, lng: 44.4 };

function createReport({ northM = 0, ...fields } = {}) {
  return { ...CANDIDATE, ...offsetCoordinate(CANDIDATE, { northM }), createdAtMs: NOW_MS, ...fields };
}

it('gives only accidents and floods an expiry, after 6 hours', () => {
  const expiries = HAZARD_CATEGORIES.map((category) => [category, getExpiresAtMs(category, 0)]);

  expect(expiries.filter(([, expiresAtMs]) => expiresAtMs !== null)).toEqual([
    ['accident', 6 * millisecondsInHour],
    ['flood_obstacle', 6 * millisecondsInHour],
  ]);
});

it.each([
  ['  Deep hole \n', 'Deep hole'],
  [' \n ', null],
  [undefined, null],
  ['<b>حفرة</b> & {{note}}', '<b>حفرة</b> & {{note}}'],
])('parses the note %j as %j', (note, expectedNote) => {
  expect(noteSchema.parse(note)).toBe(expectedNote);
});

describe('findDuplicateReport', () => {
  it('matches within 25 m and not beyond, in any direction and anywhere on earth', () => {
    const getDouble = (min, max) => fc.double({ min, max, noNaN: true });
    const coordinates = fc.record({ lat: getDouble(-85, 85), lng: getDouble(-180, 180) });
    const distancesM = fc.oneof(getDouble(0, 24.9), getDouble(25.1, 200));

    fc.assert(
      fc.property(coordinates, distancesM, getDouble(0, 2 * Math.PI), (coordinate, distanceM, angle) => {
        const offset = { eastM: distanceM * Math.sin(angle), northM: distanceM * Math.cos(angle) };
        const report = createReport(offsetCoordinate(coordinate, offset));

        const duplicate = findDuplicateReport({ ...CANDIDATE, ...coordinate }, [report], NOW_MS);

        expect(duplicate).toBe(distanceM < 25 ? report : null);
      }),
    );
  });

  it.each([
    ['of another category', { category: 'accident' }],
    ['that is 24 hours old', { createdAtMs: NOW_MS - 24 * millisecondsInHour }],
    ['that has expired', { expiresAtMs: NOW_MS }],
  ])('ignores a report %s', (_description, fields) => {
    expect(findDuplicateReport(CANDIDATE, [createReport(fields)], NOW_MS)).toBeNull();
  });

  it('returns the nearest match', () => {
    const reports = [createReport({ northM: 20 }), createReport({ northM: 5 })];

    expect(findDuplicateReport(CANDIDATE, reports, NOW_MS)).toBe(reports[1]);
  });

  it("prefers the user's own report to a nearer one", () => {
    const reports = [createReport({ northM: 5 }), createReport({ northM: 20, isOwnReport: true })];

    expect(findDuplicateReport(CANDIDATE, reports, NOW_MS)).toBe(reports[1]);
  });
});
