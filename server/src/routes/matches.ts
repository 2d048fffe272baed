import type { FastifyRequest } from 'fastify';
import { createInvalidSessionError } from '../accounts/sessions.js';
import { loadMatchDetail, loadMatchGames } from '../content/matches/matchDetail.js';
import { listMatchPage } from '../content/matches/matchPage.js';
import {
  matchDetailSchema,
  matchGamesSchema,
  matchListQuerySchema,
  matchSchema,
} from '../content/matches/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { listFavouriteMatchPage } from '../follows/favourites/matchPage.js';
import { createPageSchema, errorResponses, idParamsSchema } from '../schemas.js';
import type { Api } from './api.js';
import { findSession } from './sessionHooks.js';

function asksForFavourites({ query }: FastifyRequest<{ Querystring: { favourites?: string } }>): boolean {
  return query.favourites === 'true';
}

export function registerMatchRoutes(app: Api, { pool, clock }: Dependencies): void {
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
    request => {
      const { favourites, includeOngoing, ...query } = request.query;
      const filter = { ...query, ongoingAt: includeOngoing === 'true' ? clock.now() : undefined };
      if (favourites !== 'true') return listMatchPage(pool, filter);

      const session = findSession(request);
      if (!session) throw createInvalidSessionError();
      return listFavouriteMatchPage(pool, session.userId, filter);
    },
  );

  app.get(
    '/matches/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getMatch',
        summary: 'A match with its games, streams, head-to-head, form, standings and rosters',
        params: idParamsSchema,
        response: { 200: matchDetailSchema, ...errorResponses },
      },
    },
    ({ params }) => loadMatchDetail(pool, params.id),
  );

  app.get(
    '/matches/:id/games',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getMatchGames',
        summary: "The drafts and scoreboards of a match's games",
        params: idParamsSchema,
        response: { 200: matchGamesSchema, ...errorResponses },
      },
    },
    ({ params }) => loadMatchGames(pool, params.id),
  );
}
