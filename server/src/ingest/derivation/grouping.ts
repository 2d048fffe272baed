import { DAY_MS } from '../../time.js';
import { canHoldGroups, indexOpponents, isProvenGroup, listGroups } from './groups.js';
import { hasBegun, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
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

/** True when the stage ends so long after its last match with both teams that more are to be listed. */
export function isPartlyListed({ endsAt, matches }: Stage): boolean {
  if (endsAt === null) return false;
  return !matches.some(
    match =>
      listTeamIds([match]).length === 2 &&
      endsAt.getTime() - match.startTime.getTime() <= MAX_END_DATE_INTERVAL_MS,
  );
}

function hasCertainGroups(stage: Stage, phase: Phase): boolean {
  const pairings = listPairings(stage);
  const hasSeveralGroups = listGroups(stage.matches.filter(isTableMatch)).length > 1;
  const isOneGroup = phase.stages.length > 1 || isProvenGroup(pairings);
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
  const laterTeamIds = listTeamIds(laterPhases.flatMap(laterPhase => omitCancelled(laterPhase.matches)));
  const isOver = listTeamIds(phase.matches).some(teamId => laterTeamIds.includes(teamId));
  return phase.kind !== 'table' || isOver || phase.stages.every(stage => hasCertainGroups(stage, phase));
}
