import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { createPage, encodeTimeCursor, type Page, type TimeCursor } from '../paging.js';
import type { PlayerWithTeam } from '../players/schemas.js';
import type { Team } from '../teams/schemas.js';
import type { NewsDetail, NewsItem } from './schemas.js';

/** The items tagged with any of these teams or players, or with a team of any of these leagues. */
export interface NewsScope {
  teamIds?: string[];
  leagueIds?: string[];
  playerIds?: string[];
}

export async function listNewsPage(
  db: Queryable,
  { category, cursor, limit }: { category?: NewsItem['category']; cursor?: TimeCursor; limit: number },
): Promise<Page<NewsItem>> {
  const { rows } = await db.query<{ item: NewsItem }>(
    `select build_news_json(news) as item
       from news
      where ($1::text is null or category = $1)
        and ($2::timestamptz is null or (published_at, id) < ($2, $3))
      order by published_at desc, id desc
      limit $4`,
    [category, cursor?.time, cursor?.id, limit + 1],
  );
  const items = rows.map(row => row.item);
  return createPage(items, limit, item => encodeTimeCursor(item.publishedAt, item.id));
}

/** In the order of `ids`. An unknown id is left out. */
export async function listNewsByIds(db: Queryable, ids: string[]): Promise<NewsItem[]> {
  const { rows } = await db.query<{ item: NewsItem }>(
    `select build_news_json(news) as item
       from news
      where id = any ($1)
      order by array_position($1, id)`,
    [ids],
  );
  return rows.map(row => row.item);
}

/** Newest first. */
export async function listRelatedNews(
  db: Queryable,
  { teamIds, leagueIds, playerIds }: NewsScope,
): Promise<NewsItem[]> {
  const { rows } = await db.query<{ item: NewsItem }>(
    `select build_news_json(news) as item
       from list_related_news($1, $2, $3)
       join news using (published_at, id)
      order by published_at desc, id desc`,
    [teamIds, leagueIds, playerIds],
  );
  return rows.map(row => row.item);
}

export async function loadNewsDetail(db: Queryable, id: string): Promise<NewsDetail> {
  const { rows } = await db.query<{ item: NewsItem; teams: Team[]; players: PlayerWithTeam[] }>(
    `select build_news_json(news) || jsonb_build_object('body', body) as item,
            array(select build_team_json(teams)
                    from news_teams
                    join teams on teams.id = news_teams.team_id
                   where news_id = news.id
                   order by search_name, teams.id) as teams,
            array(select build_player_with_team_json(players)
                    from news_players
                    join players on players.id = news_players.player_id
                   where news_id = news.id
                   order by search_handle, players.id) as players
       from news
      where id = $1`,
    [id],
  );
  const [row] = rows;
  if (!row) throw createNotFoundError('news item', id);
  return { ...row.item, teams: row.teams, players: row.players };
}
