import type {ShotResult} from 'domain/physics/simulateShot';
import type {Stroke} from 'domain/physics/types';
import {isCleanPoint} from 'domain/physics/verdict';
import {convertAimToDirection, setAimValue} from 'domain/systems/aim';
import {createStroke, type StrokeSetting} from 'domain/systems/strokeSetting';
import {convertPlanToStroke} from './playShot';
import {getDifficultyPenalty} from './ranking';
import {scanAims} from './scanAims';
import type {Scan, SearchLine} from './searchLine';
import {getSettingKey} from './settings';
import type {SimulationMode, Simulator, Steps} from './simulator';
import type {ShotPlan} from './types';

/** A plan that scores, with a running estimate of its success probability. */
export interface Candidate {
  readonly line: SearchLine;
  readonly plan: ShotPlan;
  readonly stroke: Stroke;
  /** Equal for candidates that a player would call the same route. */
  readonly routeKey: string;
  readonly bonus: number;
  readonly penalty: number;
  trialCount: number;
  successCount: number;
  isExpanded: boolean;
}

/** A route is identified by its first ball and three rails, and by its length. */
export const ROUTE_PREFIX_LENGTH = 4;
const LONG_ROUTE_RAIL_COUNT = 5;

/** Returns the cue ball's contacts in a shot without a kiss, such as `1NWS2`. */
export function getRoute({events}: ShotResult): string {
  return events
    .map(event => (event.type === 'cushion' ? event.rail : event.otherBall))
    .join('');
}

/** The scoring plans of one system. */
export class CandidatePool {
  /** `real` holds clean points; `kissFree` holds plans that score only without their kiss. */
  readonly candidates: Record<SimulationMode, Candidate[]> = {
    real: [],
    kissFree: [],
  };
  private readonly visitedKeys = new Set<string>();
  /** For each line, the direction of each aim value seen so far. */
  private readonly directionCaches: Map<number, number>[];
  /** The scans that remain, with the line whose turn is next at the front. */
  private readonly pendingScans: {line: SearchLine; scans: Iterator<Scan>}[];

  constructor(
    readonly simulator: Simulator,
    private readonly lines: readonly SearchLine[],
  ) {
    this.directionCaches = lines.map(() => new Map());
    this.pendingScans = lines.map(line => ({line, scans: line.listScans()}));
  }

  /**
   * Runs the lines' scans in turn until none remain or `simulationCount` is
   * spent. Ignoring kisses is faster and finds the natural shot too.
   */
  *scanLines(simulationCount = Infinity): Steps<void> {
    const {simulator, pendingScans} = this;
    const endCount = simulator.simulationCount + simulationCount;
    while (simulator.simulationCount < endCount) {
      const pending = pendingScans.shift();
      if (!pending) {
        return;
      }
      const next = pending.scans.next();
      if (!next.done) {
        this.runScan(pending.line, next.value, 'kissFree');
        pendingScans.push(pending);
      }
      if (simulator.takeYieldRequest()) {
        yield null;
      }
    }
  }

  /** Adds the centre of each scoring window that `scan` finds. */
  runScan(line: SearchLine, scan: Scan, mode: SimulationMode): void {
    const {simulator} = this;
    const {setting, range, step} = scan;
    const directions = this.directionCaches[this.lines.indexOf(line)];
    const centres = scanAims(range, step, value => {
      let directionRad = directions.get(value);
      if (directionRad === undefined) {
        const aim = setAimValue(line.aim, value);
        directionRad = convertAimToDirection(simulator.balls, aim);
        directions.set(value, directionRad);
      }
      return simulator.simulate(createStroke(directionRad, setting), mode);
    });
    centres.forEach(value => this.addPlan(line, setting, value));
  }

  /** Adds the plan if it is new, follows the line's route and scores, or would but for a kiss. */
  addPlan(line: SearchLine, setting: StrokeSetting, value: number): void {
    const plan = {aim: setAimValue(line.aim, value), setting};
    const lineIndex = this.lines.indexOf(line);
    const key = [lineIndex, plan.aim.value, getSettingKey(setting)].join();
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
    const routeKey = [
      lineIndex,
      route.slice(0, ROUTE_PREFIX_LENGTH),
      railCount >= LONG_ROUTE_RAIL_COUNT,
    ].join();
    this.candidates[mode].push({
      line,
      plan,
      stroke,
      routeKey,
      bonus: line.getBonus(plan),
      penalty: getDifficultyPenalty(plan, railCount),
      trialCount: 0,
      successCount: 0,
      isExpanded: false,
    });
  }
}
