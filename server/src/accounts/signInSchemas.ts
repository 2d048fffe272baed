import { z } from 'zod';
import { emailAddressSchema } from './emailAddress.js';
import { SIGN_IN_INTENTS } from './magicLinkQueries.js';
import {
  enteredPasswordSchema,
  mailLanguageSchema,
  linkTokenSchema,
  newPasswordSchema,
  userProfileSchema,
} from './accountSchemas.js';

export const signUpBodySchema = z.object({
  email: emailAddressSchema,
  password: newPasswordSchema,
  language: mailLanguageSchema,
});
export const loginBodySchema = z.object({ email: emailAddressSchema, password: enteredPasswordSchema });

export const sessionSchema = z.object({ token: z.string(), user: userProfileSchema }).meta({ id: 'Session' });

export const magicLinkBodySchema = z.object({
  email: emailAddressSchema,
  intent: z.enum(SIGN_IN_INTENTS).default('sign-in'),
  requestSecret: z
    .string()
    .regex(/^[\w-]{43,128}$/, 'expected 43 to 128 random letters, digits, "_" or "-"')
    .optional()
    .describe('Chosen by the client, so that a lost response loses nothing; generated when absent'),
  language: mailLanguageSchema,
});
export const magicLinkReceiptSchema = z.object({ requestSecret: z.string() });

export const redemptionBodySchema = z.object({
  token: linkTokenSchema,
  requestSecret: z.string().max(256).optional(),
});
export const redemptionSchema = z
  .object({
    ...sessionSchema.shape,
    isNewAccount: z.boolean(),
    isPasswordReset: z.boolean(),
    wasPasswordCleared: z.boolean(),
  })
  .meta({ id: 'MagicLinkSession' });
