import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { getMatchCursor, listMatchPage } from '../matches/matchPage.js';
import type { Match } from '../matches/schemas.js';
import { createPage, type Page } from '../paging.js';
import { loadSplitStatistics } from '../statistics/splitStatistics.js';
import type { LeagueDetail } from './detailSchemas.js';
import { findLeague, listSplits } from './queries.js';
import { listBrackets, listLiveAndOverduePostponedMatches, listScheduledMatches } from './splitMatches.js';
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

/**
 * Live matches, then postponed ones whatever their date, then scheduled ones that are not overdue.
 * The cursor lies after the overdue matches, so later pages have none; they may repeat a live match.
 */
async function listUpcomingPage(db: Queryable, splitId: string, now: Date): Promise<Page<Match>> {
  const [leadingMatches, scheduledMatches] = await Promise.all([
    listLiveAndOverduePostponedMatches(db, splitId, now),
    listScheduledMatches(db, splitId, now, PAGE_SIZE + 1),
  ]);
  const { items, nextCursor } = createPage(scheduledMatches, PAGE_SIZE, getMatchCursor);
  return { items: [...leadingMatches, ...items], nextCursor };
}

async function loadSplitContent(db: Queryable, splitId: string, now: Date): Promise<SplitContent> {
  const [stageTables, results, upcoming, brackets, statistics] = await Promise.all([
    listStageTables(db, splitId),
    listMatchPage(db, { splitId, status: ['completed'], order: 'desc', limit: PAGE_SIZE }),
    listUpcomingPage(db, splitId, now),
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
