import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useServices } from '../../context/ServicesContext.jsx';
import { documentIdSchema } from '../../functions/src/domain/commonSchemas.js';
import { useLinkedReportId } from '../../hooks/useReportLink.js';
import { useWelcomeState } from '../../hooks/useWelcomeState.js';
import NotFoundScreen from '../+not-found.jsx';

function getReturnPath({ isWelcomeCompleted, isDriving }) {
  if (!isWelcomeCompleted) return '/welcome';
  // Leaving Drive mode would end the drive, so the sheet waits beneath it.
  return isDriving ? '/drive' : '/';
}

/** The target of `agadar://report/<id>`, which redirects to the report's sheet on the map. */
export default function ReportLinkScreen() {
  const { driveSession } = useServices();
  const { isWelcomeCompleted } = useWelcomeState();
  const [, setLinkedReportId] = useLinkedReportId();
  const reportId = documentIdSchema.safeParse(useLocalSearchParams().id).data;

  useFocusEffect(() => {
    if (!reportId) return;
    setLinkedReportId(reportId);
    router.dismissTo(getReturnPath({ isWelcomeCompleted, isDriving: Boolean(driveSession.getState().drive) }));
  });

  return reportId ? null : <NotFoundScreen />;
}
