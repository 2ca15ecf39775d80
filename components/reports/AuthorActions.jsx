import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { showToast } from '../../services/toast.js';
import { Button } from '../ui/Button.jsx';

export function AuthorActions({ report, canEditNote, onDeleted }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteReport() {
    const isConfirmed = await showDialog({
      icon: 'trash-can',
      tone: 'danger',
      title: t('report.delete.question'),
      message: t('report.delete.consequences'),
      actions: [
        { label: t('report.delete.action'), value: true, variant: 'danger' },
        { label: t('common.cancel'), value: false, variant: 'secondary' },
      ],
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await backend.callFunction('deleteReport', { reportId: report.id });
      showToast({ tone: 'success', title: t('report.delete.done') });
      onDeleted();
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {canEditNote && (
        <Button label={t('report.note.edit')} onPress={() => router.navigate('/report/note')} className="grow" />
      )}
      <Button
        label={t('common.delete')}
        variant="danger"
        isLoading={isDeleting}
        onPress={deleteReport}
        className="grow"
      />
    </View>
  );
}
