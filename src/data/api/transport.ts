const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ETAG_ENTRY_COUNT = 20;

export interface TextResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** The timeout covers the body too: a connection can stall after the headers. */
async function fetchText(request: Request): Promise<TextResponse> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a function that sends conditional GET requests and resolves a 304 to the body that it confirms. */
export function createTransport(): (request: Request) => Promise<TextResponse> {
  const entriesByUrl = new Map<string, { etag: string; body: string }>();

  function storeEntry(url: string, entry: { etag: string; body: string }): void {
    entriesByUrl.delete(url);
    entriesByUrl.set(url, entry);
    const [oldestUrl] = entriesByUrl.keys();
    if (oldestUrl && entriesByUrl.size > MAX_ETAG_ENTRY_COUNT) entriesByUrl.delete(oldestUrl);
  }

  return async request => {
    if (request.method !== 'GET') return fetchText(request);

    const entry = entriesByUrl.get(request.url);
    if (entry) request.headers.set('If-None-Match', entry.etag);
    const response = await fetchText(request);
    if (entry && response.status === 304) {
      storeEntry(request.url, entry);
      return { ...response, status: 200, body: entry.body };
    }

    const etag = response.headers.get('ETag');
    if (etag && response.status === 200) storeEntry(request.url, { etag, body: response.body });
    return response;
  };
}
