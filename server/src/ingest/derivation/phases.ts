import { listTeamIds, omitCancelled } from './matches.js';
import type { Phase, Stage } from './types.js';

function overlapsInTime(phase: Phase, stage: Stage): boolean {
  const [firstMatch] = stage.matches;
  return phase.matches.some(match => firstMatch !== undefined && match.startTime >= firstMatch.startTime);
}

/** Groups have no team in common, and are played in parallel or one directly after another. */
function isAnotherGroup(phase: Phase, stage: Stage, isLatestPhase: boolean): boolean {
  if (phase.kind !== 'table' || stage.kind !== 'table') return false;
  const phaseTeamIds = listTeamIds(omitCancelled(phase.matches));
  const teamIds = listTeamIds(omitCancelled(stage.matches));
  if (teamIds.some(teamId => phaseTeamIds.includes(teamId))) return false;
  return overlapsInTime(phase, stage) || (isLatestPhase && teamIds.length > 0);
}

/** `stages` are in the order of their first matches, and so is the result. */
export function listPhases(stages: Stage[]): Phase[] {
  const phases: Phase[] = [];
  for (const stage of stages) {
    const phase = phases.findLast(candidate => isAnotherGroup(candidate, stage, candidate === phases.at(-1)));
    if (phase) {
      phase.stages.push(stage);
      phase.matches.push(...stage.matches);
    } else {
      phases.push({ kind: stage.kind, stages: [stage], matches: [...stage.matches] });
    }
  }
  return phases;
}
