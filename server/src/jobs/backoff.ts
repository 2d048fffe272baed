export interface BackoffLimits {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Exponential backoff. `earlierFailureCount` is 0 after the first failure, and each further one doubles the delay. */
export function computeRetryDelayMs(earlierFailureCount: number, limits: BackoffLimits): number {
  return Math.min(limits.firstDelayMs * 2 ** earlierFailureCount, limits.maxDelayMs);
}
