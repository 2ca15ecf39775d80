import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { getCoordinateAlong } from '../../dev/driveSimulation.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { createHazard, createRoute, replayFixes } from '../support/driveFixtures.js';

const NOISE_STANDARD_DEVIATION_M = 10;

// An `onRoute` entry is `[eastM, northM, distanceAlongM]` of the first pass; an `offRoute` entry is `[eastM, northM]`.
// prettier-ignore
const SCENARIOS = {
  'a route with turns': {
    route: createRoute([0, 0], [0, 800], [600, 800], [600, 2000], [-400, 2000]),
    onRoute: [[5, 150, 150], [-28, 700, 700], [300, 790, 1100], [340, 825, 1140], [610, 1500, 2100], [-300, 2000, 3500]],
    offRoute: [[0, 1100], [32, 400], [700, 800], [300, 1400], [-450, 2000]],
  },
  'a route that doubles back on the same road': {
    route: createRoute([0, 0], [0, 1500], [0, 300], [900, 300]),
    onRoute: [[0, 600, 600], [15, 1200, 1200], [0, 1480, 1480], [60, 300, 2760], [700, 280, 3400]],
    offRoute: [[0, 1540], [-35, 900], [400, 340]],
  },
  'a route that doubles back on a dual carriageway': {
    route: createRoute([0, 0], [0, 1400], [18, 1400], [18, -700]),
    onRoute: [[-20, 800, 800], [40, 1100, 1718], [42, 300, 2518], [18, -400, 3218]],
    offRoute: [[-32, 500], [50, 700], [9, 1450]],
  },
  'a loop that crosses itself and ends beside its start': {
    route: createRoute([0, 0], [0, 1000], [400, 1000], [400, 600], [-400, 600], [-400, 0], [-20, 0]),
    onRoute: [[0, 900, 900], [400, 800, 1600], [45, 600, 2155], [-45, 600, 2245], [-120, 0, 3480]],
    offRoute: [[200, 800], [-200, 300], [60, 0]],
  },
};

const driveParameters = fc.record({ speedKmh: fc.integer({ min: 30, max: 130 }), seed: fc.nat() });

/** Draws from a normal distribution with the Box-Muller transform. */
function drawNoiseM(random) {
  return NOISE_STANDARD_DEVIATION_M * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function simulateDrive({ route, onRoute, offRoute }, { speedKmh, seed }, distanceM = route.distanceM + 100) {
  const random = seedrandom(String(seed));
  const speedMps = speedKmh / 3.6;
  const fixes = Array.from({ length: Math.ceil(distanceM / speedMps) }, (_, fixIndex) => {
    const coordinate = getCoordinateAlong(route.coordinates, fixIndex * speedMps);
    return {
      ...offsetCoordinate(coordinate, { eastM: drawNoiseM(random), northM: drawNoiseM(random) }),
      accuracyM: 15,
    };
  });
  const hazards = [...onRoute, ...offRoute].map((point, index) => createHazard(index, point));
  const { drive, announcements } = replayFixes({ route, hazards, fixes });
  const warnings = announcements.flatMap(({ fixIndex, hazardIds }) =>
    hazardIds.map((hazardIndex) => ({ hazardIndex, drivenDistanceM: fixIndex * speedMps })),
  );
  return { drive, warnings };
}

function assertForEveryDrive(predicate) {
  fc.assert(fc.property(driveParameters, predicate), { numRuns: 30 });
}

describe.each(Object.entries(SCENARIOS))('%s, at 30 to 130 km/h with 10 m of GPS noise', (_name, scenario) => {
  it('announces each hazard on the route once, in driving order, and no other', () => {
    assertForEveryDrive((parameters) => {
      const { warnings } = simulateDrive(scenario, parameters);

      expect(warnings.map(({ hazardIndex }) => hazardIndex)).toEqual([...scenario.onRoute.keys()]);
    });
  });

  it('announces each hazard between 100 and 700 m before it is reached', () => {
    assertForEveryDrive((parameters) => {
      const { warnings } = simulateDrive(scenario, parameters);

      const leadDistancesM = warnings.map(
        (warning) => scenario.onRoute[warning.hazardIndex][2] - warning.drivenDistanceM,
      );
      expect(Math.min(...leadDistancesM)).toBeGreaterThan(100);
      expect(Math.max(...leadDistancesM)).toBeLessThan(700);
    });
  });

  it('is still on the route 100 m before its end', () => {
    assertForEveryDrive((parameters) => {
      expect(simulateDrive(scenario, parameters, scenario.route.distanceM - 100).drive.phase).toBe('on_route');
    });
  });

  it('arrives at its end', () => {
    assertForEveryDrive((parameters) => {
      expect(simulateDrive(scenario, parameters).drive.phase).toBe('arrived');
    });
  });
});
