import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { FUNCTIONS_REGION, getDeployedFunctionName } from '../functions/src/domain/deployment.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Creates the Firebase clients. `persistence` stores the Auth session. */
export function createBackend(config, persistence) {
  const app = initializeApp(config.firebase);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, { experimentalForceLongPolling: config.forceLongPolling });
  const functions = getFunctions(app, FUNCTIONS_REGION);

  async function callFunction(functionName, data = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const result = await httpsCallable(functions, getDeployedFunctionName(functionName), { timeout: timeoutMs })(data);
    return result.data;
  }

  return { auth, firestore, functions, callFunction };
}
