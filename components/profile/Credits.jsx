import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { Icon } from '../ui/Icon.jsx';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';

/** The main works that Agadar is built on, by the SPDX identifier of their licence. */
const WORKS_BY_LICENSE = {
  MIT: 'React Native, Expo, NativeWind, react-native-maps, Reanimated, i18next, JSZip, Valhalla, MiniSearch',
  'Apache-2.0': 'Firebase SDK, Material Design Icons, sharp',
  ISC: 'Supercluster, Flatbush, cheap-ruler',
  'OFL-1.1': 'Space Grotesk, Vazirmatn',
  'LGPL-3.0-only': 'opening_hours.js',
};

function ExternalLinkRow({ url, ...rowProps }) {
  const showError = useErrorToast();
  return (
    <Row
      role="link"
      trailing={<Icon name="open-in-new" size={18} tone="secondary" />}
      onPress={() => Linking.openURL(url).catch(showError)}
      {...rowProps}
    />
  );
}

export function Credits() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('about.credits')}</SectionLabel>
      <ExternalLinkRow
        title={t('about.openStreetMap')}
        subtitle={t('about.openStreetMapUse')}
        url="https://www.openstreetmap.org/copyright"
      />
      <ExternalLinkRow
        title={t('about.googleTerms')}
        subtitle={t('about.googleUse')}
        url="https://maps.google.com/help/terms_maps/"
      />
      <ExternalLinkRow
        title={t('about.googlePrivacy')}
        subtitle={t('about.googleUse')}
        url="https://policies.google.com/privacy"
      />
      <SectionLabel>{t('about.licenses')}</SectionLabel>
      {Object.entries(WORKS_BY_LICENSE).map(([license, works]) => (
        <ExternalLinkRow
          key={license}
          title={license}
          subtitle={works}
          url={`https://spdx.org/licenses/${license}.html`}
        />
      ))}
    </>
  );
}
