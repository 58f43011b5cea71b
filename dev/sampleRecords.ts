import type {SeedRecords} from './preview/seed';

export type SampleSize = 'season' | 'decade';

export function createSampleRecords(size: SampleSize, now: Date): SeedRecords {
  const date = now.toISOString();
  return {
    attempt: Array.from(
      {length: size === 'season' ? 300 : 50_000},
      (_, index) => ({
        positionId: null,
        systemId: 'corner5',
        made: index % 2 === 0,
        missType: index % 2 === 0 ? null : 'short',
        date,
      }),
    ),
  };
}
