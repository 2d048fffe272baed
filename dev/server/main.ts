// Runs the real server with the stand-ins handed in. dev/backend.ts forks this file.
import { parseArgs } from 'node:util';
import { exitWithError } from '../../server/src/commands/exit.js';
import { parseConfig } from '../../server/src/config.js';
import { migrateDatabase } from '../../server/src/db/migrate.js';
import { DEFAULT_FEED_INTERVALS } from '../../server/src/ingest/intervals.js';
import { DEFAULT_NOTIFICATION_INTERVALS } from '../../server/src/notifications/intervals.js';
import { startServer } from '../../server/src/server.js';
import { createRecordingPushDelivery } from './recordingPushDelivery.js';

const SHORT_INTERVALS = {
  ...DEFAULT_FEED_INTERVALS,
  ...DEFAULT_NOTIFICATION_INTERVALS,
  liveMs: 1000,
  idleMs: 1000,
  maxScoreAgeMs: 20_000,
  changesMs: 1000,
  newsMs: 2000,
  rostersMs: 3000,
  catalogMs: 3000,
  imagesMs: 1000,
  statisticsMs: 1000,
  planCheckMs: 2000,
  replaysMs: 2000,
  idleChannelMs: 10_000,
  retryMs: 1000,
  rateLimitPauseMs: 2000,
};

const { values: options } = parseArgs({
  options: {
    'twitch-script-url': { type: 'string', default: '' },
    'twitch-url': { type: 'string', default: '' },
    'app-link-prefix': { type: 'string', default: '' },
    'production-intervals': { type: 'boolean', default: false },
  },
});

let clockOffsetMs = 0;
process.on('message', (message: { clockOffsetMs: number }) => {
  clockOffsetMs = message.clockOffsetMs;
});

// The parent stops this process by closing the channel, which also happens when the parent is killed.
const disconnection = new Promise(resolve => process.once('disconnect', resolve));
process.on('SIGINT', () => {});

try {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const server = await startServer(config, {
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    ...(!options['production-intervals'] && { intervals: SHORT_INTERVALS }),
    pushDelivery: createRecordingPushDelivery(`${config.feedUrl}/control/pushes`),
    twitchScriptUrl: options['twitch-script-url'],
    twitchUrls: { token: `${options['twitch-url']}/oauth2/token`, api: `${options['twitch-url']}/helix` },
    appLinkPrefix: options['app-link-prefix'],
  });
  if (process.connected) process.send?.('listening');
  await disconnection;
  await server.stop();
  process.exit(0);
} catch (error) {
  exitWithError('Cannot start the server', error);
}
