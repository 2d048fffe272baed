import { normalizeIP } from '@fastify/rate-limit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queryable } from '../db/pool.js';
import { HttpError } from '../errors.js';
import { verifyPassword } from './passwords.js';
import { computeSha256 } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;
/** Many phones can share a carrier's address. */
const MAX_ATTEMPTS_PER_CLIENT = 200;
const MAX_ATTEMPTS_PER_SUBJECT_AND_CLIENT = { password: 10, 'sign-up': 10, 'magic-link': 5 };
/** One client cannot use up a subject's own limit: that takes this many. */
const CLIENT_COUNT_PER_SUBJECT = 10;
/** One subscriber can hold a whole /48, whose /64 networks would otherwise reach the subject's limit. */
const SUBSCRIBER_IPV6_PREFIX_LENGTH = 48;

export interface Attempt {
  action: keyof typeof MAX_ATTEMPTS_PER_SUBJECT_AND_CLIENT;
  /** The target of the attempt, such as an email address. */
  subject: string;
  clientAddress: string;
}

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

function createCounter(db: Queryable, name: string, maxAttemptCount: number): Counter {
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
  return { limiter, key: computeSha256(name).toString('base64url') };
}

function listCounters(db: Queryable, { action, subject, clientAddress }: Attempt): Counter[] {
  const client = normalizeIP(clientAddress);
  const subscriber = normalizeIP(clientAddress, SUBSCRIBER_IPV6_PREFIX_LENGTH);
  const maxAttemptCount = MAX_ATTEMPTS_PER_SUBJECT_AND_CLIENT[action];
  return [
    createCounter(db, `${action} client ${subscriber} subject ${subject}`, maxAttemptCount),
    createCounter(db, `${action} client ${client}`, MAX_ATTEMPTS_PER_CLIENT),
    createCounter(db, `${action} subject ${subject}`, maxAttemptCount * CLIENT_COUNT_PER_SUBJECT),
  ];
}

async function refundAttempt(counters: Counter[]): Promise<void> {
  for (const { limiter, key } of counters) await limiter.reward(key);
}

export function createTooManyAttemptsError(): HttpError {
  return new HttpError(429, 'too_many_attempts', 'Too many attempts. Try again in 15 minutes.');
}

/** Counts the attempt against its client and its subject. Past a limit, it counts nothing and returns false. */
export async function tryCountAttempt(db: Queryable, attempt: Attempt): Promise<boolean> {
  const counters = listCounters(db, attempt);
  for (const [index, { limiter, key }] of counters.entries()) {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      await refundAttempt(counters.slice(0, index + 1));
      return false;
    }
  }
  return true;
}

/** Throws 429 past a limit. */
export async function countAttempt(db: Queryable, attempt: Attempt): Promise<void> {
  if (!(await tryCountAttempt(db, attempt))) throw createTooManyAttemptsError();
}

/**
 * Verifies a password, and counts the attempt when it is wrong. It is counted first and refunded afterwards,
 * so concurrent guesses cannot exceed the limit.
 */
export async function verifyPasswordAttempt(
  db: Queryable,
  { email, passwordHash }: { email: string; passwordHash: string | null },
  password: string,
  clientAddress: string,
): Promise<boolean> {
  // The subject includes the hash, so a new password starts with no failed attempts.
  const attempt: Attempt = { action: 'password', subject: `${email} ${passwordHash}`, clientAddress };
  await countAttempt(db, attempt);
  let isWrong = false;
  try {
    isWrong = !(await verifyPassword(passwordHash, password));
    return !isWrong;
  } finally {
    if (!isWrong) await refundAttempt(listCounters(db, attempt));
  }
}

/** Uses the system clock, as the limiter does. */
export async function deleteExpiredAttemptCounters(db: Queryable): Promise<void> {
  await db.query('delete from attempt_counters where expire <= $1', [Date.now()]);
}
