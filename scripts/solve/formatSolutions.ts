import type {Rail, Stroke} from 'domain/physics/types';
import type {Solution, SolveResult} from 'domain/solver/types';
import type {StrokeSetting} from 'domain/systems/strokeSetting';
import type {HitSide} from 'domain/systems/types';

export interface SolutionOutput extends Pick<
  Solution,
  'systemId' | 'status' | 'aim' | 'fineAim' | 'margin' | 'successProbability'
> {
  start?: number;
  arrival?: number;
  thicknessFraction?: number;
  cutAngleDeg?: number;
  side?: HitSide;
  path: {x: number; y: number; rail: number}[];
  kiss: boolean;
  inRange: boolean;
  isScoring: boolean;
  isBallOrderSwapped: boolean;
  setting: StrokeSetting | null;
  stroke: Stroke | null;
}

const RAIL_NUMBERS: Readonly<Record<Rail, number>> = {S: 1, E: 2, N: 3, W: 4};

function formatSolution(solution: Solution): SolutionOutput {
  const {systemId, status, aim, fineAim, margin, reading, shot} = solution;
  const operands = reading?.kind === 'diamond' ? reading : undefined;
  return {
    systemId,
    status,
    aim,
    fineAim,
    start: operands?.start,
    arrival: operands?.arrival,
    thicknessFraction: shot?.hit?.thickness,
    cutAngleDeg: shot?.hit?.cutAngleDeg,
    side: shot?.hit?.side,
    path: (shot?.rails ?? []).map(({x, y, rail}) => ({
      x,
      y,
      rail: RAIL_NUMBERS[rail],
    })),
    kiss: shot?.outcome === 'kiss',
    inRange: status !== 'outOfRange',
    isScoring: status === 'scores',
    successProbability: solution.successProbability,
    margin,
    isBallOrderSwapped:
      shot?.plan.aim.systemId === 'ballFirst' && shot.plan.aim.ballIndex === 2,
    setting: shot?.plan.setting ?? null,
    stroke: shot?.stroke ?? null,
  };
}

/**
 * Lists a requested system first unless it is out of range, then the scoring
 * shots, the natural shot with a kiss, and the remaining systems.
 */
export function formatSolutions(result: SolveResult): SolutionOutput[] {
  const {ranking, selected, otherRoutes, swappedSolution, kissWarning} = result;
  const isSelectedFirst =
    selected !== ranking[0] && selected.status !== 'outOfRange';
  const ordered = new Set([
    isSelectedFirst ? selected : null,
    ...ranking.filter(({status}) => status === 'scores'),
    ...otherRoutes,
    swappedSolution,
    kissWarning?.solution,
    ...ranking,
  ]);
  return [...ordered].flatMap(solution =>
    solution ? formatSolution(solution) : [],
  );
}
