import { difference, isSubset, uniq } from 'es-toolkit';
import { isPartlyListed, listPairings } from './grouping.js';
import { indexOpponents, listConnectedComponents } from './groups.js';
import { countEarlierMatches, hasTeam, isPending, listTeamIds } from './matches.js';
import { consistsOfLegs } from './scheduleShapes.js';
import { compareByGameDiff, computeStandings } from './standings.js';
import { listRounds } from './swiss.js';
import type { SplitMatch, Stage } from './types.js';

/** A Swiss round of one match can only follow one of two. */
const MIN_PREVIOUS_ROUND_SIZE = 3;

/**
 * True when both teams of `match` have finished `matches` before it, with equal records.
 * A team that lacks a match has the other's wins or the other's losses.
 */
function pairsTiedTeams(match: SplitMatch, matches: SplitMatch[]): boolean {
  const teamIds = listTeamIds([match]);
  const isUnfinished = (other: SplitMatch): boolean => isPending(other) || other.startTime > match.startTime;
  if (matches.some(other => isUnfinished(other) && teamIds.some(teamId => hasTeam(other, teamId))))
    return false;
  const [first, second] = computeStandings(teamIds, matches, compareByGameDiff);
  return first?.wins === second?.wins || first?.losses === second?.losses;
}

/** The matches after a group's last leg, provided that each pairs tied teams, unlike a further leg. */
function listGroupTiebreakers(matches: SplitMatch[], carriedMatches: SplitMatch[]): SplitMatch[] {
  const earlierCounts = matches.map(match => countEarlierMatches(matches, match));
  for (const regularCount of uniq(earlierCounts)) {
    const regularMatches = matches.filter((_, index) => (earlierCounts[index] ?? 0) < regularCount);
    const extraMatches = difference(matches, regularMatches);
    const areTiebreakers =
      extraMatches.length < regularMatches.length &&
      isSubset(listTeamIds(regularMatches), listTeamIds(extraMatches)) &&
      extraMatches.every(match => pairsTiedTeams(match, [...carriedMatches, ...regularMatches])) &&
      consistsOfLegs(regularMatches, regularCount);
    if (areTiebreakers) return extraMatches;
  }
  return [];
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
