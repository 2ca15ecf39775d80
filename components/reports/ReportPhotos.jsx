import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../ui/Touchable.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';
import { RemotePhoto } from './RemotePhoto.jsx';

const WINDOW_HEIGHT_RATIO = 0.17;

/** A mosaic of a report's photos. A tap opens them full screen. */
export function ReportPhotos({ photoUrls }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  if (photoUrls.length === 0) return null;

  const [firstTile, secondTile, ...otherTiles] = photoUrls.map((url, index) => (
    <Touchable
      key={url}
      aria-label={t('report.photo.position', { number: index + 1, total: photoUrls.length })}
      onPress={() => setOpenIndex(index)}
      className="flex-1 overflow-hidden rounded-2xl bg-slate-600"
    >
      <RemotePhoto url={url} contentFit="cover" />
    </Touchable>
  ));

  return (
    <>
      <View className="flex-row gap-2.5" style={{ height }}>
        <View className="flex-[5]">{firstTile}</View>
        {secondTile && (
          <View className="flex-[3] gap-2.5">
            {secondTile}
            {otherTiles.length > 0 && <View className="flex-1 flex-row gap-1.5">{otherTiles}</View>}
          </View>
        )}
      </View>
      {openIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
