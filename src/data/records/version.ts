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

/** Returns a positive number if `first` wins, and 0 for the same version. The server uses the same order. */
export function compareVersions(
  first: RecordVersion,
  second: RecordVersion,
): number {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt - second.updatedAt;
  }
  if (first.revision === second.revision) {
    return 0;
  }
  return first.revision > second.revision ? 1 : -1;
}
