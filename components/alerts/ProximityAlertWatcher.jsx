import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useProximityAlerts } from '../../hooks/useProximityAlerts.js';
import { showToast } from '../../services/toast.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { formatProximityAlert } from '../../utils/warningText.js';

function ProximityAlertNotifier() {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { notifications, permissions } = useServices();
  const { profile } = useAuth();
  const { requestPermission } = usePermission('notifications');
  const showOnMap = useShowOnMap();

  async function showAlerts(alerts) {
    const { title, body } = formatProximityAlert(alerts, { t, ...formatters });
    const { id: reportId, category } = alerts[0].hazard;
    const { status } = await permissions.getPermission('notifications');
    if (status === 'granted') {
      await notifications.showNotification({ title, body, data: { reportId }, hasSound: profile.audioAlerts });
      return;
    }

    function openReport() {
      showOnMap({ type: 'report', reportId });
      if (status === 'undetermined') requestPermission();
    }
    showToast({ title, message: body, tone: 'warning', icon: HAZARD_STYLES[category].icon, onPress: openReport });
  }

  useProximityAlerts(showAlerts);
  return null;
}

/** Alerts a signed-in user to hazards nearby, except during a drive, which has its own warnings. */
export function ProximityAlertWatcher() {
  const { uid, profile } = useAuth();
  const isDriving = useDriveState((state) => state.drive !== null);
  const isEnabled = profile?.alertCategories.length > 0 && !isDriving;
  return isEnabled && <ProximityAlertNotifier key={uid} />;
}
