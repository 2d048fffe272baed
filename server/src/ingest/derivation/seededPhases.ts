import { consistsOfRoundRobins, indexOpponents, listConnectedComponents, listGroups } from './groups.js';
import { hasFixedPairing, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { listOpeningMatches } from './scheduleShapes.js';
import type { Phase, Stage } from './types.js';

/** The least share of team pairs in which a tier's team played later in the previous split. A random group has 0.5. */
const MIN_TIER_SHARE = 0.9;

/** The groups that a stage begins with. They can meet each other later, to decide promotion between them. */
function listOpeningGroups(stage: Stage): string[][] {
  const matches = stage.matches.filter(isTableMatch);
  const groups = listGroups(matches);
  return groups.length > 1 ? groups : listGroups(listOpeningMatches(matches));
}

/** True when every team of `earlierPhases` meets every other again, so that the pairings reveal no result. */
function isFullRoundRobin(phase: Phase, earlierPhases: Phase[]): boolean {
  const matches = phase.matches.filter(isTableMatch);
  const teamIds = listTeamIds(matches);
  const earlierTeamIds = listTeamIds(omitCancelled(earlierPhases.flatMap(earlier => earlier.matches)));
  return (
    consistsOfRoundRobins(matches) &&
    listConnectedComponents(indexOpponents(matches)).length === 1 &&
    earlierTeamIds.every(teamId => teamIds.includes(teamId))
  );
}

/** True when one group has the teams that went furthest in the previous split. */
function hasTopTier(phase: Phase, previousSplitTeamIds: string[]): boolean {
  const groups = phase.stages
    .flatMap(listOpeningGroups)
    .map(teamIds => teamIds.map(teamId => previousSplitTeamIds.indexOf(teamId)).filter(rank => rank >= 0));
  return groups.some(ranks => {
    const otherRanks = groups.filter(other => other !== ranks).flat();
    const comparisons = ranks.flatMap(rank => otherRanks.map(otherRank => rank < otherRank));
    return (
      comparisons.length > 0 && comparisons.filter(Boolean).length >= MIN_TIER_SHARE * comparisons.length
    );
  });
}

/**
 * The phase id of each table match whose group follows from earlier results, by match id.
 * Phones store the id, so it is the phase's lowest stage id, which a rescheduled match does not change.
 */
export function indexSeededPhaseIds(phases: Phase[], previousSplitTeamIds: string[]): Map<string, string> {
  const seededPhases = phases.filter(
    (phase, index) =>
      phase.kind === 'table' &&
      (index === 0
        ? hasTopTier(phase, previousSplitTeamIds)
        : !isFullRoundRobin(phase, phases.slice(0, index))),
  );
  return new Map(
    seededPhases.flatMap(({ stages, matches }) => {
      const phaseId = stages.map(stage => stage.id).reduce((lowestId, id) => (id < lowestId ? id : lowestId));
      return matches.filter(hasFixedPairing).map(match => [match.id, phaseId]);
    }),
  );
}
