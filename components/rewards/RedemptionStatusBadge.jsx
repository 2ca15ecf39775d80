import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.jsx';

export const REDEMPTION_STATUS_STYLES = {
  ready: { icon: 'qrcode', tone: 'success' },
  used: { icon: 'check-decagram', tone: 'accentText' },
  expired: { icon: 'clock-alert-outline', tone: 'secondary' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

export function RedemptionStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`redemption.status.${status}`)} {...REDEMPTION_STATUS_STYLES[status]} />;
}
