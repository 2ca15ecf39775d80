import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm.js';
import { navigateBack } from '../../services/navigation.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { DisplayNameField } from './DisplayNameField.jsx';

export function DisplayNameEditor(screenProps) {
  const { t } = useTranslation();
  const { profile } = useAuth();
  const [isSaved, setIsSaved] = useState(false);
  const form = useDisplayNameForm({ defaultValue: profile.displayName, onSaved: () => setIsSaved(true) });
  useDiscardPrompt(form.value !== profile.displayName && !isSaved);

  // The screen closes after the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('displayName.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <DisplayNameField form={form} />
    </Screen>
  );
}
