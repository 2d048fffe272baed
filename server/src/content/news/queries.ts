import { createConditions } from '../../db/conditions.js';
import { buildNewsJson, buildPlayerWithTeamJson, buildTeamJson } from '../contentJson.js';
import { selectValue, selectValues, type Queryable } from '../../db/pool.js';
import { createPage, encodeTimeCursor, type Page, type TimeCursor } from '../paging.js';
import type { NewsDetail, NewsItem } from './schemas.js';

export const RELATED_NEWS_COUNT = 5;

const LATEST_TAGS = `order by published_at desc, news_id desc limit ${RELATED_NEWS_COUNT}`;
const RELATED_NEWS_IDS = {
  team: `select news_id from news_teams where team_id = $1 ${LATEST_TAGS}`,
  player: `select news_id from news_players where player_id = $1 ${LATEST_TAGS}`,
  league: `select news_id
             from teams
            cross join lateral (select * from news_teams where team_id = teams.id ${LATEST_TAGS}) tags
            where teams.league_id = $1
            group by published_at, news_id
            ${LATEST_TAGS}`,
};

export async function listNewsPage(
  db: Queryable,
  { category, cursor, limit }: { category?: NewsItem['category']; cursor?: TimeCursor; limit: number },
): Promise<Page<NewsItem>> {
  const { add, bind, toSql, values } = createConditions();
  if (category) add(`category = ${bind(category)}`);
  if (cursor) add(`(published_at, id) < (${bind(cursor.time)}, ${bind(cursor.id)})`);

  const rows = await selectValues<NewsItem>(
    db,
    `select ${buildNewsJson('news')}
       from news
      where ${toSql()}
      order by published_at desc, id desc
      limit ${bind(limit + 1)}`,
    values,
  );
  return createPage(rows, limit, item => encodeTimeCursor(item.publishedAt, item.id));
}

/** The latest items tagged with a team, a player, or any team of a league. */
export function listRelatedNews(
  db: Queryable,
  kind: keyof typeof RELATED_NEWS_IDS,
  id: string,
): Promise<NewsItem[]> {
  return selectValues(
    db,
    `select ${buildNewsJson('news')}
       from news
      where id = any (array(${RELATED_NEWS_IDS[kind]}))
      order by published_at desc, id desc`,
    [id],
  );
}

export function findNewsDetail(db: Queryable, id: string): Promise<NewsDetail | null> {
  return selectValue(
    db,
    `select ${buildNewsJson('news')}::jsonb || jsonb_build_object(
              'teams', array(select ${buildTeamJson('teams')}
                               from news_teams
                               join teams on teams.id = news_teams.team_id
                              where news_id = news.id
                              order by search_name, teams.id),
              'players', array(select ${buildPlayerWithTeamJson('players')}
                                 from news_players
                                 join players on players.id = news_players.player_id
                                where news_id = news.id
                                order by search_handle, players.id))
       from news
      where id = $1`,
    [id],
  );
}
