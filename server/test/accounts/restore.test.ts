import { describe, expect, it } from 'vitest';
import { createClient, postLogin } from '../support/accounts.js';
import { runCommand } from '../support/commands.js';
import { createMailApp } from '../support/magicLinks.js';

describe('npm run revoke-credentials', () => {
  async function createAccount() {
    const context = await createMailApp();
    const { user } = await context.signUpUser();
    const revokeCredentials = () => runCommand('revokeCredentials', context.databaseUrl);
    return { ...context, user, revokeCredentials };
  }

  it('ends every session', async () => {
    const { user, revokeCredentials } = await createAccount();

    await revokeCredentials();

    expect((await user.get('/account')).statusCode).toBe(401);
  });

  it('clears every password', async () => {
    const { app, revokeCredentials } = await createAccount();

    await revokeCredentials();

    expect((await postLogin(app)).statusCode).toBe(401);
  });

  it('expires every link', async () => {
    const { requestLink, redeemLink, revokeCredentials } = await createAccount();
    const link = await requestLink();

    await revokeCredentials();

    expect((await redeemLink(link)).statusCode).toBe(410);
  });

  it('keeps the favourites for the next sign-in by link', async () => {
    const { app, user, requestLink, redeemLink, revokeCredentials } = await createAccount();
    await user.put('/favourites', { kind: 'league', targetId: 'lec' });

    await revokeCredentials();

    const client = createClient(app, (await redeemLink(await requestLink())).json());
    expect(await client.listItems('/favourites')).toMatchObject([{ targetId: 'lec' }]);
  });
});
