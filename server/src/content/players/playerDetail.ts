import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { listLiveMatches, listResults } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import { listRelatedNews } from '../news/queries.js';
import { findCurrentStandingRow } from '../standings/queries.js';
import { listFormerTeams, loadPlayerStatistics } from '../statistics/playerStatistics.js';
import type { PlayerDetail } from './detailSchemas.js';
import { findPlayer } from './queries.js';

const RECENT_MATCH_COUNT = 12;

async function listRecentMatches(db: Queryable, teamId: string): Promise<Match[]> {
  const scope = { teamIds: [teamId], leagueIds: [] };
  const liveMatches = await listLiveMatches(db, scope);
  return [...liveMatches, ...(await listResults(db, RECENT_MATCH_COUNT - liveMatches.length, scope))];
}

export async function loadPlayerDetail(
  db: Queryable,
  id: string,
  splitId: string | undefined,
  now: Date,
): Promise<PlayerDetail> {
  const player = await findPlayer(db, id, now);
  if (!player) throw createNotFoundError('player', id);

  const [standing, recentMatches, news, statistics, formerTeams] = await Promise.all([
    player.teamId ? findCurrentStandingRow(db, player.teamId) : null,
    player.teamId ? listRecentMatches(db, player.teamId) : [],
    listRelatedNews(db, { playerIds: [id] }),
    loadPlayerStatistics(db, id, splitId),
    listFormerTeams(db, player),
  ]);
  return { ...player, standing, recentMatches, news, statistics, formerTeams };
}
