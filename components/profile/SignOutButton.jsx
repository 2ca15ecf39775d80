import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { Button } from '../ui/Button.jsx';

function createConfirmationDialog(unsentCount, t) {
  const stayAction = { label: t('signOut.stay'), value: false, variant: 'secondary' };
  if (unsentCount === 0) {
    const actions = [{ label: t('signOut.action'), value: true }, stayAction];
    return { icon: 'logout', title: t('signOut.title'), message: t('signOut.message'), actions };
  }
  return {
    icon: 'cloud-alert',
    tone: 'danger',
    title: t('signOut.unsentTitle', { count: unsentCount }),
    message: t('signOut.unsentMessage'),
    actions: [{ label: t('signOut.discardAndSignOut'), value: true, variant: 'danger' }, stayAction],
  };
}

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const unsentCount = useOutboxItems().length;
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handlePress() {
    if (!(await showDialog(createConfirmationDialog(unsentCount, t)))) return;
    setIsSigningOut(true);
    await signOut().catch(showError);
    setIsSigningOut(false);
  }

  return (
    <Button
      label={t('signOut.action')}
      icon="logout"
      variant="secondary"
      className="mt-2"
      isLoading={isSigningOut}
      onPress={handlePress}
    />
  );
}
