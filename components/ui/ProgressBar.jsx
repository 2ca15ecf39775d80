import { View } from 'react-native';

/** A bar filled to `progress`, from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ progress, label, trackClassName = 'bg-border', fillClassName = 'bg-accent' }) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-2.5 overflow-hidden rounded-full ${trackClassName}`}
    >
      <View className={`h-full rounded-full ${fillClassName}`} style={{ width: `${percentage}%` }} />
    </View>
  );
}
