import {readSystem} from 'domain/systems/readSystem';
import type {SystemId} from 'domain/systems/systemIds';
import type {RailSystemId} from 'domain/systems/types';
import {CandidatePool, type Candidate} from './candidates';
import {createEmptySolution, createSolution} from './createSolution';
import {sortSolutions} from './ranking';
import {refinePool, selectRoutes} from './refine';
import {
  createBallLines,
  createHeadlinePlan,
  createRailLine,
} from './searchLines';
import type {Simulator, Steps} from './simulator';
import type {Solution, SolveRequest} from './types';

/** Simulations for each stage. Counts, unlike time limits, give the same result on every phone. */
export const BUDGETS = {
  ballScan: 1200,
  firstRoute: 300,
  ballRefinement: 3000,
  railRefinement: 300,
  naturalShot: 700,
  swappedScan: 600,
  swappedRefinement: 900,
};
/** A ball-first scan that finds no clean point is repeated this much larger. */
const RESCAN_FACTOR = 4;
const BALL_ROUTE_COUNT = 3;

export interface Search {
  readonly request: SolveRequest;
  readonly simulator: Simulator;
  /** Multiplies every budget. */
  readonly effort: number;
}

export interface SystemSearch {
  /** The system's routes, best first. Never empty. */
  readonly solutions: readonly Solution[];
  readonly pool: CandidatePool;
}

export function describeCandidate(
  {request, simulator}: Search,
  {plan, line}: Candidate,
): Solution {
  return createSolution(request, simulator, plan, line.reading);
}

export function* scanBall(
  {request, simulator, effort}: Search,
  ballIndex: 1 | 2,
  simulationCount: number,
): Steps<CandidatePool> {
  const createPool = (factor: number): CandidatePool =>
    new CandidatePool(
      simulator,
      createBallLines(request, ballIndex, simulationCount * effort * factor),
    );
  const pool = createPool(1);
  yield* pool.scanLines();
  if (pool.candidates.real.length > 0) {
    return pool;
  }
  const largerPool = createPool(RESCAN_FACTOR);
  yield* largerPool.scanLines();
  return largerPool;
}

/** Returns the pool's best clean routes or, if it has none, its best shot with a kiss. */
function* describePool(
  search: Search,
  pool: CandidatePool,
  routeCount: number,
): Steps<Solution[]> {
  let candidates = selectRoutes(pool.candidates.real, routeCount);
  if (candidates.length === 0) {
    yield* refinePool(pool, 'kissFree', BUDGETS.railRefinement * search.effort);
    // Refining a kiss can uncover a clean neighbour.
    const {real, kissFree} = pool.candidates;
    candidates = selectRoutes(real.length > 0 ? real : kissFree, 1);
  }
  const solutions: Solution[] = [];
  for (const candidate of candidates) {
    solutions.push(describeCandidate(search, candidate));
    yield null;
  }
  return solutions;
}

/** Yields a provisional route early, and null at every other step. */
function* searchBallFirst(
  search: Search,
): Generator<Solution | null, SystemSearch, void> {
  const pool = yield* scanBall(search, 1, BUDGETS.ballScan);
  yield* refinePool(pool, 'real', BUDGETS.firstRoute);
  const [firstRoute] = selectRoutes(pool.candidates.real, 1);
  yield firstRoute ? describeCandidate(search, firstRoute) : null;
  yield* refinePool(pool, 'real', BUDGETS.ballRefinement * search.effort);
  const solutions = yield* describePool(search, pool, BALL_ROUTE_COUNT);
  return {
    solutions:
      solutions.length > 0
        ? sortSolutions(solutions)
        : [createEmptySolution('ballFirst')],
    pool,
  };
}

function* searchRailSystem(
  search: Search,
  systemId: RailSystemId,
): Steps<SystemSearch> {
  const {request, simulator, effort} = search;
  const readings = readSystem(request.balls, systemId);
  yield null;
  const lines = readings
    .filter(reading => reading.isInRange)
    .map(reading => createRailLine(request, reading));
  const pool = new CandidatePool(simulator, lines);
  yield* pool.scanLines();
  yield* refinePool(pool, 'real', BUDGETS.railRefinement * effort);
  const solutions = yield* describePool(search, pool, 1);
  if (solutions.length === 0) {
    const [reading] = readings;
    solutions.push(
      reading
        ? createSolution(
            request,
            simulator,
            createHeadlinePlan(request, reading),
            reading,
          )
        : createEmptySolution(systemId),
    );
  }
  return {solutions, pool};
}

export function searchSystem(
  search: Search,
  systemId: SystemId,
): Generator<Solution | null, SystemSearch, void> {
  return systemId === 'ballFirst'
    ? searchBallFirst(search)
    : searchRailSystem(search, systemId);
}
