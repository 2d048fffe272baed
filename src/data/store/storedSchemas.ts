import { z } from 'zod';

import type { FollowTarget } from '@domain/followChanges';

import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from './preferences';
import type { StoreState } from './store';

const namedRecordSchema = z.object({ id: z.string(), name: z.string() });

// Only the fields that send and name a change are required, so a stored queue stays valid when the API's records change.
const requiredTargetFieldsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('team'), team: namedRecordSchema }),
  z.object({ kind: z.literal('league'), league: namedRecordSchema }),
  z.object({ kind: z.literal('player'), player: z.object({ id: z.string(), handle: z.string() }) }),
  z.object({ kind: z.literal('reminder'), matchId: z.string() }),
]);
const targetSchema = z.custom<FollowTarget>(value => requiredTargetFieldsSchema.safeParse(value).success);

export const storedSliceSchemas: { [Name in keyof StoreState]: z.ZodType<StoreState[Name]> } = {
  clock: z.object({ offsetMs: z.number(), lastChangedAt: z.number() }),
  firstLaunch: z.object({ isPending: z.boolean() }),
  preferences: z.object({
    theme: z.enum(THEME_PREFERENCES),
    language: z.enum(LANGUAGE_PREFERENCES),
    quietHours: z.object({ isEnabled: z.boolean(), startMinute: z.int(), endMinute: z.int() }),
    spoilers: z.object({
      isEnabled: z.boolean(),
      leagueIds: z.array(z.string()).nullable(),
      revealedKeys: z.array(z.string()),
    }),
    clearedMatchIds: z.array(z.string()).default([]),
    streamLanguage: z.string().nullable().default(null),
    watchedGames: z.array(z.object({ matchId: z.string(), number: z.int() })).default([]),
  }),
  queue: z.record(
    z.string(),
    z.array(z.object({ target: targetSchema, isActive: z.boolean(), changedAt: z.number() })),
  ),
  revocations: z.array(z.string()),
  session: z.object({
    current: z
      .object({
        token: z.string(),
        channelId: z.string().optional(),
        user: z.object({
          userId: z.string(),
          email: z.string(),
          createdAt: z.iso.datetime({ offset: true }),
          hasPassword: z.boolean(),
        }),
      })
      .nullable(),
  }),
  signIn: z
    .object({
      magicLinkRequest: z
        .object({
          email: z.string(),
          intent: z.enum(['sign-in', 'sign-up', 'reset-password']),
          requestSecret: z.string(),
          pendingTargets: z.array(targetSchema),
        })
        .nullable(),
    })
    // The sheet does not reopen at launch.
    .transform(stored => ({ ...stored, prompt: null })),
};
