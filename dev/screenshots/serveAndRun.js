// `npm run screenshots`: seeds the emulators and serves the preview for the duration of `run.js`.
import { setTimeout as delay } from 'node:timers/promises';
import { connectToDevBackend } from '../functions/connectToDevBackend.js';
import { PREVIEW_URL, startBasemapServer, startMetro } from '../metro.js';
import { seedDatabase } from '../seed/index.js';

async function waitForMetro(metro) {
  while (!(await fetch(`${PREVIEW_URL}/status`).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    await delay(500);
  }
}

const metro = startMetro({ stdio: ['ignore', 'ignore', 'inherit'] });
await Promise.all([seedDatabase(connectToDevBackend()), startBasemapServer(), waitForMetro(metro)]);
await import('./run.js');
// execa ends Metro when this process exits.
process.exit();
