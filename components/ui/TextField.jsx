import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { useTheme } from '../../hooks/useTheme.js';
import { FieldError } from './FieldError.jsx';
import { getFontFamily } from './fonts.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 52,
  paddingVertical: 14,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

/**
 * A labelled input with its `error` or `hint` below it. Other props go to the TextInput.
 * `isLeftToRight` is for codes and addresses.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  isLeftToRight,
  className = '',
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const isRtl = useLanguage().isRtl && !isLeftToRight;
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-accent' : 'border-border';
  // Unlike Text, TextInput treats `textAlign` as a physical side.
  const scriptStyle = { fontFamily: getFontFamily({ isArabicScript: isRtl }), textAlign: isRtl ? 'right' : 'left' };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View className={`gap-2 ${className}`}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 rounded-[18px] border-2 bg-card px-4 ${error ? 'border-danger' : borderClass}`}
      >
        {icon && <Icon name={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[INPUT_STYLE, scriptStyle, { color: colors.text }, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
