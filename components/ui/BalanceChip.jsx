import { router } from 'expo-router';
import { useAuth } from '../../context/AuthContext.jsx';
import { PointsChip } from './PointsChip.jsx';
import { Touchable } from './Touchable.jsx';

/** The signed-in user's balance, which opens Rewards. A guest sees nothing. */
export function BalanceChip() {
  const { profile } = useAuth();
  if (!profile) return null;
  return (
    <Touchable hitSlop={6} onPress={() => router.navigate('/rewards')}>
      <PointsChip points={profile.points} />
    </Touchable>
  );
}
