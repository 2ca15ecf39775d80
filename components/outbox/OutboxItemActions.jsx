import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useOutbox, useOutboxState } from '../../context/OutboxContext.jsx';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useDuplicatePrompt } from '../../hooks/useDuplicatePrompt.js';
import { Button } from '../ui/Button.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';

/** The buttons of an Outbox item, or its progress while it is being sent. */
export function OutboxItemActions({ item }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isSending = useOutboxState((state) => state.sendingItemId === item.id);
  const confirmDiscard = useConfirmDiscard();
  const getDuplicatePrompt = useDuplicatePrompt();

  async function discardItem() {
    if (await confirmDiscard()) await outbox.discardItem(item);
  }

  function getSendActions() {
    if (item.status === 'duplicate') {
      return getDuplicatePrompt(item.duplicate)
        .actions.filter(({ value }) => value !== 'discard')
        .map(({ value, ...action }) => ({ ...action, onPress: () => outbox.answerDuplicate(item, value) }));
    }
    if (item.lastError === 'invalid_photo') {
      return [{ label: t('outbox.sendWithoutPhotos'), onPress: () => outbox.retryWithoutPhotos(item) }];
    }
    const retryAction = { label: t('common.retry'), onPress: () => outbox.retryItem(item) };
    if (item.status === 'failed') return [retryAction];
    return isOnline && item.lastError ? [{ ...retryAction, variant: 'secondary' }] : [];
  }

  if (isSending) {
    // Starting and submitting each count as one step beside the photos.
    const progress = (item.uploadedPhotoCount + 1) / (item.photoPaths.length + 2);
    return <ProgressBar progress={progress} label={t('outbox.message.sending')} />;
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {getSendActions().map((action) => (
        <Button key={action.label} isCompact className="grow" {...action} />
      ))}
      <Button isCompact className="grow" variant="danger" label={t('outbox.discard')} onPress={discardItem} />
    </View>
  );
}
