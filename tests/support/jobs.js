import { backend } from './backend.js';

/** Advances the server's clock by `durationMs`, and runs the scheduled job `jobName`. */
export async function runJobAfter(jobName, durationMs) {
  backend.clock.advanceMs(durationMs);
  await backend.runJob(jobName);
}
