import type { FastifyRequest } from 'fastify';
import { createInvalidSessionError } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { findFavouriteIds } from '../follows/favourites/favouriteIds.js';
import { createPageSchema, errorResponses, idParamsSchema } from '../schemas.js';
import { findSession } from './sessionHooks.js';
import { loadMatchDetail } from '../content/matches/matchDetail.js';
import { listMatchPage } from '../content/matches/queries.js';
import { matchDetailSchema, matchListQuerySchema, matchSchema } from '../content/matches/schemas.js';

function asksForFavourites({ query }: FastifyRequest<{ Querystring: { favourites?: string } }>): boolean {
  return query.favourites === 'true';
}

export function registerMatchRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/matches',
    {
      config: { isCacheable: true, isPersonal: asksForFavourites },
      schema: {
        operationId: 'listMatches',
        summary: 'Matches by start time',
        security: [{}, { bearer: [] }],
        querystring: matchListQuerySchema,
        response: { 200: createPageSchema(matchSchema), ...errorResponses },
      },
    },
    async request => {
      const { league, team, status, favourites, ...rest } = request.query;
      const filter = { ...rest, leagueIds: league, opponentIds: team ? [team] : [], statuses: status };
      if (favourites !== 'true') return listMatchPage(pool, filter);

      const session = findSession(request);
      if (!session) throw createInvalidSessionError();
      const { teamIds, playerTeamIds, leagueIds } = await findFavouriteIds(pool, session.userId);
      return listMatchPage(pool, {
        ...filter,
        scope: { teamIds: [...teamIds, ...playerTeamIds], leagueIds },
      });
    },
  );

  app.get(
    '/matches/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getMatch',
        summary: 'A match with its head-to-head, form, standings and rosters',
        params: idParamsSchema,
        response: { 200: matchDetailSchema, ...errorResponses },
      },
    },
    ({ params }) => loadMatchDetail(pool, params.id),
  );
}
