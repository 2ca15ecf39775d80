import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { Screen } from '../ui/Screen.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';

/**
 * Renders `children` once the user's profile has loaded. A guest gets a screen, built from `screenProps`, that offers
 * sign-in with `icon` and `message`.
 */
export function SignedInOnly({ icon = 'account-lock', message, children, ...screenProps }) {
  const { t } = useTranslation();
  const { uid, profile } = useAuth();
  const { requireSignIn } = useSignInGate();
  const isOnline = useIsOnline();
  if (profile) return children;
  if (uid) return <Screen {...screenProps}>{isOnline ? <Skeleton /> : <ErrorState />}</Screen>;

  return (
    <Screen {...screenProps}>
      <StateView
        icon={icon}
        title={t('errors.sign_in_required')}
        message={message}
        actionLabel={t('common.signIn')}
        onAction={requireSignIn}
      />
    </Screen>
  );
}
