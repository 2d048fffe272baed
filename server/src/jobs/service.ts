export interface BackgroundService {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

/** Starts `work`, which must not reject and runs until its signal aborts. */
export function startService(work: (stopSignal: AbortSignal) => Promise<void>): BackgroundService {
  const controller = new AbortController();
  const completion = work(controller.signal);
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
