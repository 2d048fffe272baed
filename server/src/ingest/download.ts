interface DownloadOptions extends Pick<RequestInit, 'method' | 'headers' | 'body' | 'redirect'> {
  signal: AbortSignal;
  /** Covers the whole exchange, the body included. */
  timeoutMs: number;
  /** Applies to the decompressed body. */
  maxByteCount: number;
}

export interface Download {
  status: number;
  headers: Headers;
  body: Buffer;
}

async function readBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new Error(`Response exceeds the limit of ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** When fetch refuses its arguments, its error has no cause and quotes the URL's password or the header's token. */
function rethrowWithoutSecrets(error: unknown): never {
  const isArgumentError = error instanceof TypeError && error.cause === undefined;
  throw isArgumentError
    ? new Error('The URL contains credentials, or the token contains an invalid character')
    : error;
}

/** Resolves for every HTTP status. Rejects on a network error, a timeout or an oversized body. */
export async function downloadUrl(url: URL | string, options: DownloadOptions): Promise<Download> {
  const { signal, timeoutMs, maxByteCount, ...request } = options;
  signal.throwIfAborted();

  // AbortSignal.any would retain a reference per request on the long-lived `signal`.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort(signal.reason);
  const timer = setTimeout(() => controller.abort(new Error(`Timeout after ${timeoutMs} ms`)), timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal }).catch(rethrowWithoutSecrets);
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response, maxByteCount),
    };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
