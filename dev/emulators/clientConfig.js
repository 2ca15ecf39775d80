import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, PORTS } from './addresses.js';

/** Returns the app's runtime configuration for an emulator project. */
export function createEmulatorConfig(projectId = EMULATOR_PROJECT_ID) {
  return {
    firebase: { apiKey: 'demo-api-key', projectId },
    forceLongPolling: false,
    operator: { name: 'Agadar Development', contact: 'privacy@agadar.test' },
  };
}

export function connectToEmulators(
  { auth, firestore, functions },
  { host = LOOPBACK_HOST, functionsPort = PORTS.functions },
) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, functionsPort);
}
