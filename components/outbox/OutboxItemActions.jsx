import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useOutbox } from '../../context/OutboxContext.jsx';
import { useDuplicatePrompt } from '../../hooks/useDuplicatePrompt.js';
import { Button } from '../ui/Button.jsx';

/** The buttons that send a waiting Outbox item. An item that only needs time or a connection has none. */
export function OutboxItemActions({ item }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const getDuplicatePrompt = useDuplicatePrompt();

  function listActions() {
    if (item.status === 'duplicate') {
      return getDuplicatePrompt(item.duplicate)
        .actions.filter(({ value }) => value !== 'discard')
        .map(({ value, ...action }) => ({ ...action, onPress: () => outbox.answerDuplicate(item, value) }));
    }
    if (item.lastError === 'invalid_photo') {
      return [{ label: t('outbox.sendWithoutPhotos'), onPress: () => outbox.retryWithoutPhotos(item) }];
    }
    const isBackingOff = isOnline && item.status === 'pending' && item.attempts > 0;
    const canRetry = item.status === 'failed' || isBackingOff;
    return canRetry ? [{ label: t('common.retry'), onPress: () => outbox.retryItem(item) }] : [];
  }

  const actions = listActions();
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button key={action.label} isCompact className="max-w-full grow" {...action} />
      ))}
    </View>
  );
}
