import { expect, it, onTestFinished } from 'vitest';
import { listSessionEventKeys } from '../../src/notifications/messages.js';
import { createNotificationFixture, getTimeAfter, insertFollowers } from '../support/notificationFixture.js';

it("reads no other user's delivery after a large fan-out, with a statement prepared before it", async () => {
  const { pool, clock, changeMatch, dispatchEvents } = await createNotificationFixture();
  await insertFollowers(pool, 'wolves', 2000);
  await pool.query('vacuum analyze');
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  const sessionId = (await client.query('select id from sessions')).rows[0].id;
  await client.query('set plan_cache_mode = force_generic_plan');
  await listSessionEventKeys(client, sessionId, clock.now());
  await changeMatch({ status: 'completed', ended_at: getTimeAfter(0) });
  await dispatchEvents();

  await client.query('begin');
  await listSessionEventKeys(client, sessionId, clock.now());

  const { rows } = await client.query(
    `select seq_tup_read + idx_tup_fetch as "rowCount"
       from pg_stat_xact_user_tables
      where relname = 'notification_deliveries'`,
  );
  expect(rows).toEqual([{ rowCount: '0' }]);
});
