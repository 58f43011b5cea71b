import type {Rail} from 'domain/physics/types';
import type {Point} from 'domain/table/coordinates';
import type {Range} from 'domain/table/numbers';
import type {Orientation} from 'domain/table/orientation';
import type {Scale} from './scale';
import type {Source} from './sources';
import type {StrokeSetting} from './strokeSetting';
import type {SystemId} from './systemIds';

export type RailSystemId = Exclude<SystemId, 'ballFirst'>;
export type MirrorSystemId = 'ticky' | 'umbrella';
type DiamondSystemId = Exclude<RailSystemId, MirrorSystemId>;

/**
 * Every system is defined in the base orientation, in which the cue ball
 * travels toward W and N. Its numbers are in diamonds: 3.0, not 30.
 */
interface BaseSystemDef {
  /** The formula in programmers' notation. Screens translate their own wording. */
  readonly formula: string;
  /** The range of the aim: diamonds, or thickness for ball-first. */
  readonly aimRange: Range;
  readonly standardSetting: StrokeSetting;
  /**
   * `published`: the sources give the formula. `community`: one hobby project
   * does. `derived`: it is this project's, and the sources only describe the shot.
   */
  readonly evidence: 'published' | 'community' | 'derived';
  readonly sources: readonly Source[];
}

export interface BallFirstSystemDef extends BaseSystemDef {
  readonly id: 'ballFirst';
  readonly family: 'ballFirst';
}

interface BaseRailSystemDef extends BaseSystemDef {
  /** The rails in order: all three, or those before the first ball in a mirror system. */
  readonly rails: readonly Rail[];
  /** One numbering for each rail that can be first. */
  readonly aimScales: readonly Scale[];
}

/** A system that computes the aim from a start number and an arrival number. */
export interface DiamondSystemDef extends BaseRailSystemDef {
  readonly id: DiamondSystemId;
  readonly family: 'railFirst';
  readonly computeAim: (start: number, arrival: number) => number;
  readonly startScale: Scale;
  readonly startRange: Range;
  readonly arrivalScale: Scale;
  readonly arrivalRange: Range;
  /** The index in `rails` of the contact at which the arrival is read. */
  readonly arrivalRailIndex: number;
  /** Whether the arrival is read opposite the contact or through the diamond line. */
  readonly arrivalSight: 'opposite' | 'through';
  /** Limits start minus arrival, where the system has such a limit. */
  readonly spanRange?: Range;
  /** True if start and arrival are multiplied, so they read the same in every notation. */
  readonly hasFactorOperands: boolean;
}

/** A system that aims at the first ball's mirror image behind the rails. */
export interface MirrorSystemDef extends BaseRailSystemDef {
  readonly id: MirrorSystemId;
  readonly family: MirrorSystemId;
  readonly getImage: (ball: Point) => Point;
  /** The sides of the image that may be hit, as seen from the cue ball. */
  readonly imageSides: readonly HitSide[];
  readonly approachRangeDeg: Range;
  /** Limits the gap between the first ball and the N cushion, in ball diameters. */
  readonly gapRange?: Range;
  /** The least distance in diamonds from the first contact to the corner. */
  readonly minCornerDistance: number;
}

export type RailSystemDef = DiamondSystemDef | MirrorSystemDef;
export type SystemDef = BallFirstSystemDef | RailSystemDef;

/** The side of the object ball that the cue ball hits, as the player sees it. */
export type HitSide = 'left' | 'right';

export interface BallAim {
  readonly systemId: 'ballFirst';
  readonly ballIndex: 1 | 2;
  readonly side: HitSide;
  /** The thickness, 0 to 1. */
  readonly value: number;
}

export interface RailAim {
  readonly systemId: RailSystemId;
  readonly orientation: Orientation;
  /** The rail aimed at, on the real table. */
  readonly rail: Rail;
  /** The system's number on that rail's diamond line. */
  readonly value: number;
}

export type Aim = BallAim | RailAim;

interface BaseReading {
  /** The formula's result, rounded to 0.1, before any table offset. */
  readonly aim: RailAim;
  readonly isInRange: boolean;
}

export interface DiamondReading extends BaseReading {
  readonly kind: 'diamond';
  /** Rounded to 0.1. */
  readonly start: number;
  readonly arrival: number;
}

export interface MirrorReading extends BaseReading {
  readonly kind: 'mirror';
  /** The first ball's mirror image, outside the real table. */
  readonly image: Point;
  readonly approachAngleDeg: number;
  /** The gap between the first ball and the system's long rail, in ball diameters. */
  readonly gap: number;
}

/** A system's numbers for one position in one orientation. */
export type SystemReading = DiamondReading | MirrorReading;
