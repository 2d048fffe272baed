import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runMaintenance } from '../../src/maintenance.js';
import { MINUTE_MS } from '../../src/time.js';
import { countStatuses, EMAIL, postLogin, postSignUp } from '../support/accounts.js';
import { countRows, listTablesContaining } from '../support/databaseSearch.js';
import { createTestApp, TEST_NOW } from '../support/testApp.js';

const WINDOW_MS = 15 * MINUTE_MS;

// The limiter reads the system clock.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: TEST_NOW }));
afterEach(() => void vi.useRealTimers());

/** With this intent, a request past a limit is refused. */
function postMagic(app, email: string, remoteAddress: string) {
  const body = { email, intent: 'sign-up' };
  return app.inject({ method: 'POST', url: '/auth/magic', body, remoteAddress });
}

describe('attempt limits', () => {
  it('allows a client ten concurrent wrong passwords for an address', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);

    expect(await countStatuses(14, () => postLogin(app, EMAIL, 'wrong'))).toEqual({ 401: 10, 429: 4 });
  });

  it('limits the attempts on one address across clients', async () => {
    const { app } = await createTestApp();

    const counts = await countStatuses(51, index => postMagic(app, EMAIL, `192.0.2.${index}`));

    expect(counts).toEqual({ 202: 50, 429: 1 });
  });

  it("accepts the owner's password after another client's guesses", async () => {
    const { app } = await createTestApp();
    await postSignUp(app);

    await countStatuses(120, () => postLogin(app, EMAIL, 'wrong', '192.0.2.1'));

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it("sends the owner's link after another client's requests", async () => {
    const { app } = await createTestApp();

    await countStatuses(60, () => postMagic(app, EMAIL, '192.0.2.1'));

    expect((await postMagic(app, EMAIL, '192.0.2.2')).statusCode).toBe(202);
  });

  it("sends the owner's link after requests from many networks of one IPv6 subscriber", async () => {
    const { app } = await createTestApp();

    await countStatuses(60, index => postMagic(app, EMAIL, `2001:db8:1:${index}::1`));

    expect((await postMagic(app, EMAIL, '2001:db8:2::1')).statusCode).toBe(202);
  });

  it('allows ten sign-ups for an address', async () => {
    const { app } = await createTestApp();

    expect(await countStatuses(11, () => postSignUp(app))).toEqual({ 201: 1, 409: 9, 429: 1 });
  });

  it('stops telling a client that an address has an account after 200 sign-ups', async () => {
    const { app } = await createTestApp();
    await countStatuses(200, index => postSignUp(app, `${index}@example.com`));

    expect((await postSignUp(app, '0@example.com')).json().code).toBe('too_many_attempts');
  });

  it('shares the count between servers', async () => {
    const { app, databaseUrl } = await createTestApp();
    const second = await createTestApp({ environment: { DATABASE_URL: databaseUrl } });
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app, EMAIL, 'wrong'));

    expect((await postLogin(second.app)).json().code).toBe('too_many_attempts');
  });

  it('accepts the password again when the window has ended', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app, EMAIL, 'wrong'));

    vi.advanceTimersByTime(WINDOW_MS);

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it('does not count successful logins', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);
    await countStatuses(10, () => postLogin(app));

    expect((await postLogin(app)).statusCode).toBe(200);
  });

  it('counts an IPv6 network that tries many addresses as one client', async () => {
    const { app } = await createTestApp();

    const counts = await countStatuses(201, index =>
      postMagic(app, `${index}@example.com`, `2001:db8::${index}`),
    );

    expect(counts).toEqual({ 202: 200, 429: 1 });
  });

  it('serves other clients when one has reached its limit', async () => {
    const { app } = await createTestApp();
    await countStatuses(201, index => postMagic(app, `${index}@example.com`, '192.0.2.1'));

    expect((await postMagic(app, EMAIL, '192.0.2.2')).statusCode).toBe(202);
  });

  it("does not charge a client's other users for refused attempts", async () => {
    const { app } = await createTestApp();
    await countStatuses(200, () => postMagic(app, 'other@example.com', '192.0.2.1'));

    expect((await postMagic(app, EMAIL, '192.0.2.1')).statusCode).toBe(202);
  });

  it.each([EMAIL, '192.0.2.1'])('does not store %s', async text => {
    const { app, pool } = await createTestApp();

    await postLogin(app, EMAIL, 'wrong', '192.0.2.1');

    expect(await listTablesContaining(pool, text)).toEqual([]);
  });

  it.each([
    [WINDOW_MS - 1, true],
    [WINDOW_MS, false],
  ])('after %i ms, maintenance keeps the counters: %s', async (ageMs, hasCounters) => {
    const { app, pool, dependencies } = await createTestApp();
    await postLogin(app, EMAIL, 'wrong');
    vi.advanceTimersByTime(ageMs);

    await runMaintenance(dependencies);

    expect((await countRows(pool, 'attempt_counters')) > 0).toBe(hasCounters);
  });
});
