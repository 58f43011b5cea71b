import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import type {StoredDrill} from 'domain/drills/catalogue';
import {getShotLevel} from 'domain/drills/levels';
import {orientLayout, orientPlan} from 'domain/solver/orientPlan';
import {playShot} from 'domain/solver/playShot';
import {SYSTEMS} from 'domain/systems/registry';
import type {SystemId} from 'domain/systems/systemIds';
import {swapObjectBalls} from 'domain/table/coordinates';
import {
  generateBallFirstCandidates,
  generateMirrorCandidates,
  generateTrackCandidates,
  type Candidate,
} from './drillCandidates';
import type {DrillSketch} from './drillSketches';
import {getSuccessProbability, isAimCentred, isSystemPoint} from './verifyShot';

/** A candidate's cost for each unit of difference from the target probability. */
const PROBABILITY_ERROR_COST = 4;
const MIN_TARGET_RATIO = 0.7;

type DrillShot = Omit<StoredDrill, 'id' | 'missType'>;

function listCandidates(
  systemId: SystemId,
  sketch: DrillSketch,
): Iterable<Candidate> {
  const system = SYSTEMS[systemId];
  if (system.family === 'railFirst') {
    return 'start' in sketch ? generateTrackCandidates(system, sketch) : [];
  }
  if ('start' in sketch) {
    return [];
  }
  return system.family === 'ballFirst'
    ? generateBallFirstCandidates(sketch)
    : generateMirrorCandidates(system, sketch);
}

/** Returns the candidate in the sketch's orientation, or null if it misses or takes another route. */
function measureCandidate(
  candidate: Candidate,
  sketch: DrillSketch,
): DrillShot | null {
  if (!isSystemPoint(candidate.balls, candidate.plan)) {
    return null;
  }
  const orientation = {
    isXFlipped: sketch.flip?.includes('x') ?? false,
    isYFlipped: sketch.flip?.includes('y') ?? false,
  };
  const plan = orientPlan(candidate.plan, orientation);
  const layout = orientLayout(candidate.balls, orientation);
  const {family, leadingRailCount, rails, recording} = playShot(
    layout,
    STANDARD_TABLE,
    plan,
  );
  const isOnRoute =
    'start' in sketch
      ? leadingRailCount === Math.floor(sketch.pathPosition)
      : rails.length === (sketch.railCount ?? 3) &&
        (!sketch.family || family === sketch.family);
  if (!isOnRoute) {
    return null;
  }
  const balls =
    recording.verdict.firstBall === 1 ? layout : swapObjectBalls(layout);
  return {balls, plan, successProbability: getSuccessProbability(balls, plan)};
}

/**
 * Returns the placeable shot nearest to `sketch` and to `targetProbability`. It
 * has the level of `targetProbability` and is no easier than `maxProbability`.
 */
export function findDrillShot(
  systemId: SystemId,
  sketch: DrillSketch,
  targetProbability: number,
  maxProbability: number,
): DrillShot | null {
  let bestShot: DrillShot | null = null;
  let bestCost = Infinity;
  for (const candidate of listCandidates(systemId, sketch)) {
    const shot =
      candidate.cost < bestCost && measureCandidate(candidate, sketch);
    if (!shot) {
      continue;
    }
    const probability = shot.successProbability;
    const cost =
      candidate.cost +
      PROBABILITY_ERROR_COST * Math.abs(probability - targetProbability);
    if (
      cost < bestCost &&
      probability >= MIN_TARGET_RATIO * targetProbability &&
      probability <= maxProbability &&
      getShotLevel(probability) === getShotLevel(targetProbability) &&
      isAimCentred(shot.balls, shot.plan)
    ) {
      bestShot = shot;
      bestCost = cost;
    }
  }
  return bestShot;
}
