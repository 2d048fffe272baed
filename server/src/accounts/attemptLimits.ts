import { normalizeIP } from '@fastify/rate-limit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queryable } from '../db/pool.js';
import { HttpError } from '../errors.js';
import { computeSha256 } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;
/** Many phones can share a carrier's address. */
const MAX_ATTEMPTS_PER_CLIENT = 200;
const MAX_ATTEMPTS_PER_EMAIL = { password: 10, 'sign-up': 10, 'magic-link': 5 };

export interface Attempt {
  action: keyof typeof MAX_ATTEMPTS_PER_EMAIL;
  email: string;
  clientAddress: string;
}

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

function createCounter(db: Queryable, subject: string, maxAttemptCount: number): Counter {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'attempt_counters',
    tableCreated: true,
    // The library would keep a counter for an hour after its window.
    clearExpiredByTimeout: false,
    points: maxAttemptCount,
    duration: WINDOW_SECONDS,
  });
  return { limiter, key: computeSha256(subject).toString('base64url') };
}

function listCounters(db: Queryable, { action, email, clientAddress }: Attempt): Counter[] {
  return [
    createCounter(db, `${action}:client:${normalizeIP(clientAddress)}`, MAX_ATTEMPTS_PER_CLIENT),
    createCounter(db, `${action}:email:${email}`, MAX_ATTEMPTS_PER_EMAIL[action]),
  ];
}

async function refundAttempt(counters: Counter[]): Promise<void> {
  for (const { limiter, key } of counters) await limiter.reward(key);
}

/** Counts the attempt against its client and its email address, or throws 429 and counts nothing. */
export async function countAttempt(db: Queryable, attempt: Attempt): Promise<void> {
  const counters = listCounters(db, attempt);
  for (const [index, { limiter, key }] of counters.entries()) {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      await refundAttempt(counters.slice(0, index + 1));
      throw new HttpError(429, 'too_many_attempts', 'Too many attempts. Try again in 15 minutes.');
    }
  }
}

/**
 * Counts the attempt only when `check` resolves to false. It is counted first and refunded afterwards,
 * so concurrent guesses cannot exceed the limit.
 */
export async function limitFailedAttempts(
  db: Queryable,
  attempt: Attempt,
  check: () => Promise<boolean>,
): Promise<boolean> {
  await countAttempt(db, attempt);
  let isRejected = false;
  try {
    isRejected = !(await check());
    return !isRejected;
  } finally {
    if (!isRejected) await refundAttempt(listCounters(db, attempt));
  }
}

/** Uses the system clock, as the limiter does. */
export async function deleteExpiredAttemptCounters(db: Queryable): Promise<void> {
  await db.query('delete from attempt_counters where expire <= $1', [Date.now()]);
}
