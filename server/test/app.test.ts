import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';
import { insertSignedInUser } from './support/requests.js';
import { createTestApp } from './support/testApp.js';

const ORIGIN = 'https://app.laneside.test';
const JSON_POST = { method: 'POST', url: '/auth/login', headers: { 'content-type': 'application/json' } };

describe('errors', () => {
  it.each([
    ['an unknown path', { url: '/unknown' }, 404, 'not_found'],
    ['a broken percent escape', { url: '/teams/%E0%A4%A' }, 400, 'invalid_request'],
    ['a path parameter over 100 characters', { url: `/teams/${'1'.repeat(101)}` }, 414, 'invalid_request'],
    ['malformed JSON', { ...JSON_POST, body: '{"email":' }, 400, 'invalid_request'],
    ['a body over 16 KB', { ...JSON_POST, body: { email: 'a'.repeat(16_384) } }, 413, 'body_too_large'],
    [
      'an XML body',
      { ...JSON_POST, headers: { 'content-type': 'text/xml' }, body: '<a/>' },
      415,
      'unsupported_media_type',
    ],
  ])('answers %s in the error shape', async (_name, request, statusCode, code) => {
    const { app } = await createTestApp();

    const response = await app.inject(request);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  it.each([
    ['invalid HTTP', 'hello\r\n\r\n', 400, 'invalid_request'],
    ['an unfinished request', 'GET /about HTTP/1.1\r\n', 408, 'request_timeout'],
    ['a URL over 16 KB', `GET /search?q=${'a'.repeat(17_000)} HTTP/1.1\r\n\r\n`, 431, 'headers_too_large'],
  ])('answers %s, which reaches no route, in the error shape', async (_name, request, statusCode, code) => {
    const { app } = await createTestApp();
    Object.assign(app.server, { headersTimeout: 500, connectionsCheckingInterval: 100 });
    await app.listen({ host: '127.0.0.1', port: 0 });
    const socket = connect(app.addresses()[0].port, '127.0.0.1');

    socket.write(request);

    const [head, body] = String(await once(socket, 'data')).split('\r\n\r\n');
    expect(head).toContain(`HTTP/1.1 ${statusCode} `);
    expect(JSON.parse(body)).toEqual({ code, message: expect.any(String) });
  });

  it('keeps the cause of an unexpected failure from the client', async () => {
    const { app, pool } = await createTestApp();
    await pool.query('drop table news cascade');

    const response = await app.inject('/news');

    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({ code: 'internal', message: 'Internal server error' });
  });

  it('logs the cause of an unexpected failure', async () => {
    const { app, pool, logLines } = await createTestApp();
    await pool.query('drop table news cascade');

    await app.inject('/news');

    expect(JSON.parse(logLines[0])).toMatchObject({ route: '/news', err: { code: '42P01' } });
  });
});

describe('security headers', () => {
  it.each(['/home', '/unknown', '/account'])(
    'are on the first and the repeated response to %s',
    async url => {
      const { app } = await createTestApp();
      const expectedHeaders = {
        'content-security-policy': "default-src 'none';frame-ancestors 'none'",
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
      };

      const responses = [await app.inject(url), await app.inject(url)];

      expect(responses.map(response => response.headers)).toMatchObject([expectedHeaders, expectedHeaders]);
    },
  );
});

it.each(['/privacy', '/auth/magic', '/streams/lec'])("gives the page %s Helmet's headers", async url => {
  const { app } = await createTestApp();

  const response = await app.inject(url);

  expect(response.headers).toMatchObject({
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'cross-origin',
    'x-frame-options': 'SAMEORIGIN',
  });
});

describe('CORS', () => {
  it.each([
    ['', undefined],
    ['https://other.laneside.test', undefined],
    [ORIGIN, ORIGIN],
  ])('with CORS_ORIGINS "%s" allows %s', async (CORS_ORIGINS, allowedOrigin) => {
    const { app } = await createTestApp({ environment: { CORS_ORIGINS } });

    const { headers } = await app.inject({ url: '/home', headers: { origin: ORIGIN } });

    expect(headers['access-control-allow-origin']).toBe(allowedOrigin);
  });

  it('exposes the clock and the ETag of a cached response, which varies by origin', async () => {
    const { app } = await createTestApp({ environment: { CORS_ORIGINS: ORIGIN } });
    await app.inject('/home');

    const { headers } = await app.inject({ url: '/home', headers: { origin: ORIGIN } });

    expect(headers).toMatchObject({
      'access-control-expose-headers': 'Date, ETag, Retry-After',
      vary: 'Origin, Accept-Encoding, Authorization',
    });
  });

  it('allows the methods and headers of personal requests', async () => {
    const { app } = await createTestApp({ environment: { CORS_ORIGINS: ORIGIN } });

    const { headers } = await app.inject({
      method: 'OPTIONS',
      url: '/favourites',
      headers: {
        origin: ORIGIN,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization,if-none-match',
      },
    });

    expect(headers).toMatchObject({
      'access-control-allow-methods': 'GET, HEAD, POST, PUT, DELETE',
      'access-control-allow-headers': 'authorization,if-none-match',
    });
  });
});

describe('rate limit', () => {
  it('refuses a client past its limit, for a cached response too', async () => {
    const { app } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
    await app.inject('/home');
    await app.inject('/leagues');

    const response = await app.inject('/home');

    expect(response.statusCode).toBe(429);
    expect(response.json().code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['', 429],
    ['127.0.0.1', 200],
  ])('with TRUST_PROXY "%s" answers a second forwarded client with %i', async (TRUST_PROXY, statusCode) => {
    const { app } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY } });
    await app.inject({ url: '/home', headers: { 'x-forwarded-for': '203.0.113.1' } });

    const response = await app.inject({ url: '/home', headers: { 'x-forwarded-for': '203.0.113.2' } });

    expect(response.statusCode).toBe(statusCode);
  });
});

describe('log', () => {
  it('has one line per request, without its query, token or client address', async () => {
    const { app, pool, logLines } = await createTestApp();

    await app.inject({ url: '/search?q=fan@example.com', headers: await insertSignedInUser(pool, {}) });

    expect(logLines.map(line => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        method: 'GET',
        route: '/search',
        status: 200,
        durationMs: expect.any(Number),
      },
    ]);
  });

  it.each([
    ['with a message', (logger, err) => logger.error({ err }, 'Delivery failed')],
    ['without a message', (logger, err) => logger.error({ err })],
    ['on its own', (logger, err) => logger.error(err)],
  ])('removes email addresses and row values from an error logged %s', async (_name, logError) => {
    const { dependencies, logLines } = await createTestApp();
    const cause = new Error('550 <fan@example.com>: no such user');
    const error = Object.assign(new Error('Rejected fan@example.com', { cause }), {
      detail: 'Key (token)=(secret)',
    });

    logError(dependencies.logger, error);

    expect(logLines[0]).toContain('550 <[email]>: no such user');
    expect(logLines[0]).not.toMatch(/example\.com|secret/);
  });
});
