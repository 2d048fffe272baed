import { findCutoff, type LaterSchedule } from './cutoff.js';
import { listGroups } from './groups.js';
import { isPending, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { listPriorRanks, type PriorRanks } from './priorRanks.js';
import { deriveQualification } from './qualification.js';
import { compareByGameDiff, compareByLosses, computeStandings, type Standing } from './standings.js';
import { isSwissMatch, listRounds } from './swiss.js';
import type { Phase, Qualification, SplitMatch, Stage } from './types.js';

/** The leagues whose later groups start from the records of the split's earlier tables. No feed shows this. */
const CARRY_OVER_LEAGUE_IDS = ['lck'];

interface Group {
  /** The stage's id, followed by a letter when the stage has several groups. */
  id: string;
  stageId: string;
  name: string;
  teamIds: string[];
}

interface SwissRound {
  number: number;
  count: number;
  matchIds: string[];
}

export interface Table extends Omit<Group, 'teamIds'> {
  phaseNumber: number;
  /** Null when each of the phase's groups is a stage. */
  phaseName: string | null;
  isDefault: boolean;
  /** True when the phase has other tables. */
  isGroup: boolean;
  /** False before the first result. */
  isRanked: boolean;
  qualifyingLine: { teamCount: number; stageName: string } | null;
  swissRound: SwissRound | null;
  priorRanks: PriorRanks[];
  rows: (Standing & { qualification: Qualification })[];
}

function listCountedMatches({ kind, matches }: Phase | Stage): SplitMatch[] {
  return matches.filter(kind === 'swiss' ? isSwissMatch : isTableMatch);
}

/** A team whose every match is cancelled has withdrawn, or was entered by mistake. */
function listScheduledMatches(stage: Phase | Stage): SplitMatch[] {
  const matches = listCountedMatches(stage);
  const teamIds = listTeamIds(omitCancelled(matches));
  return matches.filter(match => listTeamIds([match]).every(teamId => teamIds.includes(teamId)));
}

/** The feed does not name the groups of one stage. Their letters follow earlier results, then their size. */
function listStageGroups(stage: Stage, earlierMatches: SplitMatch[]): Group[] {
  const { id, name } = stage;
  const matches = listScheduledMatches(stage);
  const groups = stage.kind === 'swiss' ? [listTeamIds(matches)] : listGroups(matches);
  if (groups.length === 1) return groups.map(teamIds => ({ id, stageId: id, name, teamIds }));

  const getMeanWins = (teamIds: string[]): number =>
    computeStandings(teamIds, earlierMatches, compareByGameDiff).reduce((sum, row) => sum + row.wins, 0) /
    teamIds.length;
  return groups
    .toSorted((a, b) => getMeanWins(b) - getMeanWins(a) || b.length - a.length)
    .map((teamIds, index) => {
      const letter = String.fromCharCode('A'.charCodeAt(0) + index);
      return { id: `${id}-${letter}`, stageId: id, name: `Group ${letter}`, teamIds };
    });
}

/** The first round with a match to play, or else the last. */
function findSwissRound(phase: Phase): SwissRound {
  const rounds = listRounds(phase.matches);
  const round = rounds.find(matches => matches.some(isPending)) ?? rounds.at(-1) ?? [];
  return { number: rounds.indexOf(round) + 1, count: rounds.length, matchIds: round.map(match => match.id) };
}

/** The latest phase, unless it has not begun and an earlier one has scheduled matches. */
function findDefaultPhase(phases: Phase[]): Phase | undefined {
  const hasStatus = (phase: Phase, ...statuses: SplitMatch['status'][]): boolean =>
    phase.matches.some(match => statuses.includes(match.status));
  const begunIndex = phases.findLastIndex(phase => hasStatus(phase, 'live', 'completed'));
  const openPhases = phases.slice(Math.max(begunIndex, 0));
  return openPhases.find(phase => hasStatus(phase, 'live', 'scheduled')) ?? phases.at(-1);
}

function derivePhaseTables(
  phase: Phase,
  earlierMatches: SplitMatch[],
  carriesOver: boolean,
  later: LaterSchedule,
): Omit<Table, 'phaseNumber' | 'isDefault'>[] {
  const isSwiss = phase.kind === 'swiss';
  const groups = phase.stages
    .toSorted((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))
    .flatMap(stage => listStageGroups(stage, earlierMatches));
  const matches = [...(carriesOver && !isSwiss ? earlierMatches : []), ...listCountedMatches(phase)];
  const isGroup = groups.length > 1 || phase.stages.length > 1;
  // No feed says how a bracket's slots are shared between groups.
  const cutoff = isGroup ? null : findCutoff(phase, later);

  const tables = groups.map(({ teamIds, ...group }) => {
    const rows = computeStandings(teamIds, matches, isSwiss ? compareByLosses : compareByGameDiff);
    return {
      ...group,
      isGroup,
      isRanked: rows.some(row => row.wins + row.losses > 0),
      phaseName: phase.stages.length === 1 ? phase.stages[0].name : null,
      qualifyingLine: cutoff?.isExact ? { teamCount: cutoff.teamCount, stageName: cutoff.stageName } : null,
      swissRound: isSwiss ? findSwissRound(phase) : null,
      priorRanks: isSwiss ? [] : listPriorRanks(teamIds, listCountedMatches(phase), matches),
      rows: rows.map(row => ({
        ...row,
        qualification: deriveQualification(row, rows, phase, later, cutoff),
      })),
    };
  });
  // A phase from which every team plays on has no race.
  if (tables.some(table => table.rows.some(row => row.qualification !== 'qualified'))) return tables;
  return tables.map(table => ({ ...table, rows: table.rows.map(row => ({ ...row, qualification: null })) }));
}

/** One table for each group of each table or Swiss phase that has teams, earliest phase first. */
export function deriveTables(leagueId: string, phases: Phase[], isScheduleComplete: boolean): Table[] {
  const tablePhases = phases.filter(
    phase => phase.kind !== 'knockout' && listTeamIds(listScheduledMatches(phase)).length > 0,
  );
  const defaultPhase = findDefaultPhase(tablePhases);
  return tablePhases.flatMap((phase, index) => {
    const earlierMatches = tablePhases.slice(0, index).flatMap(listCountedMatches);
    const later = { phases: phases.slice(phases.indexOf(phase) + 1), isComplete: isScheduleComplete };
    const tables = derivePhaseTables(phase, earlierMatches, CARRY_OVER_LEAGUE_IDS.includes(leagueId), later);
    return tables.map(table => ({ ...table, phaseNumber: index + 1, isDefault: phase === defaultPhase }));
  });
}
