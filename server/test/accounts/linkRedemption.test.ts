import { describe, expect, it } from 'vitest';
import { countStatuses, createClient, EMAIL, postLogin } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { createMailApp } from '../support/magicLinks.js';

describe('POST /auth/magic/redeem', () => {
  it('creates no account before the redemption', async () => {
    const { pool, requestLink } = await createMailApp();

    await requestLink({ intent: 'sign-up' });

    expect(await countRows(pool, 'users')).toBe(0);
  });

  it('creates the account of a sign-up', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const link = await requestLink({ intent: 'sign-up' });

    const response = await redeemLink(link);

    expect(response.json()).toMatchObject({
      user: { email: EMAIL, hasPassword: false },
      isNewAccount: true,
      wasPasswordCleared: false,
    });
  });

  it('signs in to the existing account when the intent is sign-up', async () => {
    const { requestLink, signUpUser, redeemLink } = await createMailApp();
    const { userId } = (await signUpUser()).user;

    const response = await redeemLink(await requestLink({ intent: 'sign-up' }));

    expect(response.json()).toMatchObject({ user: { userId }, isNewAccount: false });
  });

  it('accepts a link once, also when redemptions are concurrent', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const link = await requestLink({ intent: 'sign-up' });

    expect(await countStatuses(4, () => redeemLink(link))).toEqual({ 200: 1, 410: 3 });
  });

  it.each([
    [15 * 60_000 - 1, 200],
    [15 * 60_000, 410],
  ])('answers a link of age %i ms with %i', async (ageMs, statusCode) => {
    const { clock, requestLink, redeemLink } = await createMailApp();
    const link = await requestLink({ intent: 'sign-up' });

    clock.advance(ageMs);

    expect((await redeemLink(link)).statusCode).toBe(statusCode);
  });

  it.each([undefined, 'another-secret'])('refuses the secret %s', async requestSecret => {
    const { requestLink, redeemLink } = await createMailApp();
    const link = await requestLink({ intent: 'sign-up' });

    const response = await redeemLink({ ...link, requestSecret });

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe('link_other_device');
  });

  it('keeps a link that was opened with the wrong secret', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const link = await requestLink({ intent: 'sign-up' });

    await redeemLink({ ...link, requestSecret: 'another-secret' });

    expect((await redeemLink(link)).statusCode).toBe(200);
  });

  it('accepts the first mail after a resend', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const first = await requestLink({ intent: 'sign-up' });

    await requestLink({ intent: 'sign-up', requestSecret: first.requestSecret });

    expect((await redeemLink(first)).statusCode).toBe(200);
  });

  it('refuses a resent link once the first is redeemed', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const first = await requestLink({ intent: 'sign-up' });
    const second = await requestLink({ intent: 'sign-up', requestSecret: first.requestSecret });

    await redeemLink(first);

    expect((await redeemLink(second)).json().code).toBe('link_expired');
  });

  it('keeps the link that another phone requested', async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const phoneLink = await requestLink({ intent: 'sign-up' });
    const tabletLink = await requestLink({ intent: 'sign-up' });

    await redeemLink(phoneLink);

    expect((await redeemLink(tabletLink)).statusCode).toBe(200);
  });

  it('creates no account from a sign-in link', async () => {
    const { pool, requestLink, signUpUser, redeemLink } = await createMailApp();
    await signUpUser();
    const link = await requestLink();
    await pool.query('delete from users');

    expect((await redeemLink(link)).json().code).toBe('link_expired');
  });

  it('ends the password of an unverified account', async () => {
    const { app, requestLink, signUpUser, redeemLink } = await createMailApp();
    await signUpUser();

    const response = await redeemLink(await requestLink());

    expect(response.json()).toMatchObject({ user: { hasPassword: false }, wasPasswordCleared: true });
    expect((await postLogin(app)).statusCode).toBe(401);
  });

  it("ends an unverified account's session, with its device", async () => {
    const { pool, requestLink, signUpUser, redeemLink } = await createMailApp();
    const { user: earlierClient } = await signUpUser();
    await earlierClient.put('/devices', { channelId: 'earlier-phone', platform: 'android' });

    await redeemLink(await requestLink());

    expect((await earlierClient.get('/account')).statusCode).toBe(401);
    expect(await countRows(pool, 'device_registrations')).toBe(0);
  });

  it('keeps the password and sessions of a verified account', async () => {
    const { app, requestLink, redeemLink } = await createMailApp();
    const phone = createClient(app, (await redeemLink(await requestLink({ intent: 'sign-up' }))).json());
    await phone.put('/account/password', { password: 'a new password' });

    const response = await redeemLink(await requestLink());

    expect(response.json()).toMatchObject({ user: { hasPassword: true }, wasPasswordCleared: false });
    expect((await phone.get('/account')).statusCode).toBe(200);
  });
});
