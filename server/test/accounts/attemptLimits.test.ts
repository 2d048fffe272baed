import { describe, expect, it } from 'vitest';
import { countStatuses, EMAIL, postLogin, postSignUp } from '../support/accounts.js';
import { createTestApp } from '../support/testApp.js';

describe('attempt limits', () => {
  it('allows ten concurrent wrong passwords for an address, across clients', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);

    const counts = await countStatuses(14, index => postLogin(app, EMAIL, 'wrong', `192.0.2.${index}`));

    expect(counts).toEqual({ 401: 10, 429: 4 });
  });

  it('shares the count between servers', async () => {
    const { app, databaseUrl } = await createTestApp();
    const second = await createTestApp({ environment: { DATABASE_URL: databaseUrl } });
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app, EMAIL, 'wrong'));

    expect((await postLogin(second.app)).json().code).toBe('too_many_attempts');
  });

  it('accepts the password again when the window has ended', async () => {
    const { app, clock } = await createTestApp();
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app, EMAIL, 'wrong'));

    clock.advance(15 * 60_000);

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it('does not count successful logins', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app));

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it('limits one IPv6 network that tries many addresses, and no other client', async () => {
    const { app } = await createTestApp();
    const sendRequest = (email: string, remoteAddress: string) =>
      app.inject({ method: 'POST', url: '/auth/magic', body: { email }, remoteAddress });

    const counts = await countStatuses(201, index =>
      sendRequest(`${index}@example.com`, `2001:db8::${index}`),
    );

    expect(counts).toEqual({ 202: 200, 429: 1 });
    expect((await sendRequest(EMAIL, '192.0.2.1')).statusCode).toBe(202);
  });
});
