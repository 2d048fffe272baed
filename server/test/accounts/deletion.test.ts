import { describe, expect, it } from 'vitest';
import { fanOutNextEvent } from '../../src/notifications/fanOut.js';
import { listOpenEvents } from '../../src/notifications/fanOutQueries.js';
import { insertDeliveries, tryLockFanOut } from '../../src/notifications/deliveries.js';
import { EMAIL, logInClient, postLogin, postSignUp, signUpClient } from '../support/accounts.js';
import { countRows, listTablesContaining } from '../support/databaseSearch.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

const RESULT = { status: 'completed', ended_at: getTimeAfter(0) };

/** The user has a row in every personal table, an unsent push and an unsent mail. */
async function createActiveAccount() {
  const fixture = await createNotificationFixture();
  const { app, user, dependencies } = fixture;
  await fixture.addFavourite('team', 'wolves');
  await user.delete('/favourites', { kind: 'team', targetId: 'ravens' });
  await user.put('/reminders', { matchId: 'm1' });
  await user.put('/notification-prefs', { news: false });
  await app.inject({ method: 'POST', url: '/auth/magic', body: { email: EMAIL } });
  await fixture.pool.query(
    `insert into orphaned_reminders (user_id, pairing_key, start_time, match_created_at) values ($1, '', now(), now())`,
    [user.userId],
  );
  await fixture.changeMatch(RESULT);
  await fanOutNextEvent(dependencies);
  return fixture;
}

describe('DELETE /account', () => {
  it('is tested with a row in every table that has a user column', async () => {
    const { pool, user } = await createActiveAccount();

    const { rows } = await pool.query(
      `select table_name::text
         from information_schema.columns
         join information_schema.tables using (table_schema, table_name)
        where table_type = 'BASE TABLE' and column_name in ('user_id', 'user_ids')`,
    );
    const personalTables = rows.map(row => row.table_name);

    expect(await listTablesContaining(pool, user.userId)).toEqual(expect.arrayContaining(personalTables));
    expect(await countRows(pool, 'magic_links where not is_sent')).toBeGreaterThan(0);
  });

  it('leaves the id and the email in no table, queued jobs included', async () => {
    const { pool, user } = await createActiveAccount();

    const response = await user.delete('/account');

    expect(response.statusCode).toBe(204);
    expect(await listTablesContaining(pool, user.userId)).toEqual([]);
    expect(await listTablesContaining(pool, EMAIL)).toEqual([]);
  });

  it('sends no push that was still queued', async () => {
    const { user, dispatchEvents } = await createActiveAccount();

    await user.delete('/account');

    expect(await dispatchEvents()).toEqual([]);
  });

  it('ends every session', async () => {
    const { app, user } = await createActiveAccount();
    const tablet = await logInClient(app);

    await user.delete('/account');

    expect((await tablet.get('/account')).statusCode).toBe(401);
  });

  it('makes a login fail as for an unknown account', async () => {
    const { app, user } = await createActiveAccount();

    await user.delete('/account');

    expect((await postLogin(app)).json().code).toBe('invalid_credentials');
  });

  it('releases the address for a new, empty account', async () => {
    const { app, user } = await createActiveAccount();
    await user.delete('/account');

    await postSignUp(app);

    expect(await (await logInClient(app)).listItems('/favourites')).toEqual([]);
  });

  it('keeps the queued push of another user', async () => {
    const { app, user, dependencies, addFavourite, changeMatch, dispatchEvents } =
      await createNotificationFixture();
    const other = await signUpClient(app, 'other@example.com');
    await other.put('/favourites', { kind: 'team', targetId: 'wolves' });
    await addFavourite('team', 'wolves');
    await changeMatch(RESULT);
    await fanOutNextEvent(dependencies);

    await other.delete('/account');

    expect(await dispatchEvents()).toEqual(['match-result:m1']);
    expect(await user.listItems('/notifications')).toHaveLength(1);
  });

  it('also removes the deliveries of a fan-out that is in progress', async () => {
    const { pool, clock, user, addFavourite, changeMatch } = await createNotificationFixture();
    await addFavourite('team', 'wolves');
    await changeMatch(RESULT);
    const [event] = await listOpenEvents(pool, clock.now());
    const fanOutClient = await pool.connect();
    await fanOutClient.query('begin');
    await tryLockFanOut(fanOutClient);
    await insertDeliveries(fanOutClient, event, clock.now());

    const deletion = user.delete('/account').then(response => response.statusCode);
    await expect
      .poll(() =>
        countRows(pool, "pg_stat_activity where datname = current_database() and wait_event = 'advisory'"),
      )
      .toBe(1);
    await fanOutClient.query('commit');
    fanOutClient.release();

    expect(await deletion).toBe(204);
    expect(await listTablesContaining(pool, user.userId)).toEqual([]);
  });
});
