import type { Match, StageTable, StandingRow } from './types';

export type TablePhase = { number: number; name: string | null; isDefault: boolean; tables: StageTable[] };

/** The teams of a Swiss stage that have one record. A team is in `pairings` or in `rows`, never in both. */
export type RecordGroup = { wins: number; losses: number; pairings: Match[]; rows: StandingRow[] };

/** Latest phase first. */
export function listTablePhases(tables: StageTable[]): TablePhase[] {
  return tables
    .filter((table, index) => table.phaseNumber !== tables[index - 1]?.phaseNumber)
    .map(({ phaseNumber, phaseName, isDefault }) => ({
      number: phaseNumber,
      name: phaseName,
      isDefault,
      tables: tables.filter(table => table.phaseNumber === phaseNumber),
    }))
    .reverse();
}

/** Null before the first result, and when an official tiebreaker has moved a team across the line. */
export function getShownQualifyingLine({ qualifyingLine, rows }: StageTable): StageTable['qualifyingLine'] {
  if (qualifyingLine === null) return null;
  const agreesWithRows = rows.every(
    (row, index) =>
      row.isRanked && row.qualification !== (index < qualifyingLine.teamCount ? 'eliminated' : 'qualified'),
  );
  return agreesWithRows ? qualifyingLine : null;
}

/** `rows` are in rank order. A match that is still to be played is listed under its first team's record. */
export function groupByRecord(rows: StandingRow[], roundMatches: Match[]): RecordGroup[] {
  const pairings = roundMatches.filter(
    match => match.status !== 'completed' && match.status !== 'cancelled' && match.teamA && match.teamB,
  );
  const pairedIds = pairings.flatMap(match => [match.teamAId, match.teamBId]);
  return rows
    .filter((row, index) => row.rank !== rows[index - 1]?.rank)
    .map(({ rank, wins, losses }) => {
      const recordRows = rows.filter(row => row.rank === rank);
      return {
        wins,
        losses,
        pairings: pairings.filter(match => recordRows.some(row => row.teamId === match.teamAId)),
        rows: recordRows.filter(row => !pairedIds.includes(row.teamId)),
      };
    })
    .filter(group => group.pairings.length + group.rows.length > 0);
}
