import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAutoDismiss } from '../../hooks/useAutoDismiss.js';
import { useReportVote } from '../../hooks/useReportVote.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { Button } from '../ui/Button.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

const PROMPT_TIMEOUT_MS = 10_000;

/** Asks whether a passed hazard is still there, and closes by itself when it gets no answer. */
export function PassedHazardPrompt({ hazard }) {
  const { t } = useTranslation();
  const { dismissPassedHazard } = useServices().driveSession;
  const { canVote, castVote } = useReportVote(hazard);
  const isOnline = useIsOnline();
  const { color, icon } = HAZARD_STYLES[hazard.category];

  useAutoDismiss(dismissPassedHazard, PROMPT_TIMEOUT_MS);

  function submitVote(kind) {
    castVote(kind);
    dismissPassedHazard();
  }

  if (!canVote || !isOnline) return null;
  return (
    <View aria-live="polite" className="gap-3 border-b-2 border-border pb-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} size={40} isSolid />
        <Text variant="subheading" maxFontSizeMultiplier={1.2} className="flex-1">
          {t('drive.passedQuestion', { hazard: t(`speech.hazard.${hazard.category}`) })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          icon="check-bold"
          label={t('drive.stillThere')}
          onPress={() => submitVote('confirm')}
          className="shrink grow"
        />
        <Button
          icon="close-thick"
          variant="secondary"
          label={t('drive.gone')}
          onPress={() => submitVote('dismiss')}
          className="shrink grow"
        />
      </View>
    </View>
  );
}
