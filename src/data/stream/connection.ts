import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { Services } from '@platform/services';

import { getAuthorizationHeaders } from '../api/client';

const HEARTBEAT_INTERVAL_MS = 20_000;
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface ConnectionOptions {
  url: string;
  token: string | undefined;
  fetchStream: Services['fetchStream'];
  getReconnectDelayMs(failureCount: number): number;
  /** Called when any attempt but the first succeeds. Events sent before this moment were missed. */
  onReconnect(): void;
  onRetryField(retryMs: number): void;
  onEvent(event: EventSourceMessage): void;
  onUnauthorized(): void;
}

/** Reads one connection until the server ends it, it fails, it stays idle or `controller` aborts. */
async function readEvents(
  options: ConnectionOptions,
  controller: AbortController,
  isRetry: boolean,
): Promise<void> {
  const { signal } = controller;
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const headers = { Accept: 'text/event-stream', ...getAuthorizationHeaders(options.token) };
    const response = await options.fetchStream(options.url, { headers, signal });
    if (response.status === 401) options.onUnauthorized();
    if (!response.ok || !response.body || signal.aborted) return;
    if (isRetry) options.onReconnect();

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: options.onEvent, onRetry: options.onRetryField });
    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

/** Holds a server-sent event connection, reconnecting with backoff. Returns the function that closes it. */
export function openConnection(options: ConnectionOptions): () => void {
  let controller: AbortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  async function runConnectionAttempt(isRetry: boolean): Promise<void> {
    controller = new AbortController();
    const startedAt = Date.now();
    // Polling keeps the screens current meanwhile, so a failure only schedules the next attempt.
    await readEvents(options, controller, isRetry).catch(() => undefined);
    if (isClosed) return;
    // A connection that is cut soon after opening counts as a failure, so the delay keeps growing.
    if (Date.now() - startedAt > HEARTBEAT_INTERVAL_MS) failureCount = 0;
    retryTimer = setTimeout(() => runConnectionAttempt(true), options.getReconnectDelayMs(failureCount++));
  }

  void runConnectionAttempt(false);
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    controller.abort();
  };
}
