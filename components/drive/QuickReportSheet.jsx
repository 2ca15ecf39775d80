import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { useAutoDismiss } from '../../hooks/useAutoDismiss.js';
import { useFileReport } from '../../hooks/useFileReport.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { IconTile } from '../ui/IconTile.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The sheet covers the map, and a driver may have no hand free to close it. */
const SHEET_TIMEOUT_MS = 30_000;

/** Files a report at `coordinate` with one tap on its category. The tiles are sized for a phone in a car mount. */
export function QuickReportSheet({ coordinate: { lat, lng }, onClose }) {
  const { t } = useTranslation();
  const { driveSession } = useServices();
  const fileReport = useFileReport();

  useAutoDismiss(onClose, SHEET_TIMEOUT_MS);

  async function submitCategory(category) {
    onClose();
    const reportId = await fileReport({ category, lat, lng });
    if (reportId) driveSession.suppressWarning(reportId);
  }

  return (
    <Sheet isModal onClose={onClose}>
      <SheetHeader label={t('drive.quickReportLabel')} title={t('tabs.newReport')} />
      <View className="flex-row flex-wrap gap-2.5">
        {HAZARD_CATEGORIES.map((category) => (
          <Touchable
            key={category}
            aria-label={t(`hazard.${category}`)}
            onPress={() => submitCategory(category)}
            className="grow basis-[28%] items-center gap-2 rounded-2xl border-2 border-border bg-card px-1 py-3"
          >
            <IconTile {...HAZARD_STYLES[category]} size={52} isSolid />
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.2}>
              {t(`hazard.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
