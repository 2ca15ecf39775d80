import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen.jsx';
import { StateView } from '../ui/StateView.jsx';

/** The root error boundary's screen, outside the root layout's providers. The boundary hides the splash screen. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="car-brake-alert"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('common.retry')}
        onAction={retry}
      />
    </Screen>
  );
}
