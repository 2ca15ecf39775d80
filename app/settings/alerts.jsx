import { useTranslation } from 'react-i18next';
import { AlertSettings } from '../../components/alerts/AlertSettings.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';

export default function AlertSettingsScreen() {
  const { t } = useTranslation();
  const headerProps = { label: t('language.label'), title: t('alerts.title') };
  return (
    <SignedInOnly {...headerProps} icon="bell-ring" message={t('alerts.signInMessage')}>
      <Screen {...headerProps}>
        <AlertSettings />
      </Screen>
    </SignedInOnly>
  );
}
