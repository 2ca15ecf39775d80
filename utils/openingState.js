import { daysInWeek, millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { listLocalDays } from './localDays.js';

const CLOSES_SOON_MS = millisecondsInHour;

/** `openIntervals` covers the week after the request, so a POI that stayed in the cache for longer has no hours. */
function areHoursKnown(poi, timeMs) {
  return Boolean(poi.openIntervals) && timeMs <= poi.fetchedAtMs + millisecondsInWeek;
}

/**
 * Returns the `status` of `poi`: `unknown`, `open_all_day`, `open` or `closes_soon` until `changeTimeMs`, or `closed`
 * until `changeTimeMs`, which is undefined when no opening is known.
 */
export function getOpeningState(poi, nowMs) {
  if (!areHoursKnown(poi, nowMs)) return { status: 'unknown' };
  const interval = poi.openIntervals.find(({ endMs }) => endMs > nowMs);
  if (!interval || interval.startMs > nowMs) return { status: 'closed', changeTimeMs: interval?.startMs };
  const remainingMs = interval.endMs - nowMs;
  if (remainingMs > millisecondsInDay) return { status: 'open_all_day' };
  if (!areHoursKnown(poi, interval.endMs)) return { status: 'open' };
  return { status: remainingMs < CLOSES_SOON_MS ? 'closes_soon' : 'open', changeTimeMs: interval.endMs };
}

export function isPoiOpen(poi, nowMs) {
  return !['unknown', 'closed'].includes(getOpeningState(poi, nowMs).status);
}

/** A night such as 18:00–02:00 belongs whole to the day it starts on; an interval of days is cut at each midnight. */
function getDayIntervals(openIntervals, day) {
  return openIntervals.flatMap(({ startMs, endMs }) => {
    if (startMs >= day.endMs || endMs <= day.startMs) return [];
    if (endMs - startMs < millisecondsInDay) return startMs >= day.startMs ? [{ startMs, endMs }] : [];
    return [{ startMs: Math.max(startMs, day.startMs), endMs: Math.min(endMs, day.endMs) }];
  });
}

/** Returns `{ startMs, intervals, isOpenAllDay }` for today and each following day of the week whose hours are known. */
export function getWeekHours(poi, nowMs) {
  if (!areHoursKnown(poi, nowMs)) return [];
  return listLocalDays(nowMs, poi.timeZone, daysInWeek)
    .filter((day) => areHoursKnown(poi, day.endMs))
    .map((day) => {
      const intervals = getDayIntervals(poi.openIntervals, day);
      const isOpenAllDay = intervals[0]?.startMs === day.startMs && intervals[0].endMs === day.endMs;
      return { startMs: day.startMs, intervals, isOpenAllDay };
    });
}
