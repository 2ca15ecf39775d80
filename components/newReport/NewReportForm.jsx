import { Stack, useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useAddress } from '../../hooks/useAddress.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useDraftPhotos } from '../../hooks/useDraftPhotos.js';
import { useReportDraft } from '../../hooks/useReportDraft.js';
import { useSendDraft } from '../../hooks/useSendDraft.js';
import { navigateBack } from '../../services/navigation.js';
import { hasDraftContent } from '../../utils/reportDraft.js';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { CategoryPicker } from './CategoryPicker.jsx';
import { NoteField } from './NoteField.jsx';
import { PhotoPicker } from './PhotoPicker.jsx';
import { PinCard } from './PinCard.jsx';

export function NewReportForm({ header, storedDraft, initialCoordinate }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const reportDraft = useReportDraft({ storedDraft, initialCoordinate });
  const { draft, isRestored, updateDraft, discardDraft, restartDraft } = reportDraft;
  const address = useAddress(draft.pin);
  const draftPhotos = useDraftPhotos(reportDraft);
  const { sendDraft, isSending, missingField } = useSendDraft(reportDraft, address);
  const confirmDiscard = useConfirmDiscard();
  const scrollViewRef = useRef(null);
  const noteInputRef = useRef(null);
  const hasContent = hasDraftContent(draft) || draftPhotos.pendingCount > 0;

  async function handleBack() {
    // Discarding would delete the photos of a report that is entering the Outbox.
    if (isSending) return;
    if (hasContent && !(await confirmDiscard())) return;
    discardDraft();
    navigateBack();
  }

  async function handleRestart() {
    if (!hasContent || (await confirmDiscard())) restartDraft();
  }

  /** The keyboard shrinks the scroll view, and iOS does not scroll a multiline input back into it. */
  function revealFocusedNote() {
    if (noteInputRef.current?.isFocused()) scrollViewRef.current.scrollToEnd();
  }

  useBackHandler(handleBack, useIsFocused());

  const footer = (
    <>
      {missingField && (
        <Text role="alert" aria-live="polite" variant="captionStrong" tone="danger" align="center">
          {t(`newReport.missing.${missingField}`)}
        </Text>
      )}
      <Button
        label={t('newReport.send')}
        isLoading={isSending}
        isDisabled={draftPhotos.pendingCount > 0}
        onPress={sendDraft}
      />
    </>
  );

  return (
    <Screen {...header} isScrollable={false} onBack={handleBack} footer={footer}>
      {/* A swipe would leave without `handleBack`. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5 px-5 pb-1"
        onLayout={revealFocusedNote}
        onContentSizeChange={revealFocusedNote}
      >
        {isRestored && (
          <Banner
            icon="history"
            message={t('newReport.restored', { time: formatDateTime(draft.capturedAtMs) })}
            actionLabel={t('newReport.startOver')}
            onAction={handleRestart}
          />
        )}
        <PinCard
          pin={draft.pin}
          category={draft.category}
          address={address}
          isInvalid={missingField === 'pin'}
          onChange={(pin) => updateDraft({ pin })}
        />
        <CategoryPicker
          value={draft.category}
          isInvalid={missingField === 'category'}
          onChange={(category) => updateDraft({ category })}
        />
        <PhotoPicker photoPaths={draft.photoPaths} draftPhotos={draftPhotos} />
        <NoteField ref={noteInputRef} value={draft.note} onChangeText={(note) => updateDraft({ note })} />
      </ScrollView>
    </Screen>
  );
}
