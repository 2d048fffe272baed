import { normalizeIP } from '@fastify/rate-limit';
import type { Queryable } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { hashToken } from './tokens.js';

const WINDOW_MS = 15 * MINUTE_MS;
/** Many phones can share a carrier's address. */
const MAX_ATTEMPTS_PER_CLIENT = 200;
const MAX_ATTEMPTS_PER_EMAIL = { password: 10, 'sign-up': 10, 'magic-link': 5 };

export interface Attempt {
  action: keyof typeof MAX_ATTEMPTS_PER_EMAIL;
  email: string;
  clientAddress: string;
}

type LimitDependencies = Pick<Dependencies, 'pool' | 'clock'>;

function listCounters({ action, email, clientAddress }: Attempt): { keyHash: Buffer; limit: number }[] {
  return [
    { keyHash: hashToken(`${action}:client:${normalizeIP(clientAddress)}`), limit: MAX_ATTEMPTS_PER_CLIENT },
    { keyHash: hashToken(`${action}:email:${email}`), limit: MAX_ATTEMPTS_PER_EMAIL[action] },
  ];
}

/** Returns false, and counts nothing, when the counter has reached `limit` in its current window. */
async function incrementCounter(db: Queryable, keyHash: Buffer, limit: number, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `insert into attempt_counters as counter (key_hash, attempt_count, window_ends_at)
     values ($1, 1, $4)
         on conflict (key_hash) do update
        set attempt_count = case when counter.window_ends_at <= $3 then 1 else counter.attempt_count + 1 end,
            window_ends_at = case when counter.window_ends_at <= $3 then $4 else counter.window_ends_at end
      where counter.attempt_count < $2 or counter.window_ends_at <= $3`,
    [keyHash, limit, now, addMilliseconds(now, WINDOW_MS)],
  );
  return rowCount === 1;
}

async function decrementCounter(db: Queryable, keyHash: Buffer): Promise<void> {
  await db.query(
    `update attempt_counters
        set attempt_count = attempt_count - 1
      where key_hash = $1 and attempt_count > 0`,
    [keyHash],
  );
}

/** Counts the attempt against its client and its email address, or throws 429. */
export async function countAttempt({ pool, clock }: LimitDependencies, attempt: Attempt): Promise<void> {
  for (const { keyHash, limit } of listCounters(attempt)) {
    if (!(await incrementCounter(pool, keyHash, limit, clock.now()))) {
      throw new HttpError(429, 'too_many_attempts', 'Too many attempts. Try again in 15 minutes.');
    }
  }
}

/**
 * Counts the attempt only when `check` resolves to false. It is counted first and decremented on success,
 * so concurrent guesses cannot exceed the limit.
 */
export async function limitFailedAttempts(
  dependencies: LimitDependencies,
  attempt: Attempt,
  check: () => Promise<boolean>,
): Promise<boolean> {
  await countAttempt(dependencies, attempt);
  let isRejected = false;
  try {
    isRejected = !(await check());
    return !isRejected;
  } finally {
    if (!isRejected) {
      for (const { keyHash } of listCounters(attempt)) await decrementCounter(dependencies.pool, keyHash);
    }
  }
}

export async function deleteExpiredAttemptCounters(db: Queryable, now: Date): Promise<void> {
  await db.query('delete from attempt_counters where window_ends_at <= $1', [now]);
}
