import {
  STANDARD_CONSTANTS,
  type PhysicsConstants,
} from 'domain/physics/constants';
import type {TableProfile} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';

export type TableSettings = Pick<
  TableProfile,
  'clothSpeed' | 'cushionResponse' | 'observedArrivals' | 'offsets'
>;

/** Changes of aim in diamonds, or in degrees of cut angle for `ballFirst`. */
export type SystemOffsets = Readonly<Record<SystemId, number>>;

export interface ResolvedTable {
  /** The constants with which every shot on this table is simulated. */
  readonly constants: PhysicsConstants;
  /** What `constants` explain: added to a formula's aim before simulation. */
  readonly calibratedOffsets: SystemOffsets;
  /** What `constants` do not explain: added to every aim after simulation and ranking. */
  readonly manualOffsets: SystemOffsets;
}

const REFERENCE_LEVEL = 3;

function createOffsets(getOffset: (id: SystemId) => number): SystemOffsets {
  return Object.fromEntries(
    SYSTEM_IDS.map(id => [id, getOffset(id)]),
  ) as SystemOffsets;
}

/** Derives the physics and the aim offsets of a table profile. Deterministic. */
export function resolveTable(settings: TableSettings): ResolvedTable {
  const clothStep = settings.clothSpeed - REFERENCE_LEVEL;
  const cushionStep = settings.cushionResponse - REFERENCE_LEVEL;
  const standard = STANDARD_CONSTANTS;
  return {
    constants: {
      ...standard,
      slidingFriction: standard.slidingFriction * (1 - 0.05 * clothStep),
      rollingFriction: standard.rollingFriction * (1 - 0.15 * clothStep),
      cushionRestitution: standard.cushionRestitution + 0.02 * cushionStep,
    },
    calibratedOffsets: createOffsets(() => 0),
    manualOffsets: createOffsets(id => settings.offsets[id] ?? 0),
  };
}

export const STANDARD_TABLE = resolveTable({
  clothSpeed: REFERENCE_LEVEL,
  cushionResponse: REFERENCE_LEVEL,
  observedArrivals: null,
  offsets: {},
});
