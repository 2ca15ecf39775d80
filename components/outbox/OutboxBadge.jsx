import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { useOutboxStatus } from '../../hooks/useOutboxStatus.js';
import { isScheduled } from '../../utils/outboxItems.js';
import { Badge } from '../ui/Badge.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The map's link to the Outbox: the number of pending reports, or the status of one that waits for the user. */
export function OutboxBadge() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  const describeStatus = useOutboxStatus();
  if (items.length === 0) return null;

  const blockedItem = items.find((item) => !isScheduled(item));
  const { icon, tone, label } = blockedItem
    ? describeStatus(blockedItem)
    : { icon: 'clock-outline', tone: 'accentText', label: t('map.pendingCount', { pendingCount: items.length }) };

  return (
    <Touchable hitSlop={12} onPress={() => router.navigate('/settings/outbox')}>
      <Badge icon={icon} tone={tone} label={label} isFloating />
    </Touchable>
  );
}
