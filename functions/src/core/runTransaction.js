import { GrpcStatus } from 'firebase-admin/firestore';
import { createRefusal, isRefusal } from './refusals.js';

/** A transaction that loses a lock during a read fails with this message instead of `ABORTED`. */
const ENDED_TRANSACTION_MESSAGE = /transaction (is invalid or closed|has expired)/i;

function convertContentionError(error) {
  if (error.code !== GrpcStatus.ABORTED && !ENDED_TRANSACTION_MESSAGE.test(error.message)) throw error;
  return createRefusal('aborted', 'server_busy', `The transaction was aborted by contention: ${error.message}`);
}

/**
 * Runs `callback` in a Firestore transaction and returns its result. When `callback` returns a refusal, the transaction
 * commits and the refusal is thrown afterwards: a throw inside would roll back attempt counters.
 */
export async function runTransaction(firestore, callback) {
  const result = await firestore.runTransaction(callback).catch(convertContentionError);
  if (isRefusal(result)) throw result;
  return result;
}
