import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { leagueIdListSchema } from '../content/leagues/schemas.js';
import { matchSchema } from '../content/matches/schemas.js';
import { createLimitSchema } from '../content/paging.js';
import { createPageSchema, errorResponses, idParamsSchema, idSchema } from '../schemas.js';
import { statisticsQuerySchema } from '../content/statistics/schemas.js';
import { listAllTeamsPage } from '../content/teams/allTeams.js';
import { teamDetailSchema, teamMatchQuerySchema } from '../content/teams/detailSchemas.js';
import { listTeamPage } from '../content/teams/queries.js';
import { teamSchema } from '../content/teams/schemas.js';
import { loadTeamDetail, loadTeamMatchPage } from '../content/teams/teamDetail.js';

export function registerTeamRoutes(app: Api, { pool, clock }: Dependencies): void {
  app.get(
    '/teams',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listTeams',
        summary: "The teams of each regional league's current split, by league and name",
        querystring: z.object({
          scope: z
            .enum(['current', 'all'])
            .default('current')
            .describe('all lists every team with a match, by name'),
          league: leagueIdListSchema.optional(),
          cursor: idSchema.optional(),
          limit: createLimitSchema(100),
        }),
        response: { 200: createPageSchema(teamSchema), ...errorResponses },
      },
    },
    ({ query }) => (query.scope === 'all' ? listAllTeamsPage(pool, query) : listTeamPage(pool, query)),
  );

  app.get(
    '/teams/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getTeam',
        summary: 'A team with its roster, standing, statistics, matches and related news',
        params: idParamsSchema,
        querystring: statisticsQuerySchema,
        response: { 200: teamDetailSchema, ...errorResponses },
      },
    },
    ({ params, query }) => loadTeamDetail(pool, params.id, query.splitId, clock.now()),
  );

  app.get(
    '/teams/:id/matches',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listTeamMatches',
        summary: "All of a team's upcoming matches or results, in the order of its profile",
        params: idParamsSchema,
        querystring: teamMatchQuerySchema,
        response: { 200: createPageSchema(matchSchema), ...errorResponses },
      },
    },
    ({ params, query }) => loadTeamMatchPage(pool, params.id, query, clock.now()),
  );
}
