import { Redirect } from 'expo-router';
import { NoteEditor } from '../../components/reports/NoteEditor.jsx';
import { useMapState } from '../../context/MapContext.jsx';
import { useReport } from '../../hooks/useReport.js';

/** Edits the note of the report that is selected on the map. */
export default function EditNoteScreen() {
  const reportId = useMapState((state) => state.selection?.reportId);
  const { report } = useReport(reportId);
  if (!reportId) return <Redirect href="/" />;
  return report && <NoteEditor key={report.id} report={report} />;
}
