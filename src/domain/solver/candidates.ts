import type {ShotResult} from 'domain/physics/simulateShot';
import type {Stroke} from 'domain/physics/types';
import {isCleanPoint} from 'domain/physics/verdict';
import {setAimValue} from 'domain/systems/aim';
import type {StrokeSetting} from 'domain/systems/strokeSetting';
import type {Range} from 'domain/table/numbers';
import {convertPlanToStroke} from './playShot';
import {getDifficultyPenalty} from './ranking';
import {scanAims} from './scanAims';
import {getSettingKey, type SearchLine} from './searchLines';
import type {SimulationMode, Simulator, Steps} from './simulator';
import type {ShotPlan} from './types';

/** A plan that scores, with a running estimate of its success probability. */
export interface Candidate {
  readonly line: SearchLine;
  readonly plan: ShotPlan;
  readonly stroke: Stroke;
  /** Equal for candidates that a player would call the same route. */
  readonly routeKey: string;
  /** The line's bonus less the difficulty penalty. */
  readonly adjustment: number;
  trialCount: number;
  successCount: number;
  /** An optimistic score that decides which candidate gets the next simulations. */
  priority: number;
  isExpanded: boolean;
}

/** A route is told apart by its first ball and first three rails. */
const ROUTE_KEY_LENGTH = 4;
const LONG_ROUTE_RAIL_COUNT = 5;

/** Returns the cue ball's contacts, such as `1NWS2`. */
export function getRoute({events}: ShotResult): string {
  return events
    .map(event => (event.type === 'cushion' ? event.rail : event.otherBall))
    .join('');
}

/** The scoring plans of one system. */
export class CandidatePool {
  /** `real` holds clean points; `kissFree` holds plans that only a kiss spoils. */
  readonly candidates: Record<SimulationMode, Candidate[]> = {
    real: [],
    kissFree: [],
  };
  private readonly visitedKeys = new Set<string>();

  constructor(
    readonly simulator: Simulator,
    private readonly lines: readonly SearchLine[],
  ) {}

  /** Scans every line with each of its settings. */
  *scanLines(): Steps<void> {
    for (const line of this.lines) {
      for (const setting of line.settings) {
        this.scanRange(line, setting, line.range, line.scanStep, 'kissFree');
        yield null;
      }
    }
  }

  /** Adds the centre of each scoring window in `range`. */
  scanRange(
    line: SearchLine,
    setting: StrokeSetting,
    range: Range,
    step: number,
    mode: SimulationMode,
  ): void {
    const {simulator} = this;
    const centres = scanAims(range, step, value =>
      simulator.simulate(
        convertPlanToStroke(simulator.balls, {
          aim: setAimValue(line.aim, value),
          setting,
        }),
        mode,
      ),
    );
    centres.forEach(value => this.addPlan(line, setting, value));
  }

  /** Adds the plan if it is new, follows the line's route and scores, or would but for a kiss. */
  addPlan(line: SearchLine, setting: StrokeSetting, value: number): void {
    const plan = {aim: setAimValue(line.aim, value), setting};
    const lineIndex = this.lines.indexOf(line);
    const key = `${lineIndex},${plan.aim.value},${getSettingKey(setting)}`;
    if (this.visitedKeys.has(key)) {
      return;
    }
    this.visitedKeys.add(key);

    const stroke = convertPlanToStroke(this.simulator.balls, plan);
    const realResult = this.simulator.simulate(stroke, 'real');
    const mode = realResult.verdict.kiss ? 'kissFree' : 'real';
    const result =
      mode === 'real' ? realResult : this.simulator.simulate(stroke, mode);
    const route = isCleanPoint(result.verdict) ? getRoute(result) : '';
    if (!route.startsWith(line.routePrefix)) {
      return;
    }
    const {railCount} = result.verdict;
    const isLongRoute = railCount >= LONG_ROUTE_RAIL_COUNT;
    const adjustment =
      line.getBonus(plan) - getDifficultyPenalty(plan, railCount);
    this.candidates[mode].push({
      line,
      plan,
      stroke,
      routeKey: `${lineIndex},${route.slice(0, ROUTE_KEY_LENGTH)},${isLongRoute}`,
      adjustment,
      trialCount: 0,
      successCount: 0,
      priority: 1 + adjustment,
      isExpanded: false,
    });
  }
}
