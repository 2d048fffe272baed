const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** An exponential delay with jitter, so that devices that failed together do not retry together. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}
