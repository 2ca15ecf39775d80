import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { Text } from '../ui/Text.jsx';

/** The fact that goes with a code's `status`: its last day, the time of its use, or the refund. */
export function RedemptionStatusText({ redemption, status, ...textProps }) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDateTime } = useFormat();
  const values = {
    date: formatCalendarDate(redemption.validUntil),
    time: redemption.usedAtMs && formatDateTime(redemption.usedAtMs),
    points: t('common.points', { count: redemption.cost }),
  };

  return (
    <Text variant="caption" tone="secondary" {...textProps}>
      {t(`redemption.detail.${status}`, values)}
    </Text>
  );
}
