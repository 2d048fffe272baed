import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { createPage, encodeTimeCursor, type Page, type TimeCursor } from '../paging.js';
import type { PlayerWithTeam } from '../players/schemas.js';
import type { Team } from '../teams/schemas.js';
import type { NewsDetail, NewsItem } from './schemas.js';

const RELATED_NEWS_COUNT = 5;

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

export async function listLatestNewsIds(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'select id from news order by published_at desc, id desc limit $1',
    [RELATED_NEWS_COUNT],
  );
  return rows.map(row => row.id);
}

/** Newest first. Only the latest tags of each team and player are read, however many seasons are stored. */
export async function listRelatedNewsIds(
  db: Queryable,
  { teamIds = [], leagueIds = [], playerIds = [] }: NewsScope,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>({
    name: 'list-related-news-ids',
    text: `select tags.*
             from teams
            cross join lateral (select news_id as id, published_at from news_teams where team_id = teams.id
                                 order by published_at desc, news_id desc limit $4) tags
            where teams.id = any ($1) or teams.league_id = any ($2)
            union
           select tags.*
             from unnest($3::text[]) as players (id)
            cross join lateral (select news_id as id, published_at from news_players where player_id = players.id
                                 order by published_at desc, news_id desc limit $4) tags
            order by published_at desc, id desc
            limit $4`,
    values: [teamIds, leagueIds, playerIds, RELATED_NEWS_COUNT],
  });
  return rows.map(row => row.id);
}

export async function listRelatedNews(db: Queryable, scope: NewsScope): Promise<NewsItem[]> {
  return listNewsByIds(db, await listRelatedNewsIds(db, scope));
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
