import { countEntrySlots, findFinal } from './brackets.js';
import { isFollowedDirectly, isKnockoutRound, listTeamIds } from './matches.js';
import type { Phase } from './types.js';

/** What follows a phase in its split. */
export interface LaterSchedule {
  phases: Phase[];
  /** False when the split ends so long after its last listed match that another phase may follow. */
  isComplete: boolean;
}

/** The top `teamCount` teams of a phase's only table play on. */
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

/** Null unless the entry slots of the next bracket can only be filled from this phase's ranking. */
export function findCutoff(phase: Phase, later: LaterSchedule): Cutoff | null {
  const [bracket, ...otherPhases] = later.phases;
  if (bracket?.kind !== 'knockout' || !isFollowedDirectly(phase.matches, bracket.matches)) return null;
  if (phase.kind === 'table' && phase.matches.some(isKnockoutRound)) return null;

  const teamIds = listTeamIds(phase.matches);
  const teamCount = countEntrySlots(bracket.matches);
  const hasOtherEntrants = listTeamIds(bracket.matches).some(teamId => !teamIds.includes(teamId));
  if (teamCount === null || teamCount >= teamIds.length || hasOtherEntrants) return null;

  const hasFinal = findFinal(bracket.matches) !== undefined;
  const isLastPhase = otherPhases.length === 0;
  return {
    teamCount,
    stageName: bracket.stages[0].name,
    startTime: new Date(Math.min(...bracket.matches.map(match => match.startTime.getTime()))),
    // A bracket without a final may be a play-in whose playoffs are not listed yet.
    isExact: isLastPhase
      ? hasFinal
      : !otherPhases.some(other => isFollowedDirectly(bracket.matches, other.matches)),
    isEliminating: isLastPhase && hasFinal && later.isComplete,
  };
}
