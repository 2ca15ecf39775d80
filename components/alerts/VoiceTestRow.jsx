import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { createAnnouncer } from '../../services/announcer.js';
import { formatSpokenWarning, formatVoiceNotice } from '../../utils/warningText.js';
import { Banner } from '../ui/Banner.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Row } from '../ui/Row.jsx';

const EXAMPLE_WARNING = { warnings: [{ hazard: { category: 'pothole_crack' }, distanceM: 300 }], isOnRoute: true };

function formatExampleWarning(t) {
  return formatSpokenWarning(EXAMPLE_WARNING, t);
}

/** Plays a warning as Drive mode would. Each test looks up the voices again, so it finds a newly installed one. */
export function VoiceTestRow() {
  const { t } = useTranslation();
  const services = useServices();
  const { language: languageCode } = useLanguage();
  const [notice, setNotice] = useState(null);
  const [isPlaying, setIsPlaying] = useState(false);

  async function playExample() {
    setIsPlaying(true);
    const { voiceLanguageCode, announceText } = await createAnnouncer(services, languageCode);
    setNotice(formatVoiceNotice({ languageCode, voiceLanguageCode }, t));
    await announceText(formatExampleWarning);
    setIsPlaying(false);
  }

  return (
    <>
      <Row
        icon="account-voice"
        aria-label={t('alerts.voiceTest')}
        title={t('alerts.voiceTest')}
        subtitle={formatExampleWarning(t)}
        trailing={<Icon name={isPlaying ? 'waveform' : 'play-circle'} size={32} tone="accentText" />}
        disabled={isPlaying}
        onPress={playExample}
      />
      {notice && <Banner icon="account-voice-off" tone="warning" message={notice} />}
    </>
  );
}
