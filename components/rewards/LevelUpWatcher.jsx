import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAuth } from '../../context/AuthContext.jsx';
import { useOpenSheets } from '../../context/SheetContext.jsx';
import { useStoredState } from '../../hooks/useStoredState.js';
import { getUserKey } from '../../services/storage.js';
import { LevelUpCard } from './LevelUpCard.jsx';

/** Announces a level above the last one shown. It waits for a tab screen, so it never covers Drive mode or a form. */
export function LevelUpWatcher() {
  const { uid, profile } = useAuth();
  const level = profile?.level;
  const [shownLevel, setShownLevel, isLoaded] = useStoredState(uid && getUserKey(uid, 'shownLevel'), Infinity);
  const isTabScreen = useSegments()[0] === '(tabs)';
  const { openSheetCount } = useOpenSheets();

  // The first level on this phone and a drop after a redemption are stored without an announcement.
  const isSilentChange = isLoaded && level < shownLevel;
  const storeLevel = useEffectEvent(() => setShownLevel(level));
  useEffect(() => {
    if (isSilentChange) storeLevel();
  }, [isSilentChange]);

  const isVisible = level > shownLevel && isTabScreen && openSheetCount === 0;
  return isVisible && <LevelUpCard key={level} level={level} onClose={() => setShownLevel(level)} />;
}
