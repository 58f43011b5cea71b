import {z} from 'zod';
import {isJsonObject} from '../json';
import type {Chunk} from '../records/types';

export const MANIFEST_KEY = 'manifest';
export const SLICE_KEY_PREFIX = 'slice/';
export const CHUNK_KEY_PREFIX = 'records/';

/** The part of the manifest that every format version has. */
export const versionSchema = z.object({formatVersion: z.int().min(1)});

export const manifestSchema = versionSchema.extend({
  chunkCounts: z.record(z.string(), z.int().min(0)),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getChunkKey(type: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${type}/${chunkIndex}`;
}

export function isStoredRecord(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    typeof value.id === 'string' &&
    typeof value.updatedAt === 'number' &&
    typeof value.revision === 'string' &&
    typeof value.syncStatus === 'string' &&
    typeof value.entity === 'object'
  );
}

/** Checks only the envelopes. Payloads were validated when they were stored. */
export function isChunk(value: unknown): value is Chunk {
  return Array.isArray(value) && value.every(isStoredRecord);
}
