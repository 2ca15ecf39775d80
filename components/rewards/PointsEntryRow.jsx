import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { useRedemptions } from '../../hooks/useRedemptions.js';
import { Row } from '../ui/Row.jsx';
import { POINTS_REASON_STYLES, PointsDelta } from './PointsDelta.jsx';

export function PointsEntryRow({ entry }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatDateTime, joinDetails } = useFormat();
  const redemption = useRedemptions().redemptions.find(({ id }) => id === entry.refId);
  const { icon, tone } = POINTS_REASON_STYLES[entry.reason];

  return (
    <Row
      accessible
      icon={icon}
      iconTone={tone}
      title={t(`points.reason.${entry.reason}`)}
      subtitle={joinDetails([
        redemption && getLocalizedText(redemption.title, language),
        formatDateTime(entry.createdAtMs),
        t('points.balance', { balance: entry.balance }),
      ])}
      onPress={redemption && (() => router.navigate(`/redemption/${redemption.id}`))}
      trailing={<PointsDelta delta={entry.delta} />}
    />
  );
}
