import fc from 'fast-check';
import {
  resolveTable,
  STANDARD_SETTINGS,
  STANDARD_TABLE,
} from 'domain/calibration/resolveTable';
import {simulateShot} from 'domain/physics/simulateShot';
import {isCleanPoint} from 'domain/physics/verdict';
import {convertAimToDirection} from 'domain/systems/aim';
import {createStroke, getTipCount} from 'domain/systems/strokeSetting';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {BALL_DIAMETER, BALL_RADIUS} from 'domain/table/dimensions';
import {BREAK_LAYOUT} from 'domain/table/placement';
import {PlacementError} from 'domain/table/validateLayout';
import {layoutArbitrary} from 'testing/shotArbitraries';
import {EXAMPLE_LAYOUTS} from './examples';
import {solveInSteps, solvePosition, solveSystem} from './solve';

function solveLayout(balls, overrides = {}) {
  return solvePosition({balls, table: STANDARD_TABLE, ...overrides});
}

function listScoring({ranking, otherRoutes, swappedSolution}) {
  return [...ranking, ...otherRoutes, swappedSolution].filter(
    solution => solution?.status === 'scores',
  );
}

function createTable(settings) {
  return resolveTable({
    ...STANDARD_SETTINGS,
    ...settings,
  });
}

describe('on random positions', () => {
  let cases;
  beforeAll(() => {
    cases = fc
      .sample(layoutArbitrary, {seed: 3, numRuns: 25})
      .map(balls => ({balls, result: solveLayout(balls)}));
  });

  test('some shot scores', () => {
    for (const {result} of cases) {
      expect(listScoring(result)).not.toHaveLength(0);
    }
  });

  test('every system has one result', () => {
    for (const {result} of cases) {
      const systemIds = result.ranking.map(({systemId}) => systemId);
      expect(systemIds.sort()).toEqual([...SYSTEM_IDS].sort());
    }
  });

  test('an out-of-range result is never first', () => {
    for (const {result} of cases) {
      expect(result.ranking[0].status).not.toBe('outOfRange');
    }
  });

  test('a scoring shot scores when played from its displayed values', () => {
    for (const {balls, result} of cases) {
      for (const {aim, fineAim, shot} of listScoring(result)) {
        const value = Number(
          (shot.hit?.thickness ?? fineAim ?? aim).toFixed(2),
        );
        const stroke = createStroke(
          convertAimToDirection(balls, {...shot.plan.aim, value}),
          shot.plan.setting,
        );
        const {verdict} = simulateShot(balls, stroke, STANDARD_TABLE.constants);
        expect(isCleanPoint(verdict)).toBe(true);
      }
    }
  });

  test('strokes are in half steps and within the miscue limit', () => {
    for (const {shot} of cases.flatMap(({result}) => listScoring(result))) {
      const {setting} = shot.plan;
      expect(Object.values(setting).every(value => value % 0.5 === 0)).toBe(
        true,
      );
      expect(getTipCount(setting)).toBeLessThanOrEqual(10 / 3);
    }
  });

  test('ball-first routes hit the ball labelled first', () => {
    for (const {shot} of cases.flatMap(({result}) => result.otherRoutes)) {
      expect(shot.recording.events[0]).toMatchObject({
        type: 'ball',
        otherBall: 1,
      });
    }
  });

  test('a swap is offered only when it is 10 points better', () => {
    const results = cases
      .map(({result}) => result)
      .filter(({swappedSolution}) => swappedSolution);
    expect(results).not.toHaveLength(0);
    for (const {swappedSolution, selected} of results) {
      expect(swappedSolution.shot.recording.verdict.firstBall).toBe(2);
      expect(swappedSolution.successProbability).toBeGreaterThanOrEqual(
        selected.successProbability + 0.1,
      );
    }
  });
});

test('the same request gives the same result', () => {
  expect(solveLayout(BREAK_LAYOUT)).toEqual(solveLayout(BREAK_LAYOUT));
});

test('solving one system agrees with solving all', () => {
  const request = {balls: EXAMPLE_LAYOUTS.plus, table: STANDARD_TABLE};
  expect(solveSystem(request, 'plus')).toEqual(solvePosition(request).selected);
});

test('an illegal layout is refused before the first step', () => {
  const balls = [BREAK_LAYOUT[0], BREAK_LAYOUT[0], BREAK_LAYOUT[2]];
  expect(() => solveInSteps({balls, table: STANDARD_TABLE})).toThrow(
    PlacementError,
  );
});

test('a cue ball frozen in a corner has a scoring shot', () => {
  const cue = {x: BALL_RADIUS, y: BALL_RADIUS};
  const {selected} = solveLayout([cue, BREAK_LAYOUT[1], BREAK_LAYOUT[2]]);
  expect(selected.status).toBe('scores');
});

describe('when the cue ball touches the first ball', () => {
  const balls = [
    {x: 1, y: 0.5},
    {x: 1 + BALL_DIAMETER, y: 0.5},
    {x: 0.4, y: 1},
  ];

  test('ball-first plays the other ball instead', () => {
    expect(solveLayout(balls, {systemId: 'ballFirst'})).toMatchObject({
      selected: {status: 'noPoint', shot: null},
      swappedSolution: {status: 'scores'},
    });
  });
});

describe('constraints', () => {
  test('the requested system is selected even when it is not the best', () => {
    const result = solveLayout(EXAMPLE_LAYOUTS.corner5, {systemId: 'ticky'});
    expect(result.selected).toMatchObject({
      systemId: 'ticky',
      status: 'outOfRange',
    });
  });

  test('a fixed spin and speed apply to every system', () => {
    const spin = {sideTips: -2, verticalTips: 1};
    const {ranking} = solveLayout(EXAMPLE_LAYOUTS.corner5, {
      spin,
      speedLevel: 2.5,
    });
    for (const {shot} of ranking.filter(solution => solution.shot)) {
      expect(shot.plan.setting).toEqual({...spin, speedLevel: 2.5});
    }
  });

  test('a fixed thickness applies to ball-first', () => {
    const {selected} = solveLayout(BREAK_LAYOUT, {
      systemId: 'ballFirst',
      thicknessEighths: 3,
    });
    expect(selected.shot.hit).toMatchObject({eighths: 3, isWholeEighth: true});
  });

  test('a stroke that forces a kiss gets the warning', () => {
    const balls = EXAMPLE_LAYOUTS.kiss;
    const {hit, plan} = solveLayout(balls).kissWarning.solution.shot;
    const {selected, kissWarning} = solveLayout(balls, {
      systemId: 'ballFirst',
      spin: plan.setting,
      speedLevel: plan.setting.speedLevel,
      thicknessEighths: hit.eighths,
    });
    expect(selected.status).toBe('kiss');
    expect(kissWarning.solution).toBe(selected);
  });
});

describe('offsets', () => {
  const balls = EXAMPLE_LAYOUTS.corner5;
  const solveCorner5 = table => solveSystem({balls, table}, 'corner5');

  test('a manual offset shifts the aim and its marker exactly', () => {
    const solution = solveCorner5(createTable({offsets: {corner5: 0.5}}));
    expect(solution).toMatchObject({aim: 3.5, offset: 0.5});
    expect(solution.markers[0]).toMatchObject({role: 'aim', value: 3.5});
  });

  test('a manual offset leaves the simulated shot unchanged', () => {
    const {shot} = solveCorner5(createTable({offsets: {corner5: 0.5}}));
    expect(shot.recording).toEqual(solveCorner5(STANDARD_TABLE).shot.recording);
  });

  test('a manual ball-first offset shifts the cut angle', () => {
    const table = createTable({offsets: {ballFirst: 1.5}});
    const request = {balls: EXAMPLE_LAYOUTS.ballFirst, table};
    expect(solveSystem(request, 'ballFirst').aim).toBe(31.5);
  });

  test("a calibrated offset is added to the formula's result", () => {
    const {calibratedOffsets} = STANDARD_TABLE;
    const table = {
      ...STANDARD_TABLE,
      calibratedOffsets: {...calibratedOffsets, corner5: -0.2},
    };
    expect(solveCorner5(table)).toMatchObject({aim: 2.8, offset: -0.2});
  });
});
