import { useTranslation } from 'react-i18next';
import { Linking, Share, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { showToast } from '../../services/toast.js';
import { createPhoneUrl, createPoiShareMessage, getPoiName } from '../../utils/poiText.js';
import { Chip } from '../ui/Chip.jsx';

/** Call, Website and Share, as far as `poi` has the details. */
export function PoiActions({ poi }) {
  const { t } = useTranslation();
  const iconColor = useTheme().colors.accentText;
  const showFailure = () => showToast({ tone: 'danger', title: t('nearby.noAppForAction') });
  const openUrl = (url) => Linking.openURL(url).catch(showFailure);
  const sharePoi = () => Share.share({ message: createPoiShareMessage(poi, getPoiName(poi, t)) }).catch(showFailure);

  return (
    <View className="flex-row flex-wrap gap-2">
      {poi.phone && (
        <Chip
          icon="phone"
          iconColor={iconColor}
          label={t('nearby.call')}
          onPress={() => openUrl(createPhoneUrl(poi.phone))}
        />
      )}
      {poi.website && (
        <Chip icon="web" iconColor={iconColor} label={t('nearby.website')} onPress={() => openUrl(poi.website)} />
      )}
      <Chip icon="share-variant" iconColor={iconColor} label={t('common.share')} onPress={sharePoi} />
    </View>
  );
}
