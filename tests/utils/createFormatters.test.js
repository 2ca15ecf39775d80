import { loadTranslator } from '../../functions/src/core/translations.js';
import { getLanguage } from '../../functions/src/domain/languages.js';
import { createFormatters } from '../../utils/createFormatters.js';

const MINUTE_MS = 60_000;

async function loadFormatters(code) {
  return createFormatters(getLanguage(code), await loadTranslator('locales', code));
}

it.each([
  ['en', 6.4, '6\u00a0m'],
  ['en', 243, '240\u00a0m'],
  ['en', 996, '1\u00a0km'],
  ['de', 1140, '1,1\u00a0km'],
  ['ar', 240, '٢٤٠\u00a0م'],
  ['ku', 1500, '١٫٥\u00a0کم'],
])('formats a distance in %s: %d m as "%s"', async (code, distanceM, expectedText) => {
  expect((await loadFormatters(code)).formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [1500, '2 s'],
  [59_500, '1 min'],
  [90 * MINUTE_MS, '1 h 30 min'],
  [26 * 60 * MINUTE_MS, '1 d 2 h'],
])('formats a duration of %d ms as "%s"', async (durationMs, expectedText) => {
  expect((await loadFormatters('en')).formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [1, 'قبل دقيقة'],
  [2, 'قبل دقيقتين'],
  [5, 'قبل ٥ دقائق'],
  [25, 'قبل ٢٥ دقيقة'],
])('uses the Arabic plural form for %d minutes ago', async (minuteCount, expectedText) => {
  expect((await loadFormatters('ar')).formatTimeAgo(0, minuteCount * MINUTE_MS)).toBe(expectedText);
});

it('formats a time ahead of the phone clock as just now', async () => {
  expect((await loadFormatters('en')).formatTimeAgo(5 * MINUTE_MS, 0)).toBe('just now');
});

it('formats a calendar date without shifting the day', async () => {
  expect((await loadFormatters('de')).formatCalendarDate('2027-03-31')).toBe('31. März 2027');
});

it('isolates an Arabic detail in an English list', async () => {
  expect((await loadFormatters('en')).joinDetails(['240 m', null, 'النور'])).toBe('240 m · \u2068النور\u2069');
});

it.each([
  ['en', 'النور', '\u200e'],
  ['ar', 'Shell', '\u200f'],
])('keeps the direction of %s when the first detail is %s', async (language, detail, expectedMark) => {
  expect((await loadFormatters(language)).joinDetails([detail])).toBe(`${expectedMark}\u2068${detail}\u2069`);
});
