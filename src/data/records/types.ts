import type {JsonObject} from '../json';

/** The fields that order two versions of a record. */
export interface RecordVersion {
  /** Integer milliseconds since the Unix epoch. */
  updatedAt: number;
  /** Random per write. Breaks ties between equal `updatedAt` values. */
  revision: string;
}

export type SyncStatus = 'pending' | 'synced' | 'failed';

export interface StoredRecord extends RecordVersion {
  id: string;
  /** The payload and its `id`, as selectors return it. Null is a tombstone. */
  entity: JsonObject | null;
  syncStatus: SyncStatus;
  /** The field that the server named when `syncStatus` became `failed`. */
  rejectedField?: string;
  /** Set when a pulled payload did not match the schema of the running release. */
  hasSchemaMismatch?: true;
}

/** The unit of copying in memory and of writing to storage. */
export type Chunk = readonly StoredRecord[];

/** The records of one type, in order of first arrival on this device. */
export type Collection = readonly Chunk[];

/** Collections by record type, including types from later releases. */
export type RecordsState = Readonly<Record<string, Collection | undefined>>;

export interface TypedRecord {
  type: string;
  record: StoredRecord;
  /** Set for a freshly generated id, which no stored record can have. */
  isNew?: boolean;
}
