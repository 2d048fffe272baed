import { expect, it } from 'vitest';
import { computeRetryDelayMs } from '../../src/jobs/backoff.js';

it.each([
  [0, 1000],
  [3, 8000],
  [6, 60_000],
  [5000, 60_000],
])('after %i earlier failures the retry delay is %i ms', (earlierFailureCount, expected) => {
  expect(computeRetryDelayMs(earlierFailureCount, { firstDelayMs: 1000, maxDelayMs: 60_000 })).toBe(expected);
});
