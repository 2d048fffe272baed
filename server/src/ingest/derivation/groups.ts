import { hasTeam, listTeamIds, omitCancelled } from './matches.js';
import type { SplitMatch } from './types.js';

const MIN_GROUP_SIZE = 3;
/** Three rounds of an eight-team round robin can cover up to this share of the pairings between two halves. */
const MAX_ACCIDENTAL_CROSS_SHARE = 0.75;

type OpponentsByTeamId = Map<string, string[]>;

/** An opponent is listed once for each match. */
export function indexOpponents(matches: SplitMatch[]): OpponentsByTeamId {
  return new Map(
    listTeamIds(matches).map(teamId => [
      teamId,
      matches
        .filter(match => hasTeam(match, teamId))
        .flatMap(match => listTeamIds([match]).filter(id => id !== teamId)),
    ]),
  );
}

export function countPairings(opponents: OpponentsByTeamId, teamIds: string[]): number {
  return teamIds.reduce((sum, teamId) => sum + new Set(opponents.get(teamId)).size, 0) / 2;
}

export function countAllPairings({ length }: string[]): number {
  return (length * (length - 1)) / 2;
}

export function listConnectedComponents(opponents: OpponentsByTeamId): string[][] {
  const components: string[][] = [];
  for (const firstTeamId of opponents.keys()) {
    if (components.some(component => component.includes(firstTeamId))) continue;
    const component = new Set([firstTeamId]);
    // A Set's iterator also visits the entries that the loop adds.
    for (const teamId of component) opponents.get(teamId)?.forEach(id => component.add(id));
    components.push([...component]);
  }
  return components;
}

function isRoundRobin(opponents: OpponentsByTeamId, teamIds: string[]): boolean {
  return teamIds.length >= MIN_GROUP_SIZE && countPairings(opponents, teamIds) === countAllPairings(teamIds);
}

/** The first two rounds of one round robin also form components, but never with more pairings than teams. */
function isGroup(opponents: OpponentsByTeamId, teamIds: string[]): boolean {
  return isRoundRobin(opponents, teamIds) || countPairings(opponents, teamIds) > teamIds.length;
}

/** The two sets of a stage in which each team meets the other set and never its own. */
export function findCrossGroups(opponents: OpponentsByTeamId): string[][] | null {
  const teamIds = [...opponents.keys()];
  // The team with the most opponents is the likeliest to have met the whole other set.
  const secondGroup = [...opponents.values()]
    .map(opponentIds => [...new Set(opponentIds)])
    .reduce((longest, opponentIds) => (opponentIds.length > longest.length ? opponentIds : longest), []);
  const firstGroup = teamIds.filter(teamId => !secondGroup.includes(teamId));
  const groups = [firstGroup, secondGroup];
  const isBipartite = groups.every(
    group =>
      group.length >= MIN_GROUP_SIZE &&
      group.every(teamId => !opponents.get(teamId)?.some(id => group.includes(id))),
  );
  const crossShare = countPairings(opponents, teamIds) / (firstGroup.length * secondGroup.length);
  return isBipartite && crossShare > MAX_ACCIDENTAL_CROSS_SHARE ? groups : null;
}

/** The sets of teams that never meet each other, or one set of all teams unless each of those is a group. */
export function splitIntoGroups(opponents: OpponentsByTeamId): string[][] {
  const components = listConnectedComponents(opponents);
  return components.every(teamIds => isGroup(opponents, teamIds)) ? components : [components.flat()];
}

function partitionTeams(matches: SplitMatch[]): string[][] {
  const opponents = indexOpponents(matches);
  const isConnected = listConnectedComponents(opponents).length === 1;
  return (isConnected ? findCrossGroups(opponents) : null) ?? splitIntoGroups(opponents);
}

/**
 * The team ids of each group of one stage. A schedule that is too short to show groups gives one.
 * A cancelled match can complete a group's pairings, but never joins two groups: it may have been entered by mistake.
 */
export function listGroups(matches: SplitMatch[]): string[][] {
  const groups = partitionTeams(matches);
  return groups.length > 1 ? groups : partitionTeams(omitCancelled(matches));
}

export function consistsOfRoundRobins(matches: SplitMatch[]): boolean {
  const opponents = indexOpponents(matches);
  const components = listConnectedComponents(opponents);
  return components.length > 0 && components.every(teamIds => isRoundRobin(opponents, teamIds));
}

export function canHoldGroups(matches: SplitMatch[]): boolean {
  return listTeamIds(matches).length >= 2 * MIN_GROUP_SIZE;
}

/** True when the pairings connect all teams, and do not divide them into two groups that only meet each other. */
export function isProvenGroup(matches: SplitMatch[]): boolean {
  const opponents = indexOpponents(matches);
  // Common opponents connect the teams of each side of a bipartite graph, and all teams of any other graph.
  const sides = listConnectedComponents(
    new Map([...opponents].map(([teamId, ids]) => [teamId, ids.flatMap(id => opponents.get(id) ?? [])])),
  );
  const mayBeCrossGroups = sides.length > 1 && sides.every(teamIds => teamIds.length >= MIN_GROUP_SIZE);
  return listConnectedComponents(opponents).length === 1 && !mayBeCrossGroups;
}
