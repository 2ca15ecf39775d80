import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/AuthContext.jsx';
import { useFormat } from '../../context/LanguageContext.jsx';
import { getPublicName } from '../../functions/src/domain/leaderboards.js';
import { useTheme } from '../../hooks/useTheme.js';
import { REWARD_COLORS } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Text } from '../ui/Text.jsx';

const MEDAL_COLORS = [REWARD_COLORS.gold, REWARD_COLORS.silver, REWARD_COLORS.bronze];

export function LeaderboardRow({ row: { rank, displayName, points, isOwn } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { profile } = useAuth();
  // The profile is live, so a new name or anonymity shows without reloading the leaderboard.
  const name = (isOwn ? getPublicName(profile) : displayName) ?? t('leaderboard.anonymous');
  const medalColor = points > 0 ? MEDAL_COLORS[rank - 1] : undefined;
  const edgeColor = medalColor ?? (isOwn ? colors.accent : undefined);

  return (
    <View
      accessible
      aria-label={t(isOwn ? 'leaderboard.ownRowLabel' : 'leaderboard.rowLabel', {
        rank,
        name,
        points: t('common.points', { count: points }),
      })}
      className="flex-row items-center gap-3 rounded-2xl border-2 border-border bg-card px-3 py-2.5"
      style={edgeColor && { borderColor: edgeColor, backgroundColor: `${edgeColor}14` }}
    >
      <View className="min-h-10 min-w-10 justify-center rounded-full px-1" style={{ backgroundColor: medalColor }}>
        <Text
          variant="strong"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={medalColor && { color: REWARD_COLORS.medalText }}
        >
          {formatNumber(rank)}
        </Text>
      </View>
      <View className="flex-1">
        {isOwn && (
          <Text variant="label" tone="accentText">
            {t('leaderboard.you')}
          </Text>
        )}
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </View>
      {medalColor && <Icon name={rank === 1 ? 'crown' : 'medal'} color={medalColor} />}
      <PointsChip points={points} />
    </View>
  );
}
