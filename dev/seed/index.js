import { createFunctions } from '../../functions/src/createFunctions.js';
import { invokeCallable } from '../functions/invokeCallable.js';
import { seedModeration } from './moderation.js';
import { seedReports } from './reports.js';
import { seedRewards } from './rewards.js';
import { seedUsers } from './users.js';

/** Fills empty emulators. The seed goes through the real callables, so points, ledgers and counts agree. */
export async function seedDatabase(dependencies) {
  const users = await seedUsers(dependencies);

  /** Calls `functionName` as the user `uid`, with the server clock set `ageMs` into the past. */
  function callAsUser(uid, functionName, data, { ageMs = 0 } = {}) {
    const functions = createFunctions(() => ({ ...dependencies, clock: { getNowMs: () => Date.now() - ageMs } }));
    const role = uid === users.moderatorUid ? 'moderator' : 'user';
    return invokeCallable(functions[functionName], data, { uid, role });
  }

  const context = { ...users, dependencies, callAsUser };
  await seedReports(context);
  await seedModeration(context);
  await seedRewards(context);
}
