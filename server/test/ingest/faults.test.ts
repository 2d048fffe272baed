import { beforeEach, describe, expect, it } from 'vitest';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith, startFakeProvider, type Responder } from './support/provider.js';
import { buildMatch, buildPlayer, buildResult, buildTeam } from './support/records.js';

const PROVIDER_JOBS = ['reconciliation', 'live', 'changes', 'catalog', 'rosters'] as const;

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
  feed.provider.matches = Array.from({ length: 150 }, (_, index) => buildResult(index + 1, 1, 2));
  feed.provider.teams = [buildTeam(1, { players: [buildPlayer(11)] }), buildTeam(2)];
  await feed.runJobs('catalog');
});

const countMatches = async () => (await feed.queryValues('select count(*)::int from matches'))[0];
const getJobHealth = async job => (await feed.getHealth()).jobs[job];

function interceptRequests(responder: Responder, parameter = 'sort', value = /./) {
  feed.provider.intercept = url =>
    value.test(url.searchParams.get(parameter) ?? '') ? responder : undefined;
}

const closeMidBody: Responder = response =>
  void response.writeHead(200).write('[{"id":', () => response.destroy());

describe('a failing provider', () => {
  it.each([
    ['401', respondWith('{}', 401), 'HTTP 401: FEED_TOKEN is invalid'],
    ['403', respondWith('{}', 403), 'HTTP 403: the plan of FEED_TOKEN'],
    ['429', respondWith('{}', 429, { 'retry-after': 0 }), 'HTTP 429'],
    ['500', respondWith('{}', 500), 'HTTP 500'],
    ['HTML', respondWith('<html>Maintenance</html>'), 'expected a JSON array'],
    ['truncated JSON', respondWith('[{"id":1,"na'), 'expected a JSON array'],
    ['an object', respondWith('{}'), 'expected a JSON array'],
    ['an empty list', respondWith('[]'), 'empty list'],
    ['a closed connection', closeMidBody, 'terminated'],
    ['an oversized page', respondWith(Buffer.alloc(10_000_001)), 'exceeds the limit'],
  ])('changes nothing and is reported when it answers %s', async (_description, responder, expectedError) => {
    const versions = await feed.listRowVersions();
    interceptRequests(responder);

    await feed.runJobs(...PROVIDER_JOBS);

    expect(await feed.listRowVersions()).toEqual(versions);
    expect(await getJobHealth('reconciliation')).toMatchObject({
      status: 'failing',
      lastError: expect.stringContaining(expectedError),
    });
  });

  it.each([
    ['before the headers', () => {}],
    ['in the body', response => response.writeHead(200).write('[')],
  ])('times out when it hangs %s', async (_description, responder) => {
    feed = await createFeedContext({ requestTimeoutMs: 200 });
    interceptRequests(responder);

    await feed.runJobs('live');

    expect((await getJobHealth('live')).lastError).toBe('GET /lol/matches failed: Timeout after 200 ms');
  });

  it.each([
    ['fails', respondWith('{}', 500)],
    ['is empty', respondWith('[]', 200, { 'x-total': 150 })],
  ])('changes nothing when page two %s', async (_description, responder) => {
    const versions = await feed.listRowVersions();
    feed.provider.matches[0] = buildResult(1, 2, 1);
    interceptRequests(responder, 'page[number]', /2/);

    await feed.runJobs('reconciliation');

    expect(await feed.listRowVersions()).toEqual(versions);
    expect((await getJobHealth('reconciliation')).status).toBe('failing');
  });

  it('is reported without its address when it refuses connections', async () => {
    const context = await createFeedContext({}, { FEED_URL: await getClosedAddress() });

    await context.runJobs('live');

    expect((await context.getHealth()).jobs.live.lastError).toBe(
      'GET /lol/matches failed: fetch failed: ECONNREFUSED',
    );
  });

  it('is reported without the token when the token cannot be sent', async () => {
    const context = await createFeedContext({}, { FEED_TOKEN: 'secret\nvalue' });

    await context.runJobs('live');

    expect((await context.getHealth()).jobs.live.lastError).toContain(
      'the token contains an invalid character',
    );
    expect(JSON.stringify(await context.getHealth()) + context.logLines.join()).not.toContain('secret');
  });

  it('is reported as healthy again after it recovers', async () => {
    interceptRequests(respondWith('{}', 500));
    await feed.runJobs('live');
    feed.provider.intercept = () => undefined;

    await feed.runJobs('live');

    expect(await getJobHealth('live')).toMatchObject({ status: 'ok', lastError: null });
  });
});

describe('quota', () => {
  it('doubles the retry delay up to the idle interval', async () => {
    interceptRequests(respondWith('{}', 500));
    const runLiveJob = () => feed.runJobs('live');

    const delaysMs = [
      await runLiveJob(),
      await runLiveJob(),
      await runLiveJob(),
      await runLiveJob(),
      await runLiveJob(),
    ];

    expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 60_000]);
  });

  it('sends the next request of any job once Retry-After has passed', async () => {
    interceptRequests(respondWith('{}', 429, { 'retry-after': 1 }));
    await feed.runJobs('rosters');
    feed.provider.intercept = () => undefined;

    await feed.runJobs('live');

    expect((await getJobHealth('live')).status).toBe('ok');
  });

  it('polls live scores while an import waits for FEED_REQUESTS_PER_MINUTE', async () => {
    feed = await createFeedContext({}, { FEED_REQUESTS_PER_MINUTE: '2' });
    void feed.runJobs('catalog');
    await expect.poll(() => feed.queryValues('select id from splits')).toEqual(['10']);

    await feed.runJobs('live');

    expect(feed.provider.requests.map(({ url }) => url.pathname)).toEqual(['/lol/leagues', '/lol/matches']);
  });

  it('reserves the last 100 requests for the live job', async () => {
    feed.provider.remainingRequestCount = 99;
    feed.provider.requests = [];

    await feed.runJobs('live', ...PROVIDER_JOBS);

    expect(feed.provider.requests).toHaveLength(2);
    expect((await getJobHealth('rosters')).lastError).toContain('reserved for live scores');
  });

  it('resumes the other jobs when the quota is renewed', async () => {
    feed.provider.remainingRequestCount = 99;
    await feed.runJobs('live');
    feed.provider.remainingRequestCount = 1000;

    await feed.runJobs('live', 'rosters');

    expect((await getJobHealth('rosters')).status).toBe('ok');
  });
});

describe('removal', () => {
  it('deletes a match that the split and a request by id both omit', async () => {
    feed.provider.matches.pop();

    await feed.runJobs('reconciliation');

    expect(await countMatches()).toBe(149);
  });

  it('removes a deleted match from the standings', async () => {
    feed.provider.matches.pop();

    await feed.runJobs('reconciliation');

    expect(await feed.queryValues(`select wins from standings where team_id = '1'`)).toEqual([149]);
  });

  it('keeps the matches that a request by id still returns', async () => {
    interceptRequests(respondWith(JSON.stringify([buildResult(1, 1, 2)])), 'filter[serie_id]');

    await feed.runJobs('reconciliation');

    expect(await countMatches()).toBe(150);
  });

  it('keeps an omitted match when the request by id returns an empty list', async () => {
    feed.provider.matches.pop();
    interceptRequests(respondWith('[]'), 'filter[id]');

    await feed.runJobs('reconciliation');

    expect(await countMatches()).toBe(150);
  });

  it('keeps a match whose record has become invalid', async () => {
    feed.provider.matches[0] = buildMatch(1, { status: 'paused' });

    await feed.runJobs('reconciliation');

    expect(await countMatches()).toBe(150);
  });
});

async function getClosedAddress() {
  const provider = await startFakeProvider();
  await provider.stop();
  return provider.url;
}
