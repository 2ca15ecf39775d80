import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const USAGE = 'Usage: npm run role:set -- --project <Firebase project id> --email <address> --role <moderator|user>';

const optionsSchema = z.object({
  project: z.string().min(1),
  email: z.string().trim().toLowerCase().pipe(z.email()),
  role: z.enum(['moderator', 'user']),
});

function parseOptions() {
  const options = { project: { type: 'string' }, email: { type: 'string' }, role: { type: 'string' } };
  const result = optionsSchema.safeParse(parseArgs({ options }).values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

/** Moderator access needs both the field and the claim, so a run that stops between the two writes grants nothing. */
async function setRole({ project, email, role }) {
  initializeApp({ projectId: project });
  const [account] = (await getAuth().getUsers([{ email }])).users;
  if (!account) {
    throw new Error(`No account in project ${project} has the email ${email}. The user must sign in once first.`);
  }

  await getFirestore().collection('users').doc(account.uid).update({ role });
  await getAuth().setCustomUserClaims(account.uid, { ...account.customClaims, role });
  console.log(`The role of ${email} is now "${role}".`);
}

try {
  await setRole(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
