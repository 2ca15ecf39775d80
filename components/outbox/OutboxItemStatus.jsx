import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutbox, useOutboxState } from '../../context/OutboxContext.jsx';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { IconButton } from '../ui/IconButton.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Text } from '../ui/Text.jsx';
import { OutboxItemActions } from './OutboxItemActions.jsx';

/** The progress of the item that is being sent, or else the reason why it waits and what the user can do. */
export function OutboxItemStatus({ item, title, message }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isSending = useOutboxState((state) => state.sendingItemId === item.id);
  const confirmDiscard = useConfirmDiscard();
  // Starting and submitting each count as one step beside the photos.
  const progress = (item.uploadedPhotoCount + 1) / (item.photoPaths.length + 2);

  async function handleDiscard() {
    if (await confirmDiscard()) await outbox.discardItem(item);
  }

  return (
    <View className="gap-3 border-t border-border pt-3">
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1 gap-0.5">
          {item.status === 'duplicate' && <Text variant="strong">{title}</Text>}
          <Text variant="caption" tone={item.status === 'failed' ? 'danger' : 'secondary'}>
            {message}
          </Text>
        </View>
        {!isSending && (
          <IconButton icon="trash-can-outline" tone="danger" label={t('outbox.discard')} onPress={handleDiscard} />
        )}
      </View>
      {isSending ? <ProgressBar progress={progress} label={message} /> : <OutboxItemActions item={item} />}
    </View>
  );
}
