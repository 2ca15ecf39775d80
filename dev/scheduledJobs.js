import { setTimeout as delay } from 'node:timers/promises';
import { createFunctions } from '../functions/src/createFunctions.js';

const JOB_INTERVAL_MS = 30_000;

/** Runs every scheduled function in an endless loop, because the Functions emulator never fires a schedule. */
export async function runScheduledJobs(dependencies) {
  const functions = Object.entries(createFunctions(() => dependencies));
  const jobs = functions.filter(([, cloudFunction]) => cloudFunction.__endpoint.scheduleTrigger);
  while (true) {
    for (const [name, job] of jobs) {
      await job.run().catch((error) => console.error(`The scheduled function ${name} failed`, error));
    }
    await delay(JOB_INTERVAL_MS);
  }
}
