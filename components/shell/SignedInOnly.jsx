import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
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
  if (profile) return children;

  return (
    <Screen {...screenProps}>
      {uid ? (
        <Skeleton />
      ) : (
        <StateView
          icon={icon}
          title={t('errors.sign_in_required')}
          message={message}
          actionLabel={t('common.signIn')}
          onAction={requireSignIn}
        />
      )}
    </Screen>
  );
}
