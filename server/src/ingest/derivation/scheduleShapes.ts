import { countBy, maxBy, partition, takeWhile } from 'es-toolkit';
import {
  countAllPairings,
  countPairings,
  findCrossGroups,
  indexOpponents,
  listConnectedComponents,
  listGroups,
  splitIntoGroups,
} from './groups.js';
import { listTeamIds } from './matches.js';
import type { SplitMatch } from './types.js';

/** The least share of a schedule that remains after cancellations and deletions. One in a group of four leaves 5 of 6. */
const MIN_LEG_SHARE = 0.8;
/** Two groups hold under half of their teams' pairings. With this share, they are taken for one round robin. */
const MAX_CROSSOVER_SHARE = 2 / 3;

/**
 * True when `matchCountPerTeam` matches make whole legs, and `matches` are nearly all of those.
 * In a leg each team meets every other once, or every team of the other group.
 */
export function consistsOfLegs(matches: SplitMatch[], matchCountPerTeam: number): boolean {
  const opponents = indexOpponents(matches);
  const legLength = findCrossGroups(opponents) ? opponents.size / 2 : opponents.size - 1;
  const legCount = matchCountPerTeam / legLength;
  const meetingCounts = [...opponents.values()].flatMap(ids => Object.values(countBy(ids, id => id)));
  return (
    Number.isInteger(legCount) &&
    meetingCounts.every(count => count <= legCount) &&
    matches.length >= (MIN_LEG_SHARE * matchCountPerTeam * opponents.size) / 2
  );
}

/** The share of all pairs of teams that can meet in `matches`. An undecided match can be any further pair. */
export function computePairingShare(matches: SplitMatch[]): number {
  const teamIds = listTeamIds(matches);
  const [decidedMatches, undecidedMatches] = partition(matches, match => listTeamIds([match]).length === 2);
  const pairingCount = countPairings(indexOpponents(decidedMatches), teamIds) + undecidedMatches.length;
  return pairingCount / countAllPairings(teamIds);
}

/** The matches before separate groups first meet each other. All of `matches` when they begin as one group. */
export function listOpeningMatches(matches: SplitMatch[]): SplitMatch[] {
  const teamCount = listTeamIds(matches).length;
  const prefixes = matches
    .map((_, index) => matches.slice(0, index + 1))
    .filter(prefix => listTeamIds(prefix).length === teamCount);
  const unconnectedPrefixes = takeWhile(
    prefixes,
    prefix => listConnectedComponents(indexOpponents(prefix)).length > 1,
  );
  // Of the candidates with the most groups, `maxBy` returns the first, which is the longest.
  const candidates = [matches, ...unconnectedPrefixes.toReversed()];
  return maxBy(candidates, candidate => splitIntoGroups(indexOpponents(candidate)).length) ?? matches;
}

/** The matches after separate groups, when they are far too few to make one round robin of them. */
export function listCrossoverMatches(matches: SplitMatch[]): SplitMatch[] {
  if (computePairingShare(matches) >= MAX_CROSSOVER_SHARE || listGroups(matches).length > 1) return [];
  return matches.slice(listOpeningMatches(matches).length);
}
