import { utc } from '@date-fns/utc';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const LEADERBOARD_PERIODS = ['weekly', 'allTime'];
export const LEADERBOARD_SIZE = 50;

/** Returns Monday 00:00 UTC of the ISO week that contains `timeMs`. */
export function getWeekStartMs(timeMs) {
  return startOfISOWeek(timeMs, { in: utc }).getTime();
}

export function getWeekEndMs(timeMs) {
  return addWeeks(getWeekStartMs(timeMs), 1, { in: utc }).getTime();
}

export function getPublicName(user) {
  return user.isLeaderboardAnonymous ? null : user.displayName;
}

/** Adds `rank` to `rows`, which are sorted by descending `points`. Ties share a rank: 1, 2, 2, 4. */
export function assignRanks(rows) {
  return rows.map((row) => ({ ...row, rank: rows.findIndex(({ points }) => points === row.points) + 1 }));
}
