import { randomInt, randomUUID } from 'node:crypto';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { sortByValue } from '../core/collections.js';
import { defineCallable } from '../core/definitions.js';
import { createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { languageSchema } from '../domain/commonSchemas.js';
import { emailSchema, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../domain/signIn.js';
import { hashSignInCode } from './keyedHashes.js';
import { readSendLimits } from './sendLimits.js';
import { createSignInMail } from './signInMail.js';

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function storeChallenge(challenge, dependencies) {
  const { firestore, signInCodeSecret } = dependencies;
  return runTransaction(firestore, async (transaction) => {
    const limits = await readSendLimits(transaction, challenge, dependencies);
    const { refusal } = sortByValue(limits, (limit) => limit.retryAfterMs).at(-1);
    if (refusal) return refusal;

    limits.forEach((limit) => limit.recordEvent());
    transaction.create(firestore.collection('signInCodes').doc(challenge.challengeId), {
      email: challenge.email,
      language: challenge.language,
      codeHash: hashSignInCode(signInCodeSecret, challenge),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(challenge.nowMs + minutesToMilliseconds(SIGN_IN_CODE_LIFETIME_MINUTES)),
    });
  });
}

function rollBackChallenge(challenge, dependencies) {
  const { firestore } = dependencies;
  return runTransaction(firestore, async (transaction) => {
    const limits = await readSendLimits(transaction, challenge, dependencies);
    limits.forEach((limit) => limit.removeEvent(challenge.nowMs));
    transaction.delete(firestore.collection('signInCodes').doc(challenge.challengeId));
  });
}

/** Never looks the address up, so neither the response nor its timing tells whether an account exists. */
export const requestSignInCode = defineCallable({
  access: 'guest',
  schema: z.object({ email: emailSchema, language: languageSchema }),
  async handler({ input, ipAddress }, dependencies) {
    const { clock, getTranslator, logger, mailer } = dependencies;
    const challenge = { ...input, ipAddress, challengeId: randomUUID(), code: generateCode(), nowMs: clock.getNowMs() };
    const mail = createSignInMail(challenge, await getTranslator(input.language));

    await storeChallenge(challenge, dependencies);
    try {
      await mailer.send(mail);
    } catch (error) {
      // An SMTP error message can quote the recipient, which must stay out of the log.
      logger.error('The sign-in mail was not sent', { code: error.code, responseCode: error.responseCode });
      await rollBackChallenge(challenge, dependencies);
      throw createRefusal('unavailable', 'mail_not_sent', 'The SMTP server did not accept the sign-in mail');
    }
    return { challengeId: challenge.challengeId };
  },
});
