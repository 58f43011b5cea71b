import {lruMemoize} from '@reduxjs/toolkit';
import {
  RECORD_SCHEMAS,
  type Entity,
  type RecordType,
} from 'domain/records/schemas';
import type {JsonObject} from '../json';
import type {RootState} from '../store';
import {findRecord} from './collection';
import type {Collection, StoredRecord} from './types';

type EntityLister = (collection: Collection | undefined) => JsonObject[];

/** Returns null for a tombstone and for a payload that only a later release can read. */
function getEntity(type: RecordType, record: StoredRecord): JsonObject | null {
  const isUnreadable =
    record.hasSchemaMismatch &&
    !RECORD_SCHEMAS[type].safeParse(record.entity).success;
  return isUnreadable ? null : record.entity;
}

export function hasSameItems(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

function createEntityLister(type: RecordType): EntityLister {
  const listEntities: EntityLister = collection => {
    const entities: JsonObject[] = [];
    collection?.forEach(chunk => {
      chunk.forEach(record => {
        const entity = getEntity(type, record);
        if (entity !== null) {
          entities.push(entity);
        }
      });
    });
    return entities;
  };
  // A change of sync status alone must not invalidate the statistics.
  return lruMemoize(listEntities, {resultEqualityCheck: hasSameItems});
}

const entityListers = Object.fromEntries(
  (Object.keys(RECORD_SCHEMAS) as RecordType[]).map(type => [
    type,
    createEntityLister(type),
  ]),
);

/**
 * Returns the live entities of `type`. The array keeps its identity until one
 * of them changes. Its order differs between devices, so sort a copy for display.
 */
export function selectEntities<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly Entity<Type>[] {
  return entityListers[type](state.records[type]) as Entity<Type>[];
}

/** Returns undefined if the record is absent or deleted. */
export function selectEntityById<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string,
): Entity<Type> | undefined {
  const record = findRecord(state.records[type], id);
  const entity = record && getEntity(type, record);
  return (entity ?? undefined) as Entity<Type> | undefined;
}
