const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ETAG_ENTRY_COUNT = 20;

interface TextResponse {
  status: number;
  headers: Headers;
  body: string;
}

async function fetchText(request: Request, signal: AbortSignal): Promise<TextResponse> {
  const response = await fetch(request, { signal });
  return { status: response.status, headers: response.headers, body: await response.text() };
}

/** A change of network or a closed idle connection fails a request in flight. A GET is safe to repeat. */
function fetchWithRetry(request: Request, signal: AbortSignal): Promise<TextResponse> {
  return fetchText(request, signal).catch((error: unknown) => {
    if (request.method !== 'GET' || signal.aborted) throw error;
    return fetchText(request, signal);
  });
}

/** The timer rejects by itself: on Android, `text()` never settles once the connection fails or is aborted. */
function fetchWithTimeout(request: Request): Promise<TextResponse> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`${request.method} ${request.url} timed out after ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    void fetchWithRetry(request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function createResponse({ status, headers, body }: TextResponse): Response {
  const response = new Response(body || null, { status, headers });
  // The header describes the compressed body, or the empty body of a 304.
  response.headers.delete('Content-Length');
  return response;
}

/** Returns a `fetch` that times out, sends conditional GET requests and resolves a 304 to the body that it confirms. */
export function createApiFetch(): (request: Request) => Promise<Response> {
  const entriesByUrl = new Map<string, { etag: string; body: string }>();

  function storeEntry(url: string, entry: { etag: string; body: string }): void {
    entriesByUrl.delete(url);
    entriesByUrl.set(url, entry);
    const [oldestUrl] = entriesByUrl.keys();
    if (oldestUrl && entriesByUrl.size > MAX_ETAG_ENTRY_COUNT) entriesByUrl.delete(oldestUrl);
  }

  async function fetchConditionally(request: Request): Promise<TextResponse> {
    const entry = entriesByUrl.get(request.url);
    if (entry) request.headers.set('If-None-Match', entry.etag);
    const response = await fetchWithTimeout(request);
    if (entry && response.status === 304) {
      storeEntry(request.url, entry);
      return { ...response, status: 200, body: entry.body };
    }

    const etag = response.headers.get('ETag');
    if (etag && response.status === 200) storeEntry(request.url, { etag, body: response.body });
    return response;
  }

  return async request =>
    createResponse(
      await (request.method === 'GET' ? fetchConditionally(request) : fetchWithTimeout(request)),
    );
}
