import { createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';

export function createCodeNotFoundRefusal() {
  return createRefusal('not-found', 'code_not_found', 'No redemption matches the code or redemptionId');
}

/** Returns the snapshot of the redemption with `code`, and throws a refusal when there is none. */
export async function findRedemptionByCode(firestore, code) {
  const { docs } = await firestore.collection('redemptions').where('code', '==', code).limit(1).get();
  if (docs.length === 0) throw createCodeNotFoundRefusal();
  return docs[0];
}

/** Runs `callback(transaction, redemptionSnapshot)` for the redemption with `code`. The query itself takes no lock. */
export async function runCodeTransaction(firestore, code, callback) {
  const { ref: redemptionReference } = await findRedemptionByCode(firestore, code);
  return runTransaction(firestore, async (transaction) => {
    const redemptionSnapshot = await transaction.get(redemptionReference);
    return redemptionSnapshot.exists ? callback(transaction, redemptionSnapshot) : createCodeNotFoundRefusal();
  });
}
