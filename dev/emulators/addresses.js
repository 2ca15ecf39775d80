import { FUNCTIONS_REGION, getDeployedFunctionName } from '../../functions/src/domain/deployment.js';

export const EMULATOR_PROJECT_ID = 'demo-agadar';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  mailInbox: 8025,
  metro: 8081,
  basemap: 8090,
};

export function getFunctionUrl(
  functionName,
  { host = LOOPBACK_HOST, functionsPort = PORTS.functions, projectId = EMULATOR_PROJECT_ID } = {},
) {
  return `http://${host}:${functionsPort}/${projectId}/${FUNCTIONS_REGION}/${getDeployedFunctionName(functionName)}`;
}
