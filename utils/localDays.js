import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

/**
 * Returns `dayCount` consecutive days of `timeZone` as `{ startMs, endMs }`, from the day that contains `timeMs`.
 * Time zone libraries need `Intl` options that Hermes lacks, so this reads the zone's wall clock instead.
 */
export function listLocalDays(timeMs, timeZone, dayCount) {
  const clockFormat = new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hour12: false });

  function getMinuteOfDay(instantMs) {
    const [hours, minutes] = clockFormat.format(instantMs).match(/\d+/g).map(Number);
    return (hours * 60 + minutes) % minutesInDay;
  }

  function getDayStartMs(instantMs) {
    const estimateMs =
      (Math.floor(instantMs / millisecondsInMinute) - getMinuteOfDay(instantMs)) * millisecondsInMinute;
    // A daylight saving change since midnight leaves the estimate up to an hour early or late.
    const minuteOfDay = getMinuteOfDay(estimateMs);
    const errorMinutes = minuteOfDay > minutesInDay / 2 ? minuteOfDay - minutesInDay : minuteOfDay;
    return estimateMs - errorMinutes * millisecondsInMinute;
  }

  const firstNoonMs = getDayStartMs(timeMs) + 12 * millisecondsInHour;
  const startTimesMs = Array.from({ length: dayCount + 1 }, (_, dayIndex) =>
    getDayStartMs(firstNoonMs + dayIndex * 24 * millisecondsInHour),
  );
  return startTimesMs.slice(0, -1).map((startMs, dayIndex) => ({ startMs, endMs: startTimesMs[dayIndex + 1] }));
}
