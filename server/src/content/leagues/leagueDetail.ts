import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { getOverdueThreshold, listLiveMatches, listMatches, listMatchPage } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import type { Page } from '../paging.js';
import { findSplitStandings, listStageTables } from '../standings/queries.js';
import type { LeagueDetail } from './detailSchemas.js';
import { findLeague, listBrackets, listSplits } from './queries.js';

const PAGE_SIZE = 20;
const MAX_POSTPONED_COUNT = 100;

type SplitContent = Pick<LeagueDetail, 'standings' | 'stageTables' | 'results' | 'upcoming' | 'brackets'>;

const EMPTY_SPLIT_CONTENT: SplitContent = {
  standings: [],
  stageTables: [],
  results: { items: [], nextCursor: null },
  upcoming: { items: [], nextCursor: null },
  brackets: [],
};

/**
 * Live matches, then postponed ones whatever their date, then scheduled ones that are not overdue.
 * The cursor lies after the overdue matches, so later pages have none; they may repeat a live match.
 */
async function listUpcomingPage(db: Queryable, splitId: string, now: Date): Promise<Page<Match>> {
  const overdueThreshold = getOverdueThreshold(now);
  const [liveMatches, postponedMatches, page] = await Promise.all([
    listLiveMatches(db, { splitId }),
    listMatches(db, { splitId, statuses: ['postponed'], to: overdueThreshold, limit: MAX_POSTPONED_COUNT }),
    listMatchPage(db, {
      splitId,
      statuses: ['scheduled', 'postponed'],
      from: overdueThreshold,
      limit: PAGE_SIZE,
    }),
  ]);
  return { ...page, items: [...liveMatches, ...postponedMatches, ...page.items] };
}

async function loadSplitContent(db: Queryable, splitId: string, now: Date): Promise<SplitContent> {
  const [standings, stageTables, results, upcoming, brackets] = await Promise.all([
    findSplitStandings(db, splitId),
    listStageTables(db, splitId),
    listMatchPage(db, { splitId, statuses: ['completed'], order: 'desc', limit: PAGE_SIZE }),
    listUpcomingPage(db, splitId, now),
    listBrackets(db, splitId),
  ]);
  return { standings: standings ?? [], stageTables, results, upcoming, brackets };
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
