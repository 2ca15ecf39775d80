import { millisecondsInWeek } from 'date-fns/constants';
import { backend, callFunction, createTestUser, importServerModule } from '../../support/backend.js';

const WEEK_START_MS = Date.parse('2027-03-01T00:00:00Z');

let user;

beforeEach(async () => {
  backend.clock.setNowMs(WEEK_START_MS);
  user = await createTestUser({ displayName: 'Dilan' });
});

async function changePoints(delta, reason = 'report', nowMs = WEEK_START_MS) {
  const { applyPoints } = await importServerModule('functions/src/rewards/applyPoints.js');
  await backend.runTransaction(async (transaction) => {
    const userSnapshot = await transaction.get(backend.firestore.doc(`users/${user.uid}`));
    applyPoints(transaction, { userSnapshot, delta, reason, refId: 'reference', nowMs });
  });
}

async function createRankedUsers(scores) {
  const batch = backend.firestore.batch();
  for (const [index, score] of scores.entries()) {
    const fields = {
      displayName: `Driver ${index}`,
      earnedPoints: score,
      weeklyPoints: score,
      weekStartMs: WEEK_START_MS,
    };
    batch.set(backend.firestore.doc(`users/user-${index}`), fields);
  }
  await batch.commit();
}

function getLeaderboard(period) {
  return callFunction(user, 'getLeaderboard', { period });
}

describe.each(['weekly', 'allTime'])('the %s leaderboard', (period) => {
  it('lists public fields only, with a shared rank for ties', async () => {
    await createRankedUsers([20, 20]);
    await changePoints(10);

    expect((await getLeaderboard(period)).rows).toEqual([
      { rank: 1, displayName: 'Driver 1', points: 20, isOwn: false },
      { rank: 1, displayName: 'Driver 0', points: 20, isOwn: false },
      { rank: 3, displayName: 'Dilan', points: 10, isOwn: true },
    ]);
  });

  it('returns the own rank below the top 50', async () => {
    await createRankedUsers([...Array(60).fill(20), 10, 5]);
    await changePoints(10);

    const { rows, ownRow } = await getLeaderboard(period);

    expect(rows).toHaveLength(50);
    expect(ownRow).toMatchObject({ rank: 61, points: 10 });
  });

  it.each([
    ['redeem', -30],
    ['refund', 30],
  ])('ignores a %s entry', async (reason, delta) => {
    await changePoints(50);
    await changePoints(delta, reason);

    expect((await getLeaderboard(period)).ownRow.points).toBe(50);
  });

  it.each(['removal_penalty', 'report_deleted'])('counts a %s in full after the balance is spent', async (reason) => {
    await changePoints(50);
    await changePoints(-50, 'redeem');
    await changePoints(-10, reason);

    expect((await getLeaderboard(period)).ownRow.points).toBe(40);
  });
});

it('ranks a user without points last', async () => {
  await createRankedUsers([20]);

  expect((await getLeaderboard('weekly')).ownRow).toMatchObject({ rank: 2, points: 0 });
});

it('does not list a user without points', async () => {
  await createRankedUsers([20]);

  expect((await getLeaderboard('weekly')).rows).toMatchObject([{ isOwn: false }]);
});

it('empties the weekly leaderboard at resetsAtMs', async () => {
  await changePoints(10);
  backend.clock.setNowMs((await getLeaderboard('weekly')).resetsAtMs);

  expect(await getLeaderboard('weekly')).toMatchObject({
    rows: [],
    resetsAtMs: WEEK_START_MS + 2 * millisecondsInWeek,
  });
});

it("excludes last week's points, whether they commit before or after this week's", async () => {
  await changePoints(10, 'report', WEEK_START_MS - 1);
  await changePoints(2, 'confirm_received', WEEK_START_MS);
  await changePoints(10, 'report', WEEK_START_MS - 1);

  expect((await getLeaderboard('weekly')).ownRow.points).toBe(2);
});

it.each([
  [{ displayName: 'Hêvî' }, 'Hêvî'],
  [{ isLeaderboardAnonymous: true }, null],
])('shows the profile change %j in the next response', async (profileChange, expectedName) => {
  await changePoints(10);

  await backend.firestore.doc(`users/${user.uid}`).update(profileChange);

  expect((await getLeaderboard('weekly')).rows).toMatchObject([{ displayName: expectedName }]);
});
