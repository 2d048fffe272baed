import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { logInClient, signUpClient } from '../support/accounts.js';
import { createTestApp, TEST_NOW } from '../support/testApp.js';

describe('sessions', () => {
  it('ends the calling session on logout', async () => {
    const { app } = await createTestApp();
    const phone = await signUpClient(app);

    const response = await phone.post('/auth/logout');

    expect(response.statusCode).toBe(204);
    expect((await phone.get('/account')).statusCode).toBe(401);
  });

  it("keeps the user's other sessions on logout", async () => {
    const { app } = await createTestApp();
    const phone = await signUpClient(app);
    const tablet = await logInClient(app);

    await phone.post('/auth/logout');

    expect((await tablet.get('/account')).statusCode).toBe(200);
  });

  it("resolves each concurrent request to its own token's user", async () => {
    const { app } = await createTestApp();
    const first = await signUpClient(app, 'first@example.com');
    const ended = await signUpClient(app, 'ended@example.com');
    const second = await signUpClient(app, 'second@example.com');
    await ended.post('/auth/logout');

    const responses = await Promise.all([second, ended, first, second].map(user => user.get('/account')));

    expect(responses.map(response => response.json().userId)).toEqual([
      second.userId,
      undefined,
      first.userId,
      second.userId,
    ]);
  });

  it('stays valid for more than 90 days while it is used', async () => {
    const { app, clock } = await createTestApp();
    const user = await signUpClient(app);
    clock.advance(89 * DAY_MS);
    await user.get('/account');

    clock.advance(89 * DAY_MS);

    expect((await user.get('/account')).statusCode).toBe(200);
  });

  it('writes nothing for a request on the day of the last use', async () => {
    const { app, pool, clock } = await createTestApp();
    const user = await signUpClient(app);

    clock.advance(DAY_MS - 1);
    await user.get('/account');

    expect((await pool.query('select last_used_at from sessions')).rows).toEqual([
      { last_used_at: TEST_NOW },
    ]);
  });
});
