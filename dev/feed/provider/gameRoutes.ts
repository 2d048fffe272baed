import type { FastifyInstance, FastifyReply } from 'fastify';
import { CHAMPIONS, getChampionVersion, listChampionVersions } from '../games/champions';
import { getPatchIndex } from '../games/patches';
import { findMatch, type FeedState } from '../state';
import { formatChampion, formatGameWithStatistics, GAME_IDS_PER_MATCH, listGameIndexes } from './gameRecords';
import { getUrl, selectPage } from './query';

interface IdRoute {
  Params: { id: string };
}

const VERSION_FILTER = 'filter[videogame_version]';

function sendNotFound(reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ error: 'Record not found' });
}

/** Registers the champions, which every plan includes, and the game statistics, which the free plan lacks. */
export async function registerGameRoutes(
  app: FastifyInstance,
  { state }: { state: FeedState },
): Promise<void> {
  const getCurrentPatchIndex = (): number => getPatchIndex(Math.max(Date.now(), state.getSeasonTime()));

  app.get('/lol/champions', async (request, reply) => {
    const url = getUrl(request);
    const patchIndex = getCurrentPatchIndex();
    const versions =
      url.searchParams.get(VERSION_FILTER) === 'all'
        ? listChampionVersions(patchIndex)
        : CHAMPIONS.map(champion => getChampionVersion(champion, patchIndex));
    return selectPage(versions, ({ id }) => ({ id, videogame_version: 'all' }), url, reply).map(version =>
      formatChampion(version, url.origin),
    );
  });

  app.get<IdRoute>('/lol/champions/:id', async (request, reply) => {
    const version = listChampionVersions(getCurrentPatchIndex()).find(
      ({ id }) => id === Number(request.params.id),
    );
    return version ? formatChampion(version, getUrl(request).origin) : sendNotFound(reply);
  });

  const paidRouteOptions = {
    preHandler: async (_request: unknown, reply: FastifyReply) =>
      state.plan === 'free' ? reply.code(403).send({ error: 'Access Denied' }) : undefined,
  };

  app.get<IdRoute>('/lol/matches/:id/games', paidRouteOptions, async (request, reply) => {
    const match = findMatch(state, Number(request.params.id));
    if (!match) return sendNotFound(reply);
    return listGameIndexes(match).map(index =>
      formatGameWithStatistics(match, index, getUrl(request).origin),
    );
  });

  app.get<IdRoute>('/lol/games/:id', paidRouteOptions, async (request, reply) => {
    const gameId = Number(request.params.id);
    const match = findMatch(state, Math.floor(gameId / GAME_IDS_PER_MATCH));
    const index = gameId % GAME_IDS_PER_MATCH;
    if (!match || !listGameIndexes(match).includes(index)) return sendNotFound(reply);
    return formatGameWithStatistics(match, index, getUrl(request).origin);
  });
}
