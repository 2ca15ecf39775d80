import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getCountFromServer, getDoc, getDocs, limit, query, where } from 'firebase/firestore';
import { clients, seedDocuments } from '../support/rules.js';

const NON_MODERATORS = ['guest', 'otherUser', 'demotedModerator', 'moderatorWithoutClaim'];

function getDocument(caller, path) {
  return getDoc(doc(clients[caller], path));
}

function listDocuments(caller, collectionName, ...constraints) {
  return getDocs(query(collection(clients[caller], collectionName), ...constraints));
}

beforeAll(() =>
  seedDocuments({
    'reports/existing': { authorId: 'owner' },
    'publicReports/existing': { category: 'accident' },
    'heatmapTiles/existing': { cells: {} },
    'votes/existing_owner': { userId: 'owner' },
    'votes/existing_owner_flag': { userId: 'owner' },
    'pointsEntries/existing': { userId: 'owner' },
    'redemptions/existing': { userId: 'owner', code: '7K3M-92QD-X4TB' },
    'coupons/active': { active: true },
    'coupons/retired': { active: false },
  }),
);

describe('reports', () => {
  it.each(['owner', 'moderator'])('allows %s to get one', (caller) =>
    assertSucceeds(getDocument(caller, 'reports/existing')),
  );

  it.each(NON_MODERATORS)('denies a get by %s', (caller) => assertFails(getDocument(caller, 'reports/existing')));

  it('allows a user to get a deleted one', () => assertSucceeds(getDocument('owner', 'reports/missing')));

  it('denies a guest a deleted one', () => assertFails(getDocument('guest', 'reports/missing')));

  it('allows the author to list theirs', () =>
    assertSucceeds(listDocuments('owner', 'reports', where('authorId', '==', 'owner'))));

  it('denies listing those of another author', () =>
    assertFails(listDocuments('otherUser', 'reports', where('authorId', '==', 'owner'))));

  it('allows a moderator to list all', () => assertSucceeds(listDocuments('moderator', 'reports')));

  it.each(NON_MODERATORS)('denies %s the list of all', (caller) => assertFails(listDocuments(caller, 'reports')));
});

describe('publicReports', () => {
  it('allows a guest to get one', () => assertSucceeds(getDocument('guest', 'publicReports/existing')));

  it('allows a guest to list 200', () => assertSucceeds(listDocuments('guest', 'publicReports', limit(200))));

  it('denies a list of 201', () => assertFails(listDocuments('owner', 'publicReports', limit(201))));

  it('denies a list without a limit', () => assertFails(listDocuments('owner', 'publicReports')));

  it('denies a count without a limit', () =>
    assertFails(getCountFromServer(collection(clients.owner, 'publicReports'))));
});

describe('heatmapTiles', () => {
  it('allows a guest to get one', () => assertSucceeds(getDocument('guest', 'heatmapTiles/existing')));

  it('allows a guest to list them', () => assertSucceeds(listDocuments('guest', 'heatmapTiles')));
});

describe('votes', () => {
  const voteIds = ['existing_owner', 'existing_owner_flag', 'missing_owner', 'missing_owner_flag'];

  it.each(voteIds)('allows the voter to get %s', (voteId) => assertSucceeds(getDocument('owner', `votes/${voteId}`)));

  it.each(voteIds)('denies another user %s', (voteId) => assertFails(getDocument('otherUser', `votes/${voteId}`)));

  it.each(['guest', 'moderator'])('denies a get by %s', (caller) =>
    assertFails(getDocument(caller, 'votes/existing_owner')),
  );
});

describe.each(['pointsEntries', 'redemptions'])('%s', (collectionName) => {
  it('allows the owner to get one', () => assertSucceeds(getDocument('owner', `${collectionName}/existing`)));

  it.each(['guest', 'otherUser', 'moderator'])('denies a get by %s', (caller) =>
    assertFails(getDocument(caller, `${collectionName}/existing`)),
  );
});

describe.each(['votes', 'pointsEntries', 'redemptions'])('a list of %s', (collectionName) => {
  it('is allowed for their owner', () =>
    assertSucceeds(listDocuments('owner', collectionName, where('userId', '==', 'owner'))));

  it.each(['guest', 'otherUser', 'moderator'])('is denied for %s', (caller) =>
    assertFails(listDocuments(caller, collectionName, where('userId', '==', 'owner'))),
  );

  it('is denied without the userId filter', () => assertFails(listDocuments('owner', collectionName)));
});

describe('coupons', () => {
  it('allows a user to get an active one', () => assertSucceeds(getDocument('owner', 'coupons/active')));

  it('denies a guest an active one', () => assertFails(getDocument('guest', 'coupons/active')));

  it('allows a user to list the active ones', () =>
    assertSucceeds(listDocuments('owner', 'coupons', where('active', '==', true))));

  it('denies a guest the list of active ones', () =>
    assertFails(listDocuments('guest', 'coupons', where('active', '==', true))));

  it('allows a moderator to get a retired one', () => assertSucceeds(getDocument('moderator', 'coupons/retired')));

  it.each(NON_MODERATORS)('denies %s a retired one', (caller) => assertFails(getDocument(caller, 'coupons/retired')));

  it('allows a moderator to list all', () => assertSucceeds(listDocuments('moderator', 'coupons')));

  it.each(NON_MODERATORS)('denies %s the list of all', (caller) => assertFails(listDocuments(caller, 'coupons')));
});
