import type {Stroke} from 'domain/physics/types';
import {isCleanPoint} from 'domain/physics/verdict';
import {addOffset, FINE_AIM_STEP, setAimValue} from 'domain/systems/aim';
import {convertThicknessToCutAngle} from 'domain/systems/ballFirst';
import {listMarkers} from 'domain/systems/railNumbers';
import type {SystemId} from 'domain/systems/systemIds';
import type {SystemReading} from 'domain/systems/types';
import {clampToRange, roundToStep} from 'domain/table/numbers';
import {convertPlanToStroke, playShot} from './playShot';
import {createHeadlinePlan} from './railLine';
import type {SimulationMode, Simulator, Steps} from './simulator';
import {createStrokeErrors} from './strokeErrors';
import type {
  PlayedPlan,
  Shot,
  ShotPlan,
  Solution,
  SolutionStatus,
  SolveRequest,
} from './types';

/** Disjoint from the errors that choose the shot, to avoid selection bias. */
const DISPLAY_ERRORS = createStrokeErrors(1000, 120);
const DISPLAY_BATCH_SIZE = 30;
const MAX_MARGIN_STEP_COUNT = 50;
const THICKNESS_RANGE = {min: 0, max: 1};
const STATUSES: Readonly<Record<Shot['outcome'], SolutionStatus>> = {
  point: 'scores',
  kiss: 'kiss',
  miss: 'noPoint',
};

export function* measureSuccessProbability(
  simulator: Simulator,
  stroke: Stroke,
  mode: SimulationMode,
): Steps<number> {
  let successCount = 0;
  for (
    let start = 0;
    start < DISPLAY_ERRORS.length;
    start += DISPLAY_BATCH_SIZE
  ) {
    yield null;
    const errors = DISPLAY_ERRORS.slice(start, start + DISPLAY_BATCH_SIZE);
    successCount += simulator.countSuccesses(stroke, errors, mode);
  }
  yield null;
  return successCount / DISPLAY_ERRORS.length;
}

/** Returns the aim value at which the scoring window ends in the direction of `step`. */
function findWindowEdge(
  simulator: Simulator,
  {aim, setting}: ShotPlan,
  step: number,
): number {
  let stepCount = 1;
  for (; stepCount < MAX_MARGIN_STEP_COUNT; stepCount++) {
    const plan = {aim: setAimValue(aim, aim.value + stepCount * step), setting};
    const stroke = convertPlanToStroke(simulator.balls, plan);
    if (!isCleanPoint(simulator.simulate(stroke, 'real').verdict)) {
      break;
    }
  }
  return aim.value + (stepCount - 0.5) * step;
}

function measureMargin(simulator: Simulator, plan: ShotPlan): number {
  const [low, high] = [-FINE_AIM_STEP, FINE_AIM_STEP].map(step => {
    const edge = findWindowEdge(simulator, plan, step);
    return plan.aim.systemId === 'ballFirst'
      ? convertThicknessToCutAngle(clampToRange(edge, THICKNESS_RANGE))
      : edge;
  });
  return roundToStep(Math.abs(high - low) / 2, 0.001);
}

function describeHeadline(
  request: SolveRequest,
  shot: Shot,
  reading: SystemReading | null,
): Pick<Solution, 'offset' | 'aim' | 'fineAim' | 'markers'> {
  const manualOffset = request.table.manualOffsets[shot.plan.aim.systemId];
  if (!reading) {
    const aim = shot.displayedAim;
    return {offset: manualOffset, aim, fineAim: null, markers: []};
  }
  const headline = createHeadlinePlan(request, reading).aim.value;
  const aim = addOffset(headline, manualOffset);
  const offset = addOffset(aim, -reading.aim.value);
  return {
    offset,
    aim,
    fineAim: shot.plan.aim.value === headline ? null : shot.displayedAim,
    markers: listMarkers(reading, offset),
  };
}

/** Plays `plan`. The status comes from that simulation, not from the search. */
export function describePlan(
  request: SolveRequest,
  plan: ShotPlan,
  reading: SystemReading | null,
): PlayedPlan {
  const shot = playShot(request.balls, request.table, plan);
  return {
    systemId: plan.aim.systemId,
    status:
      reading?.isInRange === false ? 'outOfRange' : STATUSES[shot.outcome],
    reading,
    ...describeHeadline(request, shot, reading),
    shot,
  };
}

/** Describes `plan`, and measures its success probability and margin. */
export function* createSolution(
  request: SolveRequest,
  simulator: Simulator,
  plan: ShotPlan,
  reading: SystemReading | null,
): Steps<Solution> {
  const description = describePlan(request, plan, reading);
  const {outcome, stroke} = description.shot;
  const isScoring = outcome === 'point';
  return {
    ...description,
    successProbability: isScoring
      ? yield* measureSuccessProbability(simulator, stroke, 'real')
      : 0,
    margin: isScoring ? measureMargin(simulator, plan) : null,
  };
}

/** Returns the result of a system that has no line for the position. */
export function createEmptySolution(systemId: SystemId): Solution {
  return {
    systemId,
    status: systemId === 'ballFirst' ? 'noPoint' : 'outOfRange',
    reading: null,
    offset: 0,
    aim: null,
    fineAim: null,
    markers: [],
    shot: null,
    successProbability: 0,
    margin: null,
  };
}
