import { randomUUID } from 'node:crypto';
import { backend, callFunction, createTestUser, listDocuments } from './backend.js';
import { createSaveCouponRequest, redeemTestCoupon } from './coupons.js';
import { createTestReports, submitTestReport, uploadTestPhoto } from './reports.js';
import { requestChallenge } from './signIn.js';

async function fileReports(user) {
  const deletedReport = await submitTestReport(user, { category: 'other', photoCount: 1 });
  await callFunction(user, 'deleteReport', { reportId: deletedReport.id });
  await uploadTestPhoto(user, { reportId: randomUUID() });

  const report = await submitTestReport(user, { photoCount: 2 });
  await callFunction(user, 'updateReportNote', { reportId: report.id, note: 'Right lane' });
  await callFunction(await createTestUser(), 'castVote', { reportId: report.id, kind: 'confirm' });
  return report;
}

async function voteAndModerate(user) {
  const [confirmedReport, removedReport] = await createTestReports([{ lat: 1 }, { lat: 2 }]);
  await callFunction(user, 'castVote', { reportId: confirmedReport.id, kind: 'confirm' });
  await callFunction(user, 'castVote', { reportId: removedReport.id, kind: 'dismiss' });
  await callFunction(user, 'castVote', { reportId: removedReport.id, kind: 'flag', flagReason: 'duplicate' });
  await callFunction(user, 'moderateReport', { reportId: removedReport.id, action: 'remove' });
}

async function createAndRedeemCoupon(user) {
  const request = createSaveCouponRequest();
  await callFunction(user, 'saveCoupon', request);
  const redeemCoupon = () => redeemTestCoupon(user, { id: request.couponId, cost: request.cost });

  await redeemCoupon();
  await callFunction(user, 'markRedemptionUsed', { ...(await redeemCoupon()), requestId: randomUUID() });
  await callFunction(user, 'markCodeUsed', { ...(await redeemCoupon()), requestId: randomUUID() });
  await callFunction(user, 'cancelCode', await redeemCoupon());
  await callFunction(user, 'setCouponActive', { couponId: request.couponId, active: false });
}

/** Creates a moderator and calls every callable that writes as them. Returns the user and their remaining report. */
export async function createUserOfEveryFeature() {
  const user = await createTestUser({
    displayName: `Name ${randomUUID().slice(0, 8)}`,
    role: 'moderator',
    points: 500,
  });
  const pushToken = `android:${randomUUID()}`;
  await requestChallenge(user.email);
  await callFunction(user, 'registerPushToken', { token: pushToken });
  const report = await fileReports(user);
  await voteAndModerate(user);
  await createAndRedeemCoupon(user);
  return { user: { ...user, pushToken }, report };
}

/** Scans every collection and Auth, and returns the names of those that hold an identifier of `user`. */
export async function findUserTraces({ uid, email, displayName, pushToken }) {
  const stores = { auth: (await backend.auth.getUsers([{ uid }, { email }])).users };
  for (const { id } of await backend.firestore.listCollections()) stores[id] = await listDocuments(id);

  const identifiers = [uid, email, displayName, pushToken].filter(Boolean);
  return Object.keys(stores).filter((name) => identifiers.some((text) => JSON.stringify(stores[name]).includes(text)));
}
