import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { AccountBenefits } from '../signIn/AccountBenefits.jsx';
import { Button } from '../ui/Button.jsx';
import { Text } from '../ui/Text.jsx';

export function GuestCard() {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInGate();
  return (
    <View className="gap-4 rounded-[32px] border-2 border-border bg-card p-5">
      <Text variant="subheading">{t('profile.guestTitle')}</Text>
      <AccountBenefits />
      <Button label={t('common.signIn')} onPress={() => requireSignIn()} />
    </View>
  );
}
