import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { LanguagePicker } from '../components/language/LanguagePicker.jsx';
import { WelcomeHeader } from '../components/shell/WelcomeHeader.jsx';
import { Button } from '../components/ui/Button.jsx';
import { IconButton } from '../components/ui/IconButton.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useWelcomeState } from '../hooks/useWelcomeState.js';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { completeWelcome } = useWelcomeState();
  const isCompactLayout = useIsCompactLayout();
  const privacyButtonProps = {
    label: t('welcome.privacy'),
    icon: 'shield-lock-outline',
    onPress: () => router.navigate('/settings/privacy'),
  };

  async function leaveWelcome(path) {
    await completeWelcome();
    router.replace(path);
  }

  const footer = (
    <>
      <Button label={t('common.signIn')} onPress={() => leaveWelcome('/sign-in')} />
      <Button label={t('welcome.browseAsGuest')} variant="secondary" onPress={() => leaveWelcome('/')} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Animated.View entering={FadeInDown.duration(400)} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <WelcomeHeader iconSize={isCompactLayout ? 52 : 96} />
      </Animated.View>
      <Animated.View entering={FadeInDown.delay(150).duration(400)}>
        <LanguagePicker isGrid />
      </Animated.View>
      {isCompactLayout ? (
        <IconButton {...privacyButtonProps} className="absolute end-5 top-2" />
      ) : (
        <Button {...privacyButtonProps} variant="plain" isCompact />
      )}
    </Screen>
  );
}
