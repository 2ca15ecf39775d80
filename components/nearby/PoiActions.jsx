import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { useTheme } from '../../hooks/useTheme.js';
import { showToast } from '../../services/toast.js';
import { createPhoneUrl } from '../../utils/poiText.js';
import { Chip } from '../ui/Chip.jsx';

/** "Report a hazard here", with Call and Website as far as `poi` has the details. */
export function PoiActions({ poi: { lat, lng, phone, website } }) {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInGate();
  const iconColor = useTheme().colors.accentText;

  function openUrl(url) {
    Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('nearby.noAppForAction') }));
  }

  function reportHazard() {
    requireSignIn(() => router.navigate({ pathname: '/report/new', params: { lat, lng } }));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {phone && (
        <Chip
          icon="phone"
          iconColor={iconColor}
          label={t('nearby.call')}
          onPress={() => openUrl(createPhoneUrl(phone))}
        />
      )}
      {website && (
        <Chip icon="web" iconColor={iconColor} label={t('nearby.website')} onPress={() => openUrl(website)} />
      )}
      <Chip icon="map-marker-plus" iconColor={iconColor} label={t('nearby.reportHere')} onPress={reportHazard} />
    </View>
  );
}
