import { delay } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '../../time.js';

/** `backlog` is for bulk reads that can take hours: it gets only what the other two cannot need. */
export type RequestPriority = 'live' | 'background' | 'backlog';

export interface RequestQuota {
  /** Waits until a request may be sent, and counts it. Rejects when the rest of the hourly quota is reserved. */
  acquireRequest(priority: RequestPriority): Promise<void>;
  pauseRequests(durationMs: number): void;
  /** Records what the provider reports as left of the hourly quota. */
  setRemainingRequestCount(requestCount: number): void;
}

export class ReservedQuotaError extends Error {}

/** The provider counts a request when it arrives, which the extra second allows for. */
const WINDOW_MS = MINUTE_MS + SECOND_MS;
/** Covers a live poll every 5 s. */
const LIVE_REQUESTS_PER_MINUTE = 15;
const BACKLOG_SHARE = 0.75;
/** The part of the hourly quota that each priority leaves unused. 800 is the peak hour of all regular jobs. */
const HOURLY_RESERVES: Record<RequestPriority, number> = { live: 0, background: 100, backlog: 800 };

/** Spreads requests so that no minute has more than `requestsPerMinute`, and live polls are never delayed. */
export function createRequestQuota(requestsPerMinute: number, signal: AbortSignal): RequestQuota {
  const liveReserve = Math.min(LIVE_REQUESTS_PER_MINUTE, Math.floor(requestsPerMinute / 2));
  /** A request waits while the window has this many requests that are not live. */
  const nonLiveLimits: Record<RequestPriority, number> = {
    live: Infinity,
    background: requestsPerMinute - liveReserve,
    backlog: (requestsPerMinute - liveReserve) * BACKLOG_SHARE,
  };
  let recentRequests: { priority: RequestPriority; expiresAtMs: number }[] = [];
  let remainingRequestCount = Infinity;
  let pauseEndMs = 0;

  function computeWaitMs(priority: RequestPriority): number {
    const nowMs = performance.now();
    if (nowMs < pauseEndMs) return pauseEndMs - nowMs;

    recentRequests = recentRequests.filter(request => request.expiresAtMs > nowMs);
    const [oldestRequest] = recentRequests;
    const nonLiveCount = recentRequests.filter(request => request.priority !== 'live').length;
    const isFull = recentRequests.length >= requestsPerMinute || nonLiveCount >= nonLiveLimits[priority];
    return isFull && oldestRequest ? oldestRequest.expiresAtMs - nowMs : 0;
  }

  return {
    async acquireRequest(priority) {
      for (let waitMs = computeWaitMs(priority); waitMs > 0; waitMs = computeWaitMs(priority)) {
        await delay(waitMs, { signal });
      }
      if (remainingRequestCount < HOURLY_RESERVES[priority]) {
        throw new ReservedQuotaError(
          `The remaining quota of ${remainingRequestCount} requests is reserved for live scores`,
        );
      }
      recentRequests.push({ priority, expiresAtMs: performance.now() + WINDOW_MS });
    },
    pauseRequests(durationMs) {
      pauseEndMs = Math.max(pauseEndMs, performance.now() + durationMs);
    },
    setRemainingRequestCount(requestCount) {
      remainingRequestCount = requestCount;
    },
  };
}
