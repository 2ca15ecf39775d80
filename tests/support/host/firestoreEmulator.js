import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../../../dev/emulators/addresses.js';
import { PROJECT_DIRECTORY } from '../../../dev/paths.js';

const FIRESTORE_PROJECTS_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects`;

async function requestFirestoreEmulator(resource, request) {
  const response = await fetch(`${FIRESTORE_PROJECTS_URL}/${resource}`, request);
  if (!response.ok)
    throw new Error(`${request.method} ${resource} returned ${response.status}: ${await response.text()}`);
  return response;
}

export function clearFirestore(projectId) {
  return requestFirestoreEmulator(`${projectId}/databases/(default)/documents`, { method: 'DELETE' });
}

export async function loadRules(projectId) {
  const content = await readFile(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8');
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  await requestFirestoreEmulator(`${projectId}:securityRules`, { method: 'PUT', body });
}

export async function fetchIndexUsage(projectId) {
  const resource = `${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await requestFirestoreEmulator(resource, { method: 'GET' });
  return response.json();
}
