import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {simulateShot} from 'domain/physics/simulateShot';
import {isCleanPoint} from 'domain/physics/verdict';
import {getRoute} from 'domain/solver/candidates';
import {measureSuccessProbability} from 'domain/solver/createSolution';
import {convertPlanToStroke} from 'domain/solver/playShot';
import {getRoutePrefix} from 'domain/solver/railLine';
import {runToCompletion, Simulator} from 'domain/solver/simulator';
import type {ShotPlan} from 'domain/solver/types';
import {setAimValue} from 'domain/systems/aim';
import type {RailAim} from 'domain/systems/types';
import type {BallLayout} from 'domain/table/coordinates';

/** Changes of aim, in diamonds or thickness, that must not be clearly better. */
const AIM_CHANGES = [-0.06, -0.03, 0.03, 0.06];
const MAX_PROBABILITY_GAIN = 0.1;

/** Returns true for a point without a kiss, along the route of the plan's system. */
export function isSystemPoint(balls: BallLayout, plan: ShotPlan): boolean {
  const {aim} = plan;
  const stroke = convertPlanToStroke(balls, plan);
  const result = simulateShot(balls, stroke, STANDARD_CONSTANTS);
  return (
    isCleanPoint(result.verdict) &&
    getRoute(result).startsWith(
      aim.systemId === 'ballFirst' ? `${aim.ballIndex}` : getRoutePrefix({aim}),
    )
  );
}

export function getSuccessProbability(
  balls: BallLayout,
  plan: ShotPlan,
): number {
  const simulator = new Simulator(balls, STANDARD_CONSTANTS);
  const stroke = convertPlanToStroke(balls, plan);
  return runToCompletion(measureSuccessProbability(simulator, stroke, 'real'));
}

/** Returns true if the aim is near the best of its window, so the position sets the difficulty. */
export function isAimCentred(balls: BallLayout, plan: ShotPlan): boolean {
  const maxProbability =
    getSuccessProbability(balls, plan) + MAX_PROBABILITY_GAIN;
  return AIM_CHANGES.every(change => {
    const aim = setAimValue(plan.aim, plan.aim.value + change);
    return getSuccessProbability(balls, {...plan, aim}) <= maxProbability;
  });
}

/** Cross-Table arrives up to 0.4 diamond short of its formula, so its own number seldom scores. */
const CROSS_TABLE_CORRECTIONS = [0, -0.05, -0.1, -0.15];

/** Returns the aims that count as playing a formula's result. */
export function listFormulaAims(aim: RailAim): RailAim[] {
  return aim.systemId === 'crossTable'
    ? CROSS_TABLE_CORRECTIONS.map(change =>
        setAimValue(aim, aim.value + change),
      )
    : [aim];
}
