import {clampToRange, isWithinRange} from 'domain/table/numbers';
import type {Candidate, CandidatePool} from './candidates';
import {PriorityQueue} from './priorityQueue';
import {isSameSetting, listNeighbourSettings} from './settings';
import type {SimulationMode, Steps} from './simulator';
import {createStrokeErrors} from './strokeErrors';

const SEARCH_ERRORS = createStrokeErrors(1, 96);
/** Each batch doubles a candidate's trials, within these bounds. */
const BATCH_SIZE_RANGE = {min: 2, max: 8};
/** The trials that a candidate needs before its neighbours are tried. */
const EXPANSION_TRIAL_COUNT = 16;
/** The upper confidence bound of exploration, in standard deviations. */
const EXPLORATION_DEVIATION_COUNT = 1.7;
/** Each expansion lowers its route's priority, so that other routes are expanded too. */
const CROWDING_PENALTY = 0.02;
/** The fraction of the budget that `racePool` spends. */
const RACE_SHARE = 0.15;
/** In thickness or diamonds. */
const NEIGHBOUR_AIM_STEP = 0.02;
/** How far half a step of speed or spin is expected to move the scoring window. */
const RECENTRING_RADIUS = 0.08;

/**
 * Returns a bound on the candidate's ranking score: upper for a positive
 * `deviationCount`, and lower for a negative one.
 */
function getScoreBound(candidate: Candidate, deviationCount: number): number {
  const {successCount, trialCount, bonus, penalty} = candidate;
  // A prior of two trials at 25% shrinks the estimate of a small sample.
  const probability = (successCount + 0.5) / (trialCount + 2);
  const deviation = 0.5 / Math.sqrt(trialCount + 1);
  return probability + deviationCount * deviation + bonus - penalty;
}

function runTrials(
  pool: CandidatePool,
  candidate: Candidate,
  mode: SimulationMode,
): void {
  const {stroke, trialCount} = candidate;
  const batchSize = clampToRange(trialCount, BATCH_SIZE_RANGE);
  const errors = SEARCH_ERRORS.slice(trialCount, trialCount + batchSize);
  candidate.successCount += pool.simulator.countSuccesses(stroke, errors, mode);
  candidate.trialCount += errors.length;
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
  for (const other of [
    value - NEIGHBOUR_AIM_STEP,
    value + NEIGHBOUR_AIM_STEP,
    line.getEasiestAim(value),
  ]) {
    if (isWithinRange(other, line.range)) {
      pool.addPlan(line, plan.setting, other);
    }
  }
  const range = {
    min: clampToRange(value - RECENTRING_RADIUS, line.range),
    max: clampToRange(value + RECENTRING_RADIUS, line.range),
  };
  for (const setting of listNeighbourSettings(plan.setting)) {
    if (line.isSettingAllowed(setting)) {
      pool.runScan(line, {setting, range, step: RECENTRING_RADIUS}, mode);
    }
  }
}

/**
 * Best-first search: the candidate with the highest upper bound gets more trials
 * and, after `EXPANSION_TRIAL_COUNT`, its neighbours join the pool.
 */
function* explorePool(
  pool: CandidatePool,
  mode: SimulationMode,
  simulationCount: number,
  minScore: number,
): Steps<void> {
  const {simulator} = pool;
  const candidates = pool.candidates[mode];
  const endCount = simulator.simulationCount + simulationCount;
  const expansionCounts: Partial<Record<string, number>> = {};
  const queue = new PriorityQueue<Candidate>();
  const enqueueCandidate = (candidate: Candidate): void => {
    const bound = getScoreBound(candidate, EXPLORATION_DEVIATION_COUNT);
    const expansionCount = expansionCounts[candidate.routeKey] ?? 0;
    if (!candidate.isExpanded && bound >= minScore) {
      queue.insert(candidate, bound - CROWDING_PENALTY * expansionCount);
    }
  };

  candidates.forEach(enqueueCandidate);
  yield null;
  while (simulator.simulationCount < endCount) {
    const candidate = queue.removeHighest();
    if (!candidate) {
      return;
    }
    if (candidate.trialCount < EXPANSION_TRIAL_COUNT) {
      runTrials(pool, candidate, mode);
      enqueueCandidate(candidate);
    } else {
      const {routeKey} = candidate;
      const knownCount = candidates.length;
      expandCandidate(pool, candidate, mode);
      expansionCounts[routeKey] = (expansionCounts[routeKey] ?? 0) + 1;
      candidates.slice(knownCount).forEach(enqueueCandidate);
    }
    if (simulator.takeYieldRequest()) {
      yield null;
    }
  }
}

/** Spends trials on the candidates that could still be the best. */
function* racePool(
  pool: CandidatePool,
  mode: SimulationMode,
  simulationCount: number,
  minScore: number,
): Steps<void> {
  const {simulator} = pool;
  const endCount = simulator.simulationCount + simulationCount;
  const queue = new PriorityQueue<Candidate>();
  const enqueueCandidate = (candidate: Candidate): void => {
    const {trialCount} = candidate;
    const bound = getScoreBound(candidate, 1);
    if (
      trialCount > 0 &&
      trialCount < SEARCH_ERRORS.length &&
      bound >= minScore
    ) {
      queue.insert(candidate, bound);
    }
  };

  pool.candidates[mode].forEach(enqueueCandidate);
  yield null;
  while (simulator.simulationCount < endCount) {
    const candidate = queue.removeHighest();
    if (!candidate) {
      return;
    }
    runTrials(pool, candidate, mode);
    enqueueCandidate(candidate);
    if (simulator.takeYieldRequest()) {
      yield null;
    }
  }
}

/**
 * Improves the pool with about `simulationCount` simulations, or fewer once no
 * candidate can reach `minScore`.
 */
export function* refinePool(
  pool: CandidatePool,
  mode: SimulationMode,
  simulationCount: number,
  minScore = -Infinity,
): Steps<void> {
  const raceCount = RACE_SHARE * simulationCount;
  yield* explorePool(pool, mode, simulationCount - raceCount, minScore);
  yield* racePool(pool, mode, raceCount, minScore);
}

/** Returns the best candidate of each of the best `routeCount` routes, if it may reach `minScore`. */
export function selectRoutes(
  candidates: readonly Candidate[],
  routeCount: number,
  minScore = -Infinity,
): Candidate[] {
  const queue = new PriorityQueue<Candidate>();
  candidates
    .filter(candidate => getScoreBound(candidate, 1) >= minScore)
    .forEach(candidate =>
      queue.insert(candidate, getScoreBound(candidate, -1)),
    );
  const selected = new Map<string, Candidate>();
  while (selected.size < routeCount) {
    const candidate = queue.removeHighest();
    if (!candidate) {
      break;
    }
    if (!selected.has(candidate.routeKey)) {
      selected.set(candidate.routeKey, candidate);
    }
  }
  return Array.from(selected.values());
}

/** Gives `candidate` and the easiest aim near it all their trials, and returns the better one. */
export function* compareWithEasiestAim(
  pool: CandidatePool,
  candidate: Candidate,
): Steps<Candidate> {
  const {line, plan} = candidate;
  const value = line.getEasiestAim(plan.aim.value);
  pool.addPlan(line, plan.setting, value);
  const easiestCandidate = pool.candidates.real.find(
    other =>
      other.line === line &&
      other.plan.aim.value === value &&
      isSameSetting(other.plan.setting, plan.setting),
  );
  if (!easiestCandidate || easiestCandidate === candidate) {
    return candidate;
  }
  for (const comparedCandidate of [candidate, easiestCandidate]) {
    while (comparedCandidate.trialCount < SEARCH_ERRORS.length) {
      runTrials(pool, comparedCandidate, 'real');
      yield null;
    }
  }
  return getScoreBound(easiestCandidate, 0) > getScoreBound(candidate, 0)
    ? easiestCandidate
    : candidate;
}
