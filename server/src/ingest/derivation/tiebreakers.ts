import { partition } from 'es-toolkit';
import { isPartlyListed, listPairings } from './grouping.js';
import { indexOpponents, isCompleteSchedule, listConnectedComponents } from './groups.js';
import { hasTeam, listTeamIds } from './matches.js';
import { compareByGameDiff, computeStandings } from './standings.js';
import { listRounds } from './swiss.js';
import type { SplitMatch, Stage } from './types.js';

/** A Swiss round of one match can only follow one of two. */
const MIN_PREVIOUS_ROUND_SIZE = 3;

/** The number of matches of each team in the legs that every team has in full. */
function countRegularMatches(matches: SplitMatch[]): number {
  const opponentLists = [...indexOpponents(matches).values()];
  const legLength = Math.min(...opponentLists.map(ids => new Set(ids).size));
  const minMatchCount = Math.min(...opponentLists.map(ids => ids.length));
  return minMatchCount - (minMatchCount % legLength);
}

/** True when both teams of `match` have finished `matches` with equal wins. */
function hasTeamsWithEqualWins(match: SplitMatch, matches: SplitMatch[]): boolean {
  const rows = computeStandings(listTeamIds([match]), matches, compareByGameDiff);
  return rows.every(row => row.remainingMatchCount === 0 && row.wins === rows[0]?.wins);
}

/** The matches after a complete schedule, provided that each pairs teams with equal wins, unlike a further leg. */
function listGroupTiebreakers(matches: SplitMatch[], carriedMatches: SplitMatch[]): SplitMatch[] {
  const regularCount = countRegularMatches(matches);
  const [extraMatches, regularMatches] = partition(matches, match =>
    listTeamIds([match]).every(
      teamId => matches.filter(other => hasTeam(other, teamId)).indexOf(match) >= regularCount,
    ),
  );
  const areTiebreakers =
    isCompleteSchedule(regularMatches) &&
    extraMatches.every(match => hasTeamsWithEqualWins(match, [...carriedMatches, ...regularMatches]));
  return areTiebreakers ? extraMatches : [];
}

/** The most losses that a team of `match` had before it. `matches` include it. */
function countPriorLosses(match: SplitMatch, matches: SplitMatch[]): number {
  const earlierMatches = matches.slice(0, matches.indexOf(match));
  const rows = computeStandings(listTeamIds([match]), earlierMatches, compareByGameDiff);
  return Math.max(0, ...rows.map(row => row.losses));
}

/** True for the only match without a round name, when no named match has a team with as many losses. */
function pairsEliminatedTeams(match: SplitMatch, matches: SplitMatch[]): boolean {
  const otherMatches = matches.filter(other => other !== match);
  return (
    otherMatches.length > 0 &&
    otherMatches.every(
      other => other.round !== null && countPriorLosses(other, matches) < countPriorLosses(match, matches),
    )
  );
}

/** A single match without a round name, after the last round or between eliminated teams. */
function listSwissTiebreakers(matches: SplitMatch[]): SplitMatch[] {
  const [lastRound = [], previousRound = []] = listRounds(matches).toReversed();
  const isExtra = lastRound.length === 1 && previousRound.length >= MIN_PREVIOUS_ROUND_SIZE;
  return matches.filter(
    match =>
      match.round === null &&
      ((isExtra && lastRound.includes(match)) || pairsEliminatedTeams(match, matches)),
  );
}

function listUnnamedTiebreakers(stage: Stage, carriedMatches: SplitMatch[]): SplitMatch[] {
  if (isPartlyListed(stage)) return [];
  if (stage.kind === 'swiss') return listSwissTiebreakers(stage.matches);
  if (stage.kind !== 'table') return [];
  const pairings = listPairings(stage);
  return listConnectedComponents(indexOpponents(pairings)).flatMap(teamIds =>
    listGroupTiebreakers(
      pairings.filter(match => teamIds.some(teamId => hasTeam(match, teamId))),
      carriedMatches,
    ),
  );
}

/** Sets `isTiebreaker` on the matches whose names do not say so. `stages` are one split's, in start order. */
export function flagTiebreakers(stages: Stage[], carriesOver: boolean): Stage[] {
  const flaggedStages: Stage[] = [];
  for (const stage of stages) {
    const carriedStages = carriesOver ? flaggedStages.filter(({ kind }) => kind === 'table') : [];
    const tiebreakers = listUnnamedTiebreakers(stage, carriedStages.flatMap(listPairings));
    flaggedStages.push({
      ...stage,
      matches: stage.matches.map(match =>
        tiebreakers.includes(match) ? { ...match, isTiebreaker: true } : match,
      ),
    });
  }
  return flaggedStages;
}
