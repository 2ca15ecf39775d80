import { getUserKey } from '../../../services/storage.js';
import { TEST_LOGINS } from '../../seed/logins.js';

/** Creates a scene of the driver that presses each `[translationKey, role]` of `controls`, then waits for `textKey`. */
function createScene(name, path, textKey, controls = []) {
  async function prepare({ page, t, pressControl }) {
    for (const [translationKey, role] of controls) await pressControl(t(translationKey), role);
    await page.getByText(t(textKey)).first().waitFor();
  }
  return { name, path, login: 'driver', prepare };
}

export const scenes = [
  createScene('rewards', '/rewards', 'coupon.blocked.insufficient_points'),
  createScene('rewards-codes', '/rewards', 'redemption.status.ready', [['rewards.section.codes', 'tab']]),
  createScene('rewards-ranking', '/rewards', 'leaderboard.topDrivers', [['rewards.section.ranking', 'tab']]),
  createScene('points-history', '/points', 'points.reason.report'),
  createScene('coupon', '/coupon/seed-parking', 'coupon.terms'),
  createScene('coupon-unaffordable', '/coupon/seed-oil-change', 'coupon.terms'),
  createScene('coupon-ended', '/coupon/unknown', 'coupon.notFoundTitle'),
  createScene('redeem-sheet', '/coupon/seed-car-wash', 'redeem.confirm', [['coupon.redeem']]),
  createScene('redemption', '/redemption/seed-ready-code', 'redemption.useNow'),
  createScene('redemption-confirm', '/redemption/seed-ready-code', 'redemption.confirmUse.title', [
    ['redemption.useNow'],
  ]),
  createScene('redemption-used', '/redemption/seed-used-code', 'coupon.terms'),
  { ...createScene('rewards-guest', '/rewards', 'rewards.guestMessage'), login: null },
  {
    ...createScene('rewards-no-codes', '/rewards', 'redemption.emptyTitle', [['rewards.section.codes', 'tab']]),
    login: 'moderator',
  },
  {
    ...createScene('level-up', '/rewards', 'rewards.levelUp.message'),
    storage: { [getUserKey(TEST_LOGINS.driver.uid, 'shownLevel')]: 1 },
  },
];
