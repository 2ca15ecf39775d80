import { applyHazards, getRemainingTrip, getVehiclePose } from '../../utils/driveState.js';
import {
  createCoordinate,
  createFix,
  createHazard,
  createRoute,
  replayFixes,
  replayPoints,
  START_TIME_MS,
} from '../support/driveFixtures.js';

const route = createRoute([0, 0], [0, 3000]);

function createPointsNorth(eastM, northDistancesM) {
  return northDistancesM.map((northM) => [eastM, northM]);
}

describe('leaving the route', () => {
  it.each([
    ['3 fixes 51 m off the route', createPointsNorth(51, [100, 120, 140]), 'off_route'],
    ['3 fixes 49 m off the route', createPointsNorth(49, [100, 120, 140]), 'on_route'],
    ['2 fixes 200 m off the route', createPointsNorth(200, [100, 120]), 'on_route'],
    [
      '3 fixes off the route with one on it between them',
      [
        [80, 100],
        [80, 120],
        [0, 140],
        [80, 160],
      ],
      'on_route',
    ],
    ['driving back along the route', createPointsNorth(0, [1000, 850, 800, 750]), 'off_route'],
  ])('after %s', (_name, points, expectedPhase) => {
    expect(replayPoints({ route, points }).drive.phase).toBe(expectedPhase);
  });

  it('does not count inaccurate fixes', () => {
    const fixes = createPointsNorth(80, [100, 120, 140, 160]).map((point) => createFix(point, { accuracyM: 65 }));

    expect(replayFixes({ route, fixes }).drive.phase).toBe('on_route');
  });

  it('rejoins the route where the vehicle returns to it', () => {
    const { drive } = replayPoints({ route, points: [...createPointsNorth(200, [100, 500, 900]), [0, 1500]] });

    expect(drive.phase).toBe('on_route');
    expect(drive.progress.distanceAlongM).toBeCloseTo(1500, 0);
  });
});

describe('a route that doubles back', () => {
  it('ignores one fix that lands on the return leg', () => {
    const hairpinRoute = createRoute([0, 0], [0, 1000], [70, 1000], [70, 0]);

    const { drive } = replayPoints({
      route: hairpinRoute,
      points: [
        [0, 100],
        [65, 110],
        [0, 120],
      ],
    });

    expect(drive.progress.distanceAlongM).toBeCloseTo(120, 0);
  });

  it('continues on the return leg after an early U-turn', () => {
    const returnRoute = createRoute([0, 0], [0, 2000], [0, -500]);

    const { drive } = replayPoints({ route: returnRoute, points: createPointsNorth(0, [500, 1000, 850, 800, 750]) });

    expect(drive.progress.distanceAlongM).toBeCloseTo(3250, 0);
  });

  it('counts a hazard that it passes twice once', () => {
    const returnRoute = createRoute([0, 0], [0, 2000], [0, -500]);

    const { drive } = replayPoints({ route: returnRoute, hazards: [createHazard('a', [0, 900])], points: [[0, 0]] });

    expect(drive.remainingHazardCount).toBe(1);
  });
});

describe('arrival', () => {
  it.each([
    [29, 'arrived'],
    [31, 'on_route'],
  ])('%i m before the end, the phase is %s', (remainingM, expectedPhase) => {
    expect(replayPoints({ route, points: [[0, 3000 - remainingM]] }).drive.phase).toBe(expectedPhase);
  });

  it('is detected when the vehicle reaches the destination from the other side', () => {
    const { drive } = replayPoints({ route, points: createPointsNorth(0, [3400, 3300, 3200, 3020]) });

    expect(drive.phase).toBe('arrived');
  });
});

describe.each([
  ['on a route', route],
  ['without a route', null],
])('the passed hazard %s', (_name, driveRoute) => {
  function getPassedHazard(hazardPoint, northDistancesM) {
    const hazards = [createHazard('a', hazardPoint)];
    return replayPoints({ route: driveRoute, hazards, points: createPointsNorth(0, northDistancesM) }).drive
      .passedHazard;
  }

  it('is set once the hazard is behind', () => {
    expect(getPassedHazard([10, 400], [300, 380, 420])).toMatchObject({ id: 'a' });
  });

  it('is not set while the hazard is ahead', () => {
    expect(getPassedHazard([10, 400], [300, 380])).toBeNull();
  });

  it('is not a hazard on a parallel street', () => {
    expect(getPassedHazard([60, 400], [300, 380, 420])).toBeNull();
  });

  it('is not a hazard that was passed long before the next fix', () => {
    expect(getPassedHazard([10, 400], [300, 380, 900])).toBeNull();
  });
});

describe('upcoming hazards', () => {
  it('include the next two, however far they are', () => {
    const hazards = [1000, 2000, 2500].map((northM) => createHazard(northM, [0, northM]));

    const { drive } = replayPoints({ route, hazards, points: [[0, 100]] });

    expect(drive.upcomingHazards.map(({ distanceM }) => Math.round(distanceM))).toEqual([900, 1900]);
  });

  it('lose a report that expires during the drive', () => {
    const hazards = [createHazard('a', [0, 2000], { expiresAtMs: START_TIME_MS + 1000 })];

    const { drive } = replayPoints({ route, hazards, points: createPointsNorth(0, [0, 20]) });

    expect(drive.upcomingHazards).toEqual([]);
  });

  it('gain a report that is filed during the drive', () => {
    const { drive } = replayPoints({ route, points: [[0, 100]] });

    const { upcomingHazards } = applyHazards(drive, [createHazard('a', [0, 300])], START_TIME_MS);

    expect(upcomingHazards).toMatchObject([{ hazard: { id: 'a' }, distanceM: expect.closeTo(200, 0) }]);
  });
});

it('ignores a fix from an approximate location', () => {
  const { drive } = replayFixes({ route, fixes: [createFix([0, 2990], { accuracyM: 2000 })] });

  expect(drive.position).toBeNull();
});

it('reduces the remaining time in proportion to the distance', () => {
  const { drive } = replayPoints({ route, points: [[0, 1000]] });

  expect(getRemainingTrip(drive)).toEqual({ distanceM: expect.closeTo(2000, 0), durationS: expect.closeTo(200, 0) });
});

describe('getVehiclePose', () => {
  it('snaps the vehicle to the route and its direction', () => {
    const { drive } = replayPoints({ route: createRoute([0, 0], [1000, 0]), points: [[200, 15]] });

    const { lat, lng } = createCoordinate([200, 0]);
    expect(getVehiclePose(drive)).toEqual({ lat, lng: expect.closeTo(lng, 6), headingDegrees: 90 });
  });

  it('derives the heading from successive fixes without a route', () => {
    const { drive } = replayPoints({ points: createPointsNorth(0, [0, -50]) });

    expect(getVehiclePose(drive).headingDegrees).toBe(180);
  });

  it('keeps the heading while noise moves a standing vehicle', () => {
    const { drive } = replayPoints({ points: createPointsNorth(0, [0, -50, -42, -55, -40]) });

    expect(getVehiclePose(drive).headingDegrees).toBe(180);
  });
});
