import type { Queryable } from '../../db/pool.js';
import type { Replay } from './schemas.js';

/**
 * A game's video is the broadcast that was running when its draft ended, about ten minutes after its start.
 * A channel that went live late, or restarted during the draft, then still has the game.
 *
 * The feed's game length omits the draft and pauses, so a replay ends where the channel's next game begins, or else
 * with the video. The stored end of a running broadcast lags, hence the minimum of the length and 30 minutes.
 */
export async function listReplays(db: Queryable, matchId: string): Promise<Replay[]> {
  const { rows } = await db.query<Replay>(
    `select distinct on (games.number, stream.channel)
            games.number as "gameNumber", stream.channel, broadcasts.video_id as "videoId",
            greatest(0, floor(extract(epoch from games.start_time - broadcasts.start_time)))::integer as "startSeconds",
            floor(extract(epoch from coalesce(next_game.start_time,
                                              greatest(broadcasts.end_time, played.end_time + interval '30 minutes'))
                                     - broadcasts.start_time))::integer as "endSeconds"
       from matches
       join games on games.match_id = matches.id
      cross join jsonb_to_recordset(matches.streams) as stream (channel text)
       join broadcasts on broadcasts.channel = stream.channel
                      and games.start_time + interval '10 minutes' between broadcasts.start_time and broadcasts.end_time
      cross join lateral (
              select games.start_time + coalesce(games.length_seconds, 600) * interval '1 second' as end_time) as played
      cross join lateral (
              select min(later.start_time) as start_time
                from matches aired
                join games later on later.match_id = aired.id
               where aired.start_time between matches.start_time - interval '1 day' and matches.start_time + interval '1 day'
                 and aired.streams @> jsonb_build_array(jsonb_build_object('channel', stream.channel))
                 and later.start_time > played.end_time) as next_game
      where matches.id = $1 and games.status = 'completed'
      order by games.number, stream.channel, broadcasts.start_time desc`,
    [matchId],
  );
  return rows;
}
