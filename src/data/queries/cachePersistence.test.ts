import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';

import { buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildNewsItem, buildPage } from '@testing/builders';
import { readStorage } from '@testing/fakeDevice';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderDataHook } from '@testing/renderDataHook';

import { signOut } from '../account/sessionActions';
import { getSliceStorageKey, QUERY_CACHE_STORAGE_KEY } from '../storage/keys';
import { useHome } from './home';
import { useNewsList } from './news';
import { createQueryKey } from './queryClient';

const home = buildHome({ nextMatches: [buildMatch()] });
// 60,000 characters of three bytes each: five such articles fit, though sixteen would by character count.
const ARTICLE = { body: '단'.repeat(60_000) };

function renderHome(options = {}) {
  return renderDataHook(useHome, { routes: { 'GET /home': home }, ...options });
}

function getArticleKey(id) {
  return createQueryKey(null, 'news-item', id);
}

function cacheArticles(app, ids) {
  return app.runAction(() =>
    ids.forEach(id => app.dataLayer.queryClient.setQueryData(getArticleKey(id), ARTICLE)),
  );
}

function listStoredArticleIds(storage) {
  const { queries } = JSON.parse(storage[QUERY_CACHE_STORAGE_KEY]).clientState;
  return queries.filter(({ queryKey }) => queryKey[1] === 'news-item').map(({ queryKey }) => queryKey[2]);
}

it('shows the cache at launch without waiting for any request', async () => {
  const { api, storage } = await (await renderHome()).kill();
  api.setRoute('GET /home', neverRespond);

  const app = await renderHome({ api, storage });

  expect(app.getValue()).toMatchObject({ data: home, failure: null });
});

it('keeps a query whose last refetch failed', async () => {
  const first = await renderHome();
  first.api.setRoute('GET /home', buildFailure());
  await first.runAction(first.getValue().retry);

  const app = await renderHome({ ...(await first.kill()), isOnline: false });

  expect(app.getValue().data).toEqual(home);
});

it('keeps the cache however old it is', async () => {
  const device = await (await renderHome()).kill();
  jest.setSystemTime(Date.now() + 400 * 24 * 3_600_000);

  const app = await renderHome({ ...device, isOnline: false });

  expect(app.getValue().data).toEqual(home);
});

it('discards the cache of another version', async () => {
  const { storage } = await (await renderHome()).kill();
  const row = JSON.stringify({ ...JSON.parse(storage[QUERY_CACHE_STORAGE_KEY]), buster: 'older' });

  const app = await renderHome({ storage: { [QUERY_CACHE_STORAGE_KEY]: row }, isOnline: false });

  expect(app.getValue().data).toBeUndefined();
});

it.each(['{"clientState":{"quer', 'null', '[]', '42'])('starts with the corrupt cache row %s', async row => {
  // The library logs a row that it discards.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const app = await renderHome({ storage: { [QUERY_CACHE_STORAGE_KEY]: row } });

  expect(app.getValue().data).toEqual(home);
});

it('keeps working when storage is full', async () => {
  const app = await renderHome();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  app.api.setRoute('GET /home', buildHome());

  await advanceTime(32_000);

  expect(app.getValue()).toMatchObject({ data: buildHome(), failure: null });
});

it('stays under 1 MB in bytes, and keeps Home', async () => {
  const first = await renderHome();
  await cacheArticles(
    first,
    Array.from({ length: 20 }, (_, index) => index),
  );
  const device = await first.kill();

  const app = await renderHome({ ...device, isOnline: false });

  expect(Buffer.byteLength(device.storage[QUERY_CACHE_STORAGE_KEY])).toBeLessThan(1_000_000);
  expect(app.getValue().data).toEqual(home);
});

it('stores only the first three pages of a list', async () => {
  const getPage = ({ query: { cursor = '1' } }) =>
    buildPage([buildNewsItem({ id: cursor })], `${Number(cursor) + 1}`);
  const first = await renderDataHook(useNewsList, { routes: { 'GET /news': getPage } });
  await first.runAction(first.getValue().loadMore);
  await first.runAction(first.getValue().loadMore);
  await first.runAction(first.getValue().loadMore);

  const app = await renderDataHook(useNewsList, { ...(await first.kill()), isOnline: false });

  expect(app.getValue().data.map(item => item.id)).toEqual(['1', '2', '3']);
});

it('drops the least recently used query, where reading without a request is a use', async () => {
  const app = await renderHome();
  await cacheArticles(app, [1, 2, 3, 4, 5]);
  new QueryObserver(app.dataLayer.queryClient, { queryKey: getArticleKey(1) }).subscribe(jest.fn())();

  await cacheArticles(app, [6]);

  expect(listStoredArticleIds((await app.kill()).storage)).toEqual([3, 4, 5, 1, 6]);
});

it('removes every personal query from storage at sign-out', async () => {
  const user = buildUser();
  const app = await renderHome({ user });
  await advanceTime(2_000);
  expect((await readStorage())[QUERY_CACHE_STORAGE_KEY]).toContain(user.userId);

  await app.runAction(() => signOut(app.dataLayer));

  expect(JSON.stringify((await app.kill()).storage)).not.toContain(user.userId);
});

it("does not show one user's cached Home to another", async () => {
  const { storage } = await (await renderHome({ user: buildUser() })).kill();
  delete storage[getSliceStorageKey('session')];

  const app = await renderHome({ storage, user: buildUser({ userId: 'other' }), isOnline: false });

  expect(app.getValue().data).toBeUndefined();
});

it('removes the personal queries of an interrupted sign-out at launch', async () => {
  const user = buildUser();
  const { storage } = await (await renderHome({ user })).kill();
  delete storage[getSliceStorageKey('session')];

  const app = await renderHome({ storage });

  expect(JSON.stringify((await app.kill()).storage)).not.toContain(user.userId);
});
