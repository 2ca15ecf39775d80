import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '../../functions/src/domain/signIn.js';
import { FieldError } from '../ui/FieldError.jsx';
import { Text } from '../ui/Text.jsx';

// iOS sends no touches to a view with an opacity of 0.01 or less.
const HIDDEN_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

/** One box per digit, left to right in every language, under a single input that takes typing, paste and autofill. */
export function CodeInput({ code, error, onChange }) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();

  function getBorderClass(digitIndex) {
    if (error) return 'border-danger';
    return digitIndex === code.length ? 'border-accent' : 'border-border';
  }

  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary" aria-hidden>
        {t('signIn.codeLabel')}
      </Text>
      <View>
        <View aria-hidden className={`gap-2 ${isRtl ? 'flex-row-reverse' : 'flex-row'}`}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              className={`min-h-16 flex-1 justify-center rounded-2xl border-2 bg-card ${getBorderClass(digitIndex)}`}
            >
              <Text variant="title" align="center">
                {code[digitIndex]}
              </Text>
            </View>
          ))}
        </View>
        {/* `maxLength` would cut a pasted "123 456" before its space is removed. */}
        <TextInput
          aria-label={t('signIn.codeLabel')}
          value={code}
          onChangeText={(text) => onChange(normalizeSignInCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={HIDDEN_INPUT_STYLE}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
