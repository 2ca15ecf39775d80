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

/** Returns the query for the users who compete in `period`, the field that ranks them, and the caller's score. */
function getCompetition({ firestore, period, user, nowMs }) {
  const users = firestore.collection('users');
  if (period === 'allTime') {
    return { competitors: users, scoreField: 'earnedPoints', ownPoints: user.earnedPoints, resetsAtMs: null };
  }
  const weekStartMs = getWeekStartMs(nowMs);
  return {
    competitors: users.where('weekStartMs', '==', weekStartMs),
    scoreField: 'weeklyPoints',
    ownPoints: user.weekStartMs === weekStartMs ? Math.max(user.weeklyPoints, 0) : 0,
    resetsAtMs: getWeekEndMs(nowMs),
  };
}

function createHigherScoresQuery({ competitors, scoreField }, points) {
  return competitors.where(scoreField, '>', points).orderBy(scoreField, 'desc');
}

async function readTopRows(competition, uid) {
  const { docs } = await createHigherScoresQuery(competition, 0).limit(LEADERBOARD_SIZE).get();
  const rows = docs.map((snapshot) => ({
    displayName: getPublicName(snapshot.data()),
    points: snapshot.get(competition.scoreField),
    isOwn: snapshot.id === uid,
  }));
  return assignRanks(rows);
}

async function readOwnRow(competition, user) {
  const points = competition.ownPoints;
  const higherScores = await createHigherScoresQuery(competition, points).count().get();
  return { displayName: getPublicName(user), points, isOwn: true, rank: higherScores.data().count + 1 };
}

/** Ranks the `users` documents themselves, so a new name, anonymity or a deletion shows in the next response. */
export const getLeaderboard = defineCallable({
  access: 'user',
  schema: z.object({ period: z.enum(LEADERBOARD_PERIODS) }),
  async handler({ input: { period }, uid, user }, { firestore, clock }) {
    const competition = getCompetition({ firestore, period, user, nowMs: clock.getNowMs() });
    const rows = await readTopRows(competition, uid);
    const ownRow = rows.find((row) => row.isOwn) ?? (await readOwnRow(competition, user));
    return { rows, ownRow, resetsAtMs: competition.resetsAtMs };
  },
});
