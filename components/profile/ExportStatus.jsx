import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner.jsx';
import { Card } from '../ui/Card.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';

const BYTES_PER_MEGABYTE = 1_000_000;

/** `photoCount` is 0 while the records load. */
export function ExportProgress({ completedPhotoCount, photoCount }) {
  const { t } = useTranslation();
  const label =
    photoCount > 0
      ? t('dataExport.loadingPhotos', { completedPhotoCount, photoCount })
      : t('dataExport.loadingRecords');
  return (
    <Card className="gap-2.5">
      <Text variant="strong">{label}</Text>
      <ProgressBar progress={photoCount > 0 ? completedPhotoCount / photoCount : 0} label={label} />
      <Text variant="caption" tone="secondary">
        {t('dataExport.keepOpen')}
      </Text>
    </Card>
  );
}

export function ExportResult({ archives, missingPhotoCount, isSharing, onShare }) {
  const { t } = useTranslation();
  return (
    <>
      {missingPhotoCount > 0 && (
        <Banner icon="image-off" tone="warning" message={t('dataExport.missingPhotos', { count: missingPhotoCount })} />
      )}
      {archives.length > 1 && <Banner message={t('dataExport.severalFiles')} />}
      <SectionLabel>{t('dataExport.ready')}</SectionLabel>
      {archives.map((archive) => (
        <Row
          key={archive.fileName}
          icon="folder-zip"
          iconTone="success"
          title={archive.fileName}
          subtitle={t('dataExport.megabytes', { value: Math.ceil((archive.byteCount / BYTES_PER_MEGABYTE) * 10) / 10 })}
          trailing={
            <IconButton
              icon="share-variant"
              label={t('dataExport.shareFile', { fileName: archive.fileName })}
              disabled={isSharing}
              onPress={() => onShare(archive)}
            />
          }
        />
      ))}
    </>
  );
}
