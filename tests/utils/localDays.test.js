import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';
import { listLocalDays } from '../../utils/localDays.js';

const timeMsArbitrary = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
const timeZoneArbitrary = fc.constantFrom('Europe/Berlin', 'Asia/Baghdad', 'Asia/Tehran', 'America/St_Johns');

it('starts each day where date-fns does, across daylight saving changes', () => {
  const property = fc.property(timeMsArbitrary, timeZoneArbitrary, (timeMs, timeZone) => {
    const today = startOfDay(new TZDate(timeMs, timeZone));
    const expectedStartTimesMs = Array.from({ length: 7 }, (_, dayIndex) => addDays(today, dayIndex).getTime());

    expect(listLocalDays(timeMs, timeZone, 7).map((day) => day.startMs)).toEqual(expectedStartTimesMs);
  });
  const examples = ['2027-03-28T12:00Z', '2027-10-31T12:00Z'].map((time) => [Date.parse(time), 'Europe/Berlin']);

  fc.assert(property, { examples });
});
