import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card.jsx';

/** Pulsing placeholders in the shape of `Row`s, shown while a list loads. */
export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[{ gap: 10 }, pulseStyle]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center gap-3.5">
          <View className="h-11 w-11 rounded-[13px] bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
