import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../functions/src/domain/reports.js';
import { Text } from '../ui/Text.jsx';
import { TextField } from '../ui/TextField.jsx';

/** The input for a report's note, with its character count. Other props go to `TextField`. */
export function NoteField({ value, ...fieldProps }) {
  const { t } = useTranslation();
  const characterCount = (
    <Text variant="caption" tone={value.length < MAX_NOTE_LENGTH ? 'secondary' : 'warning'} maxFontSizeMultiplier={1.3}>
      {t('newReport.noteLength', { length: value.length, maxLength: MAX_NOTE_LENGTH })}
    </Text>
  );
  return (
    <TextField
      multiline
      isLabelHidden
      label={t('newReport.note')}
      placeholder={t('newReport.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      value={value}
      trailing={characterCount}
      {...fieldProps}
    />
  );
}
