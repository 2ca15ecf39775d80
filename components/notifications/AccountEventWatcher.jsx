import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { describeAccountEvent } from '../../functions/src/domain/push.js';
import { reportIdSchema } from '../../functions/src/domain/reports.js';
import { usePushRegistration } from '../../hooks/usePushRegistration.js';
import { subscribeToAccountEvents } from '../../services/accountEvents.js';
import { showToast } from '../../services/toast.js';

const EVENT_TONES = { confirmed: 'points', resolved: 'success', removed: 'danger' };

/** Shows a banner when one of the user's reports changes, sets up notifications, and opens the report of a tapped one. */
export function AccountEventWatcher() {
  const { t } = useTranslation();
  const { backend, notifications } = useServices();
  const { uid } = useAuth();
  const showOnMap = useShowOnMap();

  const showEventBanner = useEffectEvent((event) => {
    const { title, body } = describeAccountEvent(event, t);
    const onPress = () => showOnMap({ type: 'report', reportId: event.reportId });
    showToast({ title, message: body, tone: EVENT_TONES[event.type], onPress });
  });

  const handleNotificationTap = useEffectEvent((data) => {
    if (reportIdSchema.safeParse(data).success) showOnMap({ type: 'report', reportId: data.reportId });
  });

  usePushRegistration();

  useEffect(() => {
    notifications.createNotificationChannels(t);
  }, [notifications, t]);

  useEffect(() => {
    notifications.enableForegroundNotifications();
    return notifications.subscribeToNotificationTaps((data) => handleNotificationTap(data));
  }, [notifications]);

  useEffect(() => {
    if (uid) return subscribeToAccountEvents(backend.firestore, uid, (event) => showEventBanner(event));
  }, [backend, uid]);

  return null;
}
