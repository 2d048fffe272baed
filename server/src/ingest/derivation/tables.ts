import { findCutoff, type LaterSchedule } from './cutoff.js';
import { isGroupingCertain } from './grouping.js';
import { listGroups } from './groups.js';
import { hasBegun, isPending, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { listPriorRanks, type PriorRanks } from './priorRanks.js';
import { deriveQualification } from './qualification.js';
import { findQualifyingLine, type MarkedStanding, type QualifyingLine } from './qualifyingLine.js';
import { compareAsEqual, compareByGameDiff, compareByLosses, computeStandings } from './standings.js';
import { isSwissMatch, listRounds } from './swiss.js';
import type { Phase, SplitMatch, Stage } from './types.js';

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
  /** False before the first result, and while the phase's groups are uncertain. */
  isRanked: boolean;
  qualifyingLine: QualifyingLine | null;
  swissRound: SwissRound | null;
  priorRanks: PriorRanks[];
  rows: MarkedStanding[];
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
  const isUnfinished = (match: SplitMatch): boolean =>
    match.status === 'live' || match.status === 'scheduled';
  const begunIndex = phases.findLastIndex(phase => hasBegun(phase.matches));
  const openPhases = phases.slice(Math.max(begunIndex, 0));
  return openPhases.find(phase => phase.matches.some(isUnfinished)) ?? phases.at(-1);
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
  const isCertain = isGroupingCertain(phase, later.phases);
  const groupTeamIds = groups.map(group => group.teamIds);
  const cutoff = isCertain ? findCutoff(phase, groupTeamIds, later) : null;
  const compareRows = isSwiss ? compareByLosses : compareByGameDiff;

  const tables = groups.map(({ teamIds, ...group }) => {
    const rows = computeStandings(teamIds, matches, isCertain ? compareRows : compareAsEqual);
    const markedRows = rows.map(row => ({
      ...row,
      qualification: deriveQualification(row, rows, phase, later, cutoff),
    }));
    return {
      ...group,
      isGroup,
      isRanked: isCertain && rows.some(row => row.wins + row.losses > 0),
      phaseName: phase.stages.length === 1 ? phase.stages[0].name : null,
      qualifyingLine: findQualifyingLine(markedRows, phase, later.phases, cutoff),
      swissRound: isSwiss ? findSwissRound(phase) : null,
      priorRanks: isSwiss || !isCertain ? [] : listPriorRanks(teamIds, listCountedMatches(phase), matches),
      rows: markedRows,
    };
  });
  // A phase from which every team advances has no qualifying line.
  if (tables.some(table => table.rows.some(row => row.qualification !== 'qualified'))) return tables;
  return tables.map(table => ({ ...table, rows: table.rows.map(row => ({ ...row, qualification: null })) }));
}

/** One table for each group of each table or Swiss phase that has teams, earliest phase first. */
export function deriveTables(phases: Phase[], carriesOver: boolean, isScheduleComplete: boolean): Table[] {
  const listLaterPhases = (phase: Phase): Phase[] => phases.slice(phases.indexOf(phase) + 1);
  const tablePhases = phases
    .filter(phase => phase.kind !== 'knockout' && listTeamIds(listScheduledMatches(phase)).length > 0)
    // A later phase that has neither results nor certain groups says less than the one before it.
    .filter(
      (phase, index) =>
        index === 0 || hasBegun(phase.matches) || isGroupingCertain(phase, listLaterPhases(phase)),
    );
  const defaultPhase = findDefaultPhase(tablePhases);
  return tablePhases.flatMap((phase, index) => {
    const earlierMatches = tablePhases.slice(0, index).flatMap(listCountedMatches);
    const later = { phases: listLaterPhases(phase), isComplete: isScheduleComplete };
    const tables = derivePhaseTables(phase, earlierMatches, carriesOver, later);
    return tables.map(table => ({ ...table, phaseNumber: index + 1, isDefault: phase === defaultPhase }));
  });
}
