import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { countStatuses, createClient, EMAIL, postLogin } from '../support/accounts.js';
import { createMailApp } from '../support/magicLinks.js';

async function createConfirmedAccount() {
  const context = await createMailApp();
  const { user, confirmationToken } = await context.signUpUser();
  await user.post('/account/confirmation', { token: confirmationToken });

  async function redeemResetLink() {
    return (await context.redeemLink(await context.requestLink({ intent: 'reset-password' }))).json();
  }

  return { ...context, redeemResetLink };
}

describe('a reset link', () => {
  it('tells the app to ask for a new password', async () => {
    const { redeemResetLink } = await createConfirmedAccount();

    expect(await redeemResetLink()).toMatchObject({ isPasswordReset: true, wasPasswordCleared: false });
  });

  it.each([
    [HOUR_MS - 1, false],
    [HOUR_MS, true],
  ])(
    'gives a session that after %i ms needs the current password: %s',
    async (ageMs, needsCurrentPassword) => {
      const { app, clock, redeemResetLink } = await createConfirmedAccount();
      const user = createClient(app, await redeemResetLink());

      clock.advance(ageMs);

      expect((await user.get('/account')).json()).toMatchObject({ needsCurrentPassword });
    },
  );

  it('leads to a password that works after ten wrong ones', async () => {
    const { app, redeemResetLink } = await createConfirmedAccount();
    await countStatuses(10, () => postLogin(app, EMAIL, 'wrong'));
    const user = createClient(app, await redeemResetLink());

    await user.put('/account/password', { password: 'a new password' });

    expect((await postLogin(app, EMAIL, 'a new password')).statusCode).toBe(200);
  });
});
