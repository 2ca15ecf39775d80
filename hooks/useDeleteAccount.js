import { useState } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';

/** Returns `{ deleteAccount, isDeleting, isDeleted, error }`. */
export function useDeleteAccount() {
  const { callFunction } = useServices().backend;
  const { uid, signOut } = useAuth();
  const [request, setRequest] = useState(null);

  async function deleteAccount() {
    setRequest({ isDeleting: true });
    await callFunction('deleteAccount').then(signOut, (error) => setRequest({ error }));
  }

  // The session ends as soon as the profile is deleted. The server finishes from there, even if the response is lost.
  return { ...request, isDeleted: request !== null && !uid, deleteAccount };
}
