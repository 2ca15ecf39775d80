import { hashEmail } from '../auth/keyedHashes.js';

/**
 * Returns, by collection name, the query for a user's documents in every collection that can identify them, apart from
 * `users`. Export and deletion both start from this list, so add each new collection with personal data here.
 *
 * @param {string | null} user.email `null`, which matches nothing, when the Auth account is already deleted.
 */
export function createUserRecordQueries({ uid, email }, { firestore, signInCodeSecret }) {
  return {
    reports: firestore.collection('reports').where('authorId', '==', uid),
    photoUploads: firestore.collection('photoUploads').where('userId', '==', uid),
    votes: firestore.collection('votes').where('userId', '==', uid),
    pointsEntries: firestore.collection('pointsEntries').where('userId', '==', uid),
    redemptions: firestore.collection('redemptions').where('userId', '==', uid),
    moderationLog: firestore.collection('moderationLog').where('userId', '==', uid),
    rateLimits: firestore.collection('rateLimits').where('subject', 'in', [uid, hashEmail(signInCodeSecret, email)]),
    signInCodes: firestore.collection('signInCodes').where('email', '==', email),
  };
}
