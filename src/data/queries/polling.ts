import type { QueryState } from '@tanstack/react-query';

export const POLL_INTERVAL_MS = 30_000;
const MIN_POLL_DELAY_MS = 1_000;

/**
 * The time left until the next poll, counted from the last response. The library restarts a fixed interval whenever
 * a live event patches the query, after which every phone would poll at the same moment.
 */
export function getPollDelayMs(
  { state }: { state: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'> },
  intervalMs = POLL_INTERVAL_MS,
): number {
  const elapsedMs = Math.abs(Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt));
  return Math.max(intervalMs - (elapsedMs % intervalMs), MIN_POLL_DELAY_MS);
}
