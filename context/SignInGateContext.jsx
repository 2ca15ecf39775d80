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
    router.navigate('/sign-in');
  }

  function finishSignIn() {
    navigateBack();
    pendingActionRef.current?.();
  }

  function clearPendingAction() {
    pendingActionRef.current = null;
  }

  return <SignInGateContext value={{ requireSignIn, finishSignIn, clearPendingAction }}>{children}</SignInGateContext>;
}

/**
 * `requireSignIn(action)` runs `action` at once for a signed-in user. For a guest it opens the sign-in screen, which
 * calls `finishSignIn()` to return and run `action`, and `clearPendingAction()` when it closes.
 */
export function useSignInGate() {
  return useContext(SignInGateContext);
}
