import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { NEWS_PATH } from './feed/news/routes';
import { FEED_TOKEN } from './feed/provider/routes';
import { createFeedServer, TWITCH_SCRIPT_PATH } from './feed/server';
import { createFeedState, type FeedState, type SeasonOptions } from './feed/state';
import { TWITCH_CLIENT_ID, TWITCH_CLIENT_SECRET, TWITCH_PATH } from './feed/twitch/routes';
import { startMailServer } from './mail/server';

export interface BackendOptions {
  databaseUrl: string;
  host: string;
  apiPort: number;
  feedPort: number;
  /** The origins that serve the preview. Links in mail open the first. */
  previewOrigins: [string, ...string[]];
  season: SeasonOptions;
  /** Gives the server credentials for the stand-in of Twitch's API. */
  hasReplays?: boolean;
  usesProductionIntervals?: boolean;
}

export interface Backend {
  apiUrl: string;
  controlUrl: string;
  feed: FeedState;
  /** Resolves when the server process has exited, for any reason. */
  exit: Promise<unknown>;
  /** Sets how far the server's clock is ahead of the real time. */
  setClockOffset: (clockOffsetMs: number) => void;
  stop: () => Promise<void>;
}

/** Starts the stand-ins in this process, then the real server, which migrates the database, in a child. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { host, apiPort, previewOrigins } = options;
  const feed = createFeedState(options.season);
  const feedServer = createFeedServer(feed);
  const controlUrl = await feedServer.listen({ host, port: options.feedPort });
  const mailServer = await startMailServer(mail => feed.mails.push(mail));
  const apiUrl = `http://${host}:${apiPort}`;

  const serverArguments = [
    `--twitch-script-url=${controlUrl}${TWITCH_SCRIPT_PATH}`,
    `--twitch-url=${controlUrl}${TWITCH_PATH}`,
    `--app-link-prefix=${previewOrigins[0]}/`,
    ...(options.usesProductionIntervals ? ['--production-intervals'] : []),
  ];
  const serverProcess = fork(path.join(__dirname, 'server/main.ts'), serverArguments, {
    execArgv: ['--import', 'tsx'],
    cwd: path.join(__dirname, '../server'),
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      HOST: host,
      PORT: String(apiPort),
      PUBLIC_URL: apiUrl,
      CORS_ORIGINS: previewOrigins.join(','),
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'Laneside <hello@laneside.test>',
      FEED_URL: controlUrl,
      FEED_TOKEN,
      FEED_REQUESTS_PER_MINUTE: '1000000',
      FEED_ATTRIBUTION: 'Fictional season. Logos by game-icons.net, CC BY 3.0.',
      NEWS_FEED_URL: `${controlUrl}${NEWS_PATH}`,
      MEDIA_HOSTS: host,
      TWITCH_CLIENT_ID: options.hasReplays ? TWITCH_CLIENT_ID : '',
      TWITCH_CLIENT_SECRET: options.hasReplays ? TWITCH_CLIENT_SECRET : '',
    },
  });
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    if (serverProcess.connected) serverProcess.disconnect();
    await exit;
    await Promise.all([feedServer.close(), mailServer.stop()]);
  }

  await Promise.race([once(serverProcess, 'message'), exit]);
  if (!serverProcess.connected) {
    await stop();
    throw new Error(
      `The server exited with code ${serverProcess.exitCode} while starting: see its output above.`,
    );
  }
  return {
    apiUrl,
    controlUrl,
    feed,
    exit,
    stop,
    setClockOffset: clockOffsetMs => serverProcess.send({ clockOffsetMs }),
  };
}
