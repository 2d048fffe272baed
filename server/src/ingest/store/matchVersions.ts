import { uniqBy } from 'es-toolkit';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time.js';
import type { MatchBundle, MatchRecord } from '../records.js';
import type { CompleteMatch, StoredMatch } from './matchQueries.js';

/** How far the provider's clock can be ahead of the server's. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
/** A live match changes with every game, so after this long an older record is the provider's current one. */
const MAX_LIVE_VERSION_AGE_MS = 2 * HOUR_MS;

function isFutureTime(time: Date, now: Date): boolean {
  return time > addMilliseconds(now, CLOCK_TOLERANCE_MS);
}

/** A future time is an error of the provider. Keeping the stored time makes a repeated read write nothing. */
function replaceFutureTime(time: Date, storedTime: Date | null | undefined, now: Date): Date {
  if (!isFutureTime(time, now)) return time;
  return storedTime && !isFutureTime(storedTime, now)
    ? storedTime
    : addMilliseconds(now, -CLOCK_TOLERANCE_MS);
}

/** True for a record that is older than the stored one, unless the stored time could block updates indefinitely. */
function isStaleMatch(match: MatchRecord, stored: StoredMatch, now: Date): boolean {
  const isStuck =
    stored.status === 'live' && addMilliseconds(stored.updatedAt, MAX_LIVE_VERSION_AGE_MS) < now;
  return match.updatedAt < stored.updatedAt && !isFutureTime(stored.updatedAt, now) && !isStuck;
}

/** Takes what the record lacks from the stored match. Returns null when neither has a start time or a format. */
function mergeMatch(match: MatchRecord, stored: StoredMatch | undefined, now: Date): CompleteMatch | null {
  const startTime = match.startTime ?? stored?.startTime;
  const bestOf = match.bestOf ?? stored?.bestOf;
  if (!startTime || !bestOf) return null;
  return {
    ...match,
    startTime,
    bestOf,
    startedAt: match.startedAt && !isFutureTime(match.startedAt, now) ? match.startedAt : null,
    endedAt: match.endedAt && replaceFutureTime(match.endedAt, stored?.endedAt, now),
    updatedAt: replaceFutureTime(match.updatedAt, stored?.updatedAt, now),
  };
}

interface MergedBundles {
  accepted: (MatchBundle & { match: CompleteMatch })[];
  /** The new matches that lack a start time or a supported format. */
  incompleteIds: string[];
}

/** Leaves out the stale records, and completes the others from the stored matches. */
export function mergeBundles(
  bundles: MatchBundle[],
  storedById: Record<string, StoredMatch>,
  now: Date,
): MergedBundles {
  const merged: MergedBundles = { accepted: [], incompleteIds: [] };
  for (const bundle of uniqBy(bundles, ({ match }) => match.id)) {
    const stored = storedById[bundle.match.id];
    if (stored && isStaleMatch(bundle.match, stored, now)) continue;
    const match = mergeMatch(bundle.match, stored, now);
    if (match) merged.accepted.push({ ...bundle, match });
    else merged.incompleteIds.push(bundle.match.id);
  }
  return merged;
}
