import type { FastifyReply } from 'fastify';
import { createInvalidSessionError } from '../accounts/sessions.js';
import { computeEtag, sendPrivateJson } from '../plugins/conditionalResponse.js';
import type { ResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { findFavouriteIds } from '../follows/favourites/favouriteIds.js';
import { createPageSchema, errorResponses, idParamsSchema } from '../schemas.js';
import { findSession } from './sessionHooks.js';
import { loadMatchDetail } from '../content/matches/matchDetail.js';
import { listMatchPage, type MatchFilter } from '../content/matches/queries.js';
import { matchDetailSchema, matchListQuerySchema, matchSchema } from '../content/matches/schemas.js';

export function registerMatchRoutes(app: Api, { pool }: Dependencies, cache: ResponseCache): void {
  async function sendFavouriteMatches(reply: FastifyReply, filter: MatchFilter): Promise<void> {
    const session = findSession(reply.request);
    if (!session) throw createInvalidSessionError();

    const { teamIds, playerTeamIds, leagueIds } = await findFavouriteIds(pool, session.userId);
    const scope = { teamIds: [...teamIds, ...playerTeamIds], leagueIds };
    const body = Buffer.from(JSON.stringify(await listMatchPage(pool, { ...filter, scope })));
    sendPrivateJson(reply, computeEtag(body), () => body);
  }

  app.get(
    '/matches',
    {
      schema: {
        operationId: 'listMatches',
        summary: 'Matches by start time',
        security: [{}, { bearer: [] }],
        querystring: matchListQuerySchema,
        response: { 200: createPageSchema(matchSchema), ...errorResponses },
      },
    },
    ({ query }, reply) => {
      const { league, team, status, favourites, ...rest } = query;
      const filter = { ...rest, leagueIds: league, opponentIds: team ? [team] : [], statuses: status };
      return favourites === 'true'
        ? sendFavouriteMatches(reply, filter)
        : cache.sendJson(reply, () => listMatchPage(pool, filter));
    },
  );

  app.get(
    '/matches/:id',
    {
      schema: {
        operationId: 'getMatch',
        summary: 'A match with its head-to-head, form, standings and rosters',
        params: idParamsSchema,
        response: { 200: matchDetailSchema, ...errorResponses },
      },
    },
    ({ params }, reply) => cache.sendJson(reply, () => loadMatchDetail(pool, params.id)),
  );
}
