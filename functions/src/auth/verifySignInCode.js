import { randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { MAX_CODE_ATTEMPT_COUNT, signInCodeSchema } from '../domain/signIn.js';
import { createUserDefaults } from '../domain/users.js';
import { findOrCreateAuthAccount } from './authAccounts.js';
import { hashSignInCode } from './keyedHashes.js';

function createExpiredCodeRefusal() {
  return createRefusal('failed-precondition', 'expired_code', 'challengeId is unknown, already used or expired');
}

function createAttemptLimitRefusal() {
  const message = `The challenge has had ${MAX_CODE_ATTEMPT_COUNT} failed attempts`;
  return createRefusal('failed-precondition', 'attempt_limit_reached', message);
}

/** Returns the challenge when `input.code` matches it, and counts a failed attempt otherwise. */
function checkCode(challengeReference, input, { firestore, clock, signInCodeSecret }) {
  return runTransaction(firestore, async (transaction) => {
    const challenge = (await transaction.get(challengeReference)).data();
    if (!challenge || challenge.expiresAt.toMillis() <= clock.getNowMs()) return createExpiredCodeRefusal();
    if (challenge.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return createAttemptLimitRefusal();

    const codeHash = hashSignInCode(signInCodeSecret, input);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) return challenge;

    const attemptCount = challenge.attemptCount + 1;
    transaction.update(challengeReference, { attemptCount });
    if (attemptCount === MAX_CODE_ATTEMPT_COUNT) return createAttemptLimitRefusal();
    return createRefusal('invalid-argument', 'invalid_code', 'code does not match the challenge');
  });
}

/** Deletes the challenge and creates the profile if it is missing. Returns whether the user is new. */
async function consumeChallenge(challengeReference, { uid, language }, { firestore, clock, getTranslator }) {
  const t = await getTranslator(language);
  const userReference = firestore.collection('users').doc(uid);
  const deletionReference = firestore.collection('accountDeletions').doc(uid);

  return runTransaction(firestore, async (transaction) => {
    const [challenge, user, deletion] = await transaction.getAll(challengeReference, userReference, deletionReference);
    if (!challenge.exists || deletion.exists) return createExpiredCodeRefusal();

    transaction.delete(challengeReference);
    if (user.exists) return false;
    transaction.create(userReference, {
      ...createUserDefaults(),
      displayName: t('server.generatedName', { number: randomInt(1000, 10_000) }),
      language,
      createdAt: Timestamp.fromMillis(clock.getNowMs()),
    });
    return true;
  });
}

export const verifySignInCode = defineCallable({
  access: 'guest',
  schema: z.object({ challengeId: documentIdSchema, code: signInCodeSchema }),
  async handler({ input }, dependencies) {
    const challengeReference = dependencies.firestore.collection('signInCodes').doc(input.challengeId);
    const { email, language } = await checkCode(challengeReference, input, dependencies);
    const uid = await findOrCreateAuthAccount(email, dependencies);
    const token = await dependencies.auth.createCustomToken(uid);
    // The challenge is consumed last, so a failure of Firebase Authentication leaves the code usable.
    const isNewUser = await consumeChallenge(challengeReference, { uid, language }, dependencies);
    return { token, isNewUser };
  },
});
