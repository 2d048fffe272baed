import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves once `isMet` returns true. `description` completes "waiting for" in the timeout error. */
export async function waitUntil(
  description: string,
  isMet: () => Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${timeoutMs} ms waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
