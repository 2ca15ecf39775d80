/** Below this distance the vehicle reaches the hazard before a spoken number would help. */
const IMMEDIATE_DISTANCE_M = 75;
const MAX_NAMED_CATEGORY_COUNT = 2;

function roundSpokenDistanceM(distanceM) {
  const stepM = distanceM < 300 ? 50 : 100;
  return Math.round(distanceM / stepM) * stepM;
}

function formatHazards(categories, t) {
  const distinctCategories = [...new Set(categories)];
  if (distinctCategories.length > MAX_NAMED_CATEGORY_COUNT) {
    return t('speech.hazardAndMore', { hazard: t(`speech.hazard.${categories[0]}`) });
  }
  const [first, second] = distinctCategories.map((category) => {
    const isRepeated = categories.indexOf(category) !== categories.lastIndexOf(category);
    return isRepeated ? t(`speech.hazards.${category}`) : t(`speech.hazard.${category}`);
  });
  return second ? t('speech.hazardPair', { first, second }) : first;
}

/** Returns one sentence for `warnings` (`[{ hazard, distanceM }]`, nearest first), with the nearest one's distance. */
export function formatSpokenWarning({ warnings, isOnRoute }, t) {
  const categories = warnings.map(({ hazard }) => hazard.category);
  const hazards = formatHazards(categories, t);
  const { distanceM } = warnings[0];
  if (distanceM < IMMEDIATE_DISTANCE_M) return t('speech.immediate', { hazards });
  const meters = roundSpokenDistanceM(distanceM);
  return isOnRoute ? t('speech.ahead', { hazards, meters }) : t('speech.nearby', { hazards, meters });
}

/** Returns the text that explains how warnings sound without a voice for `languageCode`, or null when it has one. */
export function formatVoiceNotice({ languageCode, voiceLanguageCode }, t) {
  if (voiceLanguageCode === languageCode) return null;
  return voiceLanguageCode === null ? t('voice.none') : t(`voice.fallback.${voiceLanguageCode}`);
}

/** Returns the `{ title, body }` of one notification for `alerts` (`[{ hazard, distanceM }]`, nearest first). */
export function formatProximityAlert(alerts, { t, formatDistance, joinDetails }) {
  const [{ hazard, distanceM }] = alerts;
  const values = { hazard: t(`speech.hazard.${hazard.category}`), distance: formatDistance(distanceM) };
  if (alerts.length > 1) {
    return { title: t('alerts.severalNearby', { count: alerts.length }), body: t('alerts.nearest', values) };
  }
  const body = joinDetails([t('alerts.distanceAway', values), hazard.address]);
  return { title: t('alerts.hazardNearby', values), body };
}
