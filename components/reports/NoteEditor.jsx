import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.jsx';
import { noteSchema } from '../../functions/src/domain/reports.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useFieldForm } from '../../hooks/useFieldForm.js';
import { navigateBack } from '../../services/navigation.js';
import { showToast } from '../../services/toast.js';
import { NoteField } from '../newReport/NoteField.jsx';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';

export function NoteEditor({ report }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const storedNote = report.note ?? '';

  async function saveNote(note) {
    await backend.callFunction('updateReportNote', { reportId: report.id, note });
    showToast({ tone: 'success', title: t('report.note.saved') });
    setIsSaved(true);
  }

  const form = useFieldForm({ schema: noteSchema, defaultValue: storedNote, onSubmit: saveNote });
  useDiscardPrompt(form.value !== storedNote && !isSaved);

  // The screen closes after the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <Screen
      label={t(`hazard.${report.category}`)}
      title={t('report.note.edit')}
      footer={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <NoteField
        autoFocus
        value={form.value}
        onChangeText={form.setValue}
        error={form.error}
        hint={t('report.note.hint')}
      />
    </Screen>
  );
}
