import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NewReportForm } from '../../components/newReport/NewReportForm.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { coordinateSchema } from '../../functions/src/domain/commonSchemas.js';
import { REPORT_POINTS } from '../../functions/src/domain/points.js';
import { useStoredDraft } from '../../hooks/useReportDraft.js';

function DraftLoader({ header }) {
  const { lat, lng } = useLocalSearchParams();
  const initialCoordinate = coordinateSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  const storedDraft = useStoredDraft();
  if (storedDraft === undefined) return <Screen {...header} />;
  return <NewReportForm header={header} storedDraft={storedDraft} initialCoordinate={initialCoordinate} />;
}

/** The optional params `lat` and `lng` place the pin. */
export default function NewReportScreen() {
  const { t } = useTranslation();
  const header = { label: t('newReport.reward', { points: REPORT_POINTS }), title: t('newReport.title') };
  return (
    <SignedInOnly {...header} icon="map-marker-plus" message={t('newReport.signInMessage')}>
      <DraftLoader header={header} />
    </SignedInOnly>
  );
}
