import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconList } from '../../components/profile/IconList.jsx';
import { LinkRow } from '../../components/profile/LinkRow.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Icon } from '../../components/ui/Icon.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useServices } from '../../context/ServicesContext.jsx';

const SECTION_ICONS = {
  account: 'account',
  reports: 'map-marker-alert',
  public: 'eye',
  location: 'crosshairs-gps',
  security: 'lock',
  processors: 'server',
  rights: 'scale-balance',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { operator } = useServices();
  const summaryItems = [
    { icon: 'advertisements-off', text: t('privacy.summary.tracking') },
    { icon: 'map-marker-off', text: t('privacy.summary.trips') },
    { icon: 'incognito', text: t('privacy.summary.name') },
  ];

  return (
    <Screen label={t('profile.sections.data')} title={t('privacy.title')}>
      <Card>
        <IconList items={summaryItems} tone="success" />
      </Card>
      {Object.entries(SECTION_ICONS).map(([name, icon]) => (
        <View key={name} className="gap-1.5 py-2">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} tone="accentText" />
            <Text role="heading" variant="subheading" className="flex-1">
              {t(`privacy.${name}.title`)}
            </Text>
          </View>
          <Text tone="secondary">{t(`privacy.${name}.text`)}</Text>
        </View>
      ))}
      <Card className="gap-1">
        <Text role="heading" variant="label" tone="accentText">
          {t('privacy.operator')}
        </Text>
        <Text variant="strong" selectable>
          {operator.name}
        </Text>
        <Text tone="secondary" selectable>
          {operator.contact}
        </Text>
      </Card>
      <LinkRow href="/settings/about" icon="information" title={t('about.title')} />
    </Screen>
  );
}
