import fc from 'fast-check';
import { sumValues } from '../../../functions/src/core/collections.js';
import { calculateLevel } from '../../../functions/src/domain/points.js';
import { backend, callFunction, createTestUser, getDocument } from '../../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../../support/coupons.js';
import { submitTestReport } from '../../support/reports.js';
import { createTestUsers } from '../../support/votes.js';

const COUPON_COST = 9;
const MAX_OPERATION_COUNT = 10;

/** Each operation calls the server when its precondition holds, and returns the change that it requested. */
const OPERATIONS = {
  async report({ author, reports }) {
    const { id } = await submitTestReport(author, { lat: 30 + reports.length, allowDuplicate: true });
    reports.push({ id, points: 10, isDeleted: false });
    return 10;
  },
  async confirm({ reports, unusedVoters }) {
    const report = reports.findLast(({ isDeleted }) => !isDeleted);
    if (!report) return 0;
    await callFunction(unusedVoters.pop(), 'castVote', { reportId: report.id, kind: 'confirm' });
    report.points += 2;
    return 2;
  },
  async delete({ author, reports }) {
    const report = reports.find(({ isDeleted }) => !isDeleted);
    if (!report) return 0;
    await callFunction(author, 'deleteReport', { reportId: report.id });
    report.isDeleted = true;
    return -report.points;
  },
  async redeem({ author, coupon, codes, expectedBalance }) {
    if (expectedBalance < COUPON_COST) {
      await expect(redeemTestCoupon(author, coupon)).rejects.toMatchObject({ reason: 'insufficient_points' });
      return 0;
    }
    codes.push((await redeemTestCoupon(author, coupon)).code);
    return -COUPON_COST;
  },
  async refund({ moderator, codes }) {
    if (codes.length === 0) return 0;
    await callFunction(moderator, 'cancelCode', { code: codes.pop() });
    return COUPON_COST;
  },
};

async function readLedgerSum(user) {
  const entries = await backend.firestore.collection('pointsEntries').where('userId', '==', user.uid).get();
  return sumValues(entries.docs.map((entry) => entry.get('delta')));
}

it('keeps the balance at or above 0 and equal to the sum of the ledger', async () => {
  const moderator = await createTestUser({ role: 'moderator' });
  const voters = await createTestUsers(MAX_OPERATION_COUNT);
  const coupon = await createTestCoupon({ cost: COUPON_COST, stock: 1000 });
  const sequenceArbitrary = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {
    minLength: 6,
    maxLength: MAX_OPERATION_COUNT,
  });
  const sequenceThatReachesZero = ['confirm', 'redeem', 'delete', 'refund'];

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (operationNames) => {
      const model = {
        author: await createTestUser(),
        moderator,
        unusedVoters: [...voters],
        coupon,
        reports: [],
        codes: [],
        expectedBalance: 0,
      };
      for (const operationName of ['report', ...operationNames]) {
        const delta = await OPERATIONS[operationName](model);
        model.expectedBalance = Math.max(model.expectedBalance + delta, 0);

        const { points, level } = await getDocument(`users/${model.author.uid}`);
        expect(points).toBe(model.expectedBalance);
        expect(await readLedgerSum(model.author)).toBe(points);
        expect(level).toBe(calculateLevel(points));
      }
    }),
    { numRuns: 12, examples: [[sequenceThatReachesZero]] },
  );
});
