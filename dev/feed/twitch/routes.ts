// Stands in for Twitch's token endpoint, Get Users and Get Videos: https://dev.twitch.tv/docs/api/reference
import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FeedState } from '../state';
import { getChannel, getUserId, listVideos, type Video } from './videos';

export const TWITCH_PATH = '/twitch';
export const TWITCH_CLIENT_ID = 'stand-in-client';
export const TWITCH_CLIENT_SECRET = 'stand-in-secret';

const TOKEN_LIFETIME_SECONDS = 5_011_271;

const tokenRequestSchema = z.object({
  client_id: z.literal(TWITCH_CLIENT_ID),
  client_secret: z.literal(TWITCH_CLIENT_SECRET),
  grant_type: z.literal('client_credentials'),
});
const userQuerySchema = z.object({ login: z.string().regex(/^[a-z\d]\w{1,24}$/) });
const videoQuerySchema = z.object({
  user_id: z.string().regex(/^\d+$/),
  type: z.literal('archive'),
  first: z.coerce.number().int().min(1).max(100).default(20),
  after: z.coerce.number().int().default(0),
});

function formatVideo(video: Video, userId: string): Record<string, unknown> {
  const seconds = Math.round(video.durationMs / 1000);
  return {
    id: video.id,
    user_id: userId,
    user_login: getChannel(userId),
    title: video.title,
    created_at: new Date(video.createdAt).toISOString().replace(/\.\d+/, ''),
    viewable: 'public',
    type: 'archive',
    duration: `${Math.floor(seconds / 3600)}h${Math.floor(seconds / 60) % 60}m${seconds % 60}s`,
  };
}

export async function registerTwitchRoutes(
  app: FastifyInstance,
  { state }: { state: FeedState },
): Promise<void> {
  const authorizations = new Set<string | undefined>();

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.code(400).send({ error: 'Bad Request', status: 400, message: z.prettifyError(error) });
  });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  app.post('/oauth2/token', async ({ body }) => {
    tokenRequestSchema.parse(body);
    const token = randomUUID();
    authorizations.add(`Bearer ${token}`);
    return { access_token: token, expires_in: TOKEN_LIFETIME_SECONDS, token_type: 'bearer' };
  });

  await app.register(async helix => {
    helix.addHook('onRequest', async ({ headers }, reply) => {
      if (authorizations.has(headers.authorization) && headers['client-id'] === TWITCH_CLIENT_ID) return;
      return reply.code(401).send({ error: 'Unauthorized', status: 401, message: 'Invalid OAuth token' });
    });

    helix.get('/helix/users', async ({ query }) => {
      const { login } = userQuerySchema.parse(query);
      return { data: [{ id: getUserId(login), login }] };
    });

    helix.get('/helix/videos', async ({ query }) => {
      const { user_id: userId, first, after } = videoQuerySchema.parse(query);
      const videos = listVideos(state, getChannel(userId));
      const endIndex = after + first;
      return {
        data: videos.slice(after, endIndex).map(video => formatVideo(video, userId)),
        pagination: endIndex < videos.length ? { cursor: String(endIndex) } : {},
      };
    });
  });
}
