import { createHash } from 'node:crypto';

import { buildHome, buildPage } from './builders';
import { createAccountRoutes, type FakeAccount } from './fakeAccount';
import { createFakeEventStream } from './fakeEventStream';
import { Failure, buildFailure, type FakeRequest, type Responder } from './fakeResponses';
import { buildLeagueOverview } from './leagueBuilders';

const CONTENT_ROUTES: Record<string, Responder> = {
  'GET /home': buildHome(),
  'GET /leagues': buildPage(
    (['LEC', 'LCK', 'LPL', 'LCS', 'LCP'] as const).map(code =>
      buildLeagueOverview({ code, name: `${code} League` }),
    ),
  ),
  'GET /matches': buildPage([]),
  'GET /teams': buildPage([]),
  'GET /news': buildPage([]),
  'GET /search': { leagues: [], teams: [], players: [] },
  'GET /about': { feedAttribution: null },
};

async function parseRequest(request: Request): Promise<FakeRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  return {
    route: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
  };
}

function createResponse(result: unknown, request: Request, headers: Record<string, string>): Response {
  if (result instanceof Response) return result.clone();
  if (result === undefined) return new Response(null, { status: 204, headers });
  if (result instanceof Failure)
    return new Response(JSON.stringify(result.body), { status: result.status, headers });

  const body = JSON.stringify(result);
  const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
  const isUnchanged = request.headers.get('If-None-Match') === etag;
  return new Response(isUnchanged ? null : body, {
    status: isUnchanged ? 304 : 200,
    headers: { ...headers, ETag: etag },
  });
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** The API behind `fetch`. Lists are empty and records unknown until a route such as `GET /teams/wolves` is set. */
export function createFakeApi(
  routes: Record<string, Responder> = {},
  initialAccount: Partial<FakeAccount> = {},
) {
  const { account, accountRoutes } = createAccountRoutes(initialAccount);
  const defaultRoutes = { ...CONTENT_ROUTES, ...accountRoutes };
  const overrides = { ...routes };
  const requests: FakeRequest[] = [];
  const state = { isReachable: true, clockOffsetMs: 0 };

  async function handleRequest(request: Request, init?: RequestInit): Promise<Response> {
    if (!state.isReachable) throw new TypeError('Network request failed');
    const parsed = await parseRequest(request);
    requests.push(parsed);
    const responder =
      overrides[parsed.route] ?? defaultRoutes[parsed.route] ?? buildFailure(404, 'not_found');
    const result = await Promise.race([
      typeof responder === 'function' ? responder(parsed) : responder,
      rejectOnAbort(init?.signal),
    ]);
    const response = createResponse(result, request, {
      Date: new Date(Date.now() + state.clockOffsetMs).toUTCString(),
    });
    parsed.status = response.status;
    return response;
  }

  return {
    account,
    state,
    requests,
    stream: createFakeEventStream(),
    fetch: handleRequest,
    setRoute: (route: string, responder: Responder) => void (overrides[route] = responder),
    resetRoute: (route: string) => void delete overrides[route],
    getRequests: (route: string) => requests.filter(request => request.route === route),
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
