import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const MAX_RELATIVE_DAY_COUNT = 30;

/** Creates the number, distance and time formatters for a row of the language table. `t` is that language's i18next function. */
export function createFormatters({ locale, isRtl }, t) {
  // Constructing an Intl format is a native call in Hermes, and costs far more than using one.
  const numberFormat = new Intl.NumberFormat(locale);
  const dateFormats = new Map();

  /** Formats a time with `Intl.DateTimeFormat` options; the default gives "31 Mar 2027". */
  function formatDate(timeMs, options = { day: 'numeric', month: 'short', year: 'numeric' }) {
    const cacheKey = JSON.stringify(options);
    if (!dateFormats.has(cacheKey)) dateFormats.set(cacheKey, new Intl.DateTimeFormat(locale, options));
    return dateFormats.get(cacheKey).format(timeMs);
  }

  /** Formats a `YYYY-MM-DD` string, which names the same day in every time zone. */
  function formatCalendarDate(isoDate, options = { day: 'numeric', month: 'short', year: 'numeric' }) {
    return formatDate(Date.parse(isoDate), { ...options, timeZone: 'UTC' });
  }

  function formatTime(timeMs, options = {}) {
    return formatDate(timeMs, { hour: 'numeric', minute: '2-digit', ...options });
  }

  function formatDateTime(timeMs) {
    return formatTime(timeMs, { day: 'numeric', month: 'short' });
  }

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatDistance(distanceM) {
    const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) return t('format.meters', { value: roundedM });
    const distanceKm = distanceM < 100_000 ? Math.round(distanceM / 100) / 10 : Math.round(distanceM / 1000);
    return t('format.kilometers', { value: distanceKm });
  }

  /** Formats a duration, rounded up, in its two largest units. */
  function formatDuration(durationMs) {
    const seconds = Math.max(Math.ceil(durationMs / 1000), 0);
    if (seconds < 60) return t('format.seconds', { seconds });
    const minutes = Math.ceil(seconds / 60);
    if (minutes < 60) return t('format.minutes', { minutes });
    const hours = Math.floor(minutes / 60);
    if (hours < 24) return t('format.hoursAndMinutes', { hours, minutes: minutes % 60 });
    return t('format.daysAndHours', { days: Math.floor(hours / 24), hours: hours % 24 });
  }

  function formatTimeAgo(timeMs, nowMs) {
    const ageMs = nowMs - timeMs;
    if (ageMs < millisecondsInMinute) return t('format.justNow');
    if (ageMs < millisecondsInHour) return t('format.minutesAgo', { count: Math.floor(ageMs / millisecondsInMinute) });
    if (ageMs < millisecondsInDay) return t('format.hoursAgo', { count: Math.floor(ageMs / millisecondsInHour) });
    const dayCount = Math.floor(ageMs / millisecondsInDay);
    return dayCount <= MAX_RELATIVE_DAY_COUNT ? t('format.daysAgo', { count: dayCount }) : formatDate(timeMs);
  }

  function isolateOppositeScript(text) {
    return (isRtl ? /[a-z]/i : /[\u0621-\u064a]/).test(text) ? `\u2068${text}\u2069` : text;
  }

  /**
   * Joins the truthy `details` with the language's separator: beside Arabic-Indic digits, a dot reads as a zero. A
   * detail in a script of the other direction is isolated, so that it does not reorder its neighbours.
   */
  function joinDetails(details) {
    const text = details.filter(Boolean).map(isolateOppositeScript).join(t('format.separator'));
    // Android takes a paragraph's direction from its first letter, even an isolated one.
    const directionMark = isRtl ? '\u200f' : '\u200e';
    return text.startsWith('\u2068') ? directionMark + text : text;
  }

  return {
    joinDetails,
    formatNumber,
    formatDistance,
    formatDuration,
    formatDate,
    formatCalendarDate,
    formatTime,
    formatDateTime,
    formatTimeAgo,
  };
}
