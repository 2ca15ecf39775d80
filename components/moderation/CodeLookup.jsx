import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { codeLookupSchema } from '../../functions/src/domain/redemptionCodes.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { CodeScanner } from './CodeScanner.jsx';
import { FormTextField } from './FormTextField.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

/** The screen that takes a typed or scanned coupon code, and calls `onFound` with its redemption. */
export function CodeLookup({ onFound }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, setValue } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeLookupSchema),
  });
  const { isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit(async (request) => {
    try {
      onFound(await backend.callFunction('checkCode', request));
    } catch (error) {
      setError('code', { type: 'refusal', message: getErrorMessage(error) });
    }
  });

  function handleScan(code) {
    setValue('code', code);
    submitForm();
  }

  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={t('codeCheck.submit')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Screen label={t('moderation.title')} title={t('codeCheck.title')} footer={footer}>
      <FormTextField
        control={control}
        name="code"
        label={t('codeCheck.code')}
        hint={t('codeCheck.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        icon="ticket-confirmation"
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      <CodeScanner onScan={handleScan} />
    </Screen>
  );
}
