import { getShortDateOptions } from '../../utils/shortDates.js';

const NOW_MS = Date.parse('2027-06-15T12:00:00Z');

it('omits the year of a date in the current year', () => {
  expect(getShortDateOptions('2027-12-31', NOW_MS)).toEqual({ day: 'numeric', month: 'short' });
});

it('includes the year of a date in another year', () => {
  expect(getShortDateOptions('2028-01-01', NOW_MS)).toMatchObject({ year: 'numeric' });
});
