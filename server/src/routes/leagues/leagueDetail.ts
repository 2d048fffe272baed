import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { listLiveMatches, listMatchPage } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import type { Page } from '../paging.js';
import { findSplitStandings, listStageTables } from '../standings/queries.js';
import type { LeagueDetail } from './detailSchemas.js';
import { findLeague, listBrackets, listSplits } from './queries.js';

const PAGE_SIZE = 20;

type SplitContent = Pick<LeagueDetail, 'standings' | 'stageTables' | 'results' | 'upcoming' | 'brackets'>;

const EMPTY_SPLIT_CONTENT: SplitContent = {
  standings: [],
  stageTables: [],
  results: { items: [], nextCursor: null },
  upcoming: { items: [], nextCursor: null },
  brackets: [],
};

/** A live match leads the page even when postponed or overdue matches fill it, and a later page may repeat it. */
async function listUpcomingPage(db: Queryable, splitId: string): Promise<Page<Match>> {
  const [liveMatches, page] = await Promise.all([
    listLiveMatches(db, { splitId }),
    listMatchPage(db, { splitId, statuses: ['scheduled', 'postponed'], limit: PAGE_SIZE }),
  ]);
  return { ...page, items: [...liveMatches, ...page.items] };
}

async function loadSplitContent(db: Queryable, splitId: string): Promise<SplitContent> {
  const [standings, stageTables, results, upcoming, brackets] = await Promise.all([
    findSplitStandings(db, splitId),
    listStageTables(db, splitId),
    listMatchPage(db, { splitId, statuses: ['completed'], order: 'desc', limit: PAGE_SIZE }),
    listUpcomingPage(db, splitId),
    listBrackets(db, splitId),
  ]);
  return { standings: standings ?? [], stageTables, results, upcoming, brackets };
}

export async function loadLeagueDetail(db: Queryable, id: string, splitId?: string): Promise<LeagueDetail> {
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
    ...(split ? await loadSplitContent(db, split.id) : EMPTY_SPLIT_CONTENT),
  };
}
