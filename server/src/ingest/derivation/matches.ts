import { DAY_MS } from '../../time.js';
import type { SplitMatch } from './types.js';

const KNOCKOUT_ROUND =
  /final|bracket|winners|losers|eliminat|decider|qualif|knockout|seeding|\bplace\b|last chance|play[- ]?in/i;

/** Leagues pause for up to two weeks between phases. A longer interval can hold a phase that is not listed yet. */
const MAX_PHASE_INTERVAL_MS = 18 * DAY_MS;

export function listTeamIds(matches: SplitMatch[]): string[] {
  const teamIds = matches.flatMap(match => [match.teamAId, match.teamBId]);
  return [...new Set(teamIds.filter(teamId => teamId !== null))];
}

export function hasTeam(match: SplitMatch, teamId: string): boolean {
  return match.teamAId === teamId || match.teamBId === teamId;
}

/** The most matches that a team of `match` has before it in `matches`. -Infinity when it has no team. */
export function countEarlierMatches(matches: SplitMatch[], match: SplitMatch): number {
  const earlierMatches = matches.slice(0, matches.indexOf(match));
  const counts = listTeamIds([match]).map(id => earlierMatches.filter(other => hasTeam(other, id)).length);
  return Math.max(...counts);
}

export function getWinnerId(match: SplitMatch): string | null {
  if (match.status !== 'completed' || match.scoreA === match.scoreB) return null;
  return match.scoreA > match.scoreB ? match.teamAId : match.teamBId;
}

export function omitCancelled(matches: SplitMatch[]): SplitMatch[] {
  return matches.filter(match => match.status !== 'cancelled');
}

export function isPending(match: SplitMatch): boolean {
  return match.status !== 'completed' && match.status !== 'cancelled';
}

export function hasBegun(matches: SplitMatch[]): boolean {
  return matches.some(match => match.status === 'live' || match.status === 'completed');
}

export function isKnockoutRound(match: SplitMatch): boolean {
  if (match.isTiebreaker) return false;
  return match.isCrossover === true || match.sources.length > 0 || KNOCKOUT_ROUND.test(match.round ?? '');
}

/** False for the tiebreakers and seeding matches that the provider stores in a table's stage. */
export function isTableMatch(match: SplitMatch): boolean {
  return !match.isTiebreaker && !isKnockoutRound(match);
}

/** True for a table match whose teams are set before its stage begins. */
export function hasFixedPairing(match: SplitMatch): boolean {
  return isTableMatch(match) && !match.isPairedByResults;
}

/** True when no unlisted phase fits between the last of `matches` and `time`. */
export function endsShortlyBefore(matches: SplitMatch[], time: Date): boolean {
  return matches.some(match => time.getTime() - match.startTime.getTime() <= MAX_PHASE_INTERVAL_MS);
}

export function isFollowedDirectly(matches: SplitMatch[], laterMatches: SplitMatch[]): boolean {
  return laterMatches.some(match => endsShortlyBefore(matches, match.startTime));
}
