import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { publishMessage } from '../../src/db/pubSub.js';
import { registerResponseCache } from '../../src/plugins/responseCache.js';
import { createTestDependencies } from '../support/testApp.js';

/** One cacheable route whose handler returns "load 1", "load 2" and so on. */
async function createCachedRoute() {
  const { dependencies, pool, clock } = await createTestDependencies();
  const handler = vi.fn(async () => `load ${handler.mock.calls.length}`);
  const app = Fastify().setValidatorCompiler(validatorCompiler);
  await app.register(rateLimit, { global: false });
  registerResponseCache(app, dependencies);
  app.get(
    '/items/:id',
    {
      config: { isCacheable: true, isPersonal: request => request.headers.authorization === 'personal' },
      schema: { querystring: z.object({ limit: z.string().optional(), order: z.string().optional() }) },
    },
    handler,
  );

  async function getBody(url = '/items/1', headers = {}) {
    return (await app.inject({ url, headers })).body;
  }

  /** Resolves once the cache has received the message. */
  async function changeContent() {
    const delivery = new Promise(resolve => dependencies.pubSub.subscribe('content_changed', resolve));
    await publishMessage(pool, 'content_changed');
    await delivery;
  }

  /** Starts a request whose handler returns "old" when `finishLoad` is called. */
  async function startSlowRequest() {
    let finishLoad;
    handler.mockReturnValueOnce(new Promise(resolve => (finishLoad = () => resolve('old'))));
    const pendingBody = getBody();
    await vi.waitFor(() => expect(handler).toHaveBeenCalled());
    return { pendingBody, finishLoad };
  }

  return { handler, clock, getBody, changeContent, startSlowRequest };
}

describe('the key of a cached response', () => {
  it.each([
    ['an unknown parameter', '/items/1?limit=5&order=asc&unknown=1', 'load 1'],
    ['the parameters in another order', '/items/1?order=asc&limit=5', 'load 1'],
    ['another value', '/items/1?limit=6&order=asc', 'load 2'],
    ['another value under a percent-encoded name', '/items/1?%6cimit=6&order=asc', 'load 2'],
    ['another path', '/items/2?limit=5&order=asc', 'load 2'],
  ])('answers a request with %s', async (_name, url, expectedBody) => {
    const { getBody } = await createCachedRoute();
    await getBody('/items/1?limit=5&order=asc');

    expect(await getBody(url)).toBe(expectedBody);
  });
});

describe('a request with a token', () => {
  it('shares a response that is not personal', async () => {
    const { getBody } = await createCachedRoute();
    await getBody();

    expect(await getBody('/items/1', { authorization: 'shared' })).toBe('load 1');
  });

  it('does not get a stored response in place of a personal one', async () => {
    const { getBody } = await createCachedRoute();
    await getBody();

    expect(await getBody('/items/1', { authorization: 'personal' })).toBe('load 2');
  });

  it('does not store a personal response', async () => {
    const { getBody } = await createCachedRoute();
    await getBody('/items/1', { authorization: 'personal' });

    expect(await getBody()).toBe('load 2');
  });
});

describe('the lifetime of a cached response', () => {
  it('does not keep a failure', async () => {
    const { handler, getBody } = await createCachedRoute();
    handler.mockRejectedValueOnce(new Error('Query failed'));
    await getBody();

    expect(await getBody()).toBe('load 2');
  });

  it.each([
    [29_000, 'load 1'],
    [31_000, 'load 2'],
  ])('after %i ms answers with %s', async (ageMs, expectedBody) => {
    const { clock, getBody } = await createCachedRoute();
    await getBody();

    clock.advance(ageMs);

    expect(await getBody()).toBe(expectedBody);
  });

  it('answers the request whose load a change invalidated', async () => {
    const { changeContent, startSlowRequest } = await createCachedRoute();
    const { pendingBody, finishLoad } = await startSlowRequest();

    await changeContent();
    finishLoad();

    expect(await pendingBody).toBe('old');
  });

  it('does not store a load that a change invalidated', async () => {
    const { getBody, changeContent, startSlowRequest } = await createCachedRoute();
    const { pendingBody, finishLoad } = await startSlowRequest();

    await changeContent();
    finishLoad();
    await pendingBody;

    expect(await getBody()).toBe('load 2');
  });
});
