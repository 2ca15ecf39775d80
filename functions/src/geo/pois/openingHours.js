import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import OpeningHours from 'opening_hours';

/** Today and the next 7 days. */
const SCHEDULE_DAY_COUNT = 8;
/** The library has no holidays for these countries, and logs an error each time that it is asked for them. */
const COUNTRIES_WITHOUT_HOLIDAY_DATA = ['iq'];
const HOLIDAY_IN_WEEKDAY_LIST = /(?<=Mo|Tu|We|Th|Fr|Sa|Su)\s*,\s*[PS]H\b|\b[PS]H\s*,\s*/gi;
const HOLIDAY_RULE = /^\s*[PS]H\b[^;]*;?|[;,]\s*[PS]H\b[^;]*/gi;

/**
 * `opening_hours` evaluates in the process's time zone and has no option for another. Converting its results would be
 * wrong around the process's own DST changes, so the process's zone is switched. `callback` must be synchronous.
 */
function runInTimeZone(timeZone, callback) {
  const processTimeZone = process.env.TZ;
  process.env.TZ = timeZone;
  try {
    return callback();
  } finally {
    if (processTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = processTimeZone;
  }
}

function removeHolidayRules(openingHours) {
  return openingHours.replace(HOLIDAY_IN_WEEKDAY_LIST, '').replace(HOLIDAY_RULE, '');
}

/** Returns `null` when the library throws: for invalid text, and for holiday rules of a country that it lacks. */
function evaluateRules(openingHours, { lat, lng, countryCode }, firstDay) {
  const address = COUNTRIES_WITHOUT_HOLIDAY_DATA.includes(countryCode) ? {} : { country_code: countryCode };
  const location = { lat: String(lat), lon: String(lng), address };
  try {
    return new OpeningHours(openingHours, location).getOpenIntervals(firstDay, addDays(firstDay, SCHEDULE_DAY_COUNT));
  } catch {
    return null;
  }
}

function calculateOpenIntervals(poi, firstDay) {
  const periods =
    evaluateRules(poi.openingHours, poi, firstDay) ??
    evaluateRules(removeHolidayRules(poi.openingHours), poi, firstDay);
  if (!periods || periods.some(([, , isUnknown]) => isUnknown)) return null;

  const intervals = [];
  for (const [start, end] of periods) {
    if (intervals.at(-1)?.endMs === start.getTime()) intervals.at(-1).endMs = end.getTime();
    else intervals.push({ startMs: start.getTime(), endMs: end.getTime() });
  }
  return intervals;
}

/**
 * Evaluates `poi.openingHours` from the start of the day that contains `nowMs` in `poi.timeZone`. Returns that `day`
 * and the `openIntervals`, which are `null` when the text is invalid or leaves a period unknown ("by appointment").
 */
export function calculateSchedule(poi, nowMs) {
  return runInTimeZone(poi.timeZone, () => {
    const today = startOfDay(nowMs);
    return {
      day: { startMs: today.getTime(), endMs: addDays(today, 1).getTime() },
      openIntervals: calculateOpenIntervals(poi, today),
    };
  });
}
