import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {createHeadlinePlan} from 'domain/solver/railLine';
import {playStandardPlan} from 'domain/solver/refitPlan';
import type {PlayedPlan, ShotPlan} from 'domain/solver/types';
import {readSystem} from 'domain/systems/readSystem';
import type {SystemId} from 'domain/systems/systemIds';

// The solver's own choices, stored because a search would delay the lesson.
const BALL_FIRST_PLAN: ShotPlan = {
  aim: {systemId: 'ballFirst', ballIndex: 1, side: 'right', value: 0.5},
  setting: {speedLevel: 3, sideTips: -2.5, verticalTips: 1},
};
/** This example misses with the formula's 4.1. */
const CROSS_TABLE_PLAN: ShotPlan = {
  aim: {
    systemId: 'crossTable',
    orientation: {isXFlipped: false, isYFlipped: false},
    rail: 'N',
    value: 4,
  },
  setting: {speedLevel: 3.5, sideTips: 0, verticalTips: 2.5},
};

/** The formula's own shot teaches best, so it is used wherever it scores. */
function getLessonPlan(systemId: SystemId): ShotPlan {
  if (systemId === 'ballFirst') {
    return BALL_FIRST_PLAN;
  }
  if (systemId === 'crossTable') {
    return CROSS_TABLE_PLAN;
  }
  const balls = EXAMPLE_LAYOUTS[systemId];
  const [reading] = readSystem(balls, systemId);
  return createHeadlinePlan({balls, table: STANDARD_TABLE}, reading);
}

/** Plays a system's example on the standard table, where its formula needs no offset. */
export function playLessonExample(systemId: SystemId): PlayedPlan {
  return playStandardPlan(EXAMPLE_LAYOUTS[systemId], getLessonPlan(systemId));
}
