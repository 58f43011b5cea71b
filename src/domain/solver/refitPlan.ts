import {
  STANDARD_TABLE,
  type ResolvedTable,
} from 'domain/calibration/resolveTable';
import {isSameRailRoute} from 'domain/systems/aim';
import {readSystem} from 'domain/systems/readSystem';
import type {RailAim, SystemReading} from 'domain/systems/types';
import type {BallLayout} from 'domain/table/coordinates';
import {createBallLines} from './ballLines';
import {BUDGETS} from './budgets';
import {CandidatePool, getRoute, ROUTE_PREFIX_LENGTH} from './candidates';
import {createSolution, describePlan} from './createSolution';
import {playShot} from './playShot';
import {createRailLine} from './railLine';
import {refinePool, selectRoutes} from './refine';
import type {SearchLine} from './searchLine';
import {createSearch} from './searchSystem';
import {listNeighbourSettings} from './settings';
import {runToCompletion} from './simulator';
import type {PlayedPlan, ShotPlan, Solution, SolveRequest} from './types';

const SCAN_STEP = 0.03;

/** Returns the reading nearest to `aim` in its orientation, preferring one in range. */
function findReading(balls: BallLayout, aim: RailAim): SystemReading | null {
  const getDistance = (reading: SystemReading): number =>
    Math.abs(reading.aim.value - aim.value) + (reading.isInRange ? 0 : 1);
  const readings = readSystem(balls, aim.systemId).filter(reading =>
    isSameRailRoute(reading.aim, aim),
  );
  readings.sort((left, right) => getDistance(left) - getDistance(right));
  return readings[0] ?? null;
}

function findLine(request: SolveRequest, {aim}: ShotPlan): SearchLine | null {
  if (aim.systemId === 'ballFirst') {
    const lines = createBallLines(request, aim.ballIndex, {
      simulationCount: BUDGETS.refit,
      maxStep: SCAN_STEP,
    });
    return lines[aim.side === 'left' ? 0 : 1] ?? null;
  }
  const reading = findReading(request.balls, aim);
  return reading && createRailLine(request, reading);
}

/** Plays `plan` on the standard table, without measuring it. */
export function playStandardPlan(
  balls: BallLayout,
  plan: ShotPlan,
): PlayedPlan {
  const {request} = createSearch({balls, table: STANDARD_TABLE});
  return describePlan(request, plan, findLine(request, plan)?.reading ?? null);
}

/**
 * Adapts `plan`, which scores on the standard table, to `table` along the same
 * route. If no nearby stroke scores there, the result is `plan` with its true status.
 */
export function refitPlan(
  balls: BallLayout,
  table: ResolvedTable,
  plan: ShotPlan,
): Solution {
  const {request, simulator} = createSearch({balls, table});
  const line = findLine(request, plan);
  const reading = line?.reading ?? null;
  const measurePlan = (chosenPlan: ShotPlan): Solution =>
    runToCompletion(createSolution(request, simulator, chosenPlan, reading));
  const isStandardTable =
    JSON.stringify(table.constants) ===
    JSON.stringify(STANDARD_TABLE.constants);
  if (!line || isStandardTable) {
    return measurePlan(plan);
  }

  const {recording} = playShot(request.balls, STANDARD_TABLE, plan);
  const pool = new CandidatePool(simulator, [
    {
      ...line,
      listScans: () =>
        [plan.setting, ...listNeighbourSettings(plan.setting)]
          .filter(line.isSettingAllowed)
          .map(setting => ({setting, range: line.range, step: SCAN_STEP}))
          .values(),
      routePrefix: reading
        ? line.routePrefix
        : getRoute(recording).slice(0, ROUTE_PREFIX_LENGTH),
    },
  ]);
  runToCompletion(pool.scanLines());
  runToCompletion(refinePool(pool, 'real', BUDGETS.refit));
  const [best] = selectRoutes(pool.candidates.real, 1);
  return measurePlan(best?.plan ?? plan);
}
