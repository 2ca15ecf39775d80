import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { collection, deleteDoc, deleteField, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { LANGUAGE_CODES } from '../../functions/src/domain/languages.js';
import {
  displayNameSchema,
  MAX_ALERT_RADIUS_M,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_ALERT_RADIUS_M,
  MIN_DISPLAY_NAME_LENGTH,
} from '../../functions/src/domain/users.js';
import { clients, createProfile } from '../support/rules.js';

function updateOwnProfile(fields) {
  return updateDoc(doc(clients.owner, 'users/owner'), fields);
}

describe('reading a profile', () => {
  it('is allowed for its owner', () => assertSucceeds(getDoc(doc(clients.owner, 'users/owner'))));

  it.each(['guest', 'otherUser', 'moderator'])('is denied for %s', (caller) =>
    assertFails(getDoc(doc(clients[caller], 'users/owner'))),
  );

  it.each(['owner', 'moderator'])('is denied as a list for %s', (caller) =>
    assertFails(getDocs(collection(clients[caller], 'users'))),
  );
});

describe('updating a setting', () => {
  it.each([
    ['displayName', 'a'.repeat(MIN_DISPLAY_NAME_LENGTH)],
    ['displayName', 'a'.repeat(MAX_DISPLAY_NAME_LENGTH)],
    ['displayName', '𠮷'.repeat(MAX_DISPLAY_NAME_LENGTH)],
    ['displayName', 'أبو حسن'],
    ['displayName', 'هه\u200cولێر'],
    ...LANGUAGE_CODES.map((code) => ['language', code]),
    ['alertRadiusM', MIN_ALERT_RADIUS_M],
    ['alertRadiusM', MAX_ALERT_RADIUS_M],
    ['audioAlerts', false],
    ['alertCategories', []],
    ['alertCategories', HAZARD_CATEGORIES],
    ['isLeaderboardAnonymous', true],
  ])('allows %s = %j', (field, value) => assertSucceeds(updateOwnProfile({ [field]: value })));

  it.each([
    ['displayName', 'a'.repeat(MIN_DISPLAY_NAME_LENGTH - 1)],
    ['displayName', 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)],
    ['displayName', 'a '],
    ['displayName', '\u200b\u200b'],
    ['displayName', 'two\nlines'],
    ['displayName', '\u202ereversed'],
    ['displayName', 42],
    ['language', '../en'],
    ['language', null],
    ['alertRadiusM', MIN_ALERT_RADIUS_M - 1],
    ['alertRadiusM', MAX_ALERT_RADIUS_M + 1],
    ['alertRadiusM', 500.5],
    ['alertRadiusM', '500'],
    ['audioAlerts', 'true'],
    ['alertCategories', ['speed_camera']],
    ['alertCategories', ['accident', 'accident']],
    ['alertCategories', 'accident'],
    ['isLeaderboardAnonymous', 1],
  ])('denies %s = %j', (field, value) => assertFails(updateOwnProfile({ [field]: value })));

  it('denies removing the field', () => assertFails(updateOwnProfile({ displayName: deleteField() })));

  it.each(['guest', 'otherUser', 'moderator'])('is denied for %s', (caller) =>
    assertFails(updateDoc(doc(clients[caller], 'users/owner'), { displayName: 'Renamed' })),
  );

  it('allows every display name that the form accepts', () => {
    const acceptedNames = fc
      .string({ unit: fc.oneof(fc.constantFrom(...'aßİئێ٣𠮷🚗 \n\u00a0\u200c\u202e'), fc.string()), maxLength: 12 })
      .map((text) => displayNameSchema.safeParse(text).data)
      .filter(Boolean);

    return fc.assert(
      fc.asyncProperty(acceptedNames, (displayName) => assertSucceeds(updateOwnProfile({ displayName }))),
      { numRuns: 40 },
    );
  });
});

describe('the fields that only the server writes', () => {
  it.each([
    ['points', 1000],
    ['earnedPoints', 1000],
    ['weeklyPoints', 1000],
    ['level', 9],
    ['role', 'moderator'],
    ['pushToken', 'token'],
    ['createdAt', 0],
    ['unknownField', true],
  ])('denies %s, also beside a valid setting', (field, value) =>
    assertFails(updateOwnProfile({ audioAlerts: true, [field]: value })),
  );

  it('denies a moderator their own points', () =>
    assertFails(updateDoc(doc(clients.moderator, 'users/moderator'), { points: 1000 })));
});

describe('the profile document', () => {
  it('cannot be recreated with the token of a deleted account', () =>
    assertFails(setDoc(doc(clients.deletedUser, 'users/deletedUser'), createProfile())));

  it('cannot be deleted by its owner', () => assertFails(deleteDoc(doc(clients.owner, 'users/owner'))));
});
