import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { startMailInbox } from '../mailInbox.js';
import { PROJECT_DIRECTORY } from '../paths.js';
import { buildSampleRegion } from '../sampleRegion/buildSampleRegion.js';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './addresses.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const LOOPBACK_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'firebase.dev.json');
const LAN_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'firebase.lan.json');
const EMULATOR_ENVIRONMENT = {
  // Without a limit, the emulator starts one worker process per concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  METADATA_SERVER_DETECTION: 'none',
};

/** The Firebase CLI reads listen addresses only from its configuration file, so the LAN needs a derived one. */
async function writeLanConfig() {
  const config = JSON.parse(await readFile(LOOPBACK_CONFIG_PATH, 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

/** Runs the shell command `command` against empty emulators and the mail inbox, and returns its exit code. */
export async function runWithEmulators(command, { host = LOOPBACK_HOST, environment = {}, onMail } = {}) {
  await buildSampleRegion();
  const configPath = host === LOOPBACK_HOST ? LOOPBACK_CONFIG_PATH : await writeLanConfig();
  const stopMailInbox = await startMailInbox({ onMail });
  // Ctrl-C reaches the whole process group; this process waits until the Firebase CLI has stopped the emulators.
  process.on('SIGINT', () => {});

  const options = ['--config', configPath, '--project', EMULATOR_PROJECT_ID, '--only', EMULATOR_NAMES.join(',')];
  const result = await execa('firebase', ['emulators:exec', ...options, '--log-verbosity', 'QUIET', command], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EMULATOR_ENVIRONMENT, ...environment, DEV_HOST: host },
    stdio: 'inherit',
    reject: false,
  });
  stopMailInbox();
  if (result.code === 'ENOENT')
    console.error('The `firebase` command is not on PATH. The README lists what to install.');
  return result.exitCode ?? 1;
}
