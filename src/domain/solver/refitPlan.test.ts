import {resolveTable, STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {EXAMPLE_LAYOUTS} from './examples';
import {refitPlan} from './refitPlan';
import {solveSystem} from './solve';

const SLOW_TABLE = resolveTable({
  clothSpeed: 1,
  cushionResponse: 2,
  observedArrivals: null,
  offsets: {},
});

function listFirstRails({rails}) {
  return rails.slice(0, 3).map(({rail}) => rail);
}

describe.each(SYSTEM_IDS)('a %s shot', systemId => {
  const balls = EXAMPLE_LAYOUTS[systemId];
  const solution = solveSystem({balls, table: STANDARD_TABLE}, systemId);

  test('is unchanged on the standard table', () => {
    expect(refitPlan(balls, STANDARD_TABLE, solution.shot.plan)).toEqual(
      solution,
    );
  });

  test('scores on a slow table along the same rails', () => {
    const {status, shot} = refitPlan(balls, SLOW_TABLE, solution.shot.plan);
    expect(status).toBe('scores');
    expect(listFirstRails(shot)).toEqual(listFirstRails(solution.shot));
  });
});
