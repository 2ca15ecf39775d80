import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-qr-code';
import { useFormat } from '../../context/LanguageContext.jsx';
import { showToast } from '../../services/toast.js';
import { Icon } from '../ui/Icon.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { CodeText } from './CodeText.jsx';
import { OfferPanel } from './OfferPanel.jsx';
import { REDEMPTION_STATUS_STYLES } from './RedemptionStatusBadge.jsx';
import { RedemptionStatusText } from './RedemptionStatusText.jsx';

// A code is 21 modules wide, and scanners need black on white with a quiet zone of 4 modules, in the dark theme too.
const QR_MODULE_SIZE = 7;
const QR_SIZE = 21 * QR_MODULE_SIZE;
const QUIET_ZONE_STYLE = { padding: 4 * QR_MODULE_SIZE, borderRadius: 20, backgroundColor: 'white' };

function CodeImage({ code }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('redemption.qrCode')} style={QUIET_ZONE_STYLE}>
      <QRCode value={code} size={QR_SIZE} level="M" fgColor="black" bgColor="white" />
    </View>
  );
}

/** Replaces the QR code of a code that is no longer valid. The time since use lets staff tell a new use from an old one. */
function StatusImage({ redemption, status, nowMs }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const title =
    status === 'used'
      ? t('redemption.usedAgo', { timeAgo: formatTimeAgo(redemption.usedAtMs, nowMs) })
      : t('redemption.noLongerValid');
  return (
    <>
      <IconTile {...REDEMPTION_STATUS_STYLES[status]} size={120} />
      <Text variant="subheading" align="center" aria-live="polite">
        {title}
      </Text>
    </>
  );
}

function CopyButton({ code }) {
  const { t } = useTranslation();

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast({ tone: 'success', title: t('redemption.copied') });
  }

  return (
    <Touchable
      aria-label={t('redemption.copy')}
      onPress={copyCode}
      hitSlop={6}
      className="h-12 w-9 items-end justify-center"
    >
      <Icon name="content-copy" tone="accentText" />
    </Touchable>
  );
}

export function CodePanel({ redemption, status, nowMs }) {
  const { t } = useTranslation();
  const isReady = status === 'ready';

  return (
    <OfferPanel
      offer={redemption}
      picture={
        isReady ? (
          <CodeImage code={redemption.code} />
        ) : (
          <StatusImage redemption={redemption} status={status} nowMs={nowMs} />
        )
      }
    >
      <View className="-mt-2">
        <View className="flex-row items-center justify-center">
          <CodeText code={redemption.code} isValid={isReady} />
          <CopyButton code={redemption.code} />
        </View>
        <Text variant="caption" tone="secondary" align="center">
          <RedemptionStatusText redemption={redemption} status={status} align="center" />
          {isReady && t('format.separator') + t('redemption.opensOffline')}
        </Text>
      </View>
    </OfferPanel>
  );
}
