import { useTranslation } from 'react-i18next';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm.js';
import { DisplayNameField } from '../profile/DisplayNameField.jsx';
import { Button } from '../ui/Button.jsx';
import { SignInStep } from './SignInStep.jsx';

/** The user is already signed in; leaving this step keeps the name that the server generated. */
export function NameStep({ onComplete }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm({ onSaved: onComplete });
  useBackHandler(onComplete);

  return (
    <SignInStep
      icon="hand-wave"
      heading={t('signIn.nameTitle')}
      message={t('signIn.nameMessage')}
      footer={<Button label={t('displayName.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
      onBack={onComplete}
    >
      <DisplayNameField form={form} />
      <Button label={t('signIn.keepName')} variant="plain" isCompact onPress={onComplete} />
    </SignInStep>
  );
}
