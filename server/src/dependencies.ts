import type { Pool } from 'pg';
import type { BaseDependencies } from './baseDependencies.js';
import type { Config } from './config.js';
import { createPubSub } from './db/pubSub.js';
import { createPool } from './db/pool.js';
import { DEFAULT_FEED_INTERVALS, type FeedIntervals } from './ingest/intervals.js';
import { TWITCH_URLS, type TwitchUrls } from './ingest/replays/twitchClient.js';
import { createLogger } from './logger.js';
import { DEFAULT_NOTIFICATION_INTERVALS, type NotificationIntervals } from './notifications/intervals.js';
import { streamPushDelivery, type PushDelivery } from './notifications/pushDelivery.js';

export interface Dependencies extends BaseDependencies {
  /** `pool` serves requests. The worker and the feed polling get this one in its place. */
  jobPool: Pool;
  /** Reads what the event streams send. */
  relayPool: Pool;
  intervals: FeedIntervals & NotificationIntervals;
  pushDelivery: PushDelivery;
  /** The script that defines `Twitch.Player` on the stream page. */
  twitchScriptUrl: string;
  /** Contacted only when the operator has set Twitch credentials. */
  twitchUrls: TwitchUrls;
  /** What precedes a path in a link that opens the app. */
  appLinkPrefix: string;
}

export type DependencyOverrides = Partial<
  Omit<Dependencies, 'config' | 'pool' | 'jobPool' | 'relayPool' | 'pubSub'>
>;

/** Opens no connection: the pools connect on first use, and the listener on `start()`. */
export function createDependencies(config: Config, overrides: DependencyOverrides = {}): Dependencies {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  return {
    config,
    pool: createPool(config.databaseUrl, logger, 'requests'),
    jobPool: createPool(config.databaseUrl, logger, 'jobs'),
    relayPool: createPool(config.databaseUrl, logger, 'relay'),
    logger,
    clock: { now: () => new Date() },
    intervals: { ...DEFAULT_FEED_INTERVALS, ...DEFAULT_NOTIFICATION_INTERVALS },
    pushDelivery: streamPushDelivery,
    pubSub: createPubSub(config.databaseUrl, logger),
    twitchScriptUrl: 'https://player.twitch.tv/js/embed/v1.js',
    twitchUrls: TWITCH_URLS,
    appLinkPrefix: 'laneside://',
    ...overrides,
  };
}

export async function closeConnections({ pubSub, pool, jobPool, relayPool }: Dependencies): Promise<void> {
  await pubSub.stop();
  await Promise.all([pool.end(), jobPool.end(), relayPool.end()]);
}
