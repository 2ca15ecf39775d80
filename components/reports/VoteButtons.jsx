import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useReportVote } from '../../hooks/useReportVote.js';
import { Button } from '../ui/Button.jsx';
import { Text } from '../ui/Text.jsx';

const VOTE_ICONS = { confirm: 'check-bold', dismiss: 'close-thick' };

/** "Still there" and "Gone" with their counts. After a vote, the filled button is the user's own. */
export function VoteButtons({ report }) {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInGate();
  const { ownVoteKind, voteCounts, castVote } = useReportVote(report);
  const isNarrowWindow = useIsNarrowWindow();
  const filledKind = ownVoteKind ?? 'confirm';

  return (
    <>
      {ownVoteKind && (
        <Text variant="captionStrong" tone="success" align="center" aria-live="polite">
          {t(`report.ownVote.${ownVoteKind}`)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {Object.entries(VOTE_ICONS).map(([kind, icon]) => (
          <Button
            key={kind}
            label={t(`report.vote.${kind}`, { voteCount: voteCounts[kind] })}
            icon={isNarrowWindow ? null : icon}
            variant={kind === filledKind ? 'primary' : 'secondary'}
            aria-selected={kind === ownVoteKind}
            disabled={ownVoteKind !== null}
            onPress={() => requireSignIn(() => castVote(kind))}
            className="grow"
          />
        ))}
      </View>
    </>
  );
}
