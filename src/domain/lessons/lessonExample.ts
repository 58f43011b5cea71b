import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {refitPlan} from 'domain/solver/refitPlan';
import {solveSystem} from 'domain/solver/solve';
import type {ShotPlan, Solution} from 'domain/solver/types';
import type {SystemId} from 'domain/systems/systemIds';

/** The solver's own choice. A full ball-first search would delay the lesson. */
const BALL_FIRST_PLAN: ShotPlan = {
  aim: {systemId: 'ballFirst', ballIndex: 1, side: 'right', value: 0.5},
  setting: {speedLevel: 3, sideTips: -2.5, verticalTips: 1},
};

/** Solves a system's example on the standard table, where its formula needs no offset. */
export function solveLessonExample(systemId: SystemId): Solution {
  const balls = EXAMPLE_LAYOUTS[systemId];
  return systemId === 'ballFirst'
    ? refitPlan(balls, STANDARD_TABLE, BALL_FIRST_PLAN)
    : solveSystem({balls, table: STANDARD_TABLE}, systemId);
}
