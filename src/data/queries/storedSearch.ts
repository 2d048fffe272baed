import type { Query, QueryClient } from '@tanstack/react-query';

import type { FollowTarget } from '@domain/followChanges';
import { splitAtMatch } from '@domain/textMatch';
import type { League, PlayerDetail, PlayerWithTeam, SearchResults, Team, TeamDetail } from '@domain/types';

import { getResourceName, type ResourceName } from './queryClient';

const MAX_RESULT_COUNT = 30;

/** Where the data of each resource holds leagues, teams and players. */
const RECORD_LOCATIONS: Partial<Record<ResourceName, (data: never) => Partial<SearchResults>>> = {
  search: (results: SearchResults) => results,
  leagues: (leagues: League[]) => ({ leagues }),
  teams: (teams: Team[]) => ({ teams }),
  team: (team: TeamDetail) => ({ teams: [team], players: team.roster.map(player => ({ ...player, team })) }),
  players: (players: PlayerWithTeam[]) => ({ players }),
  player: (player: PlayerDetail) => ({ players: [player] }),
  favourites: (follows: FollowTarget[]) => ({
    teams: follows.flatMap(target => (target.kind === 'team' ? [target.team] : [])),
    players: follows.flatMap(target => (target.kind === 'player' ? [target.player] : [])),
  }),
};

function containsText(name: string, text: string): boolean {
  return splitAtMatch(name, text).match !== '';
}

function startsWord(name: string, text: string): boolean {
  const { before, match } = splitAtMatch(name, text);
  return match !== '' && (before === '' || before.endsWith(' '));
}

/** Keeps the last record of each id, and puts first the names in which `text` starts a word. */
function rankHits<Item extends { id: string }>(
  items: Item[],
  getName: (item: Item) => string,
  text: string,
): Item[] {
  const getRank = (item: Item): number => (startsWord(getName(item), text) ? 0 : 1);
  return [...new Map(items.map(item => [item.id, item])).values()]
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_RESULT_COUNT);
}

function searchQueryData(query: Query, text: string): SearchResults {
  const getRecords = RECORD_LOCATIONS[getResourceName(query)];
  const { leagues = [], teams = [], players = [] } = getRecords?.(query.state.data as never) ?? {};
  return {
    leagues: leagues.filter(({ code }) => containsText(code, text)),
    teams: teams.filter(({ name, code }) => containsText(name, text) || containsText(code, text)),
    players: players.filter(
      ({ handle, fullName }) => containsText(handle, text) || containsText(fullName ?? '', text),
    ),
  };
}

/** Searches the cached records. Undefined without a hit, since the cache cannot tell that none exists. */
export function searchStoredRecords(
  queryClient: QueryClient,
  text: string,
): { results: SearchResults; updatedAt: number } | undefined {
  const sources = queryClient
    .getQueryCache()
    .findAll({ predicate: query => query.state.data !== undefined })
    .map(query => ({ ...searchQueryData(query, text), updatedAt: query.state.dataUpdatedAt }))
    .filter(({ leagues, teams, players }) => leagues.length + teams.length + players.length > 0)
    .sort((first, second) => first.updatedAt - second.updatedAt);

  const latest = sources.at(-1);
  const results = {
    leagues: rankHits(
      sources.flatMap(source => source.leagues),
      league => league.code,
      text,
    ),
    teams: rankHits(
      sources.flatMap(source => source.teams),
      team => `${team.code} ${team.name}`,
      text,
    ),
    players: rankHits(
      sources.flatMap(source => source.players),
      player => player.handle,
      text,
    ),
  };
  return latest && { results, updatedAt: latest.updatedAt };
}
