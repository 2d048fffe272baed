import { z } from 'zod';
import { emailAddressSchema } from './emailAddress.js';
import { TOKEN_PATTERN } from './tokens.js';
import { enteredPasswordSchema, newPasswordSchema, userProfileSchema } from './accountSchemas.js';

export const signUpBodySchema = z.object({ email: emailAddressSchema, password: newPasswordSchema });
export const loginBodySchema = z.object({ email: emailAddressSchema, password: enteredPasswordSchema });

export const sessionSchema = z.object({ token: z.string(), user: userProfileSchema }).meta({ id: 'Session' });

export const magicLinkBodySchema = z.object({
  email: emailAddressSchema,
  intent: z.enum(['sign-in', 'sign-up']).default('sign-in'),
  requestSecret: z.string().regex(TOKEN_PATTERN, 'expected the value of an earlier response').optional(),
});
export const magicLinkReceiptSchema = z.object({ requestSecret: z.string() });

/** Any token is accepted here, so that a truncated link is reported as expired. */
export const redemptionBodySchema = z.object({
  token: z.string().max(256),
  requestSecret: z.string().max(256).optional(),
});
export const redemptionSchema = z
  .object({ ...sessionSchema.shape, isNewAccount: z.boolean(), wasPasswordCleared: z.boolean() })
  .meta({ id: 'MagicLinkSession' });
