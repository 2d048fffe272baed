import { sumBy } from 'es-toolkit';
import type { MatchSource } from '../records.js';
import { getWinnerId, hasTeam, omitCancelled } from './matches.js';
import type { SplitMatch } from './types.js';

const FINAL_ROUND = /^(grand[- ]?)?finals?( reset)?$/i;
const THIRD_PLACE_ROUND = /(3rd|third)[- ]place/i;
const UPPER_ROUND = /^(upper|winners)/i;
/** A shorter chain of matches without a final may be the only listed part of a larger bracket. */
const MIN_MATCH_COUNT_WITHOUT_FINAL = 3;

export function isUpperRound(match: SplitMatch): boolean {
  return UPPER_ROUND.test(match.round ?? '');
}

export function findNextMatch(
  matches: SplitMatch[],
  match: SplitMatch,
  outcome: MatchSource['outcome'],
): SplitMatch | undefined {
  return matches.find(other =>
    other.sources.some(source => source.matchId === match.id && source.outcome === outcome),
  );
}

export function findFinal(matches: SplitMatch[]): SplitMatch | undefined {
  return matches.findLast(match => match.status !== 'cancelled' && FINAL_ROUND.test(match.round ?? ''));
}

function listTitlePathMatches(matches: SplitMatch[]): SplitMatch[] {
  return omitCancelled(matches).filter(match => !THIRD_PLACE_ROUND.test(match.round ?? ''));
}

function hasWinnerAdvanced(match: SplitMatch, laterMatches: SplitMatch[]): boolean {
  const winnerId = getWinnerId(match);
  return (
    findNextMatch(laterMatches, match, 'winner') !== undefined ||
    (winnerId !== null && laterMatches.some(other => hasTeam(other, winnerId)))
  );
}

/** The last match of a bracket in which the winner of every other match advances. A qualifier has several such winners. */
export function findUnnamedFinal(stageMatches: SplitMatch[]): SplitMatch | undefined {
  const matches = listTitlePathMatches(stageMatches);
  const hasOneWinner = matches
    .slice(0, -1)
    .every((match, index) => hasWinnerAdvanced(match, matches.slice(index + 1)));
  return hasOneWinner && matches.length >= MIN_MATCH_COUNT_WITHOUT_FINAL ? matches.at(-1) : undefined;
}

/** The slots of `match` that no link fills. */
function countUnlinkedSlots(match: SplitMatch): number {
  return 2 - match.sources.length;
}

/**
 * The loser of an upper bracket match is either eliminated or drops to the lower bracket. Without a link it is
 * eliminated only if the lower bracket is listed and has no slot left for it.
 */
function mayLackLoserLink(matches: SplitMatch[]): boolean {
  const upperMatches = matches.filter(isUpperRound);
  const linkedCount = upperMatches.filter(match => findNextMatch(matches, match, 'loser')).length;
  if (linkedCount === upperMatches.length) return false;
  return linkedCount === 0 || matches.some(match => !isUpperRound(match) && countUnlinkedSlots(match) > 0);
}

/** The number of teams that enter a bracket. Null when a match or a link seems to be missing. */
export function countEntrySlots(stageMatches: SplitMatch[]): number | null {
  const matches = listTitlePathMatches(stageMatches);
  const lastMatches = matches.filter(
    match => !findNextMatch(matches, match, 'winner') && !findNextMatch(matches, match, 'loser'),
  );
  if (lastMatches.length !== 1 || mayLackLoserLink(matches)) return null;
  if (!findFinal(matches) && matches.length < MIN_MATCH_COUNT_WITHOUT_FINAL) return null;
  return sumBy(matches, countUnlinkedSlots);
}
