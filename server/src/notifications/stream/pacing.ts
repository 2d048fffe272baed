/** One process answers about 500 apps a second on top of their polling. */
const SPREAD_PER_STREAM_MS = 2;
const MIN_SPREAD_MS = 500;
const MAX_SPREAD_MS = 30_000;

/** The `retry` field: the time over which the app spreads a reconnection, and the requests that follow an event. */
export function formatRetryField(streamCount: number): string {
  const spreadMs = Math.min(Math.max(streamCount * SPREAD_PER_STREAM_MS, MIN_SPREAD_MS), MAX_SPREAD_MS);
  return `retry: ${spreadMs}\n\n`;
}
