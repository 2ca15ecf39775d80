import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { showToast } from '../../services/toast.js';
import { Button } from '../ui/Button.jsx';
import { Text } from '../ui/Text.jsx';

/** Counts down to `resendAtMs`, and then offers a new code. */
export function ResendButton({ resendAtMs, onResend }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [isSending, setIsSending] = useState(false);
  const seconds = Math.ceil((resendAtMs - useNowMs(1000)) / 1000);

  async function handlePress() {
    setIsSending(true);
    await onResend().then(() => showToast({ tone: 'success', title: t('signIn.resent') }), showError);
    setIsSending(false);
  }

  if (seconds > 0) {
    return (
      <Text tone="secondary" align="center" className="py-3.5">
        {t('signIn.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button label={t('signIn.resend')} variant="secondary" isCompact isLoading={isSending} onPress={handlePress} />
  );
}
