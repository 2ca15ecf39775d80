import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.jsx';

/** A square preview of a photo that is stored on the phone. */
export function PhotoThumbnail({ photoPath, photoIndex, size }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={t('newReport.photo', { number: photoIndex + 1 })}
      source={{ uri: photos.getPhotoUri(photoPath) }}
      // The disk cache would keep a copy of the photo after sign-out.
      cachePolicy="memory"
      style={{ width: size, aspectRatio: 1, borderRadius: 16 }}
    />
  );
}
