import { z } from 'zod';
import { matchSchema, streamSchema } from '../matches/schemas.js';

const replaySchema = z
  .object({
    gameNumber: z.int(),
    channel: z.string().describe("The channel of one of the match's streams"),
    videoId: z.string().describe('On Twitch'),
    startSeconds: z.int().describe("The start of the game's draft in the video"),
    endSeconds: z.int().describe("The start of the channel's next game, or else the end of the video"),
  })
  .meta({ id: 'Replay' });

export const matchReplaysSchema = z
  .object({
    match: matchSchema,
    streams: z.array(streamSchema).describe('Official first, then English'),
    areReplaysEnabled: z.boolean().describe('False when the server has no Twitch credentials'),
    replays: z.array(replaySchema).describe('One per finished game and channel that Twitch has'),
  })
  .meta({ id: 'MatchReplays' });

export type Replay = z.infer<typeof replaySchema>;
export type MatchReplays = z.infer<typeof matchReplaysSchema>;
