import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { respondWith, type Responder } from './provider.js';

const PAGE_SIZE = 2;

export function buildVideo(overrides = {}) {
  return { id: '7001', created_at: '2027-01-18T16:30:00Z', duration: '3h8m33s', ...overrides };
}

/** Twitch's token endpoint, Get Users and Get Videos, with two videos a page. A user's id is its login. */
export async function startFakeTwitch() {
  const twitch = {
    urls: { token: '', api: '' },
    videosByChannel: {} as Record<string, unknown[]>,
    tokenCount: 0,
    /** The only token that is accepted. */
    validToken: '',
    requests: [] as { path: string; body: string }[],
    /** Each replaces the response to one API request, in order. */
    nextResponses: [] as Responder[],
  };

  function issueToken() {
    twitch.tokenCount += 1;
    twitch.validToken = `token-${twitch.tokenCount}`;
    return { access_token: twitch.validToken, expires_in: 3600, token_type: 'bearer' };
  }

  function buildApiBody({ pathname, searchParams }: URL) {
    const login = searchParams.get('login') ?? '';
    if (pathname === '/helix/users') return { data: login in twitch.videosByChannel ? [{ id: login }] : [] };
    const videos = twitch.videosByChannel[searchParams.get('user_id') ?? ''] ?? [];
    const endIndex = Number(searchParams.get('after')) + PAGE_SIZE;
    const pagination = endIndex < videos.length ? { cursor: String(endIndex) } : {};
    return { data: videos.slice(endIndex - PAGE_SIZE, endIndex), pagination };
  }

  function createResponder(url: URL, headers, body: string): Responder {
    if (url.pathname === '/token') {
      return new URLSearchParams(body).get('client_secret') === 'secret'
        ? respondWith(JSON.stringify(issueToken()))
        : respondWith('{"status":403,"message":"invalid client secret"}', 403);
    }
    if (headers.authorization !== `Bearer ${twitch.validToken}` || headers['client-id'] !== 'client') {
      return respondWith('{"status":401,"message":"Invalid OAuth token"}', 401);
    }
    return twitch.nextResponses.shift() ?? respondWith(JSON.stringify(buildApiBody(url)));
  }

  const server = createServer(async (request, response) => {
    const path = request.url ?? '/';
    const body = await text(request);
    twitch.requests.push({ path, body });
    createResponder(new URL(path, twitch.urls.api), request.headers, body)(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  twitch.urls = { token: `${origin}/token`, api: `${origin}/helix` };
  return twitch;
}
