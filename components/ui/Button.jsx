import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { surfaceClass: 'border-accent bg-accent', tone: 'white' },
  secondary: { surfaceClass: 'border-border bg-card', tone: 'text' },
  danger: { surfaceClass: 'border-danger/40 bg-card', tone: 'danger' },
  plain: { surfaceClass: 'border-card/0 bg-card/0', tone: 'accentText' },
  disabled: { surfaceClass: 'border-border bg-border', tone: 'secondary' },
};

/** A labelled button, 56 high, or 48 with `isCompact`. It ignores presses while `isLoading` or `isDisabled`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const { surfaceClass, tone } = VARIANTS[isDisabled ? 'disabled' : variant];
  const sizeClass = isCompact ? 'min-h-12 rounded-[14px]' : 'min-h-14 rounded-[18px]';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center gap-2 border-2 px-4 py-2 ${sizeClass} ${surfaceClass} ${className}`}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="button" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
