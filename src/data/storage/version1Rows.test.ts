// version1Rows.json is what the first release stores. When a test fails, add a migration; never edit the fixture.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTargetId } from '@domain/followChanges';

import { readAlertLog } from '../notifications/alertLog';
import { loadStore } from '../store/persistence';
import { selectQueue } from '../store/queue';
import rows from './version1Rows.json';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z'), doNotFake: ['nextTick'] });
  await AsyncStorage.multiSet(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
});

afterEach(() => jest.useRealTimers());

it.each([
  ['clock', { offsetMs: -4_000 }],
  ['preferences', { theme: 'light', language: 'fr', spoilers: { revealedKeys: ['match:2042003'] } }],
  ['revocations', ['signed-out-token']],
  ['session', { current: { token: 'session-token', user: { email: 'fan@example.com' } } }],
  [
    'signIn',
    { magicLinkRequest: { requestSecret: 'request-secret', pendingTargets: [{ kind: 'reminder' }] } },
  ],
])('restores the %s slice', async (sliceName, expected) => {
  const store = await loadStore();

  expect(store.getState()[sliceName]).toMatchObject(expected);
});

it('leaves quiet hours off, since alerts used to ring at any hour', async () => {
  expect((await loadStore()).getState().preferences.quietHours.isEnabled).toBe(false);
});

it('leaves quiet hours off on a phone that stored no preferences', async () => {
  await AsyncStorage.removeItem('laneside/state/preferences');

  expect((await loadStore()).getState().preferences.quietHours.isEnabled).toBe(false);
});

it('switches quiet hours on for a fresh install, at its second launch too', async () => {
  await AsyncStorage.clear();
  await loadStore();

  expect((await loadStore()).getState().preferences.quietHours.isEnabled).toBe(true);
});

it('restores the queued change of every kind', async () => {
  const queue = selectQueue((await loadStore()).getState());

  expect(queue.map(({ target, isActive }) => [getTargetId(target), isActive])).toEqual([
    ['101', true],
    ['lck', false],
    ['9001', true],
    ['1042017', true],
  ]);
});

it('restores the alert log', async () => {
  expect([...(await readAlertLog()).keys()]).toEqual(['match-start:1042017', 'news:7']);
});
