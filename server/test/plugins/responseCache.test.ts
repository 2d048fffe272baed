import { gunzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { getJson, insertSignedInUser } from '../support/requests.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

describe('response cache', () => {
  it('answers concurrent and repeated requests with one query', async () => {
    const { app, pool } = await createTestApp();
    const query = vi.spyOn(pool, 'query');

    await Promise.all(Array.from({ length: 10 }, () => getJson(app, '/matches')));
    await getJson(app, '/matches');

    expect(query).toHaveBeenCalledOnce();
  });

  it('is emptied in every server by a change in one', async () => {
    const writer = await createTestApp();
    const reader = await createTestApp({ environment: { DATABASE_URL: writer.databaseUrl } });
    await getJson(reader.app, '/matches');

    await insertMatch(writer.pool);
    await publishMessage(writer.pool, 'content_changed');

    await expect.poll(async () => (await getJson(reader.app, '/matches')).items).toHaveLength(1);
  });

  it('tells clients to revalidate, and shared caches what the response depends on', async () => {
    const { app } = await createTestApp();

    const { headers } = await app.inject('/home');

    expect(headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'no-cache',
      vary: 'Accept-Encoding, Authorization',
    });
  });

  it.each([
    ['its ETag', etag => etag, 304],
    ['its ETag in a list, without the weak prefix', etag => `"other", ${etag.slice(2)}`, 304],
    ['another ETag', () => 'W/"other"', 200],
  ])('answers If-None-Match with %s', async (_name, buildHeader, statusCode) => {
    const { app } = await createTestApp();
    const { etag } = (await app.inject('/leagues')).headers;

    const response = await app.inject({ url: '/leagues', headers: { 'if-none-match': buildHeader(etag) } });

    expect(response).toMatchObject({ statusCode, headers: { etag } });
  });

  it('keeps the ETag of a response whose content is the same after expiry', async () => {
    const { app, clock } = await createTestApp();
    const { etag } = (await app.inject('/home')).headers;

    clock.advance(60_000);

    expect((await app.inject({ url: '/home', headers: { 'if-none-match': etag } })).statusCode).toBe(304);
  });

  it.each([
    ['gzip', 'gzip'],
    ['br;q=1.0, gzip;q=0.9, deflate', 'gzip'],
    ['gzip;q=0, br', undefined],
    ['identity', undefined],
  ])('answers Accept-Encoding "%s" with the encoding %s', async (acceptEncoding, contentEncoding) => {
    const { app } = await createTestApp();

    const { headers } = await app.inject({ url: '/leagues', headers: { 'accept-encoding': acceptEncoding } });

    expect(headers['content-encoding']).toBe(contentEncoding);
  });

  it.each(['/leagues', '/home', '/matches?favourites=true'])('compresses %s to the same JSON', async url => {
    const { app, pool } = await createTestApp();
    await insertMatch(pool);
    await insertMatch(pool, { id: 'second' });
    const headers = await insertSignedInUser(pool, { league: ['lec'] });

    const { rawPayload } = await app.inject({ url, headers: { ...headers, 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(await getJson(app, url, headers));
  });
});
