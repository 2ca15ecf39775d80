import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { REWARD_COLORS } from '../../utils/theme.js';

/** The blue surface of the balance, the profile and the level-up moment. Its content is white in both themes. */
export function GradientCard({ className, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accent, REWARD_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 32 }}
    >
      <View className={className}>{children}</View>
    </LinearGradient>
  );
}
