import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {refitPlan} from 'domain/solver/refitPlan';
import {solveSystem} from 'domain/solver/solve';
import type {ShotPlan, Solution} from 'domain/solver/types';
import {SYSTEMS} from 'domain/systems/registry';
import {orientSetting} from 'domain/systems/strokeSetting';
import type {SystemId} from 'domain/systems/systemIds';

/** The solver's own choice. A full ball-first search would delay the lesson. */
const BALL_FIRST_PLAN: ShotPlan = {
  aim: {systemId: 'ballFirst', ballIndex: 1, side: 'right', value: 0.5},
  setting: {speedLevel: 3, sideTips: -2.5, verticalTips: 1},
};

/**
 * Solves a system's example on the standard table, where its formula needs no
 * offset. The formula's own shot teaches best, so a fine aim is used only if that misses.
 */
export function solveLessonExample(systemId: SystemId): Solution {
  const balls = EXAMPLE_LAYOUTS[systemId];
  if (systemId === 'ballFirst') {
    return refitPlan(balls, STANDARD_TABLE, BALL_FIRST_PLAN);
  }
  const solution = solveSystem({balls, table: STANDARD_TABLE}, systemId);
  const {aim} = solution.reading!;
  const setting = orientSetting(
    SYSTEMS[systemId].standardSetting,
    aim.orientation,
  );
  const formulaSolution = refitPlan(balls, STANDARD_TABLE, {aim, setting});
  return formulaSolution.status === 'scores' ? formulaSolution : solution;
}
