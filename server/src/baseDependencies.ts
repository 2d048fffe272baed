import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { PubSub } from './db/pubSub.js';
import type { Clock } from './time.js';

/** The dependencies that are specific to no directory, so any directory may import them. */
export interface BaseDependencies {
  config: Config;
  pool: Pool;
  logger: Logger;
  clock: Clock;
  pubSub: PubSub;
}
