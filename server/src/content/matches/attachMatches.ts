import type { RecordLoader } from '../recordCache.js';
import type { Match } from './schemas.js';

/** Replaces each row's `matchId` with its match. A row whose match was deleted meanwhile is left out. */
export async function attachMatches<Row extends { matchId: string }>(
  rows: Row[],
  loadMatches: RecordLoader<Match>,
): Promise<(Omit<Row, 'matchId'> & { match: Match })[]> {
  const matches = await loadMatches(rows.map(row => row.matchId));
  const matchesById = new Map(matches.map(match => [match.id, match]));
  return rows.flatMap(({ matchId, ...fields }) => {
    const match = matchesById.get(matchId);
    return match ? [{ ...fields, match }] : [];
  });
}
