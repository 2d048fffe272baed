import { setMaxListeners } from 'node:events';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRequestQuota } from '../../src/ingest/provider/quota.js';

let controller;
let quota;
let sentPriorities;

beforeEach(() => {
  vi.useFakeTimers();
  controller = new AbortController();
  setMaxListeners(0, controller.signal);
  quota = createRequestQuota(50, controller.signal);
  sentPriorities = [];
});

afterEach(() => void vi.useRealTimers());

/** Queues `requestCount` requests, and returns how many of that priority have been sent after `elapsedMs`. */
async function sendRequests(priority, requestCount, elapsedMs = 0) {
  range(requestCount).forEach(() => quota.acquireRequest(priority).then(() => sentPriorities.push(priority)));
  await vi.advanceTimersByTimeAsync(elapsedMs);
  return sentPriorities.filter(sentPriority => sentPriority === priority).length;
}

it.each([
  ['live', 50],
  ['background', 35],
  ['backlog', 27],
])('limits %s requests to %i a minute', async (priority, expectedCount) => {
  expect(await sendRequests(priority, 100, 60_000)).toBe(expectedCount);
});

it('sends the waiting requests in the next minute', async () => {
  expect(await sendRequests('background', 100, 61_000)).toBe(70);
});

it('keeps room for live polls while other requests wait', async () => {
  await sendRequests('backlog', 100);
  await sendRequests('background', 100);

  expect(await sendRequests('live', 100)).toBe(15);
});

it('keeps room for background requests while the backlog waits', async () => {
  await sendRequests('backlog', 100);

  expect(await sendRequests('background', 100)).toBe(8);
});

it('counts live requests towards the limit of the others', async () => {
  await sendRequests('live', 40);

  expect(await sendRequests('background', 100)).toBe(10);
});

it('shares a limit that is too low for live polls', async () => {
  quota = createRequestQuota(10, controller.signal);

  expect(await sendRequests('background', 100)).toBe(5);
});

it.each([
  [6999, 0],
  [7000, 1],
])('after %i ms of a 7 s pause, has sent %i requests', async (elapsedMs, expectedCount) => {
  quota.pauseRequests(7000);

  expect(await sendRequests('live', 1, elapsedMs)).toBe(expectedCount);
});

it("refuses the backlog when only the regular jobs' peak hour is left of the quota", async () => {
  quota.setRemainingRequestCount(799);

  await expect(quota.acquireRequest('backlog')).rejects.toThrow('799 requests is reserved');
});

it('stops waiting when the signal aborts', async () => {
  quota.pauseRequests(7000);
  const request = quota.acquireRequest('live');

  controller.abort();

  await expect(request).rejects.toThrow('aborted');
});
