import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/ui/Screen.jsx';
import { StateView } from '../components/ui/StateView.jsx';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="sign-direction-remove"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actionLabel={t('notFound.openMap')}
        onAction={() => router.dismissTo('/')}
      />
    </Screen>
  );
}
