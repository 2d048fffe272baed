import { DAY_MS } from '../../time.js';
import { canHoldGroups, indexOpponents, isProvenGroup, listGroups } from './groups.js';
import { hasBegun, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { listCrossoverMatches } from './scheduleShapes.js';
import type { Phase, SplitMatch, Stage } from './types.js';

/** A stage's end date is planned, and can lie a few days after its last match. */
const MAX_END_DATE_INTERVAL_MS = 4 * DAY_MS;
/** Up to four rounds of one round robin can divide its teams into two sets by chance. */
const MIN_SEPARATING_MATCH_COUNT = 5;

/** The table matches that have both teams. */
export function listPairings(stage: Stage): SplitMatch[] {
  return omitCancelled(stage.matches).filter(
    match => isTableMatch(match) && listTeamIds([match]).length === 2,
  );
}

/** True when one of `matches` starts shortly before the end date of `stage`. */
export function reachesStageEnd(matches: SplitMatch[], { endsAt }: Stage): boolean {
  return (
    endsAt !== null &&
    matches.some(match => endsAt.getTime() - match.startTime.getTime() <= MAX_END_DATE_INTERVAL_MS)
  );
}

/** True when the stage ends so long after its last match with both teams that more are to be listed. */
export function isPartlyListed(stage: Stage): boolean {
  const decidedMatches = stage.matches.filter(match => listTeamIds([match]).length === 2);
  return stage.endsAt !== null && !reachesStageEnd(decidedMatches, stage);
}

/** True when a later stage or phase names one of its teams. */
export function isOver({ matches }: Stage | Phase, laterStages: (Stage | Phase)[]): boolean {
  const laterTeamIds = listTeamIds(laterStages.flatMap(laterStage => omitCancelled(laterStage.matches)));
  return listTeamIds(matches).some(teamId => laterTeamIds.includes(teamId));
}

function hasCertainGroups(stage: Stage, phase: Phase): boolean {
  const pairings = listPairings(stage);
  const hasSeveralGroups = listGroups(stage.matches.filter(isTableMatch)).length > 1;
  const isOneGroup =
    phase.stages.length > 1 || (isProvenGroup(pairings) && listCrossoverMatches(pairings).length === 0);
  if (!isPartlyListed(stage)) {
    return stage.endsAt !== null || hasSeveralGroups || isOneGroup || !canHoldGroups(pairings);
  }

  // Before the first match, some teams may have none listed.
  if (!hasBegun(phase.matches)) return false;
  if (!hasSeveralGroups) return isOneGroup;
  return [...indexOpponents(pairings).values()].every(ids => ids.length >= MIN_SEPARATING_MATCH_COUNT);
}

/** False while matches that are not listed yet can change which teams share a table. */
export function isGroupingCertain(phase: Phase, laterPhases: Phase[]): boolean {
  return (
    phase.kind !== 'table' ||
    isOver(phase, laterPhases) ||
    phase.stages.every(stage => hasCertainGroups(stage, phase))
  );
}
