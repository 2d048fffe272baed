import { describe, expect, it, onTestFinished } from 'vitest';
import { startFeedPolling } from '../../src/ingest/polling.js';
import { startTestServer } from '../support/testApp.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith } from './support/provider.js';
import { buildMatch, buildPlayer, buildSerie, buildTeam } from './support/records.js';

const SHORT_INTERVALS = { liveMs: 50, idleMs: 50, retryMs: 50, lockCheckMs: 50 };

const listStatuses = (feed: FeedContext) => feed.queryValues('select status from matches');
const countLockConnections = async (feed: FeedContext) =>
  (
    await feed.queryRows(
      `select from pg_stat_activity where datname = current_database() and application_name = 'laneside-polling'`,
    )
  ).length;

function startPolling(feed: FeedContext) {
  const polling = startFeedPolling(feed.dependencies);
  onTestFinished(polling.stop);
  return polling;
}

describe('in one process', () => {
  it('imports everything and then follows a match', async () => {
    const feed = await createFeedContext(SHORT_INTERVALS, { NEWS_FEED_URL: '' });
    feed.provider.matches = [buildMatch(1)];
    startPolling(feed);
    await expect.poll(feed.getHealth).toMatchObject({ status: 'ok' });

    feed.provider.matches = [buildMatch(1, { status: 'running' })];

    await expect.poll(() => listStatuses(feed)).toEqual(['live']);
  });

  it('completes the first import when the provider fails at the start', async () => {
    const feed = await createFeedContext(SHORT_INTERVALS);
    feed.provider.matches = [buildMatch(1, { scheduled_at: '2027-02-01T13:00:00Z' })];
    feed.provider.teams = [buildTeam(1, { players: [buildPlayer(11)] })];
    feed.provider.intercept = () => respondWith('{}', 503);
    startPolling(feed);
    await expect.poll(feed.getHealth).toMatchObject({ jobs: { reconciliation: { status: 'ok' } } });

    feed.provider.intercept = () => undefined;

    await expect.poll(() => feed.queryValues('select id from players')).toEqual(['11']);
  });

  it('takes the lock again after losing its database connections', async () => {
    const feed = await createFeedContext(SHORT_INTERVALS);
    const countAcquisitions = () =>
      feed.logLines.filter(line => line.includes('Polling lock acquired')).length;
    feed.provider.matches = [buildMatch(1)];
    startPolling(feed);
    await expect.poll(() => listStatuses(feed)).toEqual(['scheduled']);

    await feed.pool.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await expect.poll(countAcquisitions).toBe(2);
    feed.provider.matches = [buildMatch(1, { status: 'running' })];

    await expect.poll(() => listStatuses(feed)).toEqual(['live']);
  });

  it('stops during a request that hangs, without recording a failure', async () => {
    const feed = await createFeedContext({ requestTimeoutMs: 3_600_000 });
    feed.provider.intercept = () => () => {};
    const polling = startPolling(feed);
    await expect.poll(() => feed.provider.requests).toHaveLength(1);

    await polling.stop();

    expect(await feed.queryRows('table ingest_status')).toEqual([]);
  });
});

describe('with two server processes', () => {
  /** The token identifies the process in the provider's request log. */
  function startServer(feed: FeedContext, token: string) {
    return startTestServer({
      DATABASE_URL: feed.databaseUrl,
      FEED_URL: feed.provider.url,
      FEED_TOKEN: token,
    });
  }

  // The server processes use the system clock.
  function buildCurrentMatch(status: string) {
    const now = new Date().toISOString();
    return buildMatch(1, {
      status,
      scheduled_at: now,
      modified_at: now,
      serie: buildSerie(50, { begin_at: now }),
    });
  }

  async function startTwoServers() {
    const feed = await createFeedContext();
    const listTokens = () => [...new Set(feed.provider.requests.map(request => request.authorization))];
    feed.provider.matches = [buildCurrentMatch('not_started')];
    const firstServer = await startServer(feed, 'first');
    await expect.poll(() => listStatuses(feed)).toEqual(['scheduled']);
    await startServer(feed, 'second');
    await expect.poll(() => countLockConnections(feed)).toBe(2);
    return { feed, firstServer, listTokens };
  }

  it('polls from the first alone', { timeout: 120_000 }, async () => {
    const { listTokens } = await startTwoServers();

    expect(listTokens()).toEqual(['Bearer first']);
  });

  it.each(['SIGKILL', 'SIGSTOP'] as const)(
    'polls from the second once the first gets %s',
    { timeout: 120_000 },
    async signal => {
      const { feed, firstServer, listTokens } = await startTwoServers();

      firstServer.child.kill(signal);
      feed.provider.matches = [buildCurrentMatch('running')];

      await expect.poll(() => listStatuses(feed)).toEqual(['live']);
      expect(listTokens()).toEqual(['Bearer first', 'Bearer second']);
    },
  );
});
