import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { Banner } from '../ui/Banner.jsx';

export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return !isOnline && <Banner icon="cloud-off-outline" tone="warning" message={t('moderation.offline')} />;
}
