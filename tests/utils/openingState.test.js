import { getOpeningState, getWeekHours } from '../../utils/openingState.js';

const DAY_MS = 86_400_000;
const parseBaghdadTime = (localTime) => Date.parse(`${localTime}+03:00`);
const FRIDAY_NOON_MS = parseBaghdadTime('2027-01-08T12:00');

/** Returns a Baghdad POI as the phone holds it after a request on Friday at noon. */
async function createPoi(openingHours) {
  const { calculateSchedule } = await testHost.importModule('functions/src/geo/pois/openingHours.js');
  const poi = { lat: 33.3, lng: 44.4, countryCode: 'iq', timeZone: 'Asia/Baghdad', fetchedAtMs: FRIDAY_NOON_MS };
  return { ...poi, openIntervals: calculateSchedule({ ...poi, openingHours }, FRIDAY_NOON_MS).openIntervals };
}

describe('getOpeningState', () => {
  it.each([
    ['09:00-17:00', '2027-01-08T12:00', 'open'],
    ['09:00-17:00', '2027-01-08T16:15', 'closes_soon'],
    ['09:00-17:00', '2027-01-08T17:30', 'closed'],
    ['09:00-17:00; Su off', '2027-01-10T12:00', 'closed'],
    ['09:00-13:00,15:00-19:00', '2027-01-08T14:00', 'closed'],
    ['Fr 18:00-02:00', '2027-01-09T01:00', 'open'],
    ['24/7', '2027-01-12T03:00', 'open_all_day'],
    ['ask the owner', '2027-01-08T12:00', 'unknown'],
  ])('reads "%s" at %s Baghdad time as %s', async (openingHours, localTime, expectedStatus) => {
    const poi = await createPoi(openingHours);

    expect(getOpeningState(poi, parseBaghdadTime(localTime)).status).toBe(expectedStatus);
  });

  it('gives the next opening of a closed POI', async () => {
    const poi = await createPoi('Mo-Th 09:00-17:00');

    expect(getOpeningState(poi, FRIDAY_NOON_MS).changeTimeMs).toBe(parseBaghdadTime('2027-01-11T09:00'));
  });

  it('reports unknown hours, not closed, once the cached week has passed', async () => {
    const poi = await createPoi('24/7');

    expect(getOpeningState(poi, FRIDAY_NOON_MS + 9 * DAY_MS).status).toBe('unknown');
  });
});

describe('getWeekHours', () => {
  it('lists a night under the day on which it starts', async () => {
    const days = getWeekHours(await createPoi('Fr 18:00-02:00'), FRIDAY_NOON_MS);

    expect(days.map((day) => day.intervals.length)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('marks each whole open day', async () => {
    const days = getWeekHours(await createPoi('Mo-Fr 00:00-24:00'), FRIDAY_NOON_MS);

    expect(days.map((day) => day.isOpenAllDay)).toEqual([true, false, false, true, true, true, true]);
  });

  it('omits the days after the cached week', async () => {
    expect(getWeekHours(await createPoi('09:00-17:00'), FRIDAY_NOON_MS + 5 * DAY_MS)).toHaveLength(2);
  });
});
