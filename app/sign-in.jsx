import { Redirect } from 'expo-router';
import { useState } from 'react';
import { CodeStep } from '../components/signIn/CodeStep.jsx';
import { EmailStep } from '../components/signIn/EmailStep.jsx';
import { NameStep } from '../components/signIn/NameStep.jsx';
import { useAuth } from '../context/AuthContext.jsx';
import { useSignIn } from '../hooks/useSignIn.js';

export default function SignInScreen() {
  const { uid } = useAuth();
  const [wasSignedIn] = useState(Boolean(uid));
  const { step, challenge, requestCode, submitCode, editEmail, completeSignIn } = useSignIn();

  // A link must not replace the session, which would skip the sign-out that clears the user's local data.
  if (wasSignedIn) return <Redirect href="/profile" />;
  if (step === 'email') return <EmailStep defaultEmail={challenge?.email} onSubmit={requestCode} />;
  if (step === 'name') return <NameStep onComplete={completeSignIn} />;
  return (
    <CodeStep
      key={challenge.challengeId}
      challenge={challenge}
      onSubmit={submitCode}
      onResend={() => requestCode(challenge.email)}
      onBack={editEmail}
    />
  );
}
