import { describe, expect, it, vi } from 'vitest';
import { recordMatchEvents } from '../../src/notifications/matchEvents.js';
import type { PushBatch } from '../../src/notifications/pushDelivery.js';
import { countRows } from '../support/databaseSearch.js';
import { holdLocks } from '../support/locks.js';
import { insertFollowers, runDispatcher } from '../support/notificationFixture.js';
import { insertMatch, insertTeam } from '../support/rows.js';
import { createTestDependencies, startTestServer } from '../support/testApp.js';

const FOLLOWER_COUNT = 2500;

/** A result that is due for 2,500 followers. It uses the real clock, as a server process does. */
async function createPendingResult() {
  const context = await createTestDependencies({ clock: { now: () => new Date() } });
  const { pool, dependencies } = context;
  const now = new Date();
  await insertTeam(pool, { id: 'wolves' });
  const id = await insertMatch(pool, { team_a_id: 'wolves', status: 'completed' });
  const followerIds = (await insertFollowers(pool, 'wolves', FOLLOWER_COUNT)).sort();
  const current = { id, status: 'completed' as const, startTime: now, endedAt: now, scoreA: 2, scoreB: 0 };
  await recordMatchEvents(pool, [{ previous: { ...current, status: 'live' }, current }], now);

  const notifiedIds: string[] = [];
  dependencies.pubSub.subscribe('notification', payload => notifiedIds.push(...JSON.parse(payload).userIds));

  async function waitForNotifiedIds() {
    await expect.poll(() => notifiedIds.length).toBeGreaterThanOrEqual(FOLLOWER_COUNT);
    await expect.poll(() => countRows(pool, 'push_batches')).toBe(0);
    return notifiedIds.sort();
  }

  return { ...context, followerIds, waitForNotifiedIds };
}

describe('the dispatcher', () => {
  it('notifies each follower once when two servers run', async () => {
    const { dependencies, databaseUrl, followerIds, waitForNotifiedIds } = await createPendingResult();
    const second = await createTestDependencies({
      environment: { DATABASE_URL: databaseUrl },
      clock: dependencies.clock,
    });

    await Promise.all([runDispatcher(dependencies), runDispatcher(second.dependencies)]);

    expect(await waitForNotifiedIds()).toEqual(followerIds);
  });

  describe.each(['SIGKILL', 'SIGSTOP'] as const)('when a server gets %s', signal => {
    it.each([
      [
        'halfway through inserting deliveries',
        `insert into notification_deliveries
         select event.id, (select id from users order by id offset 1250 limit 1), now()
           from notification_events event`,
        'with inserted as%',
      ],
      [
        'between sending a batch and recording it',
        `create function wait_for_test() returns trigger language plpgsql
             as 'begin perform pg_advisory_xact_lock(1); return old; end';
         create trigger wait_for_test before delete on push_batches execute function wait_for_test();
         commit; begin; select pg_advisory_xact_lock(1)`,
        'delete from push_batches%',
      ],
    ])('%s, another notifies each follower once', async (_case, blocker, blockedQuery) => {
      const { pool, databaseUrl, followerIds, waitForNotifiedIds } = await createPendingResult();
      const releaseLocks = await holdLocks(databaseUrl, blocker);
      const interruptedServer = await startTestServer({ DATABASE_URL: databaseUrl });
      const blockedBackends = `pg_stat_activity where datname = current_database()
                               and wait_event_type = 'Lock' and query like '${blockedQuery}'`;
      await expect.poll(() => countRows(pool, blockedBackends)).toBe(1);

      interruptedServer.child.kill(signal);
      await releaseLocks();
      await startTestServer({ DATABASE_URL: databaseUrl });

      expect(await waitForNotifiedIds()).toEqual(followerIds);
      expect(await countRows(pool, 'notification_deliveries')).toBe(FOLLOWER_COUNT);
    });
  });

  it('sends the other batches when the adapter rejects one, and that one later', async () => {
    const { dependencies, pool, followerIds } = await createPendingResult();
    const sentIds: string[] = [];
    const send = vi
      .fn(async ({ userIds }: PushBatch) => void sentIds.push(...userIds))
      .mockRejectedValueOnce(new Error('The provider is unavailable'));
    const nowMs = Date.now();
    const runAt = (timeMs: number) =>
      runDispatcher({ ...dependencies, pushDelivery: { send }, clock: { now: () => new Date(timeMs) } });

    await runAt(nowMs);
    expect(await countRows(pool, 'push_batches')).toBe(1);
    await runAt(nowMs + 1000);

    expect(sentIds.sort()).toEqual(followerIds);
  });
});
