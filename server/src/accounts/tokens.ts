import { hash, randomBytes } from 'node:crypto';

/** Matches the output of `generateToken`. */
export const TOKEN_PATTERN = /^[\w-]{43}$/;

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest under which a token or key is stored. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
