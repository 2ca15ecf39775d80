import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useFormat } from '../../context/LanguageContext.jsx';
import { countCharacters, MAX_DISPLAY_NAME_LENGTH } from '../../functions/src/domain/users.js';
import { Text } from '../ui/Text.jsx';
import { TextField } from '../ui/TextField.jsx';

/** The field of a `useDisplayNameForm`. */
export function DisplayNameField({ form }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { profile } = useAuth();
  const counter = `${formatNumber(countCharacters(form.value))}/${formatNumber(MAX_DISPLAY_NAME_LENGTH)}`;

  return (
    <TextField
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      placeholder={profile?.displayName}
      value={form.value}
      error={form.error}
      onChangeText={form.setValue}
      onSubmitEditing={form.submitForm}
      trailing={
        <Text variant="caption" tone="secondary">
          {counter}
        </Text>
      }
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      autoFocus
    />
  );
}
