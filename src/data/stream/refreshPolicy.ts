// Which requests follow which event, and when.
import type { Query } from '@tanstack/react-query';

import type { FollowTarget } from '@domain/followChanges';
import { involvesTarget } from '@domain/matchScope';
import type { Home, Match } from '@domain/types';

import { getBackoffDelayMs } from '../backoff';
import { containsMatches, containsPersonalMatches, listCopies } from '../queries/matchLocations';
import { getResourceName, isPersonal, type CachedQuery } from '../queries/queryClient';

/** Applies until the stream's `retry` field gives a value, which grows with the server's audience. */
export const DEFAULT_SPREAD_MS = 500;
// Merges a burst of events into one refetch.
const MIN_REFETCH_DELAY_MS = 250;

export function getRefetchDelayMs(spreadMs: number): number {
  return MIN_REFETCH_DELAY_MS + Math.random() * spreadMs;
}

/** Catching up takes several requests, so it starts once every app has reconnected, and takes two windows. */
export function getCatchUpDelayMs(spreadMs: number): number {
  return spreadMs + getRefetchDelayMs(2 * spreadMs);
}

export function getReconnectDelayMs(spreadMs: number, failureCount: number): number {
  return Math.max(getBackoffDelayMs(failureCount), Math.random() * spreadMs);
}

/** After a `follows-changed` event. */
export function isOutdatedByFollowChange(query: CachedQuery): boolean {
  return containsPersonalMatches(query) || getResourceName(query) === 'notification-prefs';
}

/** After a time whose events the server does not send again: a launch, the background or a long disconnection. */
export function isOutdatedByMissedEvents(query: CachedQuery): boolean {
  return containsMatches(query) || isPersonal(query);
}

/** After a disconnection whose events the server has sent again, only the requests that failed meanwhile are left. */
export function isOutdatedByOutage(query: Query): boolean {
  return query.state.status === 'error' && isOutdatedByMissedEvents(query);
}

/** After a `match-deleted` event. */
export function isOutdatedByDeletion(query: CachedQuery, matchId: string): boolean {
  if (isPersonal(query)) return listCopies(query, matchId).length > 0;
  return containsMatches(query);
}

/** The fields that decide which lists hold a match, and its effect on the standings. */
function getListSignature({ status, startTime, teamAId, teamBId, scoreA, scoreB }: Match): string {
  return JSON.stringify([status, startTime, teamAId, teamBId, status === 'completed' && [scoreA, scoreB]]);
}

export function isNewerThan(first: Match, second: Match): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** False when `copies` show that the event changes no list, as when a game is won. Without a copy it may. */
export function mayChangeLists(match: Match, copies: Match[]): boolean {
  const signature = getListSignature(match);
  return (
    copies.length === 0 ||
    copies.some(copy => !isNewerThan(copy, match) && getListSignature(copy) !== signature)
  );
}

/** Whether `patchHome` can place the match by itself: a series that starts, or a live one that ends. */
export function isStartOrEnd(home: Home, match: Match): boolean {
  return (
    match.status === 'live' ||
    (match.status === 'completed' && home.liveMatches.some(({ id }) => id === match.id))
  );
}

/** After a `match` event that may change lists. `query` is not patched yet. */
export function isOutdatedByMatch(query: CachedQuery, match: Match, follows: FollowTarget[]): boolean {
  const copies = listCopies(query, match.id);
  if (!containsMatches(query) || !mayChangeLists(match, copies)) return false;

  // A copy can hold a followed team that the match no longer has.
  const isFollowed = [match, ...copies].some(version =>
    follows.some(target => involvesTarget(version, target)),
  );
  if (isPersonal(query) && !isFollowed) return false;

  switch (getResourceName(query)) {
    case 'home':
      return query.state.data === undefined || !isStartOrEnd(query.state.data as Home, match);
    case 'scheduled-alerts':
      // The patch is enough to cancel the alert of a match with any other status.
      return match.status === 'scheduled';
    default:
      return true;
  }
}

/** A match changes only the next matches in the favourites, so their refetch is left to the screen that shows them. */
export function isRefetchedAfterMatch(query: CachedQuery): boolean {
  return getResourceName(query) !== 'favourites';
}
