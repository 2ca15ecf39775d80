import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { createFirestoreMediaStore } from '../../functions/src/adapters/firestoreMediaStore.js';
import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer.js';
import { loadTranslator } from '../../functions/src/core/translations.js';
import { createGeo } from '../../functions/src/geo/createGeo.js';
import { getFunctionUrl, LOOPBACK_HOST, PORTS } from '../emulators/addresses.js';
import { createFakePush } from '../fakePush.js';
import { LOCALES_DIRECTORY, SAMPLE_REGIONS_DIRECTORY } from '../paths.js';

/**
 * Creates the server's dependencies for the emulators. `npm run dev` sets `DEV_HOST`, the address under which phones
 * reach this machine, and `DEV_REGIONS_DIRECTORY`.
 */
export function createDevDependencies(firestore, functionsAddress = { host: process.env.DEV_HOST }) {
  return {
    firestore,
    auth: getAuth(),
    clock: { getNowMs: Date.now },
    logger,
    signInCodeSecret: 'dev-sign-in-code-secret',
    getTranslator: (language) => loadTranslator(LOCALES_DIRECTORY, language),
    geo: createGeo({ dataDirectory: process.env.DEV_REGIONS_DIRECTORY ?? SAMPLE_REGIONS_DIRECTORY }),
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: PORTS.smtp,
      from: 'Agadar <sign-in@agadar.test>',
      requireTls: false,
    }),
    mediaStore: createFirestoreMediaStore({ firestore, baseUrl: getFunctionUrl('getPhoto', functionsAddress) }),
    pushSender: createFakePush(),
  };
}
