import {LIMITS} from 'domain/records/limits';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {clampToRange, roundToStep, type Range} from 'domain/table/numbers';
import {
  resolveTable,
  type ResolvedTable,
  type TableSettings,
} from './resolveTable';

const OFFSET_STEP = 0.01;
const MANUAL_OFFSET_RANGE: Range = {
  min: -LIMITS.maxOffsetDiamonds,
  max: LIMITS.maxOffsetDiamonds,
};

/** Returns the offset that the player reads: the calibrated plus the manual part. */
export function getTotalOffset(
  table: ResolvedTable,
  systemId: SystemId,
): number {
  return roundToStep(
    table.calibratedOffsets[systemId] + table.manualOffsets[systemId],
    OFFSET_STEP,
  );
}

/** Returns the total offset without the player's own part. `table` must resolve `settings`. */
export function getBaseOffset(
  settings: TableSettings,
  table: ResolvedTable,
  systemId: SystemId,
): number {
  return roundToStep(
    getTotalOffset(table, systemId) - (settings.offsets[systemId] ?? 0),
    OFFSET_STEP,
  );
}

/** Returns the totals that a manual offset can reach from `baseOffset`. */
export function getTotalOffsetRange(baseOffset: number): Range {
  return {
    min: roundToStep(baseOffset + MANUAL_OFFSET_RANGE.min, OFFSET_STEP),
    max: roundToStep(baseOffset + MANUAL_OFFSET_RANGE.max, OFFSET_STEP),
  };
}

/** Returns `offsets` with the manual part that makes a system's total `totalOffset`. */
export function setTotalOffset(
  offsets: TableSettings['offsets'],
  systemId: SystemId,
  baseOffset: number,
  totalOffset: number,
): TableSettings['offsets'] {
  const manualOffset = clampToRange(
    roundToStep(totalOffset - baseOffset, OFFSET_STEP),
    MANUAL_OFFSET_RANGE,
  );
  const nextOffsets = {...offsets, [systemId]: manualOffset};
  if (manualOffset === 0) {
    delete nextOffsets[systemId];
  }
  return nextOffsets;
}

/**
 * Replaces the observed arrivals. A manual offset would otherwise correct the
 * same error twice, so Corner-5 takes the measured offset and every other
 * system with a manual offset keeps its total.
 */
export function replaceObservations(
  settings: TableSettings,
  observedArrivals: TableSettings['observedArrivals'],
): TableSettings {
  const {clothSpeed, cushionResponse} = settings;
  const nextSettings = {
    clothSpeed,
    cushionResponse,
    observedArrivals,
    offsets: {},
  };
  const keptIds = SYSTEM_IDS.filter(
    id => id !== 'corner5' && settings.offsets[id],
  );
  if (keptIds.length === 0) {
    return nextSettings;
  }
  const table = resolveTable(settings);
  const nextTable = resolveTable(nextSettings);
  const offsets = keptIds.reduce(
    (result, id) =>
      setTotalOffset(
        result,
        id,
        getTotalOffset(nextTable, id),
        getTotalOffset(table, id),
      ),
    {},
  );
  return {...nextSettings, offsets};
}
