import { expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../support/testApp.js';
import { createFeedContext } from './support/feedContext.js';
import { buildMatch } from './support/records.js';

async function createImportedFeed() {
  const feed = await createFeedContext({}, { NEWS_FEED_URL: '' });
  feed.provider.matches = [buildMatch(1, { scheduled_at: '2027-01-18T13:00:00Z' }), buildMatch(2)];
  await feed.runJobs('live', 'changes', 'catalog', 'rosters', 'images', 'reconciliation', 'statistics');
  return feed;
}

it('is degraded before the first import', async () => {
  const { app } = await createTestApp();

  const response = await app.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({
    status: 'degraded',
    database: 'ok',
    jobs: { live: { status: 'pending' } },
  });
});

it('is ok once every configured job has succeeded', async () => {
  const feed = await createImportedFeed();

  expect(await feed.getHealth()).toMatchObject({
    status: 'ok',
    jobs: { live: { lastSuccessAt: '2027-01-20T12:00:00.000Z' } },
  });
});

it('reports a job that has stopped running as stale', async () => {
  const feed = await createImportedFeed();
  feed.clock.advance(7 * 60_000);

  expect(await feed.getHealth()).toMatchObject({
    status: 'degraded',
    jobs: { live: { status: 'stale' }, rosters: { status: 'ok' } },
  });
});

it("reports a league's last update and its overdue matches", async () => {
  const feed = await createImportedFeed();

  expect((await feed.getHealth()).leagues[0]).toEqual({
    id: 'lec',
    lastMatchUpdateAt: '2027-01-20T11:00:00.000Z',
    overdueMatchCount: 1,
  });
});

it.each([
  ['2027-01-20T03:00:00Z', { status: 'ok', stuckLiveMatchIds: [] }],
  ['2027-01-17T12:00:00Z', { status: 'degraded', stuckLiveMatchIds: ['1'] }],
])('reports a match that has been live since %s as %j', async (scheduled_at, expected) => {
  const feed = await createImportedFeed();
  feed.provider.matches[0] = buildMatch(1, { status: 'running', scheduled_at });

  await feed.runJobs('reconciliation');

  expect(await feed.getHealth()).toMatchObject(expected);
});

it('is degraded while the relay holds mail back', async () => {
  const feed = await createImportedFeed();

  await feed.pool.query(
    `insert into magic_links (id, email, intent, requested_at, next_attempt_at, has_relay_failed)
     values (gen_random_uuid(), 'fan@example.com', 'confirm-email', now(), now(), true)`,
  );

  expect(await feed.getHealth()).toMatchObject({ status: 'degraded', mail: { failingCount: 1 } });
});

it('is degraded while a process is silent in a transaction', async () => {
  const feed = await createImportedFeed();
  const client = await feed.dependencies.jobPool.connect();
  onTestFinished(() => client.release(true));

  await client.query('begin');

  await expect.poll(feed.getHealth).toMatchObject({ status: 'degraded', stalledConnectionCount: 1 });
});
