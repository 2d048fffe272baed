import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { withTransaction } from '../../db/transaction.js';
import { addMilliseconds } from '../../time.js';
import type { FeedDependencies, FeedJob, JobContext } from '../feedJob.js';
import {
  deleteOtherBroadcasts,
  listDueChannels,
  recordChannelRead,
  upsertBroadcasts,
  type DueChannel,
} from './queries.js';
import { videoSchema, type Broadcast } from './schemas.js';
import { createTwitchClient, type TwitchClient } from './twitchClient.js';

/** Bounds the paging when Twitch returns a cursor with every page. */
const MAX_PAGE_COUNT = 30;

function parseVideos(context: JobContext, channel: string, videos: unknown[]): Broadcast[] {
  return videos.flatMap(video => {
    const result = videoSchema.safeParse(video);
    if (!result.success) context.reportSkippedRecord(`video of ${channel}`, z.prettifyError(result.error));
    return result.data ?? [];
  });
}

async function readBroadcasts(
  context: JobContext,
  client: TwitchClient,
  { channel, firstMatchTime }: DueChannel,
): Promise<Broadcast[]> {
  const userId = await client.findUserId(channel);
  if (userId === null) return [];

  const broadcasts: Broadcast[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await client.getVideoPage(userId, cursor);
    broadcasts.push(...parseVideos(context, channel, page.data));
    cursor = page.pagination.cursor;
    if (!cursor || broadcasts.some(broadcast => broadcast.endTime < firstMatchTime)) break;
  }
  // A broadcast that begins between two requests shifts the offsets of the others, so a page can repeat one.
  return uniqBy(broadcasts, broadcast => broadcast.videoId);
}

/**
 * Replaces the stored broadcasts of each due channel with those that Twitch lists. A running broadcast grows at
 * every read, so the response cache is left to expire instead of being cleared.
 */
async function syncReplays(context: JobContext, client: TwitchClient): Promise<void> {
  const { pool, clock, intervals } = context;
  const now = clock.now();
  for (const dueChannel of await listDueChannels(pool, now, addMilliseconds(now, -intervals.idleChannelMs))) {
    const { channel } = dueChannel;
    const broadcasts = await readBroadcasts(context, client, dueChannel);
    const videoIds = broadcasts.map(broadcast => broadcast.videoId);
    await withTransaction(pool, async db => {
      await deleteOtherBroadcasts(db, channel, videoIds);
      await upsertBroadcasts(db, channel, broadcasts);
      await recordChannelRead(db, channel, now);
    });
  }
}

/** The runs share one client, and so one token. */
export function createReplaySync(
  { config, twitchUrls, clock, intervals }: FeedDependencies,
  signal: AbortSignal,
): FeedJob['run'] {
  const credentials = config.twitchCredentials;
  const client =
    credentials &&
    createTwitchClient({
      credentials,
      urls: twitchUrls,
      clock,
      signal,
      timeoutMs: intervals.requestTimeoutMs,
    });
  return async (context: JobContext): Promise<void> => {
    if (client) await syncReplays(context, client);
  };
}
