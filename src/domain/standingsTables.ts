import type { LeagueDetail, StandingRow } from './types';

/** `stageId` and `name` are null for the table of the whole split. */
export type SplitTable = { stageId: string | null; name: string | null; rows: StandingRow[] };

function serializeRecords(rows: StandingRow[]): string {
  return JSON.stringify(rows.map(row => [row.teamId, row.wins, row.losses, row.gameDiff]));
}

/** The overall table, then each stage's. A stage whose table equals the overall one replaces it. */
export function listSplitTables({ standings, stageTables }: LeagueDetail): [SplitTable, ...SplitTable[]] {
  const equalTable = stageTables.find(table => serializeRecords(table.rows) === serializeRecords(standings));
  return [
    equalTable ?? { stageId: null, name: null, rows: standings },
    ...stageTables.filter(table => table !== equalTable),
  ];
}
