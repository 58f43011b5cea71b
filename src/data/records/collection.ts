import type {Collection, StoredRecord, TypedRecord} from './types';

/**
 * Records per chunk. A full chunk of the largest valid records stays under
 * 500 kB: 256 attempts of 0.5 kB, or 32 positions of 13 kB.
 */
const ATTEMPT_CHUNK_CAPACITY = 256;
const DEFAULT_CHUNK_CAPACITY = 32;

interface RecordLocation {
  chunkIndex: number;
  offset: number;
}

type IdIndex = Map<string, RecordLocation>;

/**
 * Records never move, so a write passes the index on to the collection that it
 * returns. An older collection rebuilds its index if it is read again.
 */
const idIndexCache = new WeakMap<Collection, IdIndex>();

function getIdIndex(collection: Collection): IdIndex {
  const cachedIndex = idIndexCache.get(collection);
  if (cachedIndex !== undefined) {
    return cachedIndex;
  }
  const idIndex: IdIndex = new Map();
  collection.forEach((chunk, chunkIndex) => {
    chunk.forEach((record, offset) => {
      idIndex.set(record.id, {chunkIndex, offset});
    });
  });
  idIndexCache.set(collection, idIndex);
  return idIndex;
}

export function findRecord(
  collection: Collection | undefined,
  id: string,
): StoredRecord | undefined {
  if (collection === undefined) {
    return undefined;
  }
  const location = getIdIndex(collection).get(id);
  return location && collection[location.chunkIndex][location.offset];
}

/** Replaces or appends `records`. Unchanged chunks keep their identity. */
export function upsertRecords(
  type: string,
  collection: Collection,
  records: readonly TypedRecord[],
): Collection {
  const capacity =
    type === 'attempt' ? ATTEMPT_CHUNK_CAPACITY : DEFAULT_CHUNK_CAPACITY;
  // Appending needs no index, and building one would delay the first write after a launch.
  const idIndex = records.every(({isNew}) => isNew)
    ? idIndexCache.get(collection)
    : getIdIndex(collection);
  const chunks = collection.slice() as StoredRecord[][];

  function allocateLocation(id: string): RecordLocation {
    if (chunks.length === 0 || chunks[chunks.length - 1].length >= capacity) {
      chunks.push([]);
    }
    const chunkIndex = chunks.length - 1;
    const location = {chunkIndex, offset: chunks[chunkIndex].length};
    idIndex?.set(id, location);
    return location;
  }

  records.forEach(({record}) => {
    const {chunkIndex, offset} =
      idIndex?.get(record.id) ?? allocateLocation(record.id);
    if (chunks[chunkIndex] === collection[chunkIndex]) {
      chunks[chunkIndex] = chunks[chunkIndex].slice();
    }
    chunks[chunkIndex][offset] = record;
  });
  if (idIndex) {
    idIndexCache.delete(collection);
    idIndexCache.set(chunks, idIndex);
  }
  return chunks;
}
