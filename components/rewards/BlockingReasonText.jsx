import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { Text } from '../ui/Text.jsx';

/** Says why the Redeem button of `coupon` is disabled. */
export function BlockingReasonText({ coupon, reason, align }) {
  const { t } = useTranslation();
  const missingPoints = coupon.cost - useAuth().profile.points;

  return (
    <Text variant="caption" tone="secondary" align={align}>
      <Text variant="captionStrong" tone="secondary" align={align}>
        {t(`coupon.blocked.${reason}`)}
      </Text>
      {reason === 'insufficient_points' && `\n${t('coupon.missingPoints', { count: missingPoints })}`}
    </Text>
  );
}
