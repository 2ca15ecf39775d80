import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { StateView } from '../../components/ui/StateView.jsx';
import { useAuth } from '../../context/AuthContext.jsx';

/** Shows the moderation routes only to a moderator, also when a link opens them or the role is revoked meanwhile. */
export default function ModerationLayout() {
  const { t } = useTranslation();
  const { isModerator } = useAuth();
  if (isModerator) return <Stack screenOptions={{ headerShown: false }} />;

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
