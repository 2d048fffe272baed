import { describe, expect, it } from 'vitest';
import { postLogin, signUpClient } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { createTestApp } from '../support/testApp.js';

/** Holds the user's row, and commits `statement` once the request waits for that row. */
async function commitDuringRequest(pool, statement: string, sendRequest) {
  const client = await pool.connect();
  await client.query(`begin; select from users for update; ${statement}`);
  const pendingResponse = sendRequest().then(response => response);
  await expect
    .poll(() =>
      countRows(pool, `pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
    )
    .toBe(1);
  await client.query('commit');
  client.release();
  return pendingResponse;
}

describe('a request that is already authenticated', () => {
  it('creates no session with a password that has just been cleared', async () => {
    const { app, pool } = await createTestApp();
    await signUpClient(app);

    const response = await commitDuringRequest(pool, 'update users set password_hash = null', () =>
      postLogin(app),
    );

    expect(response.statusCode).toBe(401);
  });

  it('changes nothing for a session that has just ended', async () => {
    const { app, pool } = await createTestApp();
    const user = await signUpClient(app);

    const response = await commitDuringRequest(pool, 'delete from sessions', () =>
      user.put('/favourites', { kind: 'league', targetId: 'lec' }),
    );

    expect(response.statusCode).toBe(401);
  });
});
