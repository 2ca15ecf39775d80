import { randomUUID } from 'node:crypto';
import { findUserTraces } from '../../support/accounts.js';
import { backend, callFunction, createTestUser, listDocuments } from '../../support/backend.js';
import { createSubmission, uploadTestPhoto } from '../../support/reports.js';
import { requestChallenge } from '../../support/signIn.js';

/** Deletes the account of `user` at the next call of `object[methodName]`, before that call proceeds. */
function deleteAccountDuring(object, methodName, user) {
  const method = object[methodName].bind(object);
  jest.spyOn(object, methodName).mockImplementationOnce(async (...args) => {
    await callFunction(user, 'deleteAccount');
    return method(...args);
  });
}

afterEach(() => jest.restoreAllMocks());

describe('a request by the deleted user', () => {
  const expectedRefusal = { reason: 'account_missing' };

  it('is refused when it carries the old token', async () => {
    const user = await createTestUser();
    await callFunction(user, 'deleteAccount');

    await expect(callFunction(user, 'submitReport', createSubmission())).rejects.toMatchObject(expectedRefusal);
  });

  it.each([
    ['submitReport', createSubmission()],
    ['castVote', { reportId: 'report', kind: 'confirm' }],
    ['redeemCoupon', { redemptionId: 'redemption', couponId: 'coupon', expectedCost: 50 }],
    ['registerPushToken', { token: 'android:token' }],
    ['moderateReport', { reportId: 'report', action: 'remove' }],
  ])('recreates nothing when %s was already authorised', async (functionName, input) => {
    const user = await createTestUser({ role: 'moderator' });
    deleteAccountDuring(backend.firestore, 'runTransaction', user);

    await expect(callFunction(user, functionName, input)).rejects.toMatchObject(expectedRefusal);

    expect(await findUserTraces(user)).toEqual([]);
  });

  it('leaves no photo when the upload was in flight', async () => {
    const user = await createTestUser();
    deleteAccountDuring(backend.dependencies.mediaStore, 'upload', user);

    await expect(uploadTestPhoto(user, { reportId: randomUUID() })).rejects.toMatchObject(expectedRefusal);

    expect(await listDocuments('photos')).toEqual([]);
  });

  it('recreates no profile when the sign-in was in flight', async () => {
    const user = await createTestUser();
    const challenge = await requestChallenge(user.email);
    deleteAccountDuring(backend.auth, 'createCustomToken', user);

    await expect(callFunction(null, 'verifySignInCode', challenge)).rejects.toMatchObject({ reason: 'expired_code' });

    expect(await findUserTraces(user)).toEqual([]);
  });
});
