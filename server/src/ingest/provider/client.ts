import { z } from 'zod';
import type { Config } from '../../config.js';
import { HOUR_MS, SECOND_MS } from '../../time.js';
import { downloadUrl, type Download } from '../download.js';
import type { FeedIntervals } from '../intervals.js';
import type { RequestPriority, RequestQuota } from './quota.js';

export const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 200;
const MAX_PAGE_BYTE_COUNT = 10_000_000;
/** The provider's quota renews hourly, so a longer Retry-After is a fault. */
const MAX_PAUSE_MS = HOUR_MS;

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

interface ClientOptions {
  config: Config;
  intervals: FeedIntervals;
  /** Shared by every client of the process. */
  quota: RequestQuota;
  priority: RequestPriority;
  signal: AbortSignal;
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

/** Retry-After is a number of seconds or an HTTP date. Returns undefined for a missing or invalid header. */
function parseRetryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^[\d.]+$/.test(value) ? Number(value) * SECOND_MS : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.min(delayMs, MAX_PAUSE_MS);
}

async function requestPage(options: ClientOptions, url: URL): Promise<Download> {
  const { config, intervals, quota, priority, signal } = options;
  await quota.acquireRequest(priority);
  const page = await downloadUrl(url, {
    headers: { accept: 'application/json', authorization: `Bearer ${config.feedToken}` },
    signal,
    timeoutMs: intervals.requestTimeoutMs,
    maxByteCount: MAX_PAGE_BYTE_COUNT,
  });
  const remainingRequestCount = page.headers.get('x-rate-limit-remaining');
  if (remainingRequestCount) quota.setRemainingRequestCount(Number(remainingRequestCount));
  if (page.status === 200) return page;

  const defaultPauseMs = page.status === 429 ? intervals.rateLimitPauseMs : 0;
  quota.pauseRequests(parseRetryAfterMs(page.headers) ?? defaultPauseMs);
  throw new ProviderStatusError(page.status);
}

async function requestAllPages(options: ClientOptions, url: URL): Promise<unknown[]> {
  const records: unknown[] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    url.searchParams.set('page[number]', String(pageNumber));
    const { headers, body } = await requestPage(options, url);
    records.push(...parsePage(body));
    // The link itself is not followed, so the token is only ever sent to FEED_URL.
    if (headers.get('link')?.includes('rel="next"')) continue;

    const totalCount = Number(headers.get('x-total'));
    if (records.length < totalCount) {
      throw new Error(`Incomplete list: ${records.length} of ${totalCount} records`);
    }
    return records;
  }
  throw new Error(`List exceeds the limit of ${MAX_PAGE_COUNT} pages`);
}

export function createProviderClient(options: ClientOptions): ProviderClient {
  return {
    async listRecords(path, query) {
      const url = new URL(options.config.feedUrl + path);
      url.search = new URLSearchParams({ ...query, sort: 'id', 'page[size]': String(PAGE_SIZE) }).toString();
      return requestAllPages(options, url).catch((cause: unknown) => {
        throw new Error(`GET ${path} failed`, { cause });
      });
    },
  };
}
