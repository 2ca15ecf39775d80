import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { Credits } from '../../components/profile/Credits.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useServices } from '../../context/ServicesContext.jsx';

export default function AboutScreen() {
  const { t } = useTranslation();
  const { operator } = useServices();

  return (
    <Screen label={t('about.version', { version: Constants.expoConfig.version })} title={t('about.title')}>
      <View className="flex-row items-center gap-4">
        <Image source={appIcon} style={{ width: 70, height: 70, borderRadius: 21 }} />
        <View className="flex-1">
          <Text variant="subheading" selectable>
            {operator.name}
          </Text>
          <Text variant="caption" tone="secondary" selectable>
            {operator.contact}
          </Text>
        </View>
      </View>
      <Text tone="secondary">{t('about.description')}</Text>
      <Credits />
      <Text variant="caption" tone="secondary" align="center">
        {t('about.translations')}
      </Text>
    </Screen>
  );
}
