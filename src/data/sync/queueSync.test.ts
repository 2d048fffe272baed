import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildHome } from '@testing/builders';
import { buildFavouriteList } from '@testing/fakeAccount';
import { buildFailure, neverRespond, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderDataHook } from '@testing/renderDataHook';
import { buildTeamTarget, renderFavouriteQueue } from '@testing/renderFavouriteQueue';

import { useHome } from '../queries/home';
import { setFollowed } from './setFollowed';

const PUT_ROUTE = 'PUT /favourites';
const MAX_BACKOFF_MS = 30_000;

it('shows a star before the server answers', async () => {
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: neverRespond } });

  await app.setStar('wolves');

  expect(app.getValue()).toEqual(['wolves']);
});

it('sends only the latest offline change of a target when the connection returns', async () => {
  const app = await renderFavouriteQueue();
  await app.setOnline(false);
  await app.setStar('wolves');
  await app.setStar('wolves', false);
  await app.setStar('wolves');

  await app.setOnline(true);
  await advanceTime(50);

  expect(app.api.getRequests(PUT_ROUTE)).toHaveLength(1);
  expect(app.api.getRequests('DELETE /favourites')).toHaveLength(0);
  expect(app.getValue()).toEqual(['wolves']);
});

it('sends a change that was queued before the app was killed', async () => {
  const earlierApp = await renderFavouriteQueue({ isOnline: false });
  await earlierApp.setStar('wolves');

  const app = await renderFavouriteQueue(await earlierApp.kill());

  expect(app.getServerIds()).toEqual(['wolves']);
  expect(app.getQueue()).toEqual([]);
});

it.each([
  ['a 5xx', buildFailure(500, 'internal')],
  ['a rate limit', buildFailure(429, 'rate_limited')],
  ['a timeout', neverRespond],
  ["a captive portal's page", new Response('<html></html>')],
  ["a proxy's 404", new Response('Not found', { status: 404 })],
])('retries with the same changedAt after %s', async (_description, responder) => {
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: responder } });
  await app.setStar('wolves');
  app.api.resetRoute(PUT_ROUTE);

  await advanceTime(MAX_BACKOFF_MS);

  const [attempt, retry] = app.api.getRequests(PUT_ROUTE);
  expect(retry.body).toEqual(attempt.body);
  expect(app.getServerIds()).toEqual(['wolves']);
});

it.each([
  ['the target no longer exists', buildFailure(404, 'not_found')],
  ['the limit is reached', buildFailure(409, 'favourite_limit')],
  ['another device removed it later', { favourite: null }],
])('rolls a star back when the server answers that %s', async (_description, response) => {
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: respondAfter(1_000, response) } });
  await app.setStar('wolves');
  expect(app.getValue()).toEqual(['wolves']);

  await advanceTime(1_000);

  expect(app.getValue()).toEqual([]);
});

it.each([
  buildFailure(400, 'invalid_request'),
  buildFailure(404, 'not_found'),
  buildFailure(409, 'favourite_limit'),
])('does not retry a change after a $status', async failure => {
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: failure } });

  await app.setStar('wolves');
  await advanceTime(MAX_BACKOFF_MS);

  expect(app.api.getRequests(PUT_ROUTE)).toHaveLength(1);
});

it('keeps a newer change when the response to an older one arrives', async () => {
  const favourite = buildFavourite(buildTeamTarget('wolves'));
  const respondLate = respondAfter(5_000, { favourite });
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: respondLate } });
  await app.setStar('wolves');

  await app.setStar('wolves', false);
  await advanceTime(5_000);

  expect(app.api.getRequests('DELETE /favourites')).toHaveLength(1);
  expect(app.getValue()).toEqual([]);
});

it('sends a change once when another is queued while it is in flight', async () => {
  const favourite = buildFavourite(buildTeamTarget('wolves'));
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: respondAfter(5_000, { favourite }) } });
  await app.setStar('wolves');

  await app.setStar('ravens');

  expect(app.api.getRequests(PUT_ROUTE)).toHaveLength(1);
});

it('keeps a star on while the confirmed list cannot load', async () => {
  const app = await renderFavouriteQueue({ routes: { 'GET /favourites': buildFailure() } });

  await app.setStar('wolves');

  expect(app.getValue()).toEqual(['wolves']);
});

it('sends removals before additions', async () => {
  const app = await renderFavouriteQueue({
    account: { favourites: [buildFavourite(buildTeamTarget('ravens'))] },
  });
  await app.setOnline(false);
  await app.setStar('wolves');
  await app.setStar('ravens', false);

  await app.setOnline(true);
  await advanceTime(50);

  const changes = app.api.requests.filter(({ route }) => /^(PUT|DELETE) \/favourites/.test(route));
  expect(changes.map(({ route }) => route)).toEqual(['DELETE /favourites', PUT_ROUTE]);
});

it('keeps a star when a list that was requested before it arrives late', async () => {
  const app = await renderFavouriteQueue();
  app.api.setRoute('GET /favourites', respondAfter(2_000, buildFavouriteList([])));
  await app.runAction(() => app.dataLayer.queryClient.refetchQueries());
  // The second change stays in flight, which defers the refetch that follows the last one.
  const favourite = buildFavourite(buildTeamTarget('wolves'));
  app.api.setRoute(PUT_ROUTE, jest.fn(neverRespond).mockReturnValueOnce({ favourite }));

  await app.runAction(() => {
    setFollowed(app.dataLayer, buildTeamTarget('wolves'), true);
    setFollowed(app.dataLayer, buildTeamTarget('ravens'), true);
  });
  await advanceTime(3_000);

  expect(app.getValue()).toEqual(['wolves', 'ravens']);
});

it('refetches Home once a change is stored', async () => {
  const app = await renderDataHook(useHome, { user: buildUser() });
  app.api.setRoute('GET /home', buildHome({ isPersonalised: true }));

  await app.runAction(() => setFollowed(app.dataLayer, buildTeamTarget('wolves'), true));

  expect(app.getValue().data.isPersonalised).toBe(true);
});

describe('with a wrong device clock', () => {
  const DAY_MS = 24 * 3_600_000;
  const getChangeTimes = app => app.api.getRequests(PUT_ROUTE).map(({ body }) => Date.parse(body.changedAt));

  it("dates a change by the server's clock", async () => {
    const app = await renderFavouriteQueue();
    app.api.state.clockOffsetMs = -DAY_MS;
    await app.setStar('wolves');

    await app.setStar('ravens');

    expect(Math.abs(getChangeTimes(app)[1] - (Date.now() - DAY_MS))).toBeLessThan(5_000);
  });

  it('dates a change after the previous one when the clock is set back offline', async () => {
    const app = await renderFavouriteQueue({ isOnline: false });
    await app.setStar('wolves');
    jest.setSystemTime(Date.now() - DAY_MS);

    await app.setStar('ravens');

    const [earlier, later] = app.getQueue();
    expect(later.changedAt).toBeGreaterThan(earlier.changedAt);
  });
});
