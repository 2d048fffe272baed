import type { Queryable } from '../../db/pool.js';
import type { Broadcast } from './schemas.js';

export interface DueChannel {
  channel: string;
  /** The start of the channel's first stored match. Older broadcasts have no stored game. */
  firstMatchTime: Date;
}

/**
 * The channels with a match that started in the last 12 hours, and the others that were last read before
 * `staleTime`, latest match first.
 */
export async function listDueChannels(db: Queryable, now: Date, staleTime: Date): Promise<DueChannel[]> {
  const { rows } = await db.query<DueChannel>(
    `select stream.channel, min(matches.start_time) as "firstMatchTime"
       from matches
      cross join jsonb_to_recordset(matches.streams) as stream (channel text)
       left join channel_reads on channel_reads.channel = stream.channel
      where matches.status in ('live', 'completed')
      group by stream.channel, channel_reads.read_at
     having channel_reads.read_at is null
         or channel_reads.read_at <= $2
         or max(matches.start_time) > $1::timestamptz - interval '12 hours'
      order by max(matches.start_time) desc, stream.channel`,
    [now, staleTime],
  );
  return rows;
}

export async function deleteOtherBroadcasts(
  db: Queryable,
  channel: string,
  videoIds: string[],
): Promise<void> {
  await db.query(
    `delete from broadcasts
      where channel = $1 and video_id <> all ($2)`,
    [channel, videoIds],
  );
}

export async function upsertBroadcasts(
  db: Queryable,
  channel: string,
  broadcasts: Broadcast[],
): Promise<void> {
  await db.query(
    `insert into broadcasts (video_id, channel, start_time, end_time)
     select "videoId", $1::text, "startTime", "endTime"
       from jsonb_to_recordset($2) as broadcast ("videoId" text, "startTime" timestamptz, "endTime" timestamptz)
     except
     select video_id, channel, start_time, end_time
       from broadcasts
      where channel = $1
         on conflict (video_id) do update
        set channel = excluded.channel, start_time = excluded.start_time, end_time = excluded.end_time`,
    [channel, JSON.stringify(broadcasts)],
  );
}

export async function recordChannelRead(db: Queryable, channel: string, now: Date): Promise<void> {
  await db.query(
    `insert into channel_reads (channel, read_at)
     values ($1, $2)
         on conflict (channel) do update
        set read_at = excluded.read_at`,
    [channel, now],
  );
}
