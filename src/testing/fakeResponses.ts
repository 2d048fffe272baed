export interface FakeRequest {
  /** The method and path, such as `GET /teams/wolves`. */
  route: string;
  query: Record<string, string>;
  body: Record<string, string> | undefined;
  token: string | null;
  /** Set once the request is answered. */
  status?: number;
}

/** A JSON body, `buildFailure(…)`, a `Response`, or a function that returns or resolves to one. Undefined is a 204. */
export type Responder = object | ((request: FakeRequest) => unknown);

export class Failure {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string },
  ) {}
}

export function buildFailure(status = 503, code = 'unavailable'): Failure {
  return new Failure(status, { code, message: code });
}

/** A responder for loading states and timeouts. */
export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

/** A responder whose connection fails before it answers. */
export function dropConnection(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** A responder that answers with `result` after `delayMs`. */
export function respondAfter(delayMs: number, result: object): () => Promise<object> {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, result));
}
