import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { clients, seedDocuments } from '../support/rules.js';

const READABLE_COLLECTIONS = [
  'reports',
  'publicReports',
  'heatmapTiles',
  'votes',
  'pointsEntries',
  'redemptions',
  'coupons',
];
const SERVER_ONLY_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'accountDeletions',
  'photos',
  'photoUploads',
  'photoRemovals',
  'reportTombstones',
  'heatmapChanges',
  'moderationLog',
  'issuedCodes',
  'coupons/existing/edits',
];

const COLLECTIONS = [...READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS];

// Each document names the caller as its owner in every way that a rule checks, so only the operation is at fault.
describe.each(['guest', 'owner', 'moderator'])('%s', (caller) => {
  const fields = { userId: caller, authorId: caller, active: true };

  beforeAll(() => {
    const paths = COLLECTIONS.flatMap((name) => [`${name}/existing_${caller}`, `${name}/${caller}`]);
    return seedDocuments(Object.fromEntries(paths.map((path) => [path, fields])));
  });

  it.each(COLLECTIONS)('cannot write %s', async (collectionName) => {
    const reference = doc(clients[caller], `${collectionName}/existing_${caller}`);

    await assertFails(setDoc(doc(reference.parent, `new_${caller}`), fields));
    await assertFails(updateDoc(reference, { status: 'ready' }));
    await assertFails(deleteDoc(reference));
  });

  it.each(SERVER_ONLY_COLLECTIONS)('cannot read %s', async (collectionName) => {
    const documents = collection(clients[caller], collectionName);

    await assertFails(getDoc(doc(documents, caller)));
    await assertFails(getDocs(query(documents, where('userId', '==', caller))));
  });
});
