import type {JsonObject} from '../json';
import type {RecordsState} from '../records/types';

/** The persisted slices by name. */
export interface Snapshot extends JsonObject {
  records: RecordsState;
}

/** Returns the snapshot in the next format. It must not mutate its argument. */
export type Migration = (snapshot: Snapshot) => Snapshot;

/** The migration at index `n` converts format `n + 1` to format `n + 2`. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerFormatError extends Error {}

export function getFormatVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrateSnapshot(
  snapshot: Snapshot,
  storedVersion: number,
  migrations: readonly Migration[],
): Snapshot {
  return migrations
    .slice(storedVersion - 1)
    .reduce((current, migrate) => migrate(current), snapshot);
}
