import { signInWithCustomToken } from 'firebase/auth';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLanguage } from '../context/LanguageContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useSignInGate } from '../context/SignInGateContext.jsx';
import { CODE_RESEND_INTERVAL_MS } from '../functions/src/domain/signIn.js';

/** Returns the state of the sign-in, whose `step` is `email`, `code` or, for a new user, `name`. */
export function useSignIn() {
  const { auth, callFunction } = useServices().backend;
  const { language } = useLanguage();
  const { finishSignIn, clearPendingAction } = useSignInGate();
  const [step, setStep] = useState('email');
  const [challenge, setChallenge] = useState(null);
  const [isComplete, setIsComplete] = useState(false);
  const handleComplete = useEffectEvent(finishSignIn);
  const handleUnmount = useEffectEvent(clearPendingAction);

  // As an effect, a response that arrives after the user has left the screen navigates nowhere.
  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  useEffect(() => () => handleUnmount(), []);

  async function requestCode(email) {
    // The server would refuse a second mail this soon, and the first code is still valid.
    const hasRecentCode = challenge?.email === email && Date.now() < challenge.resendAtMs;
    if (!hasRecentCode) {
      const { challengeId } = await callFunction('requestSignInCode', { email, language });
      setChallenge({ email, challengeId, resendAtMs: Date.now() + CODE_RESEND_INTERVAL_MS });
    }
    setStep('code');
  }

  async function submitCode(code) {
    // A code works once, so a retry after `signInWithCustomToken` failed reuses the token.
    const { challengeId } = challenge;
    const verification = challenge.verification ?? (await callFunction('verifySignInCode', { challengeId, code }));
    setChallenge({ ...challenge, verification });
    await signInWithCustomToken(auth, verification.token);
    if (verification.isNewUser) setStep('name');
    else setIsComplete(true);
  }

  return {
    step,
    challenge,
    requestCode,
    submitCode,
    completeSignIn: () => setIsComplete(true),
    editEmail: () => setStep('email'),
  };
}
