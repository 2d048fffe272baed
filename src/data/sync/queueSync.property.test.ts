import fc from 'fast-check';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildTeam } from '@testing/builders';
import { buildFavouriteList, getFakeToken } from '@testing/fakeAccount';
import { createFakeApi } from '@testing/fakeApi';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderDataHook } from '@testing/renderDataHook';

import { useFavouriteIds } from '../queries/favourites';
import { selectUserId, sessionEnded, sessionStarted } from '../store/session';
import { setFollowed } from './setFollowed';

const users = [buildUser({ userId: 'first' }), buildUser({ userId: 'second' })];
const DRAIN_TIME_MS = 45_000;

const buildTarget = id => ({ kind: 'team', team: buildTeam({ id }) });

/** A server where the latest `changedAt` wins, whose answer to a change depends on `network.fault`. */
function createServer() {
  const rowsByToken = new Map(users.map(user => [getFakeToken(user), new Map()]));
  const network = { fault: 'none' };

  const listActiveIds = token =>
    [...rowsByToken.get(token)].filter(([, row]) => row.isActive).map(([id]) => id);

  function applyChange(token, { targetId, changedAt }, isActive) {
    if (network.fault === 'refuses') return buildFailure();
    const rows = rowsByToken.get(token);
    if (!rows.has(targetId) || rows.get(targetId).changedAt < changedAt)
      rows.set(targetId, { changedAt, isActive });
    if (network.fault === 'loses-response') throw new TypeError('Network request failed');
    const body = { favourite: rows.get(targetId).isActive ? buildFavourite(buildTarget(targetId)) : null };
    return network.fault === 'slow' ? new Promise(resolve => setTimeout(resolve, 3_000, body)) : body;
  }

  const api = createFakeApi({
    'GET /favourites': ({ token }) =>
      buildFavouriteList(listActiveIds(token).map(id => buildFavourite(buildTarget(id)))),
    'PUT /favourites': ({ token, body }) => applyChange(token, body, true),
    'DELETE /favourites': ({ token, query }) => applyChange(token, query, false),
  });
  return { api, network, listActiveIds };
}

const launchApp = options => renderDataHook(() => useFavouriteIds('team'), options);

function switchUser(app, user) {
  const { store } = app.dataLayer;
  return app.runAction(() => {
    store.dispatch(sessionEnded({ userId: selectUserId(store.getState()), reason: 'expired' }));
    store.dispatch(sessionStarted({ token: getFakeToken(user), user }));
  });
}

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('tap'),
      id: fc.constantFrom('a', 'b', 'c'),
      isActive: fc.boolean(),
    }),
  },
  fc.record({ type: fc.constant('connect'), isOnline: fc.boolean() }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.constantFrom('none', 'refuses', 'loses-response', 'slow'),
    }),
  },
  fc.record({ type: fc.constant('wait'), durationMs: fc.integer({ min: 1, max: 5_000 }) }),
  fc.record({ type: fc.constant('switch'), user: fc.constantFrom(...users) }),
  fc.record({ type: fc.constant('kill') }),
);

/** Runs the steps, lets each user's queue drain, and returns each user's team ids as tapped, stored and shown. */
async function runScenario(steps) {
  const { api, network, listActiveIds } = createServer();
  const tappedIds = new Map(users.map(user => [user.userId, new Set()]));
  let app = await launchApp({ api, user: users[0] });

  const handlers = {
    tap({ id, isActive }) {
      tappedIds.get(selectUserId(app.dataLayer.store.getState()))[isActive ? 'add' : 'delete'](id);
      return app.runAction(() => setFollowed(app.dataLayer, buildTarget(id), isActive));
    },
    connect: ({ isOnline }) => app.setOnline(isOnline),
    fault: ({ fault }) => (network.fault = fault),
    wait: ({ durationMs }) => advanceTime(durationMs),
    switch: ({ user }) => switchUser(app, user),
    kill: async () => (app = await launchApp({ ...(await app.kill()), isOnline: api.state.isReachable })),
  };
  for (const step of steps) await handlers[step.type](step);

  network.fault = 'none';
  await app.setOnline(true);
  const outcome = { tapped: [], stored: [], shown: [] };
  for (const user of users) {
    await switchUser(app, user);
    await advanceTime(DRAIN_TIME_MS);
    outcome.tapped.push([...tappedIds.get(user.userId)].sort());
    outcome.stored.push(listActiveIds(getFakeToken(user)).sort());
    outcome.shown.push([...app.getValue()].sort());
  }
  await app.kill();
  return outcome;
}

it("ends at each user's latest taps through faults, restarts and user switches", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }), async steps => {
      const { tapped, stored, shown } = await runScenario(steps);

      expect(stored).toEqual(tapped);
      expect(shown).toEqual(tapped);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
