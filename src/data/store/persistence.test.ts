import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildTeam } from '@testing/builders';
import { readStorage, setUpDevice } from '@testing/fakeDevice';

import { getSliceStorageKey, QUERY_CACHE_STORAGE_KEY } from '../storage/keys';
import { loadStore, persistStore } from './persistence';
import { languageChosen, selectThemePreference, themeChosen } from './preferences';
import { queueChange, selectQueue } from './queue';
import { selectUser } from './session';
import { magicLinkRequested, signInPrompted } from './signIn';

const user = buildUser();
const target = { kind: 'team', team: buildTeam() };
const STORAGE_FULL = new Error('database or disk is full');

async function startStore(storage = {}) {
  await setUpDevice({ user, storage });
  const store = await loadStore();
  persistStore(store);
  return store;
}

async function loadState() {
  return (await loadStore()).getState();
}

it('restores the session, the queue and the preferences', async () => {
  const store = await startStore();

  store.dispatch(queueChange(user.userId, target, true));
  store.dispatch(themeChosen('light'));

  await waitFor(async () => expect(await loadState()).toEqual(store.getState()));
});

it('restores a link request with its pending star, but not the open sheet', async () => {
  const request = { email: user.email, intent: 'sign-in', requestSecret: 'secret', pendingTargets: [target] };
  const store = await startStore();

  store.dispatch(signInPrompted([target]));
  store.dispatch(magicLinkRequested(request));

  await waitFor(async () =>
    expect((await loadState()).signIn).toEqual({ prompt: null, magicLinkRequest: request }),
  );
});

it.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['a value of the wrong shape', '{"version":1,"state":{"theme":7}}'],
  ['an unknown format version', '{"version":99,"state":{}}'],
])('resets the slice whose row holds %s', async (_description, row) => {
  const store = await startStore({ [getSliceStorageKey('preferences')]: row });

  expect(selectThemePreference(store.getState())).toBe('system');
});

it('keeps the other slices when one row is corrupt', async () => {
  const store = await startStore({ [getSliceStorageKey('preferences')]: '{"version":1,"sta' });

  expect(selectUser(store.getState())).toEqual(user);
});

it('removes the query cache to store a change when storage is full', async () => {
  const store = await startStore({ [QUERY_CACHE_STORAGE_KEY]: 'cached pages' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(STORAGE_FULL);

  store.dispatch(queueChange(user.userId, target, true));

  await waitFor(async () => expect(selectQueue(await loadState())).toHaveLength(1));
  expect(await readStorage()).not.toHaveProperty([QUERY_CACHE_STORAGE_KEY]);
});

it('writes a slice that could not be stored after the next action', async () => {
  const store = await startStore();
  jest
    .mocked(AsyncStorage.setItem)
    .mockClear()
    .mockRejectedValueOnce(STORAGE_FULL)
    .mockRejectedValueOnce(STORAGE_FULL);
  store.dispatch(themeChosen('light'));
  await waitFor(() => expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2));

  store.dispatch(languageChosen('system'));

  await waitFor(async () => expect(selectThemePreference(await loadState())).toBe('light'));
});
