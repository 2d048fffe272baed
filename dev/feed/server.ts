import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Fastify, { type FastifyInstance } from 'fastify';
import { registerArtworkRoutes } from './artwork';
import { registerControlRoutes } from './control/routes';
import { registerNewsRoutes } from './news/routes';
import { registerProviderRoutes } from './provider/routes';
import type { FeedState } from './state';
import { registerTwitchRoutes, TWITCH_PATH } from './twitch/routes';

export const TWITCH_SCRIPT_PATH = `${TWITCH_PATH}/embed.js`;

const CONTROL_PAGE_FILES = [
  { url: '/', fileName: 'control.html', type: 'text/html' },
  { url: '/control.css', fileName: 'control.css', type: 'text/css' },
  { url: '/control.js', fileName: 'control.js', type: 'text/javascript' },
];

function readPublicFile(fileName: string): Promise<string> {
  return readFile(path.join(__dirname, 'public', fileName), 'utf8');
}

/** Creates the stand-in for the feed provider, the news site and Twitch, with its control API and page. */
export function createFeedServer(state: FeedState): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  app.register(registerProviderRoutes, { state });
  app.register(registerNewsRoutes, { state });
  app.register(registerArtworkRoutes);
  app.register(registerTwitchRoutes, { state, prefix: TWITCH_PATH });
  app.register(registerControlRoutes, { state, prefix: '/control' });

  app.get(TWITCH_SCRIPT_PATH, async (_request, reply) => {
    const script = await readPublicFile('twitch.js');
    return reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(script.replace('%TWITCH_MODE%', state.twitchMode));
  });
  for (const { url, fileName, type } of CONTROL_PAGE_FILES) {
    app.get(url, async (_request, reply) =>
      reply.type(`${type}; charset=utf-8`).send(await readPublicFile(fileName)),
    );
  }
  return app;
}
