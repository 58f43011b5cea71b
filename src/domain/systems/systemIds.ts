export const SYSTEM_IDS = [
  'ballFirst',
  'corner5',
  'plus',
  'reverse',
  'crossTable',
  'endRail',
  'ticky',
  'umbrella',
] as const;

export type SystemId = (typeof SYSTEM_IDS)[number];
