import {FINE_AIM_STEP} from 'domain/systems/aim';
import {clampToRange, isWithinRange} from 'domain/table/numbers';
import type {Candidate, CandidatePool} from './candidates';
import {listNeighbourSettings} from './searchLines';
import type {SimulationMode, Steps} from './simulator';
import {createStrokeErrors} from './strokeErrors';

export const T: Record<string, number> = {
  batch: 4,
  expand: 24,
  max: 96,
  explore: 1,
  crowd: 0.02,
  radius: 0.09,
  step: 0.03,
  vstep: 1,
  final: 0.2,
  prior: 0.25,
};
const SEARCH_ERRORS = createStrokeErrors(1, 256);

/** Returns the ranking score, shrunk toward a poor shot while trials are few. */
export function estimateScore(candidate: Candidate): number {
  const {successCount, trialCount, adjustment} = candidate;
  return (successCount + 2 * T.prior) / (trialCount + 2) + adjustment;
}

function runTrials(
  pool: CandidatePool,
  candidate: Candidate,
  mode: SimulationMode,
): void {
  const {stroke, trialCount} = candidate;
  const errors = SEARCH_ERRORS.slice(trialCount, trialCount + T.batch);
  candidate.successCount += pool.simulator.countSuccesses(stroke, errors, mode);
  candidate.trialCount += errors.length;
  candidate.priority =
    estimateScore(candidate) +
    (0.5 * T.explore) / Math.sqrt(candidate.trialCount);
}

/** Adds the candidate's neighbours in aim, and in stroke with the aim centred again. */
function expandCandidate(
  pool: CandidatePool,
  candidate: Candidate,
  mode: SimulationMode,
): void {
  const {line, plan} = candidate;
  const {value} = plan.aim;
  candidate.isExpanded = true;
  const easiestValue = line.reading
    ? line.aim.value
    : Math.round(value * 8) / 8;
  for (const other of [
    value - 2 * FINE_AIM_STEP,
    value + 2 * FINE_AIM_STEP,
    easiestValue,
  ]) {
    if (isWithinRange(other, line.range)) {
      pool.addPlan(line, plan.setting, other);
    }
  }
  const range = {
    min: clampToRange(value - T.radius, line.range),
    max: clampToRange(value + T.radius, line.range),
  };
  for (const setting of listNeighbourSettings(plan.setting)) {
    if (line.isSettingAllowed(setting)) {
      pool.scanRange(line, setting, range, T.step, mode);
    }
  }
}

function findBest(
  candidates: readonly Candidate[],
  getPriority: (candidate: Candidate) => number,
): Candidate | null {
  let best: Candidate | null = null;
  let bestPriority = -Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const priority = getPriority(candidates[index]);
    if (priority > bestPriority) {
      best = candidates[index];
      bestPriority = priority;
    }
  }
  return best;
}

export function* refinePool(
  pool: CandidatePool,
  mode: SimulationMode,
  simulationCount: number,
): Steps<void> {
  const {simulator} = pool;
  const candidates = pool.candidates[mode];
  const endCount = simulator.simulationCount + simulationCount;
  const expansionCounts: Record<string, number> = {};
  while (simulator.simulationCount < endCount - T.final * simulationCount) {
    const best = findBest(candidates, c =>
      c.isExpanded
        ? -Infinity
        : c.priority - T.crowd * (expansionCounts[c.routeKey] ?? 0),
    );
    if (!best) {
      break;
    }
    if (best.trialCount < T.expand) {
      runTrials(pool, best, mode);
    } else {
      expandCandidate(pool, best, mode);
      expansionCounts[best.routeKey] =
        (expansionCounts[best.routeKey] ?? 0) + 1;
    }
    yield null;
  }
  while (simulator.simulationCount < endCount) {
    const best = findBest(candidates, c =>
      c.trialCount > 0 && c.trialCount < T.max ? c.priority : -Infinity,
    );
    if (!best) {
      break;
    }
    runTrials(pool, best, mode);
    yield null;
  }
}

/** Returns the best candidate of each of the best `routeCount` routes. */
export function selectRoutes(
  candidates: readonly Candidate[],
  routeCount: number,
): Candidate[] {
  const selected: Candidate[] = [];
  while (selected.length < routeCount) {
    const best = findBest(candidates, candidate =>
      selected.some(({routeKey}) => routeKey === candidate.routeKey)
        ? -Infinity
        : estimateScore(candidate) - 0.5 / Math.sqrt(candidate.trialCount + 1),
    );
    if (!best) {
      break;
    }
    selected.push(best);
  }
  return selected;
}
