import '../global.css';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ProximityAlertWatcher } from '../components/alerts/ProximityAlertWatcher.jsx';
import { ProfileLanguageSync } from '../components/language/ProfileLanguageSync.jsx';
import { AccountEventWatcher } from '../components/notifications/AccountEventWatcher.jsx';
import { OutboxWatcher } from '../components/outbox/OutboxWatcher.jsx';
import { ExportCleanup } from '../components/profile/ExportCleanup.jsx';
import { LevelUpWatcher } from '../components/rewards/LevelUpWatcher.jsx';
import { AppProviders } from '../components/shell/AppProviders.jsx';
import { DialogHost } from '../components/shell/DialogHost.jsx';
import { ToastHost } from '../components/shell/ToastHost.jsx';
import { FONT_FILES } from '../components/ui/fonts.js';
import { useTheme } from '../hooks/useTheme.js';
import { useWelcomeState } from '../hooks/useWelcomeState.js';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen.jsx';

SplashScreen.preventAutoHideAsync();

function RootStack() {
  const { colors } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="drive" options={{ gestureEnabled: false }} />
    </Stack>
  );
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { isLoaded: isWelcomeStateLoaded } = useWelcomeState();
  if (fontError) throw fontError;
  if (!areFontsLoaded || !isWelcomeStateLoaded) return null;

  return (
    <GestureHandlerRootView>
      <AppProviders>
        <StatusBar style="auto" />
        <DialogHost>
          <RootStack />
          <LevelUpWatcher />
        </DialogHost>
        <ToastHost />
        <ProfileLanguageSync />
        <ExportCleanup />
        <OutboxWatcher />
        <AccountEventWatcher />
        <ProximityAlertWatcher />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
