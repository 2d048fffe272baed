import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  EMAIL,
  logInClient,
  PASSWORD,
  postLogin,
  postSignUp,
  signUpClient,
} from '../support/accounts.js';
import { listTablesContaining } from '../support/databaseSearch.js';
import { createTestApp, TEST_NOW } from '../support/testApp.js';

describe('POST /auth/signup', () => {
  it('creates an account and a session', async () => {
    const { app } = await createTestApp();

    const response = await postSignUp(app);

    expect(response.statusCode).toBe(201);
    expect(response.json()).toEqual({
      token: expect.any(String),
      user: {
        userId: expect.any(String),
        email: EMAIL,
        createdAt: TEST_NOW.toISOString(),
        hasPassword: true,
      },
    });
  });

  it('lets no cache store the token', async () => {
    const { app } = await createTestApp();

    const response = await postSignUp(app);

    expect(response.headers['cache-control']).toBe('private, no-store');
  });

  it('stores the password as an Argon2id hash', async () => {
    const { app, pool } = await createTestApp();
    await postSignUp(app);

    const { rows } = await pool.query('select password_hash from users');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('does not store the session token', async () => {
    const { app, pool } = await createTestApp();

    const { token } = await signUpClient(app);

    expect(await listTablesContaining(pool, token)).toEqual([]);
  });

  it('does not log the session token', async () => {
    const { app, logLines } = await createTestApp();
    const user = await signUpClient(app);

    await user.get('/account');

    expect(logLines.join('')).not.toContain(user.token);
  });

  it('refuses an address that differs from a taken one only in case and spaces', async () => {
    const { app } = await createTestApp();
    await postSignUp(app);

    const response = await postSignUp(app, ' FAN@example.com ');

    expect(response.statusCode).toBe(409);
    expect(response.json().code).toBe('email_taken');
  });

  it('creates one account from concurrent sign-ups', async () => {
    const { app } = await createTestApp();

    expect(await countStatuses(4, () => postSignUp(app))).toEqual({ 201: 1, 409: 3 });
  });

  it.each([
    ['fan@example,com', PASSWORD, 'Invalid email: the address contains a comma or a semicolon'],
    [EMAIL, 'a'.repeat(7), 'Invalid password: expected 8 to 128 characters'],
    [EMAIL, 'a'.repeat(129), 'Invalid password: expected 8 to 128 characters'],
  ])('names the invalid field (%#)', async (email, password, message) => {
    const { app } = await createTestApp();

    expect((await postSignUp(app, email, password)).json()).toEqual({ code: 'invalid_request', message });
  });
});

describe('POST /auth/login', () => {
  it('signs in to the same account however the address is typed', async () => {
    const { app } = await createTestApp();
    const { userId } = await signUpClient(app, "o'brien+lec@bücher.example");

    const phone = await logInClient(app, ' O’Brien+LEC@xn--bcher-kva.example');

    expect((await phone.get('/account')).json().userId).toBe(userId);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { app } = await createTestApp();
    await postSignUp(app, EMAIL, 'caf\u00e9 au lait');

    expect((await postLogin(app, EMAIL, 'cafe\u0301 au lait')).statusCode).toBe(200);
  });

  it.each([
    ['a wrong password', EMAIL, 'wrong'],
    ['an unknown address', 'nobody@example.com', PASSWORD],
  ])('gives the same 401 for %s', async (_case, email, password) => {
    const { app } = await createTestApp();
    await postSignUp(app);

    const response = await postLogin(app, email, password);

    expect(response.statusCode).toBe(401);
    expect(response.json()).toEqual({
      code: 'invalid_credentials',
      message: 'No account matches this email and password.',
    });
  });
});
