import { z } from 'zod';
import type { ResponseCache } from '../../cache/responseCache.js';
import type { Dependencies } from '../../dependencies.js';
import type { Api } from '../api.js';
import { leagueIdListSchema } from '../leagues/schemas.js';
import { createLimitSchema } from '../paging.js';
import { createPageSchema, errorResponses, idParamsSchema, idSchema } from '../schemas.js';
import { teamDetailSchema } from './detailSchemas.js';
import { listTeamPage } from './queries.js';
import { teamSchema } from './schemas.js';
import { loadTeamDetail } from './teamDetail.js';

export function registerTeamRoutes(app: Api, { pool, clock }: Dependencies, cache: ResponseCache): void {
  app.get(
    '/teams',
    {
      schema: {
        operationId: 'listTeams',
        summary: "The teams of each regional league's current split, by league and name",
        querystring: z.object({
          league: leagueIdListSchema.optional(),
          cursor: idSchema.optional(),
          limit: createLimitSchema(100),
        }),
        response: { 200: createPageSchema(teamSchema), ...errorResponses },
      },
    },
    ({ query }, reply) => cache.sendJson(reply, () => listTeamPage(pool, query)),
  );

  app.get(
    '/teams/:id',
    {
      schema: {
        operationId: 'getTeam',
        summary: 'A team with its roster, standing, matches and related news',
        params: idParamsSchema,
        response: { 200: teamDetailSchema, ...errorResponses },
      },
    },
    ({ params }, reply) => cache.sendJson(reply, () => loadTeamDetail(pool, params.id, clock.now())),
  );
}
