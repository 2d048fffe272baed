import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type MaybeOptionalInit,
  type MethodResponse,
} from 'openapi-fetch';

import { serverTimeObserved } from '../store/clock';
import { expireSession } from '../store/session';
import type { AppStore } from '../store/store';
import { createApiFetch } from './apiFetch';
import { createResponseError } from './errors';
import type { paths } from './schema.generated';
import { validateResponseBody } from './validation';

type Method = 'get' | 'put' | 'post' | 'delete';
type OptionsParameter<Options> = undefined extends Options ? [options?: Options] : [options: Options];

/** The signature of openapi-fetch's methods, resolving to the response body. */
type SendRequest<Name extends Method> = <Path extends ClientPathsWithMethod<Client<paths>, Name>>(
  path: Path,
  ...options: OptionsParameter<MaybeOptionalInit<paths[Path], Name>>
) => Promise<MethodResponse<Client<paths>, Name, Path>>;

export type ApiClient = { [Name in Method as Uppercase<Name>]: SendRequest<Name> };

interface ApiClientOptions {
  baseUrl: string;
  store: AppStore;
  /** A client keeps one token for its lifetime, so a late or retried request cannot run as another user. */
  token?: string;
}

export function getAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Every call rejects on a timeout, a network failure, a status outside 2xx or a body of the wrong shape. */
export function createApiClient({ baseUrl, store, token }: ApiClientOptions): ApiClient {
  const client = createClient<Record<string, Record<Method, object>>>({
    baseUrl,
    headers: getAuthorizationHeaders(token),
    fetch: createApiFetch(),
  });

  async function sendRequest(method: keyof ApiClient, path: string, options = {}): Promise<unknown> {
    const operation = `${method} ${path}`;
    const sentAt = Date.now();
    const { data, error: errorBody, response } = await client[method](path, options);

    const serverTime = Date.parse(response.headers.get('Date') ?? '');
    if (serverTime) store.dispatch(serverTimeObserved({ serverTime, sentAt, receivedAt: Date.now() }));
    if (response.ok) return validateResponseBody(operation, data);

    const error = createResponseError(operation, response.status, errorBody);
    if (token && error.code === 'invalid_session') store.dispatch(expireSession(token));
    throw error;
  }

  // Validation against the OpenAPI file makes each body the type that `ApiClient` declares.
  return {
    GET: (path: string, options?: object) => sendRequest('GET', path, options),
    PUT: (path: string, options?: object) => sendRequest('PUT', path, options),
    POST: (path: string, options?: object) => sendRequest('POST', path, options),
    DELETE: (path: string, options?: object) => sendRequest('DELETE', path, options),
  } as ApiClient;
}
