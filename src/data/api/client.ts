import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { serverTimeObserved } from '../store/clock';
import { expireSession } from '../store/session';
import type { AppStore } from '../store/store';
import { ApiResponseError } from './errors';
import type { paths } from './schema.generated';
import { createTransport, type TextResponse } from './transport';
import { validateResponseBody } from './validation';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  store: AppStore;
  /** A client keeps one token for its lifetime, so a late or retried request cannot run as another user. */
  token?: string;
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export function getAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function createResponseError(operation: string, { status, body }: TextResponse): ApiResponseError {
  try {
    const { code, message } = errorBodySchema.parse(JSON.parse(body));
    // A malformed id, as in a truncated link, names no record.
    const isUnknownId = code === 'invalid_request' && operation.endsWith('{id}');
    return new ApiResponseError(status, isUnknownId ? 'not_found' : code, message);
  } catch {
    return new ApiResponseError(
      status,
      null,
      `${operation} returned status ${status} without an API error body`,
    );
  }
}

/** Every call rejects on a timeout, a network failure, a status outside 2xx or a body of the wrong shape. */
export function createApiClient({ baseUrl, store, token }: ApiClientOptions): ApiClient {
  const sendRequest = createTransport();
  const client = createClient<paths>({ baseUrl, headers: getAuthorizationHeaders(token) });

  client.use({
    async onRequest({ request, schemaPath }) {
      const operation = `${request.method} ${schemaPath}`;
      const response = await sendRequest(request);

      const serverTime = Date.parse(response.headers.get('Date') ?? '');
      if (serverTime) store.dispatch(serverTimeObserved({ serverTime, deviceTime: Date.now() }));

      if (response.status >= 300) {
        const error = createResponseError(operation, response);
        if (token && error.code === 'invalid_session') store.dispatch(expireSession(token));
        throw error;
      }
      return new Response(validateResponseBody(operation, response.body) || null, {
        status: response.status,
      });
    },
  });
  return client;
}

/** Narrows the result of a call to its body; the client has already rejected every failure. */
export async function readBody<Body>(call: Promise<{ data?: Body; response: Response }>): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`Expected a body in the response with status ${response.status}`);
  return data;
}
