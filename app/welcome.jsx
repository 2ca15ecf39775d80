import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import appIcon from '../assets/icon.png';
import { LanguagePicker } from '../components/language/LanguagePicker.jsx';
import { Button } from '../components/ui/Button.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { Text } from '../components/ui/Text.jsx';
import { useWelcomeState } from '../hooks/useWelcomeState.js';
import { ACCENT_SHADOW } from '../utils/theme.js';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { completeWelcome } = useWelcomeState();

  async function continueTo(path) {
    await completeWelcome();
    router.replace(path);
  }

  const footer = (
    <>
      <Button label={t('common.signIn')} onPress={() => continueTo('/sign-in')} />
      <Button label={t('welcome.browseAsGuest')} variant="secondary" onPress={() => continueTo('/')} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Animated.View entering={FadeInDown.duration(400)} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <View className="items-center gap-1.5 pb-2 pt-6">
          <View className="mb-4 rounded-[30px]" style={ACCENT_SHADOW}>
            <Image source={appIcon} style={{ width: 96, height: 96, borderRadius: 30 }} />
          </View>
          <Text variant="label" tone="accentText" align="center">
            {t('welcome.label')}
          </Text>
          <Text role="heading" variant="display" align="center">
            {t('common.appName')}
          </Text>
          <Text tone="secondary" align="center">
            {t('welcome.description')}
          </Text>
        </View>
      </Animated.View>
      <Animated.View entering={FadeInDown.delay(150).duration(400)}>
        <LanguagePicker isGrid />
      </Animated.View>
      <Button
        label={t('welcome.privacy')}
        icon="shield-lock-outline"
        variant="plain"
        isCompact
        onPress={() => router.push('/settings/privacy')}
      />
    </Screen>
  );
}
