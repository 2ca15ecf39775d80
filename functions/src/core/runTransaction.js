import { GrpcStatus } from 'firebase-admin/firestore';
import { createRefusal, isRefusal } from './refusals.js';

function convertContentionError(error) {
  if (error.code !== GrpcStatus.ABORTED) throw error;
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
