import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLanguage, LANGUAGES } from '../../functions/src/domain/languages.js';
import { getFieldErrorText } from '../../utils/couponForm.js';
import { Chip } from '../ui/Chip.jsx';
import { getFontFamily } from '../ui/fonts.js';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { FormTextField } from './FormTextField.jsx';

/** The error of a missing title belongs to all languages, so typing in any one of them validates it again. */
const TITLE_RULES = { deps: ['title'] };

/** The title and terms, edited one `language` at a time. Each language's chip shows whether it has a title or an error. */
export function CouponTextFields({ control, language, onLanguageChange }) {
  const { t } = useTranslation();
  const titles = useWatch({ control, name: 'title' });
  const { errors } = useFormState({ control });
  const { isRtl } = getLanguage(language);
  const scriptStyle = { fontFamily: getFontFamily({ isArabicScript: isRtl }), textAlign: isRtl ? 'right' : 'left' };

  function getStatusIcon(code) {
    if (errors.title?.[code] || errors.terms?.[code]) return 'alert-circle';
    return titles[code].trim() ? 'check' : undefined;
  }

  return (
    <>
      <SectionLabel>{t('language.title')}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {LANGUAGES.map(({ code, nativeName }) => (
          <Chip
            key={code}
            label={nativeName}
            icon={getStatusIcon(code)}
            isSelected={code === language}
            onPress={() => onLanguageChange(code)}
          />
        ))}
      </View>
      <View key={language} className="mt-2 gap-4">
        <FormTextField
          control={control}
          name={`title.${language}`}
          rules={TITLE_RULES}
          label={t('couponEditor.title')}
          hint={t('couponEditor.fallbackHint')}
          error={getFieldErrorText(errors.title?.[language] ?? errors.title, t)}
          style={scriptStyle}
        />
        <FormTextField
          control={control}
          name={`terms.${language}`}
          label={t('couponEditor.terms')}
          multiline
          style={[scriptStyle, { minHeight: 88, textAlignVertical: 'top' }]}
        />
      </View>
    </>
  );
}
