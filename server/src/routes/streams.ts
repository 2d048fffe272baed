import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { buildPlayerPolicy, renderPlayerPage } from '../content/streams/playerPage.js';

const channelSchema = z.string().regex(/^\w{1,25}$/, 'expected a Twitch channel name');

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
      return renderPlayerPage(params.channel, twitchScriptUrl, parentUrls);
    },
  );
}
