import { describe, expect, it } from 'vitest';
import { signUpClient } from '../support/accounts.js';
import { runCommand } from '../support/commands.js';
import { listTablesContaining } from '../support/databaseSearch.js';
import { getJson } from '../support/requests.js';
import { createTestApp } from '../support/testApp.js';

describe("the operator's command", () => {
  it('deletes the account of an address, however it is typed', async () => {
    const { app, pool, databaseUrl } = await createTestApp();
    await signUpClient(app, 'fan@example.com');

    await runCommand('deleteAccount', databaseUrl, ' Fan@EXAMPLE.com');

    expect(await listTablesContaining(pool, 'fan@example.com')).toEqual([]);
  });

  it('fails for an address without an account', async () => {
    const { databaseUrl } = await createTestApp();

    await expect(runCommand('deleteAccount', databaseUrl, 'nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account with email "nobody@example.com"'),
    });
  });
});

describe('GET /auth/account-status', () => {
  it.each([
    ['POST', '/auth/logout', false],
    ['DELETE', '/account', true],
  ])('after %s %s reports a deletion: %s', async (method, url, isDeleted) => {
    const { app } = await createTestApp();
    const user = await signUpClient(app);

    await user.send({ method, url });

    expect(await getJson(app, `/auth/account-status?userId=${user.userId}`)).toEqual({ isDeleted });
  });

  it('does not take an address in place of the random id', async () => {
    const { app } = await createTestApp();
    await signUpClient(app, 'fan@example.com');

    expect((await app.inject('/auth/account-status?userId=fan@example.com')).statusCode).toBe(400);
  });
});
