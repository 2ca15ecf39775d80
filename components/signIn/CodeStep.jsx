import { useTranslation } from 'react-i18next';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '../../functions/src/domain/signIn.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useFieldForm } from '../../hooks/useFieldForm.js';
import { isolateLeftToRight } from '../../utils/coordinateText.js';
import { Button } from '../ui/Button.jsx';
import { CodeInput } from './CodeInput.jsx';
import { ResendButton } from './ResendButton.jsx';
import { SignInStep } from './SignInStep.jsx';

export function CodeStep({ challenge, onSubmit, onResend, onBack }) {
  const { t } = useTranslation();
  const form = useFieldForm({ schema: signInCodeSchema, onSubmit });
  const buttonLabel = form.canRetry ? t('common.retry') : t('common.signIn');
  useBackHandler(onBack);

  function handleChange(digits) {
    if (form.isSubmitting) return;
    // Digits typed or pasted after a complete, refused code start a new one.
    const isRestart = form.value.length === SIGN_IN_CODE_LENGTH && digits.startsWith(form.value);
    const code = (isRestart ? digits.slice(SIGN_IN_CODE_LENGTH) : digits).slice(0, SIGN_IN_CODE_LENGTH);
    form.setValue(code);
    if (code.length === SIGN_IN_CODE_LENGTH) form.submitForm();
  }

  return (
    <SignInStep
      icon="email-open"
      heading={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', {
        email: isolateLeftToRight(challenge.email),
        minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
      })}
      footer={<Button label={buttonLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />}
      onBack={onBack}
    >
      <CodeInput code={form.value} error={form.error} onChange={handleChange} />
      <ResendButton resendAtMs={challenge.resendAtMs} onResend={onResend} />
      <Button label={t('signIn.changeEmail')} variant="plain" isCompact onPress={onBack} />
    </SignInStep>
  );
}
