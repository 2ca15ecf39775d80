import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useMapState } from '../../context/MapContext.jsx';
import { PoiRow } from '../nearby/PoiRow.jsx';
import { PoiSheet } from '../nearby/PoiSheet.jsx';
import { ReportRow } from '../reports/ReportRow.jsx';
import { ReportSheet } from '../reports/ReportSheet.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';

function MarkerListSheet({ reports, pois, ...sheetProps }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const setSelection = useMapState((state) => state.setSelection);
  const countLabels = [
    reports.length > 0 && t('map.reportCount', { count: reports.length }),
    pois.length > 0 && t('map.poiCount', { count: pois.length }),
  ];

  return (
    <Sheet maxHeightRatio={0.65} {...sheetProps}>
      <SheetHeader icon="map-marker-multiple" label={joinDetails(countLabels)} title={t('map.markerListTitle')} />
      {reports.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          onPress={() => setSelection({ type: 'report', reportId: report.id })}
        />
      ))}
      {pois.map((poi) => (
        <PoiRow key={poi.id} poi={poi} onPress={() => setSelection({ type: 'poi', poi })} />
      ))}
    </Sheet>
  );
}

/** The sheet of the map's `selection`. `onClose` and `onHeightChange` go to `Sheet`. */
export function SelectionSheet({ selection, reportState, ...sheetProps }) {
  if (selection.type === 'report') {
    return <ReportSheet key={selection.reportId} reportState={reportState} {...sheetProps} />;
  }
  if (selection.type === 'poi') return <PoiSheet key={selection.poi.id} poi={selection.poi} {...sheetProps} />;
  return <MarkerListSheet reports={selection.reports} pois={selection.pois} {...sheetProps} />;
}
