import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useMapState } from '../../context/MapContext.jsx';
import { documentIdSchema } from '../../functions/src/domain/commonSchemas.js';
import NotFoundScreen from '../+not-found.jsx';

/** The target of `agadar://report/<id>`, which hands over to the report's sheet on the map. */
export default function ReportLinkScreen() {
  const setSelection = useMapState((state) => state.setSelection);
  const reportId = documentIdSchema.safeParse(useLocalSearchParams().id).data;

  useFocusEffect(() => {
    if (!reportId) return;
    setSelection({ type: 'report', reportId });
    router.dismissTo('/');
  });

  return reportId ? null : <NotFoundScreen />;
}
