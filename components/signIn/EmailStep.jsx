import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../functions/src/domain/signIn.js';
import { useFieldForm } from '../../hooks/useFieldForm.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { TextField } from '../ui/TextField.jsx';
import { AccountBenefits } from './AccountBenefits.jsx';
import { SignInStep } from './SignInStep.jsx';

export function EmailStep({ defaultEmail, onSubmit }) {
  const { t } = useTranslation();
  const form = useFieldForm({ schema: emailSchema, defaultValue: defaultEmail, onSubmit });
  const buttonLabel = form.canRetry ? t('common.retry') : t('signIn.sendCode');

  return (
    <SignInStep
      icon="email-fast"
      heading={t('signIn.emailTitle')}
      message={t('signIn.emailMessage')}
      footer={<Button label={buttonLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <TextField
        label={t('signIn.emailLabel')}
        icon="at"
        placeholder="name@example.com"
        value={form.value}
        error={form.error}
        onChangeText={form.setValue}
        onSubmitEditing={form.submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
        isLeftToRight
      />
      <Card className="mt-3">
        <AccountBenefits />
      </Card>
      <Button
        label={t('signIn.privacyLink')}
        icon="shield-lock-outline"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/settings/privacy')}
      />
    </SignInStep>
  );
}
