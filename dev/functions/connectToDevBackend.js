import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createDevDependencies } from './createDevDependencies.js';

/** Returns the server's dependencies for a script that runs against the emulators. */
export function connectToDevBackend() {
  return createDevDependencies(getFirestore(initializeApp()));
}
