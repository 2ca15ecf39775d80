import { router } from 'expo-router';
import { createContext, useContext, useRef } from 'react';
import { navigateBack } from '../services/navigation.js';
import { useAuth } from './AuthContext.jsx';

const SignInGateContext = createContext(null);

export function SignInGateProvider({ children }) {
  const { uid } = useAuth();
  const pendingActionRef = useRef(null);

  function requireSignIn(action) {
    if (uid) return action?.();
    pendingActionRef.current = action;
    router.push('/sign-in');
  }

  function finishSignIn() {
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    navigateBack();
    pendingAction?.();
  }

  return <SignInGateContext value={{ requireSignIn, finishSignIn }}>{children}</SignInGateContext>;
}

/**
 * Returns `{ requireSignIn, finishSignIn }`. `requireSignIn(action)` runs `action` at once for a signed-in user. For a
 * guest it opens the sign-in screen, whose `finishSignIn()` returns and runs `action`.
 */
export function useSignInGate() {
  return useContext(SignInGateContext);
}
