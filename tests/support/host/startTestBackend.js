// This directory runs in the Jest worker's own Node context, outside the test sandbox: the server loads once per
// worker, untransformed, and without React Native's globals.
import '../../../dev/functions/silenceDebugLogs.js';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../../../dev/emulators/addresses.js';
import { createDevDependencies } from '../../../dev/functions/createDevDependencies.js';
import { fetchMails } from '../../../dev/mailInbox.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';
import { FUNCTIONS_REGION, getDeployedFunctionName } from '../../../functions/src/domain/deployment.js';
import { assertQueriesIndexed } from './assertQueriesIndexed.js';
import { clearFirestore, loadRules } from './firestoreEmulator.js';
import { createRecordingLogger, createTestClock } from './testDependencies.js';

// The Auth emulator serves every client from its default project, so all tests share it and use unique addresses.
initializeApp({ projectId: EMULATOR_PROJECT_ID });

function createBackend({ projectId, functionsPort }) {
  const adminApp = initializeApp({ projectId }, randomBytes(8).toString('hex'));
  const firestore = getFirestore(adminApp);
  const clock = createTestClock();
  const logger = createRecordingLogger();
  const dependencies = { ...createDevDependencies(firestore, { projectId, functionsPort }), clock, logger };
  const functions = createFunctions(() => dependencies);
  return {
    projectId,
    functionsPort,
    firestore,
    auth: dependencies.auth,
    clock,
    logEntries: logger.entries,
    dependencies,
    functions,
    // The Admin SDK accepts only a promise of its own context from a transaction callback.
    runTransaction: (callback) => firestore.runTransaction(async (transaction) => callback(transaction)),
    runJob: (name) => functions[name].run(),
    runTrigger: (name, params) => functions[name].run({ params }),
    loadRules: () => loadRules(projectId),
    async stop() {
      await deleteApp(adminApp);
      await assertQueriesIndexed(projectId);
    },
  };
}

/** Serves the real functions over HTTP from this process, on a new, empty project in the Firestore emulator. */
export async function startIsolatedBackend() {
  const projectId = `demo-test-${randomBytes(6).toString('hex')}`;
  const httpApp = express().use(express.json({ limit: '32mb' }));
  const httpServer = httpApp.listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');

  const backend = createBackend({ projectId, functionsPort: httpServer.address().port });
  for (const [name, handleRequest] of Object.entries(backend.functions)) {
    httpApp.use(`/${projectId}/${FUNCTIONS_REGION}/${getDeployedFunctionName(name)}`, handleRequest);
  }
  const sentMails = [];
  backend.dependencies.mailer = { send: async (mail) => void sentMails.push(mail) };

  return {
    ...backend,
    sentMails,
    getMails: async () => sentMails,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await backend.stop();
    },
  };
}

/** Uses the Functions emulator, with its triggers and SMTP, and empties its project. One test may do so at a time. */
export async function startEmulatorBackend() {
  await clearFirestore(EMULATOR_PROJECT_ID);
  return {
    ...createBackend({ projectId: EMULATOR_PROJECT_ID, functionsPort: PORTS.functions }),
    getMails: fetchMails,
  };
}
