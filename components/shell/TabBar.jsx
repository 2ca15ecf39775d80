import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useOpenSheets } from '../../context/SheetContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { NewReportButton } from './NewReportButton.jsx';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.map', icon: 'map', color: '#2563eb' },
  { routeName: 'nearby', labelKey: 'tabs.nearby', icon: 'compass', color: '#9333ea' },
  { routeName: 'rewards', labelKey: 'tabs.rewards', icon: 'gift', color: '#047857' },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: 'account', color: '#b45309' },
];

/** Below this window width, a label would leave the other tabs too narrow to tap. */
const MIN_LABELLED_WIDTH = 350;

function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const hasLabel = useWindowDimensions().width >= MIN_LABELLED_WIDTH && isSelected;
  return (
    <Touchable
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      className="h-12 min-w-11 flex-auto flex-row items-center justify-center gap-1.5 rounded-full px-2"
      style={{ backgroundColor: isSelected ? tab.color : 'transparent' }}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} tone={isSelected ? 'white' : 'secondary'} />
      {hasLabel && (
        <Animated.View entering={FadeIn.duration(180)}>
          <Text variant="chip" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {t(tab.labelKey)}
          </Text>
        </Animated.View>
      )}
    </Touchable>
  );
}

/** The floating pill of tabs with the "+" button beside it. It takes the props of a navigator's `tabBar`. */
export function TabBar({ state, navigation, insets }) {
  const { openSheetCount } = useOpenSheets();
  const { requireSignIn } = useSignInGate();
  if (openSheetCount > 0) return null;

  return (
    <View className="absolute inset-x-4 flex-row gap-2.5" style={{ bottom: insets.bottom + 12 }}>
      <View
        role="tablist"
        className="h-[60px] flex-1 flex-row items-center rounded-full border border-border bg-card px-1.5"
        style={FLOATING_SHADOW}
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.routeName}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </View>
      <NewReportButton onPress={() => requireSignIn(() => router.navigate('/report/new'))} />
    </View>
  );
}
