import { describe, expect, it } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { insertSignedInUser } from '../support/requests.js';
import { insertMatch } from '../support/rows.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDependencies, startTestServer } from '../support/testApp.js';

/** Shorter than the lifetime of a cache entry, so that expiry cannot pass for invalidation. */
const BEFORE_EXPIRY = { timeout: 20_000 };

async function startServerBehindProxy() {
  const { pool, databaseUrl } = await createTestDependencies();
  await insertMatch(pool, { id: 'final', status: 'live' });
  const proxy = await startTcpProxy(databaseUrl);
  const server = await startTestServer({ DATABASE_URL: proxy.url });

  const userHeaders = await insertSignedInUser(pool, { league: ['lec'] });
  await pool.query('update sessions set last_used_at = now()');

  /** The live match's score as a guest and as a signed-in user see it. */
  function readScores() {
    return Promise.all(
      [{}, userHeaders].map(async headers => {
        const home = await (await fetch(`${server.address}/home`, { headers })).json();
        return home.liveMatches?.[0].scoreA;
      }),
    );
  }

  async function changeScore(score) {
    await pool.query('update matches set score_a = $1', [score]);
    await publishMessage(pool, 'content_changed');
  }

  return { server, proxy, userHeaders, readScores, changeScore };
}

/** Eight clients that send uncached and personal requests until `stop` is called. */
function startLoad(address, userHeaders) {
  const outcomes = [];
  let isRunning = true;
  const clients = Array.from({ length: 8 }, async (_, index) => {
    while (isRunning) {
      const path = index % 2 === 0 ? `/matches/final?unique=${index}-${outcomes.length}` : '/favourites';
      const response = await fetch(address + path, { headers: userHeaders });
      outcomes.push(`${response.status} ${(await response.json()).code ?? 'ok'}`);
    }
  });
  return {
    waitForOutcome: outcome => expect.poll(() => outcomes.slice(-20)).toEqual(Array(20).fill(outcome)),
    async stop() {
      isRunning = false;
      await Promise.all(clients);
      return new Set(outcomes);
    },
  };
}

describe('when PostgreSQL becomes unreachable and recovers', () => {
  it('answers every request under load, with 503 meanwhile', async () => {
    const { server, proxy, userHeaders } = await startServerBehindProxy();
    const load = startLoad(server.address, userHeaders);
    await load.waitForOutcome('200 ok');

    proxy.interrupt();
    await load.waitForOutcome('503 unavailable');
    proxy.resume();
    await load.waitForOutcome('200 ok');

    expect(await load.stop()).toEqual(new Set(['200 ok', '503 unavailable']));
  });

  it('drops what it cached before a change that it missed, and receives later changes', async () => {
    const { proxy, readScores, changeScore } = await startServerBehindProxy();
    expect(await readScores()).toEqual([0, 0]);

    proxy.interrupt();
    await changeScore(1);
    proxy.resume();
    await expect.poll(readScores, BEFORE_EXPIRY).toEqual([1, 1]);
    await changeScore(2);

    await expect.poll(readScores, BEFORE_EXPIRY).toEqual([2, 2]);
  });

  it('still stops cleanly during the outage', async () => {
    const { server, proxy } = await startServerBehindProxy();
    proxy.interrupt();
    await expect.poll(server.readLog).toContain('LISTEN connection lost');

    expect(await server.stop()).toBe(0);
  });
});
