import { z } from 'zod';
import type { User } from './users.js';
import { timestampSchema } from '../schemas.js';

const PASSWORD_RULE = 'expected 8 to 128 characters';

export const newPasswordSchema = z.string().min(8, PASSWORD_RULE).max(128, PASSWORD_RULE);
/** A password that is too short is wrong rather than malformed. */
export const enteredPasswordSchema = z.string().max(128, PASSWORD_RULE);

export const passwordChangeBodySchema = z.object({
  password: newPasswordSchema,
  currentPassword: enteredPasswordSchema.optional(),
});

export const userProfileSchema = z
  .object({ userId: z.string(), email: z.string(), createdAt: timestampSchema, hasPassword: z.boolean() })
  .meta({ id: 'UserProfile' });

export function toUserProfile(user: User): z.infer<typeof userProfileSchema> {
  return {
    userId: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    hasPassword: user.passwordHash !== null,
  };
}
