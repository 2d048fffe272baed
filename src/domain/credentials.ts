import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

/** The messages of the schemas below, which the forms translate. */
export type CredentialIssue = 'emailInvalid' | 'passwordMissing' | 'passwordLength';

// Catches typing mistakes only. The server normalises the address and decides whether it is valid.
export const emailSchema = z
  .string()
  .trim()
  .regex(/\S[@＠]\S+[.．。]\S/, 'emailInvalid');

export const enteredPasswordSchema = z
  .string()
  .min(1, 'passwordMissing')
  .max(PASSWORD_LENGTH.max, 'passwordLength');

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, 'passwordLength')
  .max(PASSWORD_LENGTH.max, 'passwordLength');

function normalizeEmail(email: string): string {
  return email.normalize('NFKC').replace(/[‘’]/g, "'").trim().toLowerCase();
}

/** Compares a typed address with another, or with the form in which the server stores it. */
export function isSameEmail(first: string, second: string): boolean {
  return normalizeEmail(first) === normalizeEmail(second);
}
