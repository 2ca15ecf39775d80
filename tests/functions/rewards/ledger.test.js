import fc from 'fast-check';
import { calculateLevel } from '../../../functions/src/domain/points.js';
import { callFunction, createTestUser, getDocument, listDocuments } from '../../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../../support/coupons.js';
import { submitTestReport } from '../../support/reports.js';

const COUPON_COST = 9;

/** Each operation calls the server when its precondition holds, and returns the change that it requested. */
const OPERATIONS = {
  async report({ author, reports }) {
    const { id } = await submitTestReport(author, { lat: 30 + reports.length, allowDuplicate: true });
    reports.push({ id, points: 10, isDeleted: false });
    return 10;
  },
  async confirm({ reports }) {
    const report = reports.findLast(({ isDeleted }) => !isDeleted);
    if (!report) return 0;
    await callFunction(await createTestUser(), 'castVote', { reportId: report.id, kind: 'confirm' });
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

it('keeps the balance at or above 0 and equal to the sum of the ledger', async () => {
  const moderator = await createTestUser({ role: 'moderator' });
  const coupon = await createTestCoupon({ cost: COUPON_COST, stock: 1000 });
  const sequenceArbitrary = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), { minLength: 6, maxLength: 10 });
  const sequenceThatReachesZero = ['confirm', 'redeem', 'delete', 'refund'];

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (operationNames) => {
      const model = { author: await createTestUser(), moderator, coupon, reports: [], codes: [], expectedBalance: 0 };
      for (const operationName of ['report', ...operationNames]) {
        const delta = await OPERATIONS[operationName](model);
        model.expectedBalance = Math.max(model.expectedBalance + delta, 0);

        const { points, level } = await getDocument(`users/${model.author.uid}`);
        const entries = (await listDocuments('pointsEntries')).filter(({ userId }) => userId === model.author.uid);
        expect(points).toBe(model.expectedBalance);
        expect(entries.reduce((sum, entry) => sum + entry.delta, 0)).toBe(points);
        expect(level).toBe(calculateLevel(points));
      }
    }),
    { numRuns: 12, examples: [[sequenceThatReachesZero]] },
  );
});
