import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/useDataExport.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { Screen } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { ExportProgress, ExportResult } from './ExportStatus.jsx';
import { IconList } from './IconList.jsx';

const CONTENT_ICONS = {
  profile: 'account',
  reports: 'map-marker-multiple',
  photos: 'image-multiple',
  votes: 'thumbs-up-down',
  rewards: 'gift',
};

export function DataExport(screenProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { progress, result, error, isSharing, startExport, shareArchive } = useDataExport();
  const contents = Object.entries(CONTENT_ICONS).map(([name, icon]) => ({
    icon,
    text: t(`dataExport.contents.${name}`),
  }));

  const footer = progress ? (
    <ExportProgress {...progress} />
  ) : (
    <>
      {error && <Banner icon="alert-circle" tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t(result ? 'dataExport.restart' : 'dataExport.start')}
        variant={result ? 'secondary' : 'primary'}
        isDisabled={isSharing}
        onPress={startExport}
      />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {result ? (
        <ExportResult {...result} isSharing={isSharing} onShare={shareArchive} />
      ) : (
        <Text tone="secondary">{t('dataExport.intro')}</Text>
      )}
      <Banner icon="lock-open-variant-outline" tone="warning" message={t('dataExport.warning')} />
      <Card>
        <IconList items={contents} />
      </Card>
    </Screen>
  );
}
