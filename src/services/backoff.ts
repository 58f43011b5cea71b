const BASE_DELAY_MS = 1000;

/** Returns a capped exponential delay, of which the upper half is random. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return Math.round((delayMs * (1 + Math.random())) / 2);
}
