import { useEffect, useEffectEvent, useState } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useOutboxItems, useSentReports } from '../context/OutboxContext.jsx';
import { usePosition } from '../context/PositionContext.jsx';
import { getGridRanges } from '../functions/src/domain/geohashRanges.js';
import { loadAlertLog } from '../services/alertLog.js';
import { advanceAreaCenter, getAreaBounds } from '../utils/alertArea.js';
import { takeDueProximityAlerts } from '../utils/alertSelection.js';
import { useReportsInBounds } from './useReportsInBounds.js';

/** Calls `onAlerts([{ hazard, distanceM }])` when reports around the signed-in user's position are due for an alert. */
export function useProximityAlerts(onAlerts) {
  const { uid, profile } = useAuth();
  const position = usePosition();
  const outboxItems = useOutboxItems();
  const sentReports = useSentReports();
  const [alertLog, setAlertLog] = useState(null);
  const [areaCenter, setAreaCenter] = useState(position);
  const areaBounds = areaCenter && getAreaBounds(areaCenter, profile.alertRadiusM);
  const { reports, status } = useReportsInBounds(areaBounds, getGridRanges);
  const handleAlerts = useEffectEvent(onAlerts);

  const nextAreaCenter = position && advanceAreaCenter(areaCenter, position);
  if (nextAreaCenter !== areaCenter) setAreaCenter(nextAreaCenter);

  useEffect(() => {
    loadAlertLog(uid, 'proximity').then(setAlertLog);
  }, [uid]);

  useEffect(() => {
    // While loading, `reports` is the stored copy, which can hold reports that have since been resolved.
    if (!alertLog || !position || status === 'loading') return;
    const ownReportIds = new Set([...outboxItems, ...sentReports].map(({ id }) => id));
    const alerts = takeDueProximityAlerts({
      reports: reports.filter(({ id }) => !ownReportIds.has(id)),
      position,
      settings: profile,
      alertLog,
      nowMs: Date.now(),
    });
    if (alerts.length > 0) handleAlerts(alerts);
  }, [alertLog, outboxItems, position, profile, reports, sentReports, status]);
}
