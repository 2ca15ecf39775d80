import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useOutbox } from '../context/OutboxContext.jsx';
import { usePositionStore } from '../context/PositionContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { readDraft, removeDraft, saveDraft } from '../services/reportDrafts.js';
import { applyLaterFix, createDraft, createFixPin, createManualPin } from '../utils/reportDraft.js';

/**
 * Holds the draft of the New Report form, and stores each change so that it survives the end of the app.
 * A new draft takes the current time, and the current position or `initialCoordinate`. `draft` is null while it loads.
 */
export function useReportDraft(initialCoordinate) {
  const { photos } = useServices();
  const outbox = useOutbox();
  const positionStore = usePositionStore();
  const [draft, setDraft] = useState(null);
  const [restoredDraftId, setRestoredDraftId] = useState(null);
  const closedDraftIdRef = useRef(null);

  function createNewDraft() {
    const nowMs = Date.now();
    const { position } = positionStore.getState();
    const pin = initialCoordinate ? createManualPin(initialCoordinate) : createFixPin(position, nowMs);
    return createDraft({ id: randomUUID(), pin, nowMs });
  }

  const openDraft = useEffectEvent((storedDraft) => {
    setRestoredDraftId(storedDraft?.id);
    setDraft(storedDraft ?? createNewDraft());
  });

  useEffect(() => {
    readDraft(outbox).then((storedDraft) => openDraft(storedDraft));
  }, [outbox]);

  useEffect(
    () => positionStore.subscribe(({ position }) => setDraft((current) => current && applyLaterFix(current, position))),
    [positionStore],
  );

  useEffect(() => {
    if (draft && draft.id !== closedDraftIdRef.current) saveDraft(outbox.uid, draft);
  }, [draft, outbox]);

  /** Ends the draft and keeps its photos, which the Outbox has taken over. */
  function closeDraft() {
    closedDraftIdRef.current = draft.id;
    removeDraft(outbox.uid);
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
    isRestored: draft !== null && draft.id === restoredDraftId,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    updatePhotoPaths: (getPaths) => setDraft((current) => ({ ...current, photoPaths: getPaths(current.photoPaths) })),
    closeDraft,
    discardDraft,
    restartDraft,
  };
}
