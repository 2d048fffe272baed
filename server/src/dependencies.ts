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
  intervals: FeedIntervals & NotificationIntervals;
  pushDelivery: PushDelivery;
  /** The script that defines `Twitch.Player` on the stream page. */
  twitchScriptUrl: string;
  /** Contacted only when the operator has set Twitch credentials. */
  twitchUrls: TwitchUrls;
  /** What precedes a path in a link that opens the app. */
  appLinkPrefix: string;
}

export type DependencyOverrides = Partial<Omit<Dependencies, 'config' | 'pool' | 'pubSub'>>;

/** Opens no connection: the pool connects on first use, and the listener on `start()`. */
export function createDependencies(config: Config, overrides: DependencyOverrides = {}): Dependencies {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    pool,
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
