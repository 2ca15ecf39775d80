import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/profile/DeleteAccountForm.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { StateView } from '../../components/ui/StateView.jsx';
import { useDeleteAccount } from '../../hooks/useDeleteAccount.js';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount, isDeleting, isDeleted, error } = useDeleteAccount();
  const header = { label: t('profile.sections.data'), title: t('deleteAccount.title') };

  if (isDeleted) {
    return (
      <Screen footer={<Button label={t('common.continue')} onPress={() => router.dismissTo('/')} />}>
        <StateView
          icon="check-circle"
          tone="success"
          title={t('deleteAccount.doneTitle')}
          message={t('deleteAccount.doneMessage')}
        />
      </Screen>
    );
  }
  return (
    <SignedInOnly {...header}>
      <DeleteAccountForm {...header} isDeleting={isDeleting} error={error} onDelete={deleteAccount} />
    </SignedInOnly>
  );
}
