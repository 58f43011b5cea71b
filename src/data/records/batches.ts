import {createSelector} from '@reduxjs/toolkit';
import type {Entity, RecordType} from 'domain/records/schemas';
import type {RootState} from '../store';
import {hasSameItems, selectEntities} from './selectors';

export const BATCH_SIZE = 2048;

/**
 * Returns a selector that splits the entities of `type` into batches. A batch
 * keeps its identity while its entities do, so a result memoised per batch
 * survives a new record.
 */
export function createBatchSelector<Type extends RecordType>(
  type: Type,
): (state: RootState) => readonly (readonly Entity<Type>[])[] {
  let batches: Entity<Type>[][] = [];
  return createSelector(
    [(state: RootState) => selectEntities(state, type)],
    entities => {
      const batchCount = Math.ceil(entities.length / BATCH_SIZE);
      batches = Array.from({length: batchCount}, (_, index) => {
        const batch = entities.slice(
          index * BATCH_SIZE,
          (index + 1) * BATCH_SIZE,
        );
        const previousBatch = batches[index] ?? [];
        return hasSameItems(batch, previousBatch) ? previousBatch : batch;
      });
      return batches;
    },
  );
}
