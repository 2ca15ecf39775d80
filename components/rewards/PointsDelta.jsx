import { useFormat } from '../../context/LanguageContext.jsx';
import { Text } from '../ui/Text.jsx';

export const POINTS_REASON_STYLES = {
  report: { icon: 'map-marker-plus', tone: 'accentText' },
  confirm_received: { icon: 'account-check', tone: 'success' },
  removal_penalty: { icon: 'shield-remove', tone: 'danger' },
  report_deleted: { icon: 'delete', tone: 'secondary' },
  redeem: { icon: 'ticket-percent', tone: 'warning' },
  refund: { icon: 'cash-refund', tone: 'success' },
};

export function PointsDelta({ delta }) {
  const { formatNumber } = useFormat();
  return (
    <Text variant="strong" tone={delta > 0 ? 'success' : 'text'}>
      {delta > 0 && '+'}
      {delta < 0 && '−'}
      {formatNumber(Math.abs(delta))}
    </Text>
  );
}
