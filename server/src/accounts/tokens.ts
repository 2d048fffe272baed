import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens, request secrets and the keys of attempt counters are stored only in this form. */
export function computeSha256(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
