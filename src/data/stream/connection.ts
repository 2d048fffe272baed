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
  onRetryField(retryMs: number): void;
  onEvent(event: EventSourceMessage): void;
  onUnauthorized(): void;
}

/** Reads the text of one connection until the server ends it, it fails, it stays idle or `controller` aborts. */
async function readStream(
  url: string,
  options: ConnectionOptions,
  controller: AbortController,
  onText: (text: string) => void,
): Promise<void> {
  const { signal } = controller;
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const headers = { Accept: 'text/event-stream', ...getAuthorizationHeaders(options.token) };
    const response = await options.fetchStream(url, { headers, signal });
    if (response.status === 401) options.onUnauthorized();
    if (!response.ok || !response.body || signal.aborted) return;

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      onText(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

/**
 * Holds a server-sent event connection. It reconnects with backoff and asks for the missed events, which end with
 * `resumed`. Returns the function that closes it.
 */
export function openConnection(options: ConnectionOptions): () => void {
  let controller: AbortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;
  /** No event before this time is missing. */
  let caughtUpAt = Date.now();

  function readEvents(isRetry: boolean): Promise<void> {
    const missedSeconds = Math.ceil(Math.abs(Date.now() - caughtUpAt) / 1000);
    const url = isRetry ? `${options.url}?missedSeconds=${missedSeconds}` : options.url;
    let isCaughtUp = !isRetry;
    const parser = createParser({
      // A process that has just started has few streams, so its first value is too short for the apps still to come.
      onRetry: retryMs => isCaughtUp && options.onRetryField(retryMs),
      onEvent(message) {
        options.onEvent(message);
        isCaughtUp ||= message.event === 'resumed';
      },
    });
    return readStream(url, options, controller, text => {
      parser.feed(text);
      if (isCaughtUp) caughtUpAt = Date.now();
    });
  }

  async function runConnectionAttempt(isRetry: boolean): Promise<void> {
    controller = new AbortController();
    const startedAt = Date.now();
    // Polling keeps the screens current meanwhile, so a failure only schedules the next attempt.
    await readEvents(isRetry).catch(() => undefined);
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
