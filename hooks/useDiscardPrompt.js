import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';

/** Asks before any navigation removes the current screen while it `hasUnsavedChanges`. */
export function useDiscardPrompt(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isDiscarded = await showDialog({
      icon: 'pencil-off',
      tone: 'warning',
      title: t('unsavedChanges.title'),
      actions: [
        { label: t('unsavedChanges.keepEditing'), value: false },
        { label: t('unsavedChanges.discard'), value: true, variant: 'danger' },
      ],
    });
    if (isDiscarded) navigation.dispatch(data.action);
  });
}
