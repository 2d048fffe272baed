/** One process resumes about 330 streams a second on top of the polls. */
const SPREAD_PER_STREAM_MS = 3;
const MIN_SPREAD_MS = 500;
const MAX_SPREAD_MS = 50_000;

/** The `retry` field: the time over which the app spreads a reconnection, and the requests that follow an event. */
export function formatRetryField(streamCount: number): string {
  const spreadMs = Math.min(Math.max(streamCount * SPREAD_PER_STREAM_MS, MIN_SPREAD_MS), MAX_SPREAD_MS);
  return `retry: ${spreadMs}\n\n`;
}
