import { buildUser } from '@testing/accountBuilders';
import { buildHome } from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildFailure, dropConnection, neverRespond, respondAfter } from '@testing/fakeResponses';

import { selectClockOffsetMs } from '../store/clock';
import { selectSession } from '../store/session';
import { createAppStore } from '../store/store';
import { createApiClient } from './client';

async function createClient(routes = {}, token = 'current-token') {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
  const { api, services } = await setUpDevice({ routes });
  const store = createAppStore({ session: { current: { token: 'current-token', user: buildUser() } } });
  return { server: api, store, client: createApiClient({ baseUrl: services.apiBaseUrl, store, token }) };
}

afterEach(() => jest.useRealTimers());

it('sends its token as the bearer', async () => {
  const { client, server } = await createClient();

  await client.GET('/home');

  expect(server.requests[0].token).toBe('current-token');
});

it('rejects a request after 10 seconds', async () => {
  const { client } = await createClient({ 'GET /home': neverRespond });
  const onFailure = jest.fn();
  client.GET('/home').catch(onFailure);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalled();
});

it('aborts the connection of a request that times out', async () => {
  const { client } = await createClient();
  globalThis.fetch = jest.fn(neverRespond);
  client.GET('/home').catch(jest.fn());

  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

it('rejects after 10 seconds when the body ignores the abort', async () => {
  const { client } = await createClient();
  globalThis.fetch = async () => ({ status: 200, headers: new Headers(), text: neverRespond });
  const onFailure = jest.fn();
  client.GET('/home').catch(onFailure);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFailure).toHaveBeenCalled();
});

it('repeats a read whose connection fails', async () => {
  const respond = jest.fn().mockImplementationOnce(dropConnection).mockReturnValue(buildHome());
  const { client } = await createClient({ 'GET /home': respond });

  expect(await client.GET('/home')).toEqual(buildHome());
});

it('rejects a read whose connection fails twice', async () => {
  const { client, server } = await createClient({ 'GET /home': dropConnection });

  await expect(client.GET('/home')).rejects.toThrow('Network request failed');
  expect(server.requests).toHaveLength(2);
});

it('does not repeat a change whose connection fails', async () => {
  const { client, server } = await createClient({ 'POST /auth/magic': dropConnection });

  await expect(client.POST('/auth/magic', { body: {} })).rejects.toThrow('Network request failed');
  expect(server.requests).toHaveLength(1);
});

it('does not repeat a read that times out', async () => {
  const { client, server } = await createClient({ 'GET /home': neverRespond });
  client.GET('/home').catch(jest.fn());

  await jest.advanceTimersByTimeAsync(20_000);

  expect(server.requests).toHaveLength(1);
});

it('resolves a 304 to the body that it confirms', async () => {
  const home = buildHome({ isPersonalised: true });
  const { client, server } = await createClient({ 'GET /home': home });
  await client.GET('/home');

  expect(await client.GET('/home')).toEqual(home);
  expect(server.requests.map(request => request.status)).toEqual([200, 304]);
});

it('resolves a 304 that declares an empty body', async () => {
  const { client, server } = await createClient();
  await client.GET('/home');
  server.setRoute('GET /home', new Response(null, { status: 304, headers: { 'Content-Length': '0' } }));

  expect(await client.GET('/home')).toEqual(buildHome());
});

it('sends a change without the ETag of its resource', async () => {
  const { client, server } = await createClient();
  await client.GET('/notification-prefs');

  await client.PUT('/notification-prefs', { body: {} });

  expect(server.requests[1].status).toBe(200);
});

it('keeps the bodies of only the last 20 URLs', async () => {
  const { client, server } = await createClient();
  await client.GET('/home');
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => client.GET('/search', { params: { query: { q: `${index}` } } })),
  );

  await client.GET('/home');

  expect(server.requests.at(-1).status).toBe(200);
});

it.each([
  ['a missing field', { liveMatches: [] }],
  ['a field of the wrong type', { ...buildHome(), news: 'none' }],
  ['a malformed nested record', buildHome({ liveMatches: [{ id: 'match-1' }] })],
  ['HTML', new Response('<html>Sign in to the Wi-Fi</html>')],
  ['truncated JSON', new Response('{"liveMatches":[')],
  ['an empty body', new Response('')],
])('rejects a 200 with %s', async (_description, body) => {
  const { client } = await createClient({ 'GET /home': body });

  await expect(client.GET('/home')).rejects.toThrow();
});

it('accepts a field that a newer server adds', async () => {
  const { client } = await createClient({ 'GET /home': { ...buildHome(), polls: [] } });

  expect(await client.GET('/home')).toMatchObject(buildHome());
});

it.each([
  ['an API error', buildFailure(503, 'unavailable'), { status: 503, code: 'unavailable' }],
  ['the error page of a proxy', new Response('Not found', { status: 404 }), { status: 404, code: null }],
  ['a malformed id', buildFailure(400, 'invalid_request'), { status: 400, code: 'not_found' }],
])('rejects with the status and code of %s', async (_description, response, expected) => {
  const { client } = await createClient({ 'GET /teams/wolves': response });

  await expect(client.GET('/teams/{id}', { params: { path: { id: 'wolves' } } })).rejects.toMatchObject(
    expected,
  );
});

it('ends the session when its token is refused', async () => {
  const { client, store } = await createClient({ 'GET /home': buildFailure(401, 'invalid_session') });

  await expect(client.GET('/home')).rejects.toThrow();

  expect(selectSession(store.getState())).toBeNull();
});

it('keeps the session when the token of an earlier session is refused', async () => {
  const { client, store } = await createClient(
    { 'GET /home': buildFailure(401, 'invalid_session') },
    'earlier-token',
  );

  await expect(client.GET('/home')).rejects.toThrow();

  expect(selectSession(store.getState())?.token).toBe('current-token');
});

it("records the offset to the server's clock", async () => {
  const { client, server, store } = await createClient();
  server.state.clockOffsetMs = -3_600_000;

  await client.GET('/home');

  expect(selectClockOffsetMs(store.getState())).toBe(-3_600_000);
});

it('keeps the offset when a response arrives 8 s after the server dated it', async () => {
  const lateResponse = new Response(JSON.stringify(buildHome()), {
    headers: { Date: 'Sat, 23 Jan 2027 12:00:00 GMT' },
  });
  const { client, store } = await createClient({ 'GET /home': respondAfter(8_000, lateResponse) });

  await Promise.all([client.GET('/home'), jest.advanceTimersByTimeAsync(8_000)]);

  expect(selectClockOffsetMs(store.getState())).toBe(0);
});
