import {readOrientation} from 'domain/systems/readSystem';
import {
  SETTING_STEP,
  snapTipPosition,
  SPEED_LEVEL_RANGE,
} from 'domain/systems/strokeSetting';
import type {SystemId} from 'domain/systems/systemIds';
import type {RailSystemId, SystemReading} from 'domain/systems/types';
import {clampToRange, roundToStep} from 'domain/table/numbers';
import {ORIENTATIONS} from 'domain/table/orientation';
import {validateLayout} from 'domain/table/validateLayout';
import {createBallLines, EIGHTH} from './ballLines';
import {BUDGETS} from './budgets';
import {CandidatePool, type Candidate} from './candidates';
import {createEmptySolution, createSolution} from './createSolution';
import {createHeadlinePlan, createRailLine} from './railLine';
import {sortSolutions} from './ranking';
import {compareWithEasiestAim, refinePool, selectRoutes} from './refine';
import {Simulator, type Steps} from './simulator';
import type {Solution, SolveRequest} from './types';

export interface Search {
  readonly request: SolveRequest;
  readonly simulator: Simulator;
  /** Multiplies every budget. */
  readonly effort: number;
}

export interface SystemResult {
  /** The system's routes, best first. Never empty. */
  readonly solutions: readonly Solution[];
  readonly pool: CandidatePool;
}

/** Yields null, except for one provisional route if the player will see this system. */
type SystemSteps = Generator<Solution | null, SystemResult, void>;

const BALL_ROUTE_COUNT = 3;
const RESCAN_THICKNESS_STEP = 0.04;

/** Validates the position and rounds the constraints to displayable values. */
export function createSearch(request: SolveRequest, effort = 1): Search {
  const {spin, speedLevel} = request;
  const balls = validateLayout(request.balls);
  return {
    request: {
      ...request,
      balls,
      spin: spin && snapTipPosition(spin),
      speedLevel:
        speedLevel &&
        clampToRange(roundToStep(speedLevel, SETTING_STEP), SPEED_LEVEL_RANGE),
    },
    simulator: new Simulator(balls, request.table.constants),
    effort,
  };
}

export function describeCandidate(
  {request, simulator}: Search,
  {plan, line}: Candidate,
): Steps<Solution> {
  return createSolution(request, simulator, plan, line.reading);
}

export function createBallPool(
  {request, simulator, effort}: Search,
  ballIndex: 1 | 2,
  budget: number,
  maxStep = EIGHTH,
): CandidatePool {
  const size = {simulationCount: budget * effort, maxStep};
  return new CandidatePool(
    simulator,
    createBallLines(request, ballIndex, size),
  );
}

/** Completes the pool's scans and, if they find no clean point, returns a finer pool. */
export function* scanUntilScoring(
  search: Search,
  pool: CandidatePool,
  ballIndex: 1 | 2,
): Steps<CandidatePool> {
  yield* pool.scanLines();
  if (pool.candidates.real.length > 0) {
    return pool;
  }
  const finePool = createBallPool(
    search,
    ballIndex,
    BUDGETS.ballRescan,
    RESCAN_THICKNESS_STEP,
  );
  yield* finePool.scanLines();
  return finePool;
}

/** Returns the pool's best clean routes or, if it has none, its best shot with a kiss. */
function* describePool(
  search: Search,
  pool: CandidatePool,
  routeCount: number,
): Steps<Solution[]> {
  const {real, kissFree} = pool.candidates;
  if (real.length === 0) {
    // This can also uncover a clean neighbour.
    yield* refinePool(pool, 'kissFree', BUDGETS.kissRefinement * search.effort);
  }
  const candidates =
    real.length > 0
      ? selectRoutes(real, routeCount)
      : selectRoutes(kissFree, 1);
  if (real.length > 0) {
    candidates[0] = yield* compareWithEasiestAim(pool, candidates[0]);
  }
  const solutions: Solution[] = [];
  for (const candidate of candidates) {
    solutions.push(yield* describeCandidate(search, candidate));
  }
  return sortSolutions(solutions);
}

function* searchBallFirst(search: Search): SystemSteps {
  const coarsePool = createBallPool(search, 1, BUDGETS.ballScan);
  yield* coarsePool.scanLines(BUDGETS.firstRouteScan);
  yield* refinePool(coarsePool, 'real', BUDGETS.firstRouteRefinement);
  const [firstRoute] = selectRoutes(coarsePool.candidates.real, 1);
  if (firstRoute && (search.request.systemId ?? 'ballFirst') === 'ballFirst') {
    yield yield* describeCandidate(search, firstRoute);
  }
  const pool = yield* scanUntilScoring(search, coarsePool, 1);
  yield* refinePool(pool, 'real', BUDGETS.ballRefinement * search.effort);
  const solutions = yield* describePool(search, pool, BALL_ROUTE_COUNT);
  if (solutions.length === 0) {
    solutions.push(createEmptySolution('ballFirst'));
  }
  return {solutions, pool};
}

function* searchRailSystem(
  search: Search,
  systemId: RailSystemId,
): SystemSteps {
  const {request, simulator, effort} = search;
  const readings: SystemReading[] = [];
  for (const orientation of ORIENTATIONS) {
    readings.push(...readOrientation(request.balls, systemId, orientation));
    yield null;
  }
  const inRangeReadings = readings.filter(reading => reading.isInRange);
  const lines = inRangeReadings.map(reading =>
    createRailLine(request, reading),
  );
  const pool = new CandidatePool(simulator, lines);
  yield* pool.scanLines();
  yield* refinePool(pool, 'real', BUDGETS.railRefinement * effort);
  let [solution] = yield* describePool(search, pool, 1);
  const reading = inRangeReadings[0] ?? readings[0];
  if (!solution && reading) {
    const plan = createHeadlinePlan(request, reading);
    solution = yield* createSolution(request, simulator, plan, reading);
  }
  if (request.systemId === systemId && solution?.status === 'scores') {
    yield solution;
  }
  return {solutions: [solution ?? createEmptySolution(systemId)], pool};
}

export function searchSystem(search: Search, systemId: SystemId): SystemSteps {
  return systemId === 'ballFirst'
    ? searchBallFirst(search)
    : searchRailSystem(search, systemId);
}
