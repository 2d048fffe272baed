import { expect, it, onTestFinished, vi } from 'vitest';
import { createProviderClient } from '../../src/ingest/provider/client.js';
import { respondWith, startFakeProvider } from './support/provider.js';

it.each([
  ['429 with seconds', 429, { 'retry-after': '7' }, 7000],
  ['429 with a date', 429, { 'retry-after': 'Wed, 20 Jan 2027 12:00:30 GMT' }, 30_000],
  ['429 with a delay of days', 429, { 'retry-after': '864000' }, 3_600_000],
  ['429 without Retry-After', 429, {}, 60_000],
  ['429 with an invalid Retry-After', 429, { 'retry-after': 'soon' }, 60_000],
  ['503 with seconds', 503, { 'retry-after': '7' }, 7000],
  ['500', 500, {}, 0],
])('sets the pause after a %s', async (_description, status, headers, expectedPauseMs) => {
  const provider = await startFakeProvider();
  onTestFinished(provider.stop);
  provider.intercept = () => respondWith('{}', status, headers);
  vi.setSystemTime('2027-01-20T12:00:00Z');
  onTestFinished(() => void vi.useRealTimers());
  const quota = { acquireRequest: vi.fn(), pauseRequests: vi.fn() };
  const client = createProviderClient({
    config: { feedUrl: provider.url, feedToken: 'token' },
    intervals: { requestTimeoutMs: 10_000, rateLimitPauseMs: 60_000 },
    quota,
    priority: 'live',
    signal: new AbortController().signal,
  });

  await client.listRecords('/lol/matches').catch(() => {});

  expect(quota.pauseRequests).toHaveBeenCalledExactlyOnceWith(expectedPauseMs);
});
