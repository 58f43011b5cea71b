import {nanoid} from '@reduxjs/toolkit';
import type {RecordVersion} from './types';

const REVISION_LENGTH = 12;

/** Returns a version that is newer than `previous`, whatever `now` is. */
export function createVersion(
  now: Date,
  previous: RecordVersion | undefined,
): RecordVersion {
  return {
    updatedAt: Math.max(now.getTime(), (previous?.updatedAt ?? 0) + 1),
    revision: nanoid(REVISION_LENGTH),
  };
}
