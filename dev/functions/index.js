import './silenceDebugLogs.js';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { FUNCTIONS_REGION } from '../../functions/src/domain/deployment.js';
import { createDevDependencies } from './createDevDependencies.js';

setGlobalOptions({ region: FUNCTIONS_REGION });
initializeApp();

export const api = createFunctions(() => createDevDependencies(getFirestore()));
