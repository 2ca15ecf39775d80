import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { BalanceChip } from '../ui/BalanceChip.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The top bar of the map. Its icon turns into a spinner while the hazards load. */
export function MapSearchBar({ isLoading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      className="mx-5 flex-row items-center rounded-[20px] border border-border bg-background pe-2.5"
      style={FLOATING_SHADOW}
    >
      <Touchable
        aria-label={t('map.search')}
        onPress={() => router.navigate('/search')}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 pe-2 ps-3.5"
      >
        <View className="w-7 items-center">
          {isLoading ? (
            <ActivityIndicator color={colors.accentText} />
          ) : (
            <Icon name="radar" size={26} tone="accentText" />
          )}
        </View>
        <Text tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
          {t('map.search')}
        </Text>
      </Touchable>
      <BalanceChip />
    </View>
  );
}
