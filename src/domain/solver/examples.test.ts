import fc from 'fast-check';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {translatePoint} from 'domain/table/coordinates';
import {ORIENTATIONS} from 'domain/table/orientation';
import {createUniformArbitrary} from 'testing/shotArbitraries';
import {EXAMPLE_LAYOUTS} from './examples';
import {orientLayout} from './orientPlan';
import {solvePosition, solveSystem} from './solve';

const PLACEMENT_ERROR = 0.003;

/** Solves the example itself and four placements with every ball 3 mm off. */
function solvePlacements(name) {
  const balls = EXAMPLE_LAYOUTS[name];
  const angle = createUniformArbitrary(0, 2 * Math.PI);
  const displacedLayouts = fc
    .sample(fc.tuple(angle, angle, angle), {seed: 1, numRuns: 4})
    .map(angles =>
      balls.map((ball, index) =>
        translatePoint(ball, angles[index], PLACEMENT_ERROR),
      ),
    );
  return [balls, ...displacedLayouts].map(layout =>
    solvePosition({balls: layout, table: STANDARD_TABLE}),
  );
}

test.each(SYSTEM_IDS)('%s ranks first in its example', systemId => {
  const balls = EXAMPLE_LAYOUTS[systemId];
  expect(solvePosition({balls, table: STANDARD_TABLE})).toMatchObject({
    selected: {systemId, status: 'scores'},
    kissWarning: null,
    swappedSolution: null,
  });
});

test.each(SYSTEM_IDS.filter(id => id !== 'ballFirst'))(
  'the %s example has the same aim in all four orientations',
  systemId => {
    const solutions = ORIENTATIONS.map(orientation => {
      const balls = orientLayout(EXAMPLE_LAYOUTS[systemId], orientation);
      return solveSystem({balls, table: STANDARD_TABLE}, systemId);
    });
    solutions.forEach((solution, index) => {
      expect(solution).toMatchObject({
        status: 'scores',
        aim: solutions[0].aim,
        reading: {aim: {orientation: ORIENTATIONS[index]}},
      });
    });
  },
);

test('the Corner-5 example reads 5.0 - 2.0 = 3.0', () => {
  for (const {selected} of solvePlacements('corner5')) {
    expect(selected).toMatchObject({
      systemId: 'corner5',
      reading: {start: 5, arrival: 2},
      aim: 3,
    });
  }
});

test('the ball-first example is half ball at 30°', () => {
  for (const {selected} of solvePlacements('ballFirst')) {
    expect(selected.shot.hit).toMatchObject({thickness: 0.5, cutAngleDeg: 30});
  }
});

test('the kiss example warns and offers another system', () => {
  for (const {kissWarning} of solvePlacements('kiss')) {
    expect(kissWarning).toMatchObject({
      solution: {
        systemId: 'ballFirst',
        status: 'kiss',
        shot: {outcome: 'kiss'},
      },
      alternative: {systemId: 'corner5', status: 'scores'},
    });
  }
});
