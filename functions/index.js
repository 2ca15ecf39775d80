import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';
import { createFirestoreMediaStore } from './src/adapters/firestoreMediaStore.js';
import { createGatewayPushSender } from './src/adapters/gatewayPushSender.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { loadTranslator } from './src/core/translations.js';
import { createFunctions } from './src/createFunctions.js';
import { FUNCTIONS_REGION, getDeployedFunctionName } from './src/domain/deployment.js';
import { createGeo } from './src/geo/createGeo.js';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM');
const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', { default: '' });
const pushGatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

setGlobalOptions({ region: FUNCTIONS_REGION, secrets: [smtpPassword, signInCodeSecret, pushGatewayToken] });
initializeApp();

function createDependencies() {
  const firestore = getFirestore();
  const functionsOrigin = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`;
  return {
    firestore,
    auth: getAuth(),
    clock: { getNowMs: Date.now },
    logger,
    signInCodeSecret: signInCodeSecret.value(),
    getTranslator: (language) => loadTranslator(path.join(import.meta.dirname, 'locales'), language),
    geo: createGeo({ dataDirectory: path.join(import.meta.dirname, 'regions') }),
    mailer: createSmtpMailer({
      host: smtpHost.value(),
      port: smtpPort.value(),
      user: smtpUser.value(),
      password: smtpPassword.value(),
      from: mailFrom.value(),
      requireTls: true,
    }),
    mediaStore: createFirestoreMediaStore({
      firestore,
      baseUrl: `${functionsOrigin}/${getDeployedFunctionName('getPhoto')}`,
    }),
    pushSender: createGatewayPushSender({
      firestore,
      gatewayUrl: pushGatewayUrl.value(),
      gatewayToken: pushGatewayToken.value(),
    }),
  };
}

export const api = createFunctions(createDependencies);
