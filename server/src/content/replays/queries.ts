import type { Queryable } from '../../db/pool.js';
import type { Replay } from './schemas.js';

/**
 * A game's video is the broadcast that was running when its draft ended, about ten minutes after its start.
 * A channel that went live late, or restarted during the draft, then still has the game.
 */
export async function listReplays(db: Queryable, matchId: string): Promise<Replay[]> {
  const { rows } = await db.query<Replay>(
    `select distinct on (games.number, stream.channel)
            games.number as "gameNumber", stream.channel, broadcasts.video_id as "videoId",
            greatest(0, floor(extract(epoch from games.start_time - broadcasts.start_time)))::integer as "startSeconds"
       from matches
       join games on games.match_id = matches.id
      cross join jsonb_to_recordset(matches.streams) as stream (channel text)
       join broadcasts on broadcasts.channel = stream.channel
                      and games.start_time + interval '10 minutes' between broadcasts.start_time and broadcasts.end_time
      where matches.id = $1 and games.status = 'completed'
      order by games.number, stream.channel, broadcasts.start_time desc`,
    [matchId],
  );
  return rows;
}
