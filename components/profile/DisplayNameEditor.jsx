import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm.js';
import { navigateBack } from '../../services/navigation.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { DisplayNameField } from './DisplayNameField.jsx';

export function DisplayNameEditor(screenProps) {
  const { t } = useTranslation();
  const { profile } = useAuth();
  const form = useDisplayNameForm({ defaultValue: profile.displayName, onSaved: navigateBack });

  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('displayName.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <DisplayNameField form={form} />
    </Screen>
  );
}
