import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { SignedInOnly } from '../shell/SignedInOnly.jsx';
import { Screen } from '../ui/Screen.jsx';
import { StateView } from '../ui/StateView.jsx';

/** Renders `children` only for a moderator, also when a link opens the route or the role is revoked meanwhile. */
export function ModeratorOnly({ children }) {
  const { t } = useTranslation();
  const { isModerator } = useAuth();
  if (isModerator) return children;

  return (
    <SignedInOnly title={t('moderation.title')} icon="shield-lock" message={t('moderation.restrictedMessage')}>
      <Screen title={t('moderation.title')}>
        <StateView
          icon="shield-lock"
          title={t('moderation.restrictedTitle')}
          message={t('moderation.restrictedMessage')}
        />
      </Screen>
    </SignedInOnly>
  );
}
