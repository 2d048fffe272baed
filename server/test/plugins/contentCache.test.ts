import { describe, expect, it, vi } from 'vitest';
import { createContentCache } from '../../src/plugins/contentCache.js';
import { publishMessage } from '../../src/db/pubSub.js';
import { createTestDependencies } from '../support/testApp.js';

async function createCache(maxByteCount = 1000) {
  const { dependencies, pool, clock } = await createTestDependencies();
  const cache = createContentCache(dependencies, maxByteCount);

  /** Resolves once the cache has received the message. */
  async function changeContent() {
    const delivery = new Promise(resolve => dependencies.pubSub.subscribe('content_changed', resolve));
    await publishMessage(pool, 'content_changed');
    await delivery;
  }

  return { cache, clock, changeContent };
}

function createLoad(text, byteCount = 10) {
  return vi.fn(async () => ({ text, byteCount }));
}

function createPendingLoad(text) {
  let finish;
  const result = new Promise(resolve => (finish = () => resolve({ text, byteCount: 10 })));
  return { load: () => result, finish };
}

describe('content cache', () => {
  it('shares one load between concurrent misses and later hits', async () => {
    const { cache } = await createCache();
    const load = createLoad('value');

    await Promise.all([cache.get('key', load), cache.get('key', load)]);
    await cache.get('key', load);

    expect(load).toHaveBeenCalledOnce();
  });

  it('does not keep a failure', async () => {
    const { cache } = await createCache();
    await expect(cache.get('key', () => Promise.reject(new Error('Query failed')))).rejects.toThrow(
      'Query failed',
    );

    expect(await cache.get('key', createLoad('value'))).toMatchObject({ text: 'value' });
  });

  it.each([
    [29_000, 'old'],
    [31_000, 'new'],
  ])('after %i ms returns the %s value', async (durationMs, text) => {
    const { cache, clock } = await createCache();
    await cache.get('key', createLoad('old'));

    clock.advance(durationMs);

    expect(await cache.get('key', createLoad('new'))).toMatchObject({ text });
  });

  it('is emptied by a content change', async () => {
    const { cache, changeContent } = await createCache();
    await cache.get('key', createLoad('old'));

    await changeContent();

    expect(cache.find('key')).toBeUndefined();
  });

  it('answers the caller of a load that a change invalidated, without storing its value', async () => {
    const { cache, changeContent } = await createCache();
    const { load, finish } = createPendingLoad('old');
    const pendingValue = cache.get('key', load);

    await changeContent();
    finish();

    expect([await pendingValue, cache.find('key')]).toMatchObject([{ text: 'old' }, undefined]);
  });

  it('keeps the newer value when an invalidated load finishes last', async () => {
    const { cache, changeContent } = await createCache();
    const { load, finish } = createPendingLoad('old');
    const pendingValue = cache.get('key', load);
    await changeContent();

    await cache.get('key', createLoad('new'));
    finish();
    await pendingValue;

    expect(cache.find('key')).toMatchObject({ text: 'new' });
  });

  it('evicts the least recently used value when full', async () => {
    const { cache } = await createCache(250);
    await cache.get('a', createLoad('a', 100));
    await cache.get('b', createLoad('b', 100));
    cache.find('a');

    await cache.get('c', createLoad('c', 100));

    expect(['a', 'b', 'c'].filter(key => cache.find(key))).toEqual(['a', 'c']);
  });
});
