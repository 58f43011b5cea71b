/** Input limits. The server's record schemas declare the same values. */
export const LIMITS = {
  maxPoints: 999,
  maxInnings: 999,
  /** Text lengths count Unicode code points. */
  maxNameLength: 80,
  maxNoteLength: 2000,
  maxOffsetDiamonds: 2,
  maxAverageTarget: 10,
  maxLinkedDrillCount: 64,
  drillAttemptCount: 10,
  maxFreezeCount: 2,
} as const;
