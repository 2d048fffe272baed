import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import {
  countStatuses,
  createClient,
  EMAIL,
  logInClient,
  PASSWORD,
  postLogin,
  signUpClient,
} from '../support/accounts.js';
import { createMailApp } from '../support/magicLinks.js';
import { createTestApp } from '../support/testApp.js';

const password = 'a new password';

async function createLinkSession() {
  const context = await createMailApp();
  const response = await context.redeemLink(await context.requestLink({ intent: 'sign-up' }));
  return { ...context, user: createClient(context.app, response.json()) };
}

describe('PUT /account/password', () => {
  it('replaces the password', async () => {
    const { app } = await createTestApp();
    const user = await signUpClient(app);

    await user.put('/account/password', { password, currentPassword: PASSWORD });

    expect((await postLogin(app, EMAIL, password)).statusCode).toBe(200);
    expect((await postLogin(app, EMAIL, PASSWORD)).statusCode).toBe(401);
  });

  it('ends the other sessions', async () => {
    const { app } = await createTestApp();
    const phone = await signUpClient(app);
    const tablet = await logInClient(app);

    await phone.put('/account/password', { password, currentPassword: PASSWORD });

    expect((await phone.get('/account')).statusCode).toBe(200);
    expect((await tablet.get('/account')).statusCode).toBe(401);
  });

  it.each([undefined, 'wrong'])('refuses the current password %s', async currentPassword => {
    const { app } = await createTestApp();
    const user = await signUpClient(app);

    const response = await user.put('/account/password', { password, currentPassword });

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe('wrong_password');
  });

  it('limits guesses of the current password', async () => {
    const { app } = await createTestApp();
    const user = await signUpClient(app);

    const counts = await countStatuses(11, () =>
      user.put('/account/password', { password, currentPassword: 'x' }),
    );

    expect(counts).toEqual({ 403: 10, 429: 1 });
  });

  it('sets the first password of an account at any time', async () => {
    const { user, clock } = await createLinkSession();
    clock.advance(24 * HOUR_MS);

    await user.put('/account/password', { password });

    expect((await user.get('/account')).json().hasPassword).toBe(true);
  });

  it('keeps the other sessions when it sets the first password', async () => {
    const { app, user, requestLink, redeemLink } = await createLinkSession();
    const tablet = createClient(app, (await redeemLink(await requestLink())).json());

    await user.put('/account/password', { password });

    expect((await tablet.get('/account')).statusCode).toBe(200);
  });

  it.each([
    [HOUR_MS - 1, 204],
    [HOUR_MS, 403],
  ])('answers a reset from a link session of age %i ms with %i', async (ageMs, statusCode) => {
    const { user, clock } = await createLinkSession();
    await user.put('/account/password', { password: PASSWORD });

    clock.advance(ageMs);

    expect((await user.put('/account/password', { password })).statusCode).toBe(statusCode);
  });
});
