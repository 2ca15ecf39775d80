import { createUserDefaults } from '../../functions/src/domain/users.js';
import { createAlertLog } from '../../utils/alertLog.js';
import { takeDueProximityAlerts } from '../../utils/alertSelection.js';
import { createFix, createHazard, createRoute, replayPoints, START_TIME_MS } from '../support/driveFixtures.js';

describe('warnings on a route', () => {
  const route = createRoute([0, 0], [0, 3000]);

  function isAnnounced(hazardPoint, options) {
    const hazards = [createHazard('a', hazardPoint)];
    return replayPoints({ route, hazards, points: [[0, 0]], ...options }).announcements.length > 0;
  }

  it('skip a hazard 300 m straight on when the route turns in 100 m', () => {
    expect(isAnnounced([0, 300], { route: createRoute([0, 0], [0, 100], [900, 100]) })).toBe(false);
  });

  it.each([
    [29, true],
    [31, false],
  ])('for a hazard %i m from the route: %s', (eastM, isExpected) => {
    expect(isAnnounced([eastM, 300])).toBe(isExpected);
  });

  it.each([
    [499, true],
    [501, false],
  ])('for a hazard %i m ahead: %s', (northM, isExpected) => {
    expect(isAnnounced([0, northM], { alertRadiusM: 2000 })).toBe(isExpected);
  });

  it('measure the distance along the route', () => {
    expect(isAnnounced([100, 0], { route: createRoute([0, 0], [0, 400], [100, 400], [100, -400]) })).toBe(false);
  });

  it('skip a hazard 20 m behind', () => {
    expect(isAnnounced([0, 100], { points: [[0, 120]] })).toBe(false);
  });

  it('skip a category that the user has turned off', () => {
    expect(isAnnounced([0, 300], { alertCategories: ['accident'] })).toBe(false);
  });

  it('wait while the vehicle is not at the route', () => {
    expect(isAnnounced([0, 300], { points: [[5000, 0]] })).toBe(false);
  });

  it('fall back to the alert radius off the route', () => {
    expect(isAnnounced([600, 0], { points: [100, 200, 300].map((eastM) => [eastM, 0]) })).toBe(true);
  });

  it('put hazards that are close together in one sentence', () => {
    const hazards = [createHazard('a', [0, 490]), createHazard('b', [0, 560]), createHazard('c', [0, 620])];

    const { announcements } = replayPoints({ route, hazards, points: [[0, 0]] });

    expect(announcements).toEqual([{ fixIndex: 0, hazardIds: ['a', 'b'] }]);
  });

  it('leave 5 seconds for the previous sentence', () => {
    const hazards = [createHazard('a', [0, 300]), createHazard('b', [0, 510])];
    const points = [0, 20, 40, 60, 80, 100].map((northM) => [0, northM]);

    expect(replayPoints({ route, hazards, points }).announcements[1]).toEqual({ fixIndex: 5, hazardIds: ['b'] });
  });

  it('interrupt the previous sentence for a hazard within 250 m', () => {
    const hazards = [createHazard('a', [0, 300]), createHazard('b', [0, 510])];
    const points = [0, 280].map((northM) => [0, northM]);

    expect(replayPoints({ route, hazards, points }).announcements[1]).toEqual({ fixIndex: 1, hazardIds: ['b'] });
  });
});

describe('warnings without a route', () => {
  const points = [-5000, 0].map((northM) => [0, northM]);

  it('use the alert radius', () => {
    const hazards = [createHazard('inside', [0, 990]), createHazard('outside', [0, 1010])];

    const { announcements } = replayPoints({ hazards, points, alertRadiusM: 1000 });

    expect(announcements).toEqual([{ fixIndex: 1, hazardIds: ['inside'] }]);
  });

  it('skip a hazard 20 m behind', () => {
    expect(replayPoints({ hazards: [createHazard('a', [0, -20])], points }).announcements).toEqual([]);
  });
});

describe('takeDueProximityAlerts', () => {
  function takeAlertIds({
    reports = [createHazard('a', [0, 300])],
    nowMs = START_TIME_MS,
    alertLog = createAlertLog(),
    positionFields,
  }) {
    const position = createFix([0, 0], { timeMs: nowMs, ...positionFields });
    const alerts = takeDueProximityAlerts({ reports, position, settings: createUserDefaults(), alertLog, nowMs });
    return alerts.map(({ hazard }) => hazard.id);
  }

  it('returns the reports within the radius, nearest first', () => {
    const reports = [
      createHazard('far', [0, -499]),
      createHazard('outside', [360, 360]),
      createHazard('near', [80, 0]),
    ];

    expect(takeAlertIds({ reports })).toEqual(['near', 'far']);
  });

  it('skips an expired report', () => {
    expect(takeAlertIds({ reports: [createHazard('a', [0, 300], { expiresAtMs: START_TIME_MS })] })).toEqual([]);
  });

  it.each([
    ['is 10 minutes old', { timeMs: START_TIME_MS - 600_000 }],
    ['is less accurate than the radius', { accuracyM: 800 }],
  ])('returns nothing for a position that %s', (_name, positionFields) => {
    expect(takeAlertIds({ positionFields })).toEqual([]);
  });

  it.each([
    ['does not repeat an alert after 29 minutes', 29, []],
    ['repeats an alert after 30 minutes', 30, ['a']],
    ['repeats an alert when the clock is set back by a day', -24 * 60, ['a']],
  ])('%s', (_name, elapsedMinutes, expectedIds) => {
    const alertLog = createAlertLog();
    takeAlertIds({ alertLog });

    expect(takeAlertIds({ alertLog, nowMs: START_TIME_MS + elapsedMinutes * 60_000 })).toEqual(expectedIds);
  });
});
