import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/addresses.js';
import { backend, callFunction, createTestUser } from './backend.js';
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

/** Returns every document, subcollections included. The Admin SDK has no query across all collections. */
export async function fetchAllDocuments() {
  const databaseUrl = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${backend.projectId}/databases/(default)`;
  const response = await fetch(`${databaseUrl}/documents:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).flatMap((result) => result.document ?? []);
}

/** Scans Auth and every collection, and returns the names of those that hold an identifier of `user`. */
export async function findUserTraces({ uid, email, displayName, pushToken }) {
  const identifiers = [uid, email, displayName, pushToken].filter(Boolean);
  const collectionNames = (await fetchAllDocuments())
    .filter((document) => identifiers.some((identifier) => JSON.stringify(document).includes(identifier)))
    .map((document) => document.name.split('/').at(-2));
  const { users: accounts } = await backend.auth.getUsers([{ uid }, { email }]);
  return [...(accounts.length > 0 ? ['auth'] : []), ...new Set(collectionNames)];
}
