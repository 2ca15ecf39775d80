import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';
import { useMapStore } from '../context/MapContext.jsx';
import { useOutbox } from '../context/OutboxContext.jsx';
import { findDuplicateReport, noteSchema } from '../functions/src/domain/reports.js';
import { navigateBack } from '../services/navigation.js';
import { getUnsentReports } from '../utils/outboxItems.js';
import { getMissingField, isPinUncertain } from '../utils/reportDraft.js';
import { useDuplicatePrompt } from './useDuplicatePrompt.js';
import { useFileReport } from './useFileReport.js';

/** Returns `sendDraft()`, which checks the draft of `useReportDraft`, files it and leaves the form. */
export function useSendDraft({ draft, closeDraft, discardDraft }, address) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const mapStore = useMapStore();
  const showDialog = useDialog();
  const fileReport = useFileReport();
  const getDuplicatePrompt = useDuplicatePrompt();
  const [isSending, setIsSending] = useState(false);
  const [isValidated, setIsValidated] = useState(false);

  function confirmPin() {
    return showDialog({
      icon: 'map-marker-question',
      tone: 'warning',
      title: t('newReport.checkPin.title'),
      message: t('newReport.checkPin.message'),
      actions: [
        { label: t('newReport.checkPin.send'), value: true },
        { label: t('newReport.checkPin.adjust'), value: false, variant: 'secondary' },
      ],
    });
  }

  /** Resolves with `{ duplicate, duplicateAnswer }`, or with `{}` when no report on this phone matches. */
  async function askAboutDuplicate(candidate) {
    const knownReports = [...mapStore.getState().reports, ...getUnsentReports(outbox.store.getState().items)];
    const match = findDuplicateReport(candidate, knownReports, Date.now());
    if (!match) return {};
    const duplicate = await outbox.identifyDuplicate(match.id);
    return { duplicate, duplicateAnswer: await showDialog(getDuplicatePrompt(duplicate)) };
  }

  /** Resolves with whether the draft has ended. */
  async function fileDraft() {
    const { id, capturedAtMs, category, pin, photoPaths } = draft;
    if (isPinUncertain(pin) && !(await confirmPin())) return false;
    const report = {
      id,
      capturedAtMs,
      category,
      lat: pin.lat,
      lng: pin.lng,
      note: noteSchema.parse(draft.note),
      photoPaths,
      address,
    };

    const answer = await askAboutDuplicate(report);
    if (answer.duplicateAnswer === null) return false;
    if (answer.duplicateAnswer === 'discard') {
      discardDraft();
      return true;
    }
    const isFiled = (await fileReport({ ...report, ...answer })) !== null;
    if (isFiled) closeDraft();
    return isFiled;
  }

  async function sendDraft() {
    setIsValidated(true);
    if (getMissingField(draft)) return;
    setIsSending(true);
    if (await fileDraft()) navigateBack();
    else setIsSending(false);
  }

  return { sendDraft, isSending, missingField: isValidated ? getMissingField(draft) : null };
}
