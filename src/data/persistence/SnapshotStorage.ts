import type {KeyValueStorage} from 'services/types';
import type {Chunk, Collection} from '../records/types';
import {
  CHUNK_KEY_PREFIX,
  getChunkKey,
  isChunk,
  MANIFEST_KEY,
  manifestSchema,
  SLICE_KEY_PREFIX,
  versionSchema,
  type Manifest,
} from './format';
import {
  getFormatVersion,
  migrateSnapshot,
  NewerFormatError,
  type Migration,
  type Snapshot,
} from './migrations';

/** SQLite before Android 12 accepts 999 parameters in a statement. */
const MAX_KEYS_PER_CALL = 500;

type StoredValues = Record<string, string | null | undefined>;

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(keys.length / MAX_KEYS_PER_CALL)},
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** The error names `key` only, because a parser's message can quote a note. */
function parseValue(values: StoredValues, key: string): unknown {
  try {
    return JSON.parse(values[key] ?? '');
  } catch {
    throw new Error(`Stored value "${key}" is missing or is not JSON`);
  }
}

/** Maps a snapshot to storage keys, and writes only the values that changed. */
export class SnapshotStorage {
  /** What storage holds by key: chunks by identity, other values as JSON text. */
  private storedValues = new Map<string, Chunk | string | null>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly migrations: readonly Migration[],
  ) {}

  /** Returns the stored snapshot in the current format. Never writes. */
  async read(): Promise<Snapshot> {
    const values = await this.readValues();
    const keys = Object.keys(values);
    this.storedValues = new Map(keys.map(key => [key, values[key] ?? null]));
    if (keys.length === 0) {
      return {records: {}};
    }
    const {formatVersion, chunkCounts} = this.parseManifest(values);
    const records: Record<string, Collection> = {};
    Object.entries(chunkCounts).forEach(([type, chunkCount]) => {
      records[type] = Array.from({length: chunkCount}, (_, chunkIndex) =>
        this.parseChunk(values, getChunkKey(type, chunkIndex)),
      );
    });
    const snapshot: Snapshot = {records};
    keys
      .filter(key => key.startsWith(SLICE_KEY_PREFIX))
      .forEach(key => {
        snapshot[key.slice(SLICE_KEY_PREFIX.length)] = parseValue(values, key);
      });
    return migrateSnapshot(snapshot, formatVersion, this.migrations);
  }

  /**
   * Stores all changes in one transaction, so that the sync cursor is never
   * ahead of the records. Calls must not overlap.
   */
  async write(snapshot: Snapshot): Promise<void> {
    const values = this.listValues(snapshot);
    const changedEntries: Record<string, string> = {};
    values.forEach((value, key) => {
      if (this.storedValues.get(key) !== value) {
        changedEntries[key] =
          typeof value === 'string' ? value : JSON.stringify(value);
      }
    });
    const changedKeys = Object.keys(changedEntries);
    if (changedKeys.length > 0) {
      // A write that reports a failure may still have committed.
      changedKeys.forEach(key => this.storedValues.set(key, null));
      await this.storage.setMany(changedEntries);
      values.forEach((value, key) => this.storedValues.set(key, value));
    }
    const orphanKeys = Array.from(this.storedValues.keys()).filter(
      key => !values.has(key) && key.startsWith(CHUNK_KEY_PREFIX),
    );
    for (const keys of splitKeys(orphanKeys)) {
      await this.storage.removeMany(keys);
      keys.forEach(key => this.storedValues.delete(key));
    }
  }

  private async readValues(): Promise<StoredValues> {
    const keys = (await this.storage.getAllKeys()).filter(
      key =>
        key === MANIFEST_KEY ||
        key.startsWith(SLICE_KEY_PREFIX) ||
        key.startsWith(CHUNK_KEY_PREFIX),
    );
    const values: StoredValues = {};
    for (const batch of splitKeys(keys)) {
      const batchValues = await this.storage.getMany(batch);
      batch.forEach(key => {
        values[key] = batchValues[key];
      });
    }
    return values;
  }

  private parseManifest(values: StoredValues): Manifest {
    const manifest = parseValue(values, MANIFEST_KEY);
    const {formatVersion} = versionSchema.parse(manifest);
    const supportedVersion = getFormatVersion(this.migrations);
    if (formatVersion > supportedVersion) {
      throw new NewerFormatError(
        `Stored format ${formatVersion} is newer than format ${supportedVersion}`,
      );
    }
    return manifestSchema.parse(manifest);
  }

  private parseChunk(values: StoredValues, key: string): Chunk {
    const chunk = parseValue(values, key);
    if (!isChunk(chunk)) {
      throw new Error(`Stored value "${key}" is not an array of records`);
    }
    this.storedValues.set(key, chunk);
    return chunk;
  }

  private listValues({
    records,
    ...slices
  }: Snapshot): Map<string, Chunk | string> {
    const values = new Map<string, Chunk | string>();
    const manifest: Manifest = {
      formatVersion: getFormatVersion(this.migrations),
      chunkCounts: {},
    };
    Object.entries(records).forEach(([type, collection = []]) => {
      manifest.chunkCounts[type] = collection.length;
      collection.forEach((chunk, chunkIndex) => {
        values.set(getChunkKey(type, chunkIndex), chunk);
      });
    });
    Object.entries(slices).forEach(([name, slice]) => {
      values.set(SLICE_KEY_PREFIX + name, JSON.stringify(slice));
    });
    values.set(MANIFEST_KEY, JSON.stringify(manifest));
    return values;
  }
}
