import { difference } from 'es-toolkit';
import { isOver, reachesStageEnd } from './grouping.js';
import { listGroups } from './groups.js';
import { countEarlierMatches, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { computePairingShare, listCrossoverMatches } from './scheduleShapes.js';
import type { SplitMatch, Stage } from './types.js';

/** A table in which at most this share of the pairs of teams meet is no round robin. */
const MAX_SPARSE_SHARE = 0.5;

/** The matches after the first round, when `matches` form no groups and each team meets few of the others. */
function listMatchesPairedByResults(matches: SplitMatch[]): SplitMatch[] {
  if (computePairingShare(matches) > MAX_SPARSE_SHARE || listGroups(matches).length > 1) return [];
  const remainingMatches = omitCancelled(matches);
  return remainingMatches.filter(
    match => listTeamIds([match]).length < 2 || countEarlierMatches(remainingMatches, match) > 0,
  );
}

function flagStage(stage: Stage): Stage {
  const tableMatches = stage.matches.filter(isTableMatch);
  const crossoverMatches = listCrossoverMatches(tableMatches);
  const pairedMatches = listMatchesPairedByResults(difference(tableMatches, crossoverMatches));
  return {
    ...stage,
    matches: stage.matches.map(match => ({
      ...match,
      isCrossover: crossoverMatches.includes(match),
      isPairedByResults: pairedMatches.includes(match),
    })),
  };
}

/**
 * A table with too few matches for a round robin is paired as its results come in. Sets `isCrossover` on the matches
 * after its groups or, without groups, `isPairedByResults` on those after its first round.
 * `stages` are one split's, in start order.
 */
export function flagSparseSchedules(stages: Stage[]): Stage[] {
  return stages.map((stage, index) => {
    const laterStages = stages.slice(index + 1).filter(({ kind }) => kind !== 'other');
    const hasAllMatches = reachesStageEnd(stage.matches, stage) || isOver(stage, laterStages);
    return stage.kind === 'table' && hasAllMatches ? flagStage(stage) : stage;
  });
}
