import { getApps } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

/** Returns the Auth service of a test's own project. `backend.auth` is that of the project that all tests share. */
export function getProjectAuth(projectId) {
  return getAuth(getApps().find((app) => app.options.projectId === projectId));
}
