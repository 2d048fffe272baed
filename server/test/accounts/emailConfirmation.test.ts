import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { countStatuses, logInClient, postLogin } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { createMailApp, extractToken } from '../support/magicLinks.js';

async function createUnconfirmedAccount() {
  const context = await createMailApp();
  const { user, confirmationToken } = await context.signUpUser();
  return {
    ...context,
    user,
    confirmationToken,
    confirmEmail: (token = confirmationToken) => user.post('/account/confirmation', { token }),
    isEmailVerified: async () => (await user.get('/account')).json().isEmailVerified,
  };
}

describe('the link that follows a sign-up by password', () => {
  it('confirms nothing before it is opened', async () => {
    const { isEmailVerified } = await createUnconfirmedAccount();

    expect(await isEmailVerified()).toBe(false);
  });

  it.each([
    [24 * HOUR_MS - 1, true],
    [24 * HOUR_MS, false],
  ])('at the age of %i ms confirms the address: %s', async (ageMs, expected) => {
    const { clock, confirmEmail, isEmailVerified } = await createUnconfirmedAccount();
    clock.advance(ageMs);

    await confirmEmail();

    expect(await isEmailVerified()).toBe(expected);
  });

  it('works once', async () => {
    const { confirmEmail } = await createUnconfirmedAccount();
    await confirmEmail();

    expect((await confirmEmail()).json().code).toBe('link_expired');
  });

  it('lets the password survive a later sign-in by link', async () => {
    const { app, confirmEmail, requestLink, redeemLink } = await createUnconfirmedAccount();
    await confirmEmail();

    await redeemLink(await requestLink());

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it('lets other phones survive a later sign-in by link', async () => {
    const { app, confirmEmail, requestLink, redeemLink } = await createUnconfirmedAccount();
    const tablet = await logInClient(app);
    await confirmEmail();

    await redeemLink(await requestLink());

    expect((await tablet.get('/account')).statusCode).toBe(200);
  });

  it('creates no session', async () => {
    const { confirmationToken, redeemLink } = await createUnconfirmedAccount();

    expect((await redeemLink({ token: confirmationToken })).json().code).toBe('link_needs_session');
  });

  it('is refused to the session of another account', async () => {
    const { confirmationToken, signUpUser } = await createUnconfirmedAccount();
    const { user: other } = await signUpUser('other@example.com');

    const response = await other.post('/account/confirmation', { token: confirmationToken });

    expect(response.json().code).toBe('link_other_account');
  });
});

describe('a sign-in link of an unconfirmed account', () => {
  it('says in its mail that it removes the password', async () => {
    const { smtp, postMagic } = await createUnconfirmedAccount();

    await postMagic();

    expect((await smtp.waitForMail()).text).toContain('removes the account’s password');
  });

  it('has no such warning once the address is confirmed', async () => {
    const { smtp, postMagic, confirmEmail } = await createUnconfirmedAccount();
    await confirmEmail();

    await postMagic();

    expect((await smtp.waitForMail()).text).not.toContain('password');
  });

  it('keeps the password when a signed-in phone opens it first', async () => {
    const { requestLink, confirmEmail, redeemLink } = await createUnconfirmedAccount();
    const link = await requestLink();

    await confirmEmail(link.token);

    expect((await redeemLink(link)).json()).toMatchObject({ user: { hasPassword: true } });
  });
});

describe('POST /account/confirmation-link', () => {
  it('mails a new link', async () => {
    const { smtp, user, confirmEmail } = await createUnconfirmedAccount();

    await user.post('/account/confirmation-link', {});

    expect((await confirmEmail(extractToken(await smtp.waitForMail()))).statusCode).toBe(204);
  });

  it('mails nothing to a confirmed address', async () => {
    const { pool, user, confirmEmail } = await createUnconfirmedAccount();
    await confirmEmail();

    await user.post('/account/confirmation-link', {});

    expect(await countRows(pool, 'magic_links where not is_sent')).toBe(0);
  });

  it('is limited like other links', async () => {
    const { user } = await createUnconfirmedAccount();

    expect(await countStatuses(6, () => user.post('/account/confirmation-link', {}))).toEqual({
      204: 5,
      429: 1,
    });
  });
});
