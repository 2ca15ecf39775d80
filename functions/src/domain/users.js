import { HAZARD_CATEGORIES } from './categories.js';

/** Returns the fields of a new `users` document, without `displayName`, `language` and `createdAt`. */
export function createUserDefaults() {
  return {
    points: 0,
    earnedPoints: 0,
    level: 1,
    role: 'user',
    alertRadiusM: 500,
    audioAlerts: true,
    alertCategories: [...HAZARD_CATEGORIES],
    isLeaderboardAnonymous: false,
    pushToken: null,
  };
}
