import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../context/AuthContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useLanguage } from '../context/LanguageContext.jsx';
import { useMapStore } from '../context/MapContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { loadAlertLog } from '../services/alertLog.js';
import { createAnnouncer } from '../services/announcer.js';
import { getUserKey, readJson, writeJson } from '../services/storage.js';
import { showToast } from '../services/toast.js';
import { formatVoiceNotice } from '../utils/warningText.js';
import { usePermission } from './usePermission.js';

/**
 * Returns `{ startDrive, isStarting }` for a signed-in user. `startDrive({ route, destination, hazards })` asks for the
 * location permission, explains a missing voice, and opens Drive mode. Without an argument the drive has no destination.
 */
export function useStartDrive() {
  const { t } = useTranslation();
  const { backend, driveLocation, driveSession, notifications, speech } = useServices();
  const { uid, profile } = useAuth();
  const { language: languageCode } = useLanguage();
  const locationPermission = usePermission('location');
  const mapStore = useMapStore();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const [isStarting, setIsStarting] = useState(false);

  function askToContinue({ continueLabel, ...content }) {
    const cancelAction = { label: t('common.cancel'), value: false, variant: 'secondary' };
    return showDialog({ ...content, actions: [{ label: continueLabel, value: true }, cancelAction] });
  }

  async function ensureLocationPermission() {
    if (await locationPermission.requestPermission()) return true;
    if (locationPermission.status !== 'denied') return false;
    const shouldOpenSettings = await askToContinue({
      icon: 'crosshairs-off',
      title: t('drive.locationDenied.title'),
      message: t('drive.locationDenied.message'),
      continueLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await locationPermission.openSystemSettings();
    return false;
  }

  /** The notice shows until the user has accepted it, and again when the language or the installed voices change. */
  async function confirmVoice({ voiceLanguageCode }) {
    const message = formatVoiceNotice({ languageCode, voiceLanguageCode }, t);
    const storageKey = getUserKey(uid, `isVoiceNoticeAccepted/${languageCode}/${voiceLanguageCode}`);
    if (!profile.audioAlerts || message === null || (await readJson(storageKey))) return true;
    const content = { icon: 'account-voice-off', title: t('voice.missingTitle'), message };
    const isAccepted = await askToContinue({ ...content, continueLabel: t('common.continue') });
    await writeJson(storageKey, isAccepted);
    return isAccepted;
  }

  async function openDrive({ route, destination, hazards }) {
    if (!(await ensureLocationPermission())) return;
    const announcer = await createAnnouncer({ speech, notifications }, languageCode);
    if (!navigation.isFocused() || !(await confirmVoice(announcer))) return;

    const alertLog = await loadAlertLog(uid, 'drive');
    const notification = { title: t('drive.service.title'), body: t('drive.service.body') };
    await driveSession.startDrive(
      {
        route,
        destination,
        hazards: hazards ?? mapStore.getState().reports,
        hasAllRouteHazards: Boolean(hazards),
        settings: profile,
      },
      { backend, driveLocation, announcer, alertLog, notification },
    );
    router.push('/drive');
  }

  async function startDrive(plan = {}) {
    if (isStarting) return;
    setIsStarting(true);
    await openDrive(plan).catch(() => {
      showToast({ tone: 'danger', title: t('drive.startFailed.title'), message: t('drive.startFailed.message') });
    });
    setIsStarting(false);
  }

  return { startDrive, isStarting };
}
