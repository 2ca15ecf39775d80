import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useOutbox } from '../context/OutboxContext.jsx';
import { usePositionStore } from '../context/PositionContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { readDraft, removeDraft, saveDraft } from '../services/reportDrafts.js';
import { applyLaterFix, createDraft, createFixPin, createManualPin } from '../utils/reportDraft.js';

/** Returns the draft that was open when the app last ended: undefined while it loads, and null without one. */
export function useStoredDraft() {
  const outbox = useOutbox();
  const [storedDraft, setStoredDraft] = useState();
  useEffect(() => {
    readDraft(outbox).then(setStoredDraft);
  }, [outbox]);
  return storedDraft;
}

/**
 * Holds the draft of the New Report form, and stores each change so that it survives the end of the app.
 * Without a `storedDraft` it starts one at the current time, and at `initialCoordinate` or the current position.
 */
export function useReportDraft({ storedDraft, initialCoordinate }) {
  const { photos } = useServices();
  const { uid } = useAuth();
  const positionStore = usePositionStore();
  const closedDraftIdRef = useRef(null);

  function createNewDraft() {
    const nowMs = Date.now();
    const { position } = positionStore.getState();
    const pin = initialCoordinate ? createManualPin(initialCoordinate) : createFixPin(position, nowMs);
    return createDraft({ id: randomUUID(), pin, nowMs });
  }

  const [draft, setDraft] = useState(() => storedDraft ?? createNewDraft());

  useEffect(
    () => positionStore.subscribe(({ position }) => setDraft((current) => applyLaterFix(current, position))),
    [positionStore],
  );

  useEffect(() => {
    if (draft.id !== closedDraftIdRef.current) saveDraft(uid, draft);
  }, [draft, uid]);

  function addPhoto(photoPath) {
    // The user can discard the draft while a photo is being encoded.
    if (draft.id === closedDraftIdRef.current) photos.deletePhotos([photoPath]);
    else setDraft((current) => ({ ...current, photoPaths: [...current.photoPaths, photoPath] }));
  }

  function removePhoto(photoPath) {
    setDraft((current) => ({ ...current, photoPaths: current.photoPaths.filter((path) => path !== photoPath) }));
    photos.deletePhotos([photoPath]);
  }

  /** Ends the draft and keeps its photos, which the Outbox has taken over. */
  function closeDraft() {
    closedDraftIdRef.current = draft.id;
    removeDraft(uid);
  }

  function discardDraft() {
    closeDraft();
    photos.deletePhotos(draft.photoPaths);
  }

  function restartDraft() {
    discardDraft();
    setDraft(createNewDraft());
  }

  return {
    draft,
    isRestored: draft.id === storedDraft?.id,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    addPhoto,
    removePhoto,
    closeDraft,
    discardDraft,
    restartDraft,
  };
}
