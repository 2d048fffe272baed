import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { buildPlayerPolicy, renderPlayerPage } from '../content/streams/playerPage.js';

const channelSchema = z.string().regex(/^\w{1,25}$/, 'expected a Twitch channel name');
const videoIdSchema = z.string().regex(/^\d{1,20}$/, 'expected a Twitch video id');

// Twitch ends a broadcast after 48 hours.
const MAX_START_SECONDS = 48 * 3600;

const videoQuerySchema = z.object({
  startSeconds: z.coerce.number().int().min(0).max(MAX_START_SECONDS).default(0),
  endSeconds: z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .describe('The position at which the page ends the video'),
  controls: z
    .enum(['true', 'false'])
    .default('true')
    .describe("`false` hides Twitch's controls, which show the video's title and length"),
});

export function registerStreamRoutes(app: Api, { config, twitchScriptUrl }: Dependencies): void {
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-cache',
    'content-security-policy': buildPlayerPolicy(twitchScriptUrl, config.corsOrigins),
    // Twitch may check the embedding origin against `parent`; the path is never sent.
    'referrer-policy': 'strict-origin',
  };
  const parentUrls = [config.publicUrl, ...config.corsOrigins];

  app.get(
    '/streams/:channel',
    {
      schema: {
        operationId: 'getStreamPage',
        summary: 'The page that hosts the Twitch player',
        params: z.object({ channel: channelSchema }),
        response: { 200: describeContent('text/html'), ...errorResponses },
      },
    },
    async ({ params }, reply) => {
      reply.headers(headers);
      return renderPlayerPage(params, twitchScriptUrl, parentUrls);
    },
  );

  app.get(
    '/streams/videos/:videoId',
    {
      schema: {
        operationId: 'getVideoPage',
        summary: 'The page that hosts the Twitch player, for a past broadcast',
        params: z.object({ videoId: videoIdSchema }),
        querystring: videoQuerySchema,
        response: { 200: describeContent('text/html'), ...errorResponses },
      },
    },
    async ({ params: { videoId }, query: { startSeconds, endSeconds, controls } }, reply) => {
      reply.headers(headers);
      const source = { videoId, startSeconds, endSeconds, hasControls: controls === 'true' };
      return renderPlayerPage(source, twitchScriptUrl, parentUrls);
    },
  );
}
