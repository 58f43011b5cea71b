import type {StrokeSetting} from 'domain/systems/strokeSetting';
import type {Aim, SystemReading} from 'domain/systems/types';
import type {Range} from 'domain/table/numbers';
import type {ShotPlan} from './types';

/** Aims `step` apart, played with one setting. */
export interface Scan {
  readonly setting: StrokeSetting;
  readonly range: Range;
  readonly step: number;
}

/** An interval of aims, such as one side of a ball, and the strokes to try on it. */
export interface SearchLine {
  /** Any aim on the line. Plans differ from it in `value` only. */
  readonly aim: Aim;
  readonly range: Range;
  readonly reading: SystemReading | null;
  /** How the cue ball's contacts must begin: rails by letter, balls by index. */
  readonly routePrefix: string;
  /** Where the search starts. Refinement may reach any allowed aim and setting. */
  readonly listScans: () => Iterator<Scan>;
  readonly isSettingAllowed: (setting: StrokeSetting) => boolean;
  /** Returns the aim near `value` that is easiest to repeat. */
  readonly getEasiestAim: (value: number) => number;
  /** Returns the success probability worth giving up because `plan` is easy to repeat. */
  readonly getBonus: (plan: ShotPlan) => number;
}
