import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text.jsx';

export function OsmCredit() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="secondary" align="center">
      {t('nearby.credit')}
    </Text>
  );
}
