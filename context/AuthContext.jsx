import { onAuthStateChanged } from 'firebase/auth';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import useSWR from 'swr';
import {
  endSession,
  readStoredSession,
  storeSessionUid,
  subscribeToProfile,
  synchronizeRoleClaim,
} from '../services/session.js';
import { useServices } from './ServicesContext.jsx';

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const services = useServices();
  const { auth, firestore } = services.backend;
  const [session, setSession] = useState(null);
  const isRestored = session !== null;
  const uid = session?.uid;
  const role = session?.profile?.role;

  useEffect(() => {
    readStoredSession().then(setSession);
  }, []);

  useEffect(() => {
    if (!isRestored) return;
    return onAuthStateChanged(auth, (user) => {
      const currentUid = user?.uid ?? null;
      storeSessionUid(services, currentUid);
      setSession((previous) => (previous.uid === currentUid ? previous : { uid: currentUid, profile: null }));
    });
  }, [auth, isRestored, services]);

  useEffect(() => {
    if (!uid) return;
    return subscribeToProfile(firestore, uid, {
      onProfile: (profile) => setSession((previous) => (previous.uid === uid ? { uid, profile } : previous)),
      onAccountDeleted: () => endSession(services, uid),
    });
  }, [firestore, services, uid]);

  useSWR(role && ['roleClaim', uid, role], () => synchronizeRoleClaim(auth, role));

  const value = { ...session, isModerator: role === 'moderator', signOut: () => endSession(services, uid) };
  return isRestored && <AuthContext value={value}>{children}</AuthContext>;
}

/**
 * Returns `{ uid, profile, isModerator, signOut }`. `uid` is null for a guest. `profile` is the live `users` document,
 * and null until it first loads.
 */
export function useAuth() {
  return useContext(AuthContext);
}

/** Calls `onSignOut` when a session ends, which includes the deletion of the account. */
export function useSignOutEffect(onSignOut) {
  const isSignedIn = Boolean(useAuth().uid);
  const wasSignedInRef = useRef(isSignedIn);
  const handleSignOut = useEffectEvent(onSignOut);

  useEffect(() => {
    if (wasSignedInRef.current && !isSignedIn) handleSignOut();
    wasSignedInRef.current = isSignedIn;
  }, [isSignedIn]);
}
