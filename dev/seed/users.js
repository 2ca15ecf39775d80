import { Timestamp } from 'firebase-admin/firestore';
import { createUserDefaults } from '../../functions/src/domain/users.js';
import { TEST_LOGINS } from './logins.js';

const MEMBER_NAMES = [
  'Yusuf',
  'هێڤی',
  'Lena',
  'أبو حسن',
  'Rojin',
  'Jonas',
  'زينب',
  'Karwan',
  'Elif',
  'Omar',
  'شاناز',
  'Mia',
];

async function createUser({ uid, email, displayName, role }, { auth, firestore }) {
  await auth.createUser({ uid, email, emailVerified: true });
  await auth.setCustomUserClaims(uid, { role });
  const profile = { ...createUserDefaults(), displayName, role, language: 'en', createdAt: Timestamp.now() };
  await firestore.collection('users').doc(uid).set(profile);
}

/** Creates the test logins and other community members, and returns their uids. */
export async function seedUsers(dependencies) {
  const members = MEMBER_NAMES.map((displayName, index) => ({
    uid: `seed-member-${index}`,
    email: `member${index}@agadar.test`,
    displayName,
    role: 'user',
  }));
  await Promise.all([...Object.values(TEST_LOGINS), ...members].map((user) => createUser(user, dependencies)));
  return {
    driverUid: TEST_LOGINS.driver.uid,
    moderatorUid: TEST_LOGINS.moderator.uid,
    memberUids: members.map((member) => member.uid),
  };
}
