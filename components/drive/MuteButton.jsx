import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { useUpdateSettings } from '../../hooks/useUpdateSettings.js';
import { Icon } from '../ui/Icon.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** Muting lasts for this drive. Unmuting while audio alerts are off turns that setting on. */
export function MuteButton() {
  const { t } = useTranslation();
  const { driveSession } = useServices();
  const { profile } = useAuth();
  const updateSettings = useUpdateSettings();
  const isMuted = useDriveState((state) => state.isMuted);

  function toggleMute() {
    if (isMuted && !profile.audioAlerts) updateSettings({ audioAlerts: true });
    driveSession.setMuted(!isMuted);
  }

  return (
    <Touchable
      aria-label={isMuted ? t('drive.unmute') : t('drive.mute')}
      onPress={toggleMute}
      className={`h-14 w-14 items-center justify-center rounded-[18px] border-2 ${isMuted ? 'border-danger/40 bg-danger/10' : 'border-border bg-card'}`}
    >
      <Icon name={isMuted ? 'volume-off' : 'volume-high'} size={26} tone={isMuted ? 'danger' : 'text'} />
    </Touchable>
  );
}
