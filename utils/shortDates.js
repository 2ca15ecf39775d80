import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `formatCalendarDate` options for a `YYYY-MM-DD` date, which omit the year when it is the current one. */
export function getShortDateOptions(isoDate, nowMs) {
  const options = { day: 'numeric', month: 'short' };
  return isSameYear(parseISO(isoDate), nowMs) ? options : { ...options, year: 'numeric' };
}
