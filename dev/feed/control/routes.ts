import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { NEWS_CATEGORIES } from '../news/articles';
import { LEAGUES } from '../season/leagues';
import { countWins } from '../season/series';
import { TEAMS } from '../season/teams';
import { DAY_MS, HOUR_MS } from '../season/time';
import type { MatchState } from '../season/types';
import { FEED_FAULTS, FEED_PLANS, listMatches, TWITCH_MODES, type FeedState } from '../state';
import {
  addMatch,
  addSplit,
  changeMatch,
  deleteMatch,
  publishArticle,
  recreateMatch,
  transferPlayer,
} from './commands';

const modesSchema = z.object({
  fault: z.enum(FEED_FAULTS).optional(),
  plan: z.enum(FEED_PLANS).optional(),
  twitchMode: z.enum(TWITCH_MODES).optional(),
});
const pushesSchema = z.array(z.object({ userId: z.string(), eventKey: z.string() }));

function summariseMatch(match: MatchState): Record<string, unknown> {
  return {
    id: match.id,
    league: match.stage.split.league.code,
    round: match.round,
    bestOf: match.bestOf,
    status: match.status,
    startTime: new Date(match.scheduledAt).toISOString(),
    games: match.gameWinners.map(winner => (winner === match.teams[0] ? 'A' : 'B')),
    teams: match.teams.map(team => ({
      code: team.code,
      name: team.name,
      score: countWins(match.gameWinners, team),
    })),
  };
}

function listControllableMatches(state: FeedState): MatchState[] {
  const now = Date.now();
  return listMatches(state)
    .filter(
      match =>
        state.controlledMatches.has(match.id) ||
        (match.scheduledAt > now - 6 * HOUR_MS && match.scheduledAt < now + DAY_MS),
    )
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
}

/** Registers the control API. Each command validates its own input. */
export async function registerControlRoutes(
  app: FastifyInstance,
  { state }: { state: FeedState },
): Promise<void> {
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof z.ZodError) return reply.code(400).send({ message: z.prettifyError(error) });
    if (error instanceof RangeError) return reply.code(400).send({ message: error.message });
    throw error;
  });

  app.get('/options', async () => ({
    leagues: LEAGUES.map(({ code }) => code),
    teams: TEAMS.map(({ code, name }) => ({ code, name })),
    players: state.players.map(({ handle }) => handle),
    categories: NEWS_CATEGORIES,
    faults: FEED_FAULTS,
    plans: FEED_PLANS,
    twitchModes: TWITCH_MODES,
  }));
  app.get('/state', async () => ({
    fault: state.fault,
    plan: state.plan,
    twitchMode: state.twitchMode,
    matches: listControllableMatches(state).map(summariseMatch),
    mails: state.mails,
    pushes: state.pushes,
  }));

  app.post<{ Body: Parameters<typeof addMatch>[1] }>('/matches', async ({ body }) =>
    summariseMatch(addMatch(state, body)),
  );
  app.post<{ Body: Parameters<typeof changeMatch>[2]; Params: { id: string } }>(
    '/matches/:id',
    async ({ body, params }) => summariseMatch(changeMatch(state, Number(params.id), body)),
  );
  app.post<{ Params: { id: string } }>('/matches/:id/recreate', async ({ params }) =>
    summariseMatch(recreateMatch(state, Number(params.id))),
  );
  app.post<{ Params: { id: string } }>('/matches/:id/delete', async ({ params }, reply) => {
    deleteMatch(state, Number(params.id));
    return reply.code(204).send();
  });
  app.post<{ Body: Parameters<typeof addSplit>[1] }>('/splits', async ({ body }) => ({
    id: addSplit(state, body).id,
  }));
  app.post<{ Body: Parameters<typeof publishArticle>[1] }>('/news', async ({ body }) =>
    publishArticle(state, body),
  );
  app.post<{ Body: Parameters<typeof transferPlayer>[1] }>('/transfers', async ({ body }, reply) => {
    transferPlayer(state, body);
    return reply.code(204).send();
  });
  app.post('/modes', async ({ body }, reply) => {
    Object.assign(state, modesSchema.parse(body));
    return reply.code(204).send();
  });
  app.post('/pushes', async ({ body }, reply) => {
    state.pushes.push(
      ...pushesSchema.parse(body).map(push => ({ ...push, sentAt: new Date().toISOString() })),
    );
    return reply.code(204).send();
  });
}
