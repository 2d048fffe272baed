import { countEntrySlots, findFinal } from './brackets.js';
import { isFollowedDirectly, isKnockoutRound, listTeamIds, omitCancelled } from './matches.js';
import type { Phase } from './types.js';

const LETTERED_GROUP_NAME = /^group [a-z]$/i;

/** What follows a phase in its split. */
export interface LaterSchedule {
  phases: Phase[];
  /** False when the split ends so long after its last listed match that another phase may follow. */
  isComplete: boolean;
}

/** The top `teamCount` teams of each table of a phase advance. */
export interface Cutoff {
  teamCount: number;
  stageName: string;
  /** False when another stage follows at once, which may take further teams from the table. */
  isExact: boolean;
  /** True when the split is over for the teams below the cutoff. */
  isEliminating: boolean;
  /** When the next bracket starts. */
  startTime: Date;
}

/**
 * Each group's share of the bracket's `slotCount` entry slots. Only lettered groups of one size are known to have equal
 * shares: groups with other names, or with none, may be tiers.
 */
function countGroupSlots(phase: Phase, groups: string[][], bracket: Phase, slotCount: number): number | null {
  const share = slotCount / groups.length;
  const entrantIds = listTeamIds(omitCancelled(bracket.matches));
  const areLettered =
    phase.stages.length === groups.length &&
    phase.stages.every(stage => LETTERED_GROUP_NAME.test(stage.name));
  const areEqual = groups.every(
    teamIds =>
      teamIds.length === groups[0]?.length && teamIds.filter(id => entrantIds.includes(id)).length <= share,
  );
  return areLettered && areEqual && Number.isInteger(share) ? share : null;
}

/** Null unless the entry slots of the next bracket can only be filled from the rankings of `groups`, the team ids of each table. */
export function findCutoff(phase: Phase, groups: string[][], later: LaterSchedule): Cutoff | null {
  const [bracket, ...otherPhases] = later.phases;
  if (bracket?.kind !== 'knockout' || !isFollowedDirectly(phase.matches, bracket.matches)) return null;
  if (phase.kind === 'table' && phase.matches.some(isKnockoutRound)) return null;

  const teamIds = listTeamIds(phase.matches);
  const slotCount = countEntrySlots(bracket.matches);
  const hasOtherEntrants = listTeamIds(bracket.matches).some(teamId => !teamIds.includes(teamId));
  if (slotCount === null || slotCount >= teamIds.length || hasOtherEntrants) return null;

  const hasFinal = findFinal(bracket.matches) !== undefined;
  const isLastPhase = otherPhases.length === 0;
  const isEliminating = isLastPhase && hasFinal && later.isComplete;
  const hasGroups = groups.length > 1 || phase.stages.length > 1;
  // A bracket that does not end the split can be for each group's third team as well as for its first.
  if (hasGroups && !isEliminating) return null;
  const teamCount = hasGroups ? countGroupSlots(phase, groups, bracket, slotCount) : slotCount;
  if (teamCount === null) return null;

  return {
    teamCount,
    stageName: bracket.stages[0].name,
    startTime: new Date(Math.min(...bracket.matches.map(match => match.startTime.getTime()))),
    // A bracket without a final may be a play-in whose playoffs are not listed yet.
    isExact: isLastPhase
      ? hasFinal
      : !otherPhases.some(other => isFollowedDirectly(bracket.matches, other.matches)),
    isEliminating,
  };
}
