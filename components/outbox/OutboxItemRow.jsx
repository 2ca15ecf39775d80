import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useOutboxStatus } from '../../hooks/useOutboxStatus.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { PhotoThumbnail } from '../newReport/PhotoThumbnail.jsx';
import { Badge } from '../ui/Badge.jsx';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { OutboxItemStatus } from './OutboxItemStatus.jsx';

/** The card of an unsent report. */
export function OutboxItemRow({ item }) {
  const { t } = useTranslation();
  const { formatTimeAgo, joinDetails } = useFormat();
  const nowMs = useNowMs();
  const describeStatus = useOutboxStatus();
  const { icon, tone, label, title, message } = describeStatus(item);
  const { category, note } = item.payload;
  const locationText = getLocationText({ ...item.payload, address: item.address });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <IconTile {...HAZARD_STYLES[category]} isSolid />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong">{t(`hazard.${category}`)}</Text>
            <Badge icon={icon} tone={tone} label={label} />
          </View>
          <Text variant="caption" tone="secondary">
            {joinDetails([locationText, formatTimeAgo(item.capturedAtMs, nowMs)])}
          </Text>
        </View>
      </View>
      {Boolean(note) && <Text numberOfLines={2}>{note}</Text>}
      {item.photoPaths.length > 0 && (
        <View className="flex-row gap-2">
          {item.photoPaths.map((photoPath, photoIndex) => (
            <PhotoThumbnail key={photoPath} photoPath={photoPath} photoIndex={photoIndex} size={52} />
          ))}
        </View>
      )}
      <OutboxItemStatus item={item} title={title} message={message} />
    </Card>
  );
}
