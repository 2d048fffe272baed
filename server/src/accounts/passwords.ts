import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { HttpError } from '../errors.js';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const MAX_QUEUED_HASH_COUNT = 500;

// Hashing shares libuv's four threads with compression and DNS, so a burst of logins gets only two.
const limitConcurrency = pLimit(2);

function enqueueHashing<Result>(work: () => Promise<Result>): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new HttpError(503, 'unavailable', `More than ${MAX_QUEUED_HASH_COUNT} sign-ins are waiting`);
  }
  return limitConcurrency(work);
}

/** NFKC makes a password match however a keyboard composes its accents. */
export async function hashPassword(password: string): Promise<string> {
  return enqueueHashing(() => hash(password.normalize('NFKC'), ARGON2_OPTIONS));
}

/** Without a `passwordHash` it does the same work, so the duration does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return enqueueHashing(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
