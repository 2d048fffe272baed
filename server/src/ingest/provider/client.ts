import { z } from 'zod';
import { downloadUrl, type Download } from '../download.js';
import type { FeedDependencies } from '../scheduler.js';

export const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 200;
const MAX_PAGE_BYTE_COUNT = 10_000_000;
/** The last requests of the hourly quota are kept for live scores. */
const LIVE_REQUEST_RESERVE = 100;

const STATUS_HINTS: Record<number, string> = {
  401: ': FEED_TOKEN is invalid',
  403: ': the plan of FEED_TOKEN does not include this resource',
  429: ': the request quota is exhausted',
};

export type ProviderQuery = Record<string, string>;

export interface ProviderClient {
  /** Reads every page, or rejects: a partial list is never returned. */
  listRecords(path: string, query?: ProviderQuery): Promise<unknown[]>;
}

export class ProviderStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}${STATUS_HINTS[status] ?? ''}`);
  }
}

function parsePage(body: Buffer): unknown[] {
  try {
    return z.array(z.unknown()).parse(JSON.parse(body.toString()));
  } catch {
    throw new Error(`Invalid body of ${body.length} bytes: expected a JSON array`);
  }
}

/** Both clients share one quota. `background` stops sending when only the live reserve is left. */
export function createProviderClients(
  { config, intervals }: Pick<FeedDependencies, 'config' | 'intervals'>,
  signal: AbortSignal,
): Record<'live' | 'background', ProviderClient> {
  let remainingRequestCount = Infinity;
  let pauseEndMs = 0;

  async function requestPage(url: URL, reservedRequestCount: number): Promise<Download> {
    if (performance.now() < pauseEndMs) throw new Error('Requests are paused after HTTP 429');
    if (remainingRequestCount < reservedRequestCount) {
      throw new Error(`The remaining quota of ${remainingRequestCount} requests is reserved for live scores`);
    }
    const page = await downloadUrl(url, {
      headers: { accept: 'application/json', authorization: `Bearer ${config.feedToken}` },
      signal,
      timeoutMs: intervals.requestTimeoutMs,
      maxByteCount: MAX_PAGE_BYTE_COUNT,
    });
    remainingRequestCount = Number(page.headers.get('x-rate-limit-remaining') ?? remainingRequestCount);
    if (page.status === 429) pauseEndMs = performance.now() + intervals.rateLimitPauseMs;
    if (page.status !== 200) throw new ProviderStatusError(page.status);
    return page;
  }

  async function requestAllPages(url: URL, reservedRequestCount: number): Promise<unknown[]> {
    const records: unknown[] = [];
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      url.searchParams.set('page[number]', String(pageNumber));
      const { headers, body } = await requestPage(url, reservedRequestCount);
      records.push(...parsePage(body));
      // The link itself is not followed, so the token is only ever sent to FEED_URL.
      if (headers.get('link')?.includes('rel="next"')) continue;

      const totalCount = Number(headers.get('x-total'));
      if (records.length < totalCount)
        throw new Error(`Incomplete list: ${records.length} of ${totalCount} records`);
      return records;
    }
    throw new Error(`List exceeds the limit of ${MAX_PAGE_COUNT} pages`);
  }

  function createClient(reservedRequestCount: number): ProviderClient {
    return {
      async listRecords(path, query) {
        const url = new URL(config.feedUrl + path);
        url.search = new URLSearchParams({
          ...query,
          sort: 'id',
          'page[size]': String(PAGE_SIZE),
        }).toString();
        return requestAllPages(url, reservedRequestCount).catch((cause: unknown) => {
          throw new Error(`GET ${path} failed`, { cause });
        });
      },
    };
  }

  return { live: createClient(0), background: createClient(LIVE_REQUEST_RESERVE) };
}
