import type { FastifyInstance } from 'fastify';
import { listArchivedSplitIds, listPublishedSplits } from '../season/calendar';
import { getParentId } from '../season/ids';
import { LEAGUES } from '../season/leagues';
import { TEAMS } from '../season/teams';
import { getMatchState } from '../season/timeline';
import type { MatchState, PlannedSplit, Split, Stage, Team } from '../season/types';
import { listMatches, listSplits, type FeedState } from '../state';
import { sendFault } from './faults';
import { registerGameRoutes } from './gameRoutes';
import { formatBracketMatch, formatMatch, getMatchKeys } from './matchRecords';
import { getUrl, listFilterIds, selectPage } from './query';
import {
  formatLeague,
  formatPlayer,
  formatSerie,
  formatTeam,
  formatTournament,
  type ProviderRecord,
} from './records';

export const FEED_TOKEN = 'stand-in';

const MATCH_LISTS: Record<string, MatchState['status'][]> = {
  '/lol/matches': ['not_started', 'running', 'finished', 'postponed', 'canceled'],
  '/lol/matches/running': ['running'],
  '/lol/matches/upcoming': ['not_started', 'postponed'],
  '/lol/matches/past': ['finished', 'canceled'],
};

// The provider leaves some series without a winner.
const LEAGUE_CODE_WITHOUT_WINNERS = 'LCP';

function findChampion(state: FeedState, split: Split): Team | undefined {
  if (split.league.code === LEAGUE_CODE_WITHOUT_WINNERS) return undefined;
  const now = state.getSeasonTime();
  const final = listPublishedSplits([split.id], now)[0]?.matches.at(-1);
  if (!final) return undefined;
  return (state.controlledMatches.get(final.id) ?? getMatchState(final, now)).winner ?? undefined;
}

function listStages(state: FeedState, plan: PlannedSplit): Stage[] {
  return plan.stages.filter(
    stage => stage.publishedAt <= Math.max(state.getSeasonTime(), plan.split.publishedAt),
  );
}

function listStageMatches(state: FeedState, stageId: number): MatchState[] {
  return listMatches(state, [getParentId(stageId)]).filter(match => match.stage.id === stageId);
}

function listMatchTeams(matches: MatchState[]): Team[] {
  return [...new Set(matches.flatMap(match => match.teams))];
}

function formatRoster(state: FeedState, team: Team, origin: string): ProviderRecord {
  const players = state.players.filter(player => player.teamId === team.id);
  return { ...formatTeam(team, origin), players: players.map(player => formatPlayer(player, origin)) };
}

const COLLECTIONS: Record<string, (state: FeedState, origin: string) => ProviderRecord[]> = {
  '/lol/leagues': (state, origin) => {
    const splits = listSplits(state, listArchivedSplitIds(state.getSeasonTime())).map(plan => plan.split);
    return LEAGUES.map(league => ({
      ...formatLeague(league, origin),
      series: splits
        .filter(split => split.league === league)
        .map(split => formatSerie(split, findChampion(state, split))),
    }));
  },
  '/lol/series': state =>
    listSplits(state).map(plan => ({
      ...formatSerie(plan.split, findChampion(state, plan.split)),
      tournaments: listStages(state, plan).map(formatTournament),
    })),
  '/lol/tournaments': (state, origin) => {
    const matches = listMatches(state);
    return listSplits(state)
      .flatMap(plan => listStages(state, plan))
      .map(stage => ({
        ...formatTournament(stage),
        teams: listMatchTeams(matches.filter(match => match.stage === stage)).map(team =>
          formatTeam(team, origin),
        ),
      }));
  },
  '/lol/teams': (state, origin) => TEAMS.map(team => formatRoster(state, team, origin)),
  '/lol/players': (state, origin) =>
    state.players.map(player => {
      const team = TEAMS.find(candidate => candidate.id === player.teamId && player.isActive);
      return { ...formatPlayer(player, origin), current_team: team ? formatTeam(team, origin) : null };
    }),
};

/** Registers the provider's endpoints, behind its bearer token. */
export async function registerProviderRoutes(
  app: FastifyInstance,
  { state }: { state: FeedState },
): Promise<void> {
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${FEED_TOKEN}`) {
      return reply.code(401).send({ error: 'Token is missing' });
    }
    return sendFault(state.fault, reply.header('x-rate-limit-remaining', 1000));
  });

  app.register(registerGameRoutes, { state });

  for (const [path, listRecords] of Object.entries(COLLECTIONS)) {
    app.get(path, async (request, reply) => {
      const url = getUrl(request);
      return selectPage(listRecords(state, url.origin), record => record, url, reply);
    });
  }

  for (const [path, statuses] of Object.entries(MATCH_LISTS)) {
    app.get(path, async (request, reply) => {
      const url = getUrl(request);
      const splitIds = [...listFilterIds(url, 'serie_id'), ...listFilterIds(url, 'id').map(getParentId)];
      const matches = listMatches(state, splitIds).filter(match => statuses.includes(match.status));
      return selectPage(matches, getMatchKeys, url, reply).map(match =>
        formatMatch(match, findChampion(state, match.stage.split), url.origin),
      );
    });
  }

  app.get<{ Params: { id: string } }>('/tournaments/:id/brackets', async (request, reply) => {
    const url = getUrl(request);
    const matches = listStageMatches(state, Number(request.params.id));
    return selectPage(matches, getMatchKeys, url, reply).map(match => formatBracketMatch(match, url.origin));
  });

  app.get<{ Params: { id: string } }>('/tournaments/:id/rosters', async request => {
    const teams = listMatchTeams(listStageMatches(state, Number(request.params.id)));
    return { type: 'Team', rosters: teams.map(team => formatRoster(state, team, getUrl(request).origin)) };
  });
}
