import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDialog } from '../../context/DialogContext.jsx';
import { MAX_PHOTO_COUNT } from '../../functions/src/domain/reports.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Icon } from '../ui/Icon.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { CameraModal } from './CameraModal.jsx';
import { PhotoThumbnail } from './PhotoThumbnail.jsx';

const TILE_SIZE = 68;
const TILE_STYLE = { width: TILE_SIZE, height: TILE_SIZE };
const TILE_CLASSES = 'items-center justify-center rounded-2xl border-2';

function AddPhotoTile({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`${TILE_CLASSES} border-dashed border-secondary/40`}
      style={TILE_STYLE}
    >
      <Icon name={icon} size={28} tone="accentText" />
    </Touchable>
  );
}

function RemovablePhoto({ photoPath, photoIndex, onRemove }) {
  const { t } = useTranslation();
  return (
    <View>
      <PhotoThumbnail photoPath={photoPath} photoIndex={photoIndex} size={TILE_SIZE} />
      <Touchable
        aria-label={t('newReport.removePhoto', { number: photoIndex + 1 })}
        onPress={() => onRemove(photoPath)}
        className="absolute end-0 top-0 h-12 w-12 items-end p-1"
      >
        <View className="rounded-full bg-black/70 p-1">
          <Icon name="close" size={16} tone="white" />
        </View>
      </Touchable>
    </View>
  );
}

/** The draft's photos with the camera and gallery buttons. `draftPhotos` is the result of `useDraftPhotos`. */
export function PhotoPicker({ photoPaths, draftPhotos }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showDialog = useDialog();
  const { requestPermission, openSystemSettings } = usePermission('camera');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { pendingCount, freeSlotCount, addImages, pickFromGallery, removePhoto } = draftPhotos;

  async function offerGallery() {
    setIsCameraOpen(false);
    const runAction = await showDialog({
      icon: 'camera-off',
      title: t('newReport.noCamera.title'),
      message: t('newReport.noCamera.message'),
      actions: [
        { label: t('newReport.pickPhoto'), value: pickFromGallery },
        { label: t('common.openSettings'), value: openSystemSettings, variant: 'secondary' },
        { label: t('common.cancel'), value: null, variant: 'plain' },
      ],
    });
    await runAction?.();
  }

  async function openCamera() {
    if (await requestPermission()) setIsCameraOpen(true);
    else await offerGallery();
  }

  function handleCapture(imageUri) {
    setIsCameraOpen(false);
    addImages([imageUri]);
  }

  return (
    <View className="gap-2">
      <SectionLabel>
        {t('newReport.photos', { photoCount: photoPaths.length, maxPhotoCount: MAX_PHOTO_COUNT })}
      </SectionLabel>
      <View className="flex-row flex-wrap gap-3">
        {photoPaths.map((photoPath, photoIndex) => (
          <RemovablePhoto key={photoPath} photoPath={photoPath} photoIndex={photoIndex} onRemove={removePhoto} />
        ))}
        {Array.from({ length: pendingCount }, (_value, pendingIndex) => (
          <View key={pendingIndex} className={`${TILE_CLASSES} border-border bg-card`} style={TILE_STYLE}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
          </View>
        ))}
        {freeSlotCount > 0 && (
          <>
            <AddPhotoTile icon="camera" label={t('newReport.takePhoto')} onPress={openCamera} />
            <AddPhotoTile icon="image-multiple" label={t('newReport.pickPhoto')} onPress={pickFromGallery} />
          </>
        )}
      </View>
      {isCameraOpen && (
        <CameraModal onCapture={handleCapture} onError={offerGallery} onClose={() => setIsCameraOpen(false)} />
      )}
    </View>
  );
}
