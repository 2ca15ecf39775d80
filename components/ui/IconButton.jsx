import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** A 48 × 48 button whose `label` is for screen readers. `isActive` marks a toggle that is on. */
export function IconButton({
  icon,
  label,
  tone = 'accentText',
  isActive,
  isFloating = false,
  className = '',
  ...props
}) {
  const surfaceClass = isActive ? 'border-accent bg-accent' : 'border-border bg-card';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      className={`h-12 w-12 items-center justify-center rounded-2xl border-2 ${surfaceClass} ${className}`}
      style={isFloating ? FLOATING_SHADOW : undefined}
      {...props}
    >
      <Icon name={icon} size={24} tone={isActive ? 'white' : tone} />
    </Touchable>
  );
}
