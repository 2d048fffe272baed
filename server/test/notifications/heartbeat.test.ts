import { expect, it, onTestFinished, vi } from 'vitest';
import { startRelay } from '../../src/notifications/stream/relay.js';

it.each([
  [1, true],
  [0, false],
])('writes %i heartbeats in an interval when the LISTEN connection is up: %s', (writeCount, isConnected) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const write = vi.fn();
  const pubSub = { subscribe: vi.fn(), onReconnect: vi.fn(), isConnected: () => isConnected };
  startRelay({ pubSub, intervals: { heartbeatMs: 20_000 } }, { all: new Set([{ response: { write } }]) });

  vi.advanceTimersByTime(20_000);

  expect(write).toHaveBeenCalledTimes(writeCount);
});
