import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { backend, getDocument, importServerModule } from '../support/backend.js';

const EMAIL = 'mariam@example.test';

function runSetRole(...options) {
  const scriptArguments = ['scripts/setRole.js', '--project', backend.projectId, ...options];
  return promisify(execFile)(process.execPath, scriptArguments);
}

/** The script addresses Auth and Firestore by one project id, so the account is created in the test's own project. */
async function createAccount(role) {
  const { getProjectAuth } = await importServerModule('tests/support/host/projectAuth.js');
  const auth = getProjectAuth(backend.projectId);
  const { uid } = await auth.createUser({ email: EMAIL });
  await auth.setCustomUserClaims(uid, { role });
  await backend.firestore.doc(`users/${uid}`).set({ role });

  return {
    getRoles: async () => ({
      claim: (await auth.getUser(uid)).customClaims.role,
      field: (await getDocument(`users/${uid}`)).role,
    }),
  };
}

it('grants the moderator role in the claim and the field', async () => {
  const account = await createAccount('user');

  await runSetRole('--email', EMAIL, '--role', 'moderator');

  expect(await account.getRoles()).toEqual({ claim: 'moderator', field: 'moderator' });
});

it('revokes the moderator role in the claim and the field', async () => {
  const account = await createAccount('moderator');

  await runSetRole('--email', EMAIL, '--role', 'user');

  expect(await account.getRoles()).toEqual({ claim: 'user', field: 'user' });
});

it('accepts the email in any case, with spaces around it', async () => {
  await createAccount('user');

  const { stdout } = await runSetRole('--email', ` ${EMAIL.toUpperCase()} `, '--role', 'moderator');

  expect(stdout).toBe(`The role of ${EMAIL} is now "moderator".\n`);
});

it('fails with the cause when no account has the email', async () => {
  await expect(runSetRole('--email', EMAIL, '--role', 'moderator')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('must sign in once first'),
  });
});

it('fails with the usage for an unknown role', async () => {
  await expect(runSetRole('--email', EMAIL, '--role', 'admin')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
