import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { listMatchPage } from '../matches/matchPage.js';
import { listUpcomingPage } from '../matches/upcomingMatches.js';
import { loadSplitStatistics } from '../statistics/splitStatistics.js';
import type { LeagueDetail } from './detailSchemas.js';
import { findLeague, listSplits } from './queries.js';
import { listBrackets } from './brackets.js';
import { listStageTables } from './stageTables.js';

const PAGE_SIZE = 20;

type SplitContent = Pick<
  LeagueDetail,
  'standings' | 'stageTables' | 'results' | 'upcoming' | 'brackets' | 'statistics'
>;

const EMPTY_SPLIT_CONTENT: SplitContent = {
  standings: [],
  stageTables: [],
  results: { items: [], nextCursor: null },
  upcoming: { items: [], nextCursor: null },
  brackets: [],
  statistics: null,
};

async function loadSplitContent(db: Queryable, splitId: string, now: Date): Promise<SplitContent> {
  const [stageTables, results, upcoming, brackets, statistics] = await Promise.all([
    listStageTables(db, splitId),
    listMatchPage(db, { splitId, status: ['completed'], order: 'desc', limit: PAGE_SIZE }),
    listUpcomingPage(db, { splitId, limit: PAGE_SIZE }, now),
    listBrackets(db, splitId),
    loadSplitStatistics(db, splitId),
  ]);
  const standings = stageTables.filter(table => table.isDefault).flatMap(table => table.rows);
  return { standings, stageTables, results, upcoming, brackets, statistics };
}

export async function loadLeagueDetail(
  db: Queryable,
  id: string,
  splitId: string | undefined,
  now: Date,
): Promise<LeagueDetail> {
  const league = await findLeague(db, id);
  if (!league) throw createNotFoundError('league', id);

  const splits = await listSplits(db, league);
  const selectedId = splitId ?? league.currentSplitId ?? splits[0]?.id;
  const split = splits.find(candidate => candidate.id === selectedId) ?? null;
  if (splitId && !split) throw createNotFoundError(`split of league "${id}"`, splitId);

  return {
    ...league,
    splits,
    split,
    ...(split ? await loadSplitContent(db, split.id, now) : EMPTY_SPLIT_CONTENT),
  };
}
