import type { MatchSource } from '../records.js';
import { isFollowedDirectly } from './matches.js';
import type { Phase, SplitMatch } from './types.js';

const FINAL_ROUND = /^(grand[- ]?)?finals?( reset)?$/i;
const THIRD_PLACE_ROUND = /(3rd|third)[- ]place/i;
const UPPER_ROUND = /^(upper|winners)/i;
const QUALIFYING_ROUND = /qualif/i;
/** A shorter chain of matches without a final may be the only listed part of a larger bracket. */
const MIN_MATCH_COUNT_WITHOUT_FINAL = 3;

/** Where the winner or the loser of a knockout match goes. `name` is that of the round or the stage. */
type Destination =
  | { kind: 'match'; matchId: string; name: string | null }
  | { kind: 'stage' | 'elimination'; name: string }
  | { kind: 'title' };

export type Stakes = Record<MatchSource['outcome'], Destination | null>;

function findNextMatch(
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

function leadsToAnotherMatch(matches: SplitMatch[], match: SplitMatch): boolean {
  if (findNextMatch(matches, match, 'loser')) return true;
  return !UPPER_ROUND.test(match.round ?? '') && findNextMatch(matches, match, 'winner') !== undefined;
}

/** The number of teams that enter a bracket. Null when a match or a link seems to be missing. */
export function countEntrySlots(stageMatches: SplitMatch[]): number | null {
  const matches = stageMatches.filter(
    match => match.status !== 'cancelled' && !THIRD_PLACE_ROUND.test(match.round ?? ''),
  );
  const lastMatches = matches.filter(match => !leadsToAnotherMatch(matches, match));
  const isComplete =
    lastMatches.length === 1 && (findFinal(matches) || matches.length >= MIN_MATCH_COUNT_WITHOUT_FINAL);
  return isComplete ? matches.reduce((sum, match) => sum + 2 - match.sources.length, 0) : null;
}

/** What the links and round names prove about `match`, one of `bracket`'s. `final` decides the split's title. */
export function deriveStakes(
  match: SplitMatch,
  bracket: Phase,
  nextPhase: Phase | undefined,
  final: SplitMatch | undefined,
): Stakes {
  if (match === final) return { winner: { kind: 'title' }, loser: null };

  const findLinkedDestination = (outcome: MatchSource['outcome']): Destination | undefined => {
    const nextMatch = findNextMatch(bracket.matches, match, outcome);
    return nextMatch && { kind: 'match', matchId: nextMatch.id, name: nextMatch.round };
  };
  const leadsToNextPhase =
    (match.sources.length > 0 || QUALIFYING_ROUND.test(match.round ?? '')) &&
    nextPhase?.stages.length === 1 &&
    isFollowedDirectly(bracket.matches, nextPhase.matches);
  const nextStage = leadsToNextPhase ? ({ kind: 'stage', name: nextPhase.stages[0].name } as const) : null;
  const winner = findLinkedDestination('winner') ?? nextStage;

  // Before a table, a bracket can sort its teams into groups instead of eliminating them.
  const isEliminating =
    winner !== null && !UPPER_ROUND.test(match.round ?? '') && nextPhase?.kind !== 'table';
  const elimination = isEliminating ? ({ kind: 'elimination', name: bracket.stages[0].name } as const) : null;
  return { winner, loser: findLinkedDestination('loser') ?? elimination };
}
