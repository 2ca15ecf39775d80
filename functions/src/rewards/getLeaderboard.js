import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import {
  assignRanks,
  getPublicName,
  getWeekEndMs,
  getWeekStartMs,
  LEADERBOARD_PERIODS,
  LEADERBOARD_SIZE,
} from '../domain/leaderboards.js';

/** Returns the query for the users who are ranked in `period`, the field that ranks them, and the caller's score. */
function getRanking({ firestore, period, user, nowMs }) {
  const users = firestore.collection('users');
  if (period === 'allTime') {
    return { usersQuery: users, scoreField: 'earnedPoints', ownPoints: user.earnedPoints, resetsAtMs: null };
  }
  const weekStartMs = getWeekStartMs(nowMs);
  return {
    usersQuery: users.where('weekStartMs', '==', weekStartMs),
    scoreField: 'weeklyPoints',
    ownPoints: user.weekStartMs === weekStartMs ? Math.max(user.weeklyPoints, 0) : 0,
    resetsAtMs: getWeekEndMs(nowMs),
  };
}

function createHigherScoresQuery({ usersQuery, scoreField }, points) {
  return usersQuery.where(scoreField, '>', points).orderBy(scoreField, 'desc');
}

async function readTopRows(ranking, uid) {
  const { docs } = await createHigherScoresQuery(ranking, 0).limit(LEADERBOARD_SIZE).get();
  const rows = docs.map((snapshot) => ({
    displayName: getPublicName(snapshot.data()),
    points: snapshot.get(ranking.scoreField),
    isOwn: snapshot.id === uid,
  }));
  return assignRanks(rows);
}

async function readOwnRow(ranking, user) {
  const points = ranking.ownPoints;
  const higherScores = await createHigherScoresQuery(ranking, points).count().get();
  return { displayName: getPublicName(user), points, isOwn: true, rank: higherScores.data().count + 1 };
}

/** Ranks the `users` documents themselves, so a new name, anonymity or a deletion shows in the next response. */
export const getLeaderboard = defineCallable({
  access: 'user',
  schema: z.object({ period: z.enum(LEADERBOARD_PERIODS) }),
  async handler({ input: { period }, uid, user }, { firestore, clock }) {
    const ranking = getRanking({ firestore, period, user, nowMs: clock.getNowMs() });
    const rows = await readTopRows(ranking, uid);
    const ownRow = rows.find((row) => row.isOwn) ?? (await readOwnRow(ranking, user));
    return { rows, ownRow, resetsAtMs: ranking.resetsAtMs };
  },
});
