import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads one of the JSON tables in this directory. */
export function readTable(fileName) {
  return JSON.parse(readFileSync(path.join(import.meta.dirname, fileName), 'utf8'));
}
