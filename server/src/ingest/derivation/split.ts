import { endsShortlyBefore, getWinnerId } from './matches.js';
import { listPhases } from './phases.js';
import { deriveTeamOrigins, type TeamOrigins } from './previousMatches.js';
import { indexSeededPhaseIds } from './seededPhases.js';
import { flagSparseSchedules } from './sparseSchedules.js';
import { classifyStages, guessStageKind } from './stageKind.js';
import { indexStakes, type Stakes } from './stakes.js';
import { deriveTables, type Table } from './tables.js';
import { flagTiebreakers } from './tiebreakers.js';
import { findTitleMatch } from './titleMatch.js';
import type { Phase, SplitMatch, Stage } from './types.js';

/** A stage or a split that selects teams for another event, and does not lead to a title. */
const SIDE_EVENT_NAME = /regional (final|qualifier)|gauntlet/i;
/** The leagues whose later groups start from the records of the split's earlier tables. No feed shows this. */
const CARRY_OVER_LEAGUE_IDS = ['lck'];

export interface SplitSchedule {
  leagueId: string;
  isInternational: boolean;
  name: string;
  endsAt: Date | null;
  providerWinnerTeamId: string | null;
  stages: Pick<Stage, 'id' | 'name' | 'endsAt'>[];
  /** The teams of the league's previous split, the last to play first. */
  previousSplitTeamIds?: string[];
  /** In start order. */
  matches: SplitMatch[];
}

export interface DerivedSplit {
  stages: Pick<Stage, 'id' | 'kind' | 'name'>[];
  tables: Table[];
  matches: (TeamOrigins & { id: string; seededPhaseId: string | null; stakes: Stakes | null })[];
  finalWinnerTeamId: string | null;
  /** True for an event of brackets alone, such as a wild card or a season's finals. */
  isPostSeason: boolean;
}

function listStages({ stages, matches }: SplitSchedule): Stage[] {
  const stageIds = [...new Set(matches.map(match => match.stageId))];
  return classifyStages(
    stageIds.map(id => ({
      ...(stages.find(stage => stage.id === id) ?? { id, name: '', endsAt: null }),
      matches: matches.filter(match => match.stageId === id),
    })),
  );
}

/** Undefined for a qualifier, and when the provider names another winner than the match's. */
function findSplitFinal(schedule: SplitSchedule, lastPhase: Phase | undefined): SplitMatch | undefined {
  if (!lastPhase || SIDE_EVENT_NAME.test(schedule.name)) return undefined;
  const final = findTitleMatch(lastPhase, schedule.endsAt);
  const winnerId = final && getWinnerId(final);
  const isOverruled = winnerId && schedule.providerWinnerTeamId && winnerId !== schedule.providerWinnerTeamId;
  return isOverruled ? undefined : final;
}

/** A regular season can also be played as a bracket, under a name such as "Group Stage". */
function isRegularStage({ kind, name }: Stage): boolean {
  return kind === 'knockout' ? guessStageKind(name) === 'table' : kind !== 'other';
}

/**
 * Everything that follows from one split's matches. Its stages are classified, then joined into phases.
 * A table or Swiss phase gives tables, and a knockout phase gives the stakes of its matches.
 */
export function deriveSplit(schedule: SplitSchedule): DerivedSplit {
  const carriesOver = CARRY_OVER_LEAGUE_IDS.includes(schedule.leagueId);
  const stages = flagTiebreakers(flagSparseSchedules(listStages(schedule)), carriesOver);
  const phases = listPhases(
    stages.filter(stage => stage.kind !== 'other' && !SIDE_EVENT_NAME.test(stage.name)),
  );
  const isComplete = schedule.endsAt === null || endsShortlyBefore(schedule.matches, schedule.endsAt);
  const final = isComplete ? findSplitFinal(schedule, phases.at(-1)) : undefined;
  const originsByMatchId = new Map(
    stages.flatMap(stage => [...deriveTeamOrigins(stage, schedule.isInternational)]),
  );
  const seededPhaseIds = indexSeededPhaseIds(
    schedule.isInternational ? [] : phases,
    schedule.previousSplitTeamIds ?? [],
  );
  const stakesByMatchId = indexStakes(phases, final);
  return {
    stages: stages.map(({ id, kind, name }) => ({ id, kind, name })),
    tables: deriveTables(phases, carriesOver, isComplete),
    matches: schedule.matches.map(({ id }) => ({
      id,
      ...(originsByMatchId.get(id) ?? { previousMatchIds: [], hasSeededTeam: false }),
      seededPhaseId: seededPhaseIds.get(id) ?? null,
      stakes: stakesByMatchId.get(id) ?? null,
    })),
    finalWinnerTeamId: final ? getWinnerId(final) : null,
    isPostSeason: stages.length > 0 && !stages.some(isRegularStage),
  };
}
