import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { ACCENT_SHADOW } from '../../utils/theme.js';
import { Text } from '../ui/Text.jsx';

export function WelcomeHeader({ iconSize }) {
  const { t } = useTranslation();
  const iconStyle = { width: iconSize, height: iconSize, borderRadius: iconSize * 0.3 };
  return (
    <View className="items-center gap-1 pt-2">
      <View style={[iconStyle, ACCENT_SHADOW, { marginBottom: iconSize / 6 }]}>
        <Image source={appIcon} style={iconStyle} />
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
  );
}
