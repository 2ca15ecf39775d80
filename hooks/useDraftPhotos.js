import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { MAX_PHOTO_COUNT } from '../functions/src/domain/reports.js';
import { showToast } from '../services/toast.js';

/** Adds photos to the draft of `useReportDraft` and removes them. `pendingCount` images are still being encoded. */
export function useDraftPhotos({ draft, updateDraft, addPhoto, removePhoto }) {
  const { t } = useTranslation();
  const { uid } = useAuth();
  const { photos } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const freeSlotCount = MAX_PHOTO_COUNT - draft.photoPaths.length - pendingCount;

  function showPhotoError() {
    showToast({ tone: 'danger', title: t('newReport.photoError.title'), message: t('newReport.photoError.message') });
  }

  async function addImages(imageUris) {
    const acceptedUris = imageUris.slice(0, freeSlotCount);
    setPendingCount((count) => count + acceptedUris.length);
    // One image at a time: decoding several at once exhausts the memory of a small phone.
    for (const imageUri of acceptedUris) {
      await photos.storePhoto(uid, imageUri).then(addPhoto, showPhotoError);
      setPendingCount((count) => count - 1);
    }
  }

  async function receivePickerResult(imageUrisPromise) {
    await imageUrisPromise.then(addImages, showPhotoError);
    updateDraft({ isPickerOpen: false });
  }

  function pickFromGallery() {
    updateDraft({ isPickerOpen: true });
    return receivePickerResult(photos.pickImageUris(freeSlotCount));
  }

  const recoverPickerResult = useEffectEvent(() => {
    if (draft.isPickerOpen) receivePickerResult(photos.recoverPickedImageUris());
  });

  useEffect(() => {
    recoverPickerResult();
  }, []);

  return { pendingCount, freeSlotCount, addImages, pickFromGallery, removePhoto };
}
