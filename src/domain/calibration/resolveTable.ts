import {
  STANDARD_CONSTANTS,
  type PhysicsConstants,
} from 'domain/physics/constants';
import type {TableProfile} from 'domain/records/schemas';
import {addOffset, FORMULA_STEP} from 'domain/systems/aim';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {roundToStep} from 'domain/table/numbers';
import {findInconsistentShot} from './guidedShots';
import {computeSystemOffset} from './systemOffset';
import {fitTable} from './tableFit';

export type TableSettings = Pick<
  TableProfile,
  'clothSpeed' | 'cushionResponse' | 'observedArrivals' | 'offsets'
>;

/** Changes of aim in diamonds, or in degrees of cut angle for `ballFirst`. */
type SystemOffsets = Readonly<Record<SystemId, number>>;

export interface ResolvedTable {
  /** The constants with which every shot on this table is simulated. */
  readonly constants: PhysicsConstants;
  /** What `constants` explain: added to a formula's aim before simulation. */
  readonly calibratedOffsets: SystemOffsets;
  /** What `constants` do not explain: added to every aim after simulation and ranking. */
  readonly manualOffsets: SystemOffsets;
}

export const STANDARD_SETTINGS: TableSettings = {
  clothSpeed: 3,
  cushionResponse: 3,
  observedArrivals: null,
  offsets: {},
};

/** Relative changes per level of cloth speed or cushion response. */
const SLIDING_FRICTION_PER_LEVEL = -0.05;
const ROLLING_FRICTION_PER_LEVEL = -0.15;
const RESTITUTION_PER_LEVEL = 0.025;

function createOffsets(getOffset: (id: SystemId) => number): SystemOffsets {
  return Object.fromEntries(
    SYSTEM_IDS.map(id => [id, getOffset(id)]),
  ) as SystemOffsets;
}

function scaleConstants(settings: TableSettings): PhysicsConstants {
  const clothStep = settings.clothSpeed - STANDARD_SETTINGS.clothSpeed;
  const cushionStep =
    settings.cushionResponse - STANDARD_SETTINGS.cushionResponse;
  const {slidingFriction, rollingFriction, cushionRestitution} =
    STANDARD_CONSTANTS;
  return {
    ...STANDARD_CONSTANTS,
    slidingFriction:
      slidingFriction * (1 + SLIDING_FRICTION_PER_LEVEL * clothStep),
    rollingFriction:
      rollingFriction * (1 + ROLLING_FRICTION_PER_LEVEL * clothStep),
    cushionRestitution:
      cushionRestitution * (1 + RESTITUTION_PER_LEVEL * cushionStep),
  };
}

/**
 * Derives the physics and the aim offsets of a table profile. Inconsistent
 * arrivals are ignored. It runs a few hundred shots, so memoise it per profile.
 */
export function resolveTable(settings: TableSettings): ResolvedTable {
  const {observedArrivals, offsets} = settings;
  const baseConstants = scaleConstants(settings);
  const {constants, remainder} =
    observedArrivals !== null && findInconsistentShot(settings) === null
      ? fitTable(baseConstants, observedArrivals)
      : {constants: baseConstants, remainder: 0};
  // A larger Corner-5 aim shortens the arrival by the same amount.
  const corner5Remainder = roundToStep(remainder, FORMULA_STEP);
  return {
    constants,
    calibratedOffsets: createOffsets(id => computeSystemOffset(id, constants)),
    manualOffsets: createOffsets(id =>
      addOffset(offsets[id] ?? 0, id === 'corner5' ? corner5Remainder : 0),
    ),
  };
}

export const STANDARD_TABLE: ResolvedTable = {
  constants: STANDARD_CONSTANTS,
  calibratedOffsets: createOffsets(() => 0),
  manualOffsets: createOffsets(() => 0),
};
