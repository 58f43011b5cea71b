import type {ResolvedTable} from 'domain/calibration/resolveTable';
import type {RecordedShot} from 'domain/physics/simulateShot';
import type {CushionEvent, Stroke} from 'domain/physics/types';
import type {RailNumber} from 'domain/systems/railNumbers';
import type {StrokeSetting, TipPosition} from 'domain/systems/strokeSetting';
import type {SystemId} from 'domain/systems/systemIds';
import type {Aim, HitSide, SystemReading} from 'domain/systems/types';
import type {BallLayout, Point} from 'domain/table/coordinates';
import type {ShotFamily} from './shotFamily';

/** An absent or null constraint leaves that choice to the solver. */
export interface SolveRequest {
  readonly balls: BallLayout;
  readonly table: ResolvedTable;
  /** The system that `SolveResult.selected` holds. All eight are solved regardless. */
  readonly systemId?: SystemId | null;
  readonly spin?: TipPosition | null;
  readonly speedLevel?: number | null;
  /** Applies to ball-first only. */
  readonly thicknessEighths?: number | null;
}

/** The displayable values that define a stroke, before any manual offset. Plain JSON. */
export interface ShotPlan {
  readonly aim: Aim;
  readonly setting: StrokeSetting;
}

export interface BallHit {
  readonly side: HitSide;
  /** 0 to 1, in steps of 0.01. */
  readonly thickness: number;
  /** The nearest eighth, 0 to 8. */
  readonly eighths: number;
  readonly isWholeEighth: boolean;
  readonly cutAngleDeg: number;
}

export interface Kiss {
  /** The point of contact. */
  readonly point: Point;
  /** Seconds after the stroke. */
  readonly time: number;
  /** The cue ball's cushion contacts before the kiss. */
  readonly railCount: number;
  /** The ball that the first object ball runs into. */
  readonly otherBall: 'cue' | 'second';
}

/** A simulated plan with everything that a screen shows about it. */
export interface Shot {
  readonly plan: ShotPlan;
  readonly stroke: Stroke;
  /** `point` is a point without a kiss. */
  readonly outcome: 'point' | 'kiss' | 'miss';
  /** The plan's aim with the manual offset: diamonds, or degrees of cut for ball-first. */
  readonly displayedAim: number;
  /** Where `displayedAim` lies on the diamond line. Null for ball-first. */
  readonly aimPoint: Point | null;
  /** Ball-first only. Includes the manual offset. */
  readonly hit: BallHit | null;
  /** The motion of all three balls until they rest. */
  readonly recording: RecordedShot;
  /** When the drawn path ends: at the second ball, the seventh rail or rest. */
  readonly endTime: number;
  /** The cue ball's cushion contacts until `endTime`; index + 1 is the rail's number. */
  readonly rails: readonly CushionEvent[];
  /** How many of `rails` precede the first ball. */
  readonly leadingRailCount: number;
  /**
   * Where the path arrives: a diamond system's own arrival number, otherwise the
   * third contact in diamonds from the nearer end of its rail.
   */
  readonly arrival: number | null;
  readonly family: ShotFamily | null;
  readonly kiss: Kiss | null;
}

export type SolutionStatus = 'scores' | 'kiss' | 'noPoint' | 'outOfRange';

/** A system's answer to a position, without the measures that take many simulations. */
export interface PlanDescription {
  readonly systemId: SystemId;
  readonly status: SolutionStatus;
  /** The formula's operands and result. Null for ball-first, or if the system has no line. */
  readonly reading: SystemReading | null;
  /** The calibrated plus the manual offset that `aim` includes. */
  readonly offset: number;
  /** The headline: the formula's result plus `offset`, or the cut angle in degrees. */
  readonly aim: number | null;
  /** The aim of `shot`, if it differs from the headline. */
  readonly fineAim: number | null;
  /** The aim, start and arrival markers. */
  readonly markers: readonly RailNumber[];
  readonly shot: Shot | null;
}

export interface PlayedPlan extends PlanDescription {
  readonly shot: Shot;
}

export interface Solution extends PlanDescription {
  /** 0 to 1. Display it through `getDisplayedPercent`. */
  readonly successProbability: number;
  /** Half the width of the scoring aim window, in the unit of `aim`. Null unless it scores. */
  readonly margin: number | null;
}

export interface KissWarning {
  /** The natural shot, whose status is `kiss`. */
  readonly solution: Solution;
  readonly alternative: Solution | null;
}

export interface SolveResult {
  /** One solution for each of the eight systems, best first. */
  readonly ranking: readonly Solution[];
  /** The requested system's solution, or else the first of `ranking`. */
  readonly selected: Solution;
  /** Up to two further scoring ball-first routes. */
  readonly otherRoutes: readonly Solution[];
  /** A ball-first shot on `balls[2]` that is 10 points better or the only one that scores. */
  readonly swappedSolution: Solution | null;
  readonly kissWarning: KissWarning | null;
}

/**
 * A solve in progress. Each step is short, and one of them yields a provisional
 * scoring route. To cancel, stop calling `next`.
 */
export type SolveSteps = Generator<Solution | null, SolveResult, void>;
