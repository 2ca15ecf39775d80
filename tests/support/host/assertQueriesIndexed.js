import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/paths.js';
import { fetchIndexUsage } from './firestoreEmulator.js';

function describeIndex(collectionName, fields) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionName}(${fieldTexts.join(', ')})`;
}

/** Throws when a query in `projectId` needed a composite index that is not declared. The emulator enforces none. */
export async function assertQueriesIndexed(projectId) {
  const { indexes } = JSON.parse(await readFile(path.join(PROJECT_DIRECTORY, 'firestore.indexes.json'), 'utf8'));
  const declaredIndexes = indexes.map(({ collectionGroup, fields }) => describeIndex(collectionGroup, fields));
  const { reports = [] } = await fetchIndexUsage(projectId);
  const missingIndexes = reports
    .map(({ index }) => describeIndex(index.name.match(/collectionGroups\/(\w+)/)[1], index.fields))
    .filter((description) => !declaredIndexes.includes(description));
  if (missingIndexes.length > 0) throw new Error(`firestore.indexes.json lacks: ${missingIndexes.join('; ')}`);
}
