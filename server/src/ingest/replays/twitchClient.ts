import type { z } from 'zod';
import type { TwitchCredentials } from '../../config.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS, waitUnlessAborted, type Clock } from '../../time.js';
import { downloadUrl, type Download } from '../download.js';
import { tokenSchema, userPageSchema, videoPageSchema } from './schemas.js';

const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
const VIDEO_PAGE_SIZE = 100;
const TOKEN_RENEWAL_MARGIN_MS = 10 * MINUTE_MS;

export interface TwitchUrls {
  token: string;
  api: string;
}

export const TWITCH_URLS: TwitchUrls = {
  token: 'https://id.twitch.tv/oauth2/token',
  api: 'https://api.twitch.tv/helix',
};

interface TwitchClientOptions {
  credentials: TwitchCredentials;
  urls: TwitchUrls;
  clock: Clock;
  signal: AbortSignal;
  timeoutMs: number;
}

export interface TwitchClient {
  /** Resolves to null for a channel that Twitch does not have. */
  findUserId(channel: string): Promise<string | null>;
  /** A page of past broadcasts, newest first. */
  getVideoPage(userId: string, cursor: string | undefined): Promise<z.output<typeof videoPageSchema>>;
}

function parseResponse<Body>(schema: z.ZodType<Body>, response: Download, operation: string): Body {
  if (response.status !== 200) throw new Error(`Twitch answered ${operation} with status ${response.status}`);
  return schema.parse(JSON.parse(response.body.toString()));
}

/** For sequential requests. It keeps an app access token, and waits while Twitch's request bucket is empty. */
export function createTwitchClient(options: TwitchClientOptions): TwitchClient {
  const { credentials, urls, clock, signal, timeoutMs } = options;
  const downloadOptions = { signal, timeoutMs, maxByteCount: MAX_RESPONSE_BYTES, redirect: 'error' } as const;
  let token: { value: string; renewalTime: Date } | undefined;
  let pauseMs = 0;

  async function getToken(): Promise<string> {
    if (token && clock.now() < token.renewalTime) return token.value;

    const body = new URLSearchParams({
      client_id: credentials.clientId,
      client_secret: credentials.clientSecret,
      grant_type: 'client_credentials',
    });
    const response = await downloadUrl(urls.token, { ...downloadOptions, method: 'POST', body });
    const grant = parseResponse(tokenSchema, response, 'TWITCH_CLIENT_ID and TWITCH_CLIENT_SECRET');
    const renewalDelayMs = grant.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS;
    token = { value: grant.access_token, renewalTime: addMilliseconds(clock.now(), renewalDelayMs) };
    return token.value;
  }

  /** The bucket refills within a minute, which also bounds the effect of a wrong clock. */
  function computePauseMs({ status, headers }: Download): number {
    if (status !== 429 && headers.get('ratelimit-remaining') !== '0') return 0;
    const resetDelayMs = Number(headers.get('ratelimit-reset')) * SECOND_MS - clock.now().getTime();
    return resetDelayMs > 0 ? Math.min(resetDelayMs, MINUTE_MS) : SECOND_MS;
  }

  async function sendRequest(path: string): Promise<Download> {
    await waitUnlessAborted(pauseMs, signal);
    const headers = { authorization: `Bearer ${await getToken()}`, 'client-id': credentials.clientId };
    const response = await downloadUrl(`${urls.api}${path}`, { ...downloadOptions, headers });
    pauseMs = computePauseMs(response);
    // Twitch can revoke a token before it expires.
    if (response.status === 401) token = undefined;
    return response;
  }

  async function sendRequestWithRetry(path: string): Promise<Download> {
    const response = await sendRequest(path);
    return response.status === 401 || response.status === 429 ? sendRequest(path) : response;
  }

  return {
    async findUserId(channel) {
      // One malformed name makes Twitch refuse a whole request, so names are not batched.
      const response = await sendRequestWithRetry(`/users?${new URLSearchParams({ login: channel })}`);
      if (response.status === 400) return null;
      return parseResponse(userPageSchema, response, 'Get Users').data[0]?.id ?? null;
    },

    async getVideoPage(userId, cursor) {
      const query = new URLSearchParams({ user_id: userId, type: 'archive', first: String(VIDEO_PAGE_SIZE) });
      if (cursor) query.set('after', cursor);
      return parseResponse(videoPageSchema, await sendRequestWithRetry(`/videos?${query}`), 'Get Videos');
    },
  };
}
