import { findFinal } from './brackets.js';
import { endsShortlyBefore, getWinnerId } from './matches.js';
import { listPhases } from './phases.js';
import { deriveTeamOrigins, type TeamOrigins } from './previousMatches.js';
import { indexSeededPhaseIds } from './seededPhases.js';
import { classifyStages, guessStageKind } from './stageKind.js';
import { indexStakes, type Stakes } from './stakes.js';
import { deriveTables, type Table } from './tables.js';
import type { Phase, SplitMatch, Stage, StageKind } from './types.js';

/** A stage that selects teams for another event. It is stored in a split, but is no step towards its title. */
const SIDE_EVENT_NAME = /regional (final|qualifier)|gauntlet/i;
const PRELIMINARY_STAGE_NAME = /play[- ]?in|qualifier|road to|group/i;

export interface SplitSchedule {
  leagueId: string;
  isInternational: boolean;
  endsAt: Date | null;
  stages: { id: string; name: string }[];
  /** The teams of the league's previous split, the last to play first. */
  previousSplitTeamIds?: string[];
  /** In start order. */
  matches: SplitMatch[];
}

export interface DerivedSplit {
  stages: { id: string; kind: StageKind }[];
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
      id,
      name: stages.find(stage => stage.id === id)?.name ?? '',
      matches: matches.filter(match => match.stageId === id),
    })),
  );
}

function findTitleMatch(lastPhase: Phase | undefined): SplitMatch | undefined {
  const isPreliminary =
    lastPhase?.kind === 'knockout' && PRELIMINARY_STAGE_NAME.test(lastPhase.stages[0].name);
  return lastPhase && !isPreliminary ? findFinal(lastPhase.matches) : undefined;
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
  const stages = listStages(schedule);
  const phases = listPhases(
    stages.filter(stage => stage.kind !== 'other' && !SIDE_EVENT_NAME.test(stage.name)),
  );
  const isComplete = schedule.endsAt === null || endsShortlyBefore(schedule.matches, schedule.endsAt);
  const final = isComplete ? findTitleMatch(phases.at(-1)) : undefined;
  const originsByMatchId = new Map(
    stages.flatMap(stage => [...deriveTeamOrigins(stage, schedule.isInternational)]),
  );
  const seededPhaseIds = indexSeededPhaseIds(
    schedule.isInternational ? [] : phases,
    schedule.previousSplitTeamIds ?? [],
  );
  const stakesByMatchId = indexStakes(phases, final);
  return {
    stages: stages.map(({ id, kind }) => ({ id, kind })),
    tables: deriveTables(schedule.leagueId, phases, isComplete),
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
