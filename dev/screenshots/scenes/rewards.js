import { getWeekEndMs } from '../../../functions/src/domain/leaderboards.js';
import { getUserKey } from '../../../services/storage.js';
import { TEST_LOGINS } from '../../seed/logins.js';
import { createEndedCodes } from '../endedCodes.js';
import { abortCalls, pressButton, pressTab, runSteps, scrollToText, setOffline, waitForText } from '../sceneSteps.js';

function createScene(name, path, steps, overrides = {}) {
  return { name, path, login: 'driver', prepare: runSteps(...steps), ...overrides };
}

/** Answers as the server does in a week in which nobody has earned points yet. */
function serveEmptyLeaderboard({ page }) {
  const result = { rows: [], ownRow: { rank: 1, points: 0, isOwn: true }, resetsAtMs: getWeekEndMs(Date.now()) };
  return page.route('**/api-getLeaderboard', (route) => route.fulfill({ json: { result } }));
}

const waitForCoupons = waitForText('coupon.redeem');
const openCodes = pressTab('rewards.section.codes');
const openRanking = pressTab('rewards.section.ranking');
/** The moderator has neither points nor codes. */
const NEW_USER = { login: 'moderator' };

export const scenes = [
  createScene('rewards', '/rewards', [waitForCoupons]),
  createScene('rewards-end', '/rewards', [waitForCoupons, scrollToText('points.rulesTitle')]),
  createScene('rewards-offline', '/rewards', [waitForCoupons, setOffline(), scrollToText('coupon.blocked.offline')]),
  createScene('rewards-guest', '/rewards', [waitForText('rewards.guestMessage')], { login: null }),
  createScene('level-up', '/rewards', [waitForText('rewards.levelUp.message')], {
    storage: { [getUserKey(TEST_LOGINS.driver.uid, 'shownLevel')]: 1 },
  }),

  createScene('rewards-codes', '/rewards', [createEndedCodes, openCodes, scrollToText('redemption.status.cancelled')]),
  createScene('rewards-no-codes', '/rewards', [openCodes, scrollToText('redemption.emptyTitle')], NEW_USER),

  createScene('rewards-ranking-error', '/rewards', [
    abortCalls('getLeaderboard'),
    openRanking,
    scrollToText('common.loadFailed'),
  ]),
  createScene('rewards-ranking', '/rewards', [openRanking, waitForText('leaderboard.topDrivers')]),
  createScene(
    'rewards-ranking-empty',
    '/rewards',
    [serveEmptyLeaderboard, openRanking, scrollToText('leaderboard.emptyTitle')],
    NEW_USER,
  ),
  createScene(
    'rewards-ranking-all-time',
    '/rewards',
    [openRanking, pressButton('leaderboard.period.allTime'), scrollToText('leaderboard.topDrivers')],
    NEW_USER,
  ),

  createScene('points-history-offline', '/rewards', [
    waitForCoupons,
    setOffline(),
    pressButton('rewards.openHistory'),
    scrollToText('common.loadFailed'),
  ]),
  createScene('points-history', '/points', [waitForText('points.reason.confirm_received')]),
  createScene('points-history-empty', '/points', [scrollToText('points.emptyTitle')], NEW_USER),

  createScene('coupon', '/coupon/seed-parking', [waitForText('coupon.terms')]),
  createScene('coupon-unaffordable', '/coupon/seed-oil-change', [waitForText('coupon.blocked.insufficient_points')]),
  createScene('coupon-sold-out', '/coupon/seed-tea', [waitForText('coupon.blocked.out_of_stock')]),
  createScene('coupon-ended', '/coupon/unknown', [waitForText('coupon.notFoundTitle')]),
  createScene('redeem-sheet', '/coupon/seed-car-wash', [pressButton('coupon.redeem'), waitForText('redeem.confirm')]),
  createScene('redeem-interrupted', '/coupon/seed-car-wash', [
    abortCalls('redeemCoupon'),
    pressButton('coupon.redeem'),
    pressButton('redeem.confirm'),
    waitForText('redeem.interrupted'),
  ]),

  createScene('redemption', '/redemption/seed-ready-code', [waitForText('redemption.useNow')]),
  createScene('redemption-confirm', '/redemption/seed-ready-code', [
    pressButton('redemption.useNow'),
    waitForText('redemption.confirmUse.title'),
  ]),
  createScene('redemption-used', '/redemption/seed-used-code', [waitForText('coupon.terms')]),
  createScene('redemption-expired', '/redemption/scene-expired-code', [createEndedCodes, waitForText('coupon.terms')]),
  createScene('redemption-cancelled', '/redemption/scene-cancelled-code', [
    createEndedCodes,
    waitForText('coupon.terms'),
  ]),
  createScene('redemption-not-found', '/redemption/unknown', [waitForText('redemption.notFoundTitle')]),
  createScene('redemption-offline', '/redemption/seed-ready-code', [
    waitForText('redemption.useNow'),
    setOffline(),
    waitForText('redemption.offlineHint'),
  ]),
];
