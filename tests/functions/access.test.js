import { backend, callFunction, createTestUser } from '../support/backend.js';
import { listCallables } from '../support/callableRequests.js';

/** Returns a user whose ID token is still valid. */
async function createDeletedModerator() {
  const user = await createTestUser({ role: 'moderator' });
  await backend.firestore.doc(`users/${user.uid}`).delete();
  return user;
}

/** Returns a user whose ID token still has the moderator claim. */
async function createDemotedModerator() {
  const user = await createTestUser({ role: 'moderator' });
  await backend.firestore.doc(`users/${user.uid}`).update({ role: 'user' });
  return user;
}

it.each([
  {
    callerName: 'a guest',
    createCaller: () => null,
    accessLevels: ['token', 'user', 'moderator'],
    reason: 'sign_in_required',
  },
  {
    callerName: 'a deleted user',
    createCaller: createDeletedModerator,
    accessLevels: ['user', 'moderator'],
    reason: 'account_missing',
  },
  { callerName: 'a user', createCaller: createTestUser, accessLevels: ['moderator'], reason: 'not_moderator' },
  {
    callerName: 'a demoted moderator',
    createCaller: createDemotedModerator,
    accessLevels: ['moderator'],
    reason: 'not_moderator',
  },
])('refuses $callerName with $reason in every restricted callable', async ({ createCaller, accessLevels, reason }) => {
  const caller = await createCaller();
  const callables = listCallables(({ access }) => accessLevels.includes(access));

  const refusals = await Promise.all(
    callables.map(({ functionName, request }) =>
      callFunction(caller, functionName, request).catch((error) => ({ functionName, reason: error.reason })),
    ),
  );

  expect(refusals).toEqual(callables.map(({ functionName }) => ({ functionName, reason })));
});
