import { z } from 'zod';
import { selectLanguage } from './locales/registry.js';
import type { User } from './users.js';
import { timestampSchema } from '../schemas.js';

const PASSWORD_RULE = 'expected 8 to 128 characters';

export const newPasswordSchema = z.string().min(8, PASSWORD_RULE).max(128, PASSWORD_RULE);
/** A password that is too short is wrong rather than malformed. */
export const enteredPasswordSchema = z.string().max(128, PASSWORD_RULE);

/** Any token is accepted, so that a truncated link is reported as expired. */
export const linkTokenSchema = z.string().max(256);

export const mailLanguageSchema = z
  .string()
  .max(35)
  .optional()
  .transform(languageTag => selectLanguage(languageTag))
  .describe("The mail's language tag; English when absent or unsupported");

export const passwordChangeBodySchema = z.object({
  password: newPasswordSchema,
  currentPassword: enteredPasswordSchema.optional(),
});

export const userProfileSchema = z
  .object({ userId: z.string(), email: z.string(), createdAt: timestampSchema, hasPassword: z.boolean() })
  .meta({ id: 'UserProfile' });

export const accountSchema = z
  .object({
    ...userProfileSchema.shape,
    isEmailVerified: z.boolean(),
    needsCurrentPassword: z.boolean().describe('Whether this session must send it to set a password'),
  })
  .meta({ id: 'Account' });

export function buildUserProfile(user: User): z.infer<typeof userProfileSchema> {
  return {
    userId: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    hasPassword: user.passwordHash !== null,
  };
}
