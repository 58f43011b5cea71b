import type {MissType} from 'domain/records/schemas';
import type {ShotPlan} from 'domain/solver/types';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import type {BallLayout} from 'domain/table/coordinates';
import storedDrills from './drills.json';
import {getShotLevel, type DrillLevel} from './levels';

/** Drills 1 to 5 of a system are its set. The others are only in the library. */
export const SET_SIZE = 5;

export type DrillId = `${SystemId}-${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8}`;

/** An element of `drills.json`, which `npm run generate:drills` writes. */
export interface StoredDrill {
  readonly id: DrillId;
  /** The miss that the drill trains against. */
  readonly missType: MissType;
  readonly balls: BallLayout;
  /** Scores on the standard table. */
  readonly plan: ShotPlan;
  readonly successProbability: number;
}

export interface Drill extends StoredDrill {
  readonly systemId: SystemId;
  readonly level: DrillLevel;
  readonly setIndex: number | null;
  /** The position in the set, from 1. */
  readonly order: number | null;
}

function createDrill(stored: StoredDrill): Drill {
  const {systemId} = stored.plan.aim;
  const order = Number(stored.id.split('-')[1]);
  const isInSet = order <= SET_SIZE;
  return {
    ...stored,
    systemId,
    level: getShotLevel(stored.successProbability),
    setIndex: isInSet ? SYSTEM_IDS.indexOf(systemId) : null,
    order: isInSet ? order : null,
  };
}

/** Ordered by system, then by the number in the id. */
export const DRILLS: readonly Drill[] = (
  storedDrills as unknown as StoredDrill[]
).map(createDrill);

/** Returns undefined for an id that only a later release knows. */
export function findDrill(id: string): Drill | undefined {
  return DRILLS.find(drill => drill.id === id);
}

/** Returns a system's eight drills, easiest first. */
export function listSystemDrills(systemId: SystemId): Drill[] {
  return DRILLS.filter(drill => drill.systemId === systemId).sort(
    (first, second) => second.successProbability - first.successProbability,
  );
}

/** Returns a system's set in its order. */
export function listSetDrills(systemId: SystemId): Drill[] {
  return DRILLS.filter(
    drill => drill.systemId === systemId && drill.order !== null,
  );
}

/** Returns the system's easiest drill that trains `missType`, or else its easiest. */
export function suggestDrill(systemId: SystemId, missType: MissType): Drill {
  const drills = listSystemDrills(systemId);
  return drills.find(drill => drill.missType === missType) ?? drills[0];
}

export function findNextInSet({systemId, order}: Drill): Drill | undefined {
  return order === null ? undefined : listSetDrills(systemId)[order];
}
