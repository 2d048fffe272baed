import type { MatchSource } from '../records.js';
import { findFinal, findNextMatch, isUpperRound } from './brackets.js';
import { isFollowedDirectly } from './matches.js';
import { guessStageKind } from './stageKind.js';
import type { Phase, SplitMatch } from './types.js';

const LOWER_ROUND = /^(lower|losers)/i;
const QUALIFYING_ROUND = /qualif/i;

/** Where the winner or the loser of a knockout match goes. `name` is that of the round or the stage. */
type Destination =
  | { kind: 'match'; matchId: string; name: string | null }
  | { kind: 'stage' | 'elimination'; name: string }
  | { kind: 'title' };

export type Stakes = Record<MatchSource['outcome'], Destination | null>;

function isGroupBracket({ kind, stages }: Phase): boolean {
  return kind === 'knockout' && guessStageKind(stages[0].name) === 'table';
}

/** Groups that are played as brackets lead to the stage after the last of them, not to each other. */
function findNextPhase(bracket: Phase, laterPhases: Phase[]): Phase | undefined {
  return laterPhases.find(phase => !(isGroupBracket(bracket) && isGroupBracket(phase)));
}

function findLinkedMatch(
  match: SplitMatch,
  bracket: Phase,
  outcome: MatchSource['outcome'],
): Destination | null {
  const nextMatch = findNextMatch(bracket.matches, match, outcome);
  return nextMatch ? { kind: 'match', matchId: nextMatch.id, name: nextMatch.round } : null;
}

/** The stage that the winner of one of a bracket's last matches reaches. */
function findNextStage(match: SplitMatch, bracket: Phase, nextPhase: Phase | undefined): Destination | null {
  const leadsToNextPhase =
    (match.sources.length > 0 || QUALIFYING_ROUND.test(match.round ?? '')) &&
    nextPhase?.stages.length === 1 &&
    isFollowedDirectly(bracket.matches, nextPhase.matches);
  return leadsToNextPhase ? { kind: 'stage', name: nextPhase.stages[0].name } : null;
}

/** True when the loser of `match` may play again although no link says so. */
function canLoserPlayAgain(match: SplitMatch, bracket: Phase, nextPhase: Phase | undefined): boolean {
  const hasUnlinkedLowerBracket =
    bracket.matches.some(other => LOWER_ROUND.test(other.round ?? '')) &&
    bracket.matches.every(other => other.sources.length === 0);
  const isPartlyListed = !nextPhase && !findFinal(bracket.matches);
  // Before a table, a bracket can sort its teams into groups instead of eliminating them.
  return isUpperRound(match) || hasUnlinkedLowerBracket || isPartlyListed || nextPhase?.kind === 'table';
}

function deriveStakes(match: SplitMatch, bracket: Phase, nextPhase: Phase | undefined): Stakes {
  const winner = findLinkedMatch(match, bracket, 'winner') ?? findNextStage(match, bracket, nextPhase);
  const loser = findLinkedMatch(match, bracket, 'loser');
  if (loser || !winner || canLoserPlayAgain(match, bracket, nextPhase)) return { winner, loser };
  return { winner, loser: { kind: 'elimination', name: bracket.stages[0].name } };
}

/** What the links and round names prove about each knockout match, by its id. `final` decides the split's title. */
export function indexStakes(phases: Phase[], final: SplitMatch | undefined): Map<string, Stakes> {
  const stakesByMatchId = new Map<string, Stakes>();
  for (const [index, phase] of phases.entries()) {
    if (phase.kind !== 'knockout') continue;
    const nextPhase = findNextPhase(phase, phases.slice(index + 1));
    for (const match of phase.matches) stakesByMatchId.set(match.id, deriveStakes(match, phase, nextPhase));
  }
  if (final) stakesByMatchId.set(final.id, { winner: { kind: 'title' }, loser: null });
  return stakesByMatchId;
}
