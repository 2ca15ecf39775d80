// The part of `npm run dev` that runs once the emulators are up.
import { connectToDevBackend } from './functions/connectToDevBackend.js';
import { MAIL_INBOX_URL } from './mailInbox.js';
import { PREVIEW_URL, startBasemapServer, startMetro } from './metro.js';
import { runScheduledJobs } from './scheduledJobs.js';
import { seedDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/logins.js';

const dependencies = connectToDevBackend();
console.log('Seeding the database…');
await Promise.all([seedDatabase(dependencies), startBasemapServer()]);
runScheduledJobs(dependencies);

console.log(`
Browser preview   ${PREVIEW_URL}
Test logins       ${TEST_LOGINS.driver.email}, ${TEST_LOGINS.moderator.email}, or any new address
Sign-in codes     printed here, and listed at ${MAIL_INBOX_URL}
`);

const { exitCode } = await startMetro({ stdio: 'inherit' });
process.exit(exitCode);
