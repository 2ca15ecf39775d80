import fc from 'fast-check';
import { BAGHDAD, HEIDELBERG } from '../../../support/regions.js';

const BAGHDAD_POI = { ...BAGHDAD, timeZone: 'Asia/Baghdad', countryCode: 'iq' };
const HEIDELBERG_POI = { ...HEIDELBERG, timeZone: 'Europe/Berlin', countryCode: 'de' };
const PROCESS_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

let calculateSchedule;
let hostEnvironment;

beforeAll(async () => {
  ({ calculateSchedule } = await testHost.importModule('functions/src/geo/pois/openingHours.js'));
  ({ hostEnvironment } = await testHost.importModule('tests/support/host/testRegions.js'));
});

beforeEach(() => {
  hostEnvironment.TZ = 'Europe/Berlin';
});

afterAll(() => {
  hostEnvironment.TZ = PROCESS_TIME_ZONE;
});

function getOpenIntervals(poi, openingHours, time) {
  return calculateSchedule({ ...poi, openingHours }, Date.parse(time)).openIntervals;
}

function isOpen(poi, openingHours, time) {
  const timeMs = Date.parse(time);
  return getOpenIntervals(poi, openingHours, time).some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
}

function createInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

it.each([
  ['closed at 17:30 local time, which is 15:30 in Berlin', '09:00-17:00', '2027-01-07T14:30Z', false],
  ['open at 09:30 local time, which is 07:30 in Berlin', '09:00-17:00', '2027-01-07T06:30Z', true],
  ['closed on its day off', '09:00-17:00; Su off', '2027-01-10T12:00+03:00', false],
  ['closed during its midday break', '09:00-12:00,14:00-18:00', '2027-01-07T13:00+03:00', false],
  ['open after midnight by the rule of the day before', 'Fr 18:00-02:00', '2027-01-09T01:00+03:00', true],
])('a Baghdad shop is %s', (_description, openingHours, time, expected) => {
  expect(isOpen(BAGHDAD_POI, openingHours, time)).toBe(expected);
});

it.each(['ask at the counter', '24/15', '"by appointment"', 'PH off'])('treats %s as unknown hours', (openingHours) => {
  expect(getOpenIntervals(BAGHDAD_POI, openingHours, '2027-01-07T12:00Z')).toBeNull();
});

it('covers the local day and the next 7 days', () => {
  expect(getOpenIntervals(BAGHDAD_POI, '24/7', '2027-01-07T22:00Z')).toEqual([
    createInterval('2027-01-08T00:00+03:00', '2027-01-16T00:00+03:00'),
  ]);
});

it('joins adjacent periods, so that the first does not appear to close', () => {
  const openingHours = 'Mo 08:00-12:00 open "staffed", Mo 12:00-20:00 open "self-service"';

  expect(getOpenIntervals(BAGHDAD_POI, openingHours, '2027-01-07T12:00Z')).toEqual([
    createInterval('2027-01-11T08:00+03:00', '2027-01-11T20:00+03:00'),
  ]);
});

it('is closed on a German public holiday', () => {
  expect(isOpen(HEIDELBERG_POI, 'Mo-Fr 09:00-17:00; PH off', '2027-01-01T12:00+01:00')).toBe(false);
});

it.each([
  'Sa-Th 08:00-14:00; PH off',
  'Sa-Th 08:00-14:00, PH off',
  'PH,Sa-Th 08:00-14:00',
  'Sa-Th 08:00-14:00; Fr,PH off',
])('keeps the weekday hours of "%s" in Iraq, whose holidays are unknown', (openingHours) => {
  const expectedIntervals = getOpenIntervals(BAGHDAD_POI, 'Sa-Th 08:00-14:00', '2027-01-07T12:00Z');

  expect(getOpenIntervals(BAGHDAD_POI, openingHours, '2027-01-07T12:00Z')).toEqual(expectedIntervals);
});

it("follows the DST change of the POI's time zone", () => {
  hostEnvironment.TZ = 'UTC';

  expect(getOpenIntervals(HEIDELBERG_POI, 'Sa,Su 09:00-17:00', '2027-03-26T12:00Z')).toEqual([
    createInterval('2027-03-27T09:00+01:00', '2027-03-27T17:00+01:00'),
    createInterval('2027-03-28T09:00+02:00', '2027-03-28T17:00+02:00'),
  ]);
});

it("closes at a local time that the process's DST change skips", () => {
  expect(getOpenIntervals(BAGHDAD_POI, 'Sa 18:00-02:30', '2027-03-26T12:00Z')).toEqual([
    createInterval('2027-03-27T18:00+03:00', '2027-03-28T02:30+03:00'),
  ]);
});

it('gives the same intervals in every process time zone', () => {
  const dateArbitrary = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  const timeZoneArbitrary = fc.constantFrom('America/Santiago', 'Pacific/Kiritimati', 'Asia/Kathmandu');
  function getIntervalsInProcessZone(timeZone, date) {
    hostEnvironment.TZ = timeZone;
    return getOpenIntervals(HEIDELBERG_POI, 'Mo-Sa 18:00-00:30', date.toISOString());
  }

  fc.assert(
    fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
      expect(getIntervalsInProcessZone(timeZone, date)).toEqual(getIntervalsInProcessZone('UTC', date));
    }),
  );
});

it("restores the process's time zone", () => {
  getOpenIntervals(BAGHDAD_POI, '24/7', '2027-01-07T12:00Z');

  expect(new Date('2027-01-07T12:00Z').getHours()).toBe(13);
});
