export interface NotificationIntervals {
  /** How often each process looks for due events, unsent batches and unsent mail. */
  dispatchMs: number;
  /** How often an event stream gets a comment, which keeps proxies from closing it. */
  heartbeatMs: number;
}

export const DEFAULT_NOTIFICATION_INTERVALS: NotificationIntervals = { dispatchMs: 500, heartbeatMs: 20_000 };
