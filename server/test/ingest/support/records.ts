// Records in the provider's format. Dates surround TEST_NOW, 2027-01-20T12:00:00Z.

export type ProviderRecord = { id: number } & Record<string, unknown>;
type Overrides = Record<string, unknown>;

export const LEC_ID = 4197;
export const LCK_ID = 293;
export const WORLDS_ID = 297;

export function buildPlayer(id: number, overrides: Overrides = {}) {
  return {
    id,
    name: `Player ${id}`,
    active: true,
    role: 'mid',
    nationality: 'FR',
    image_url: null,
    ...overrides,
  };
}

export function buildTeam(id: number, overrides: Overrides = {}) {
  return { id, name: `Team ${id}`, acronym: `T${id}`, image_url: null, players: [], ...overrides };
}

export function buildSerie(id = 10, overrides: Overrides = {}) {
  return { id, full_name: 'Winter 2027', begin_at: '2027-01-09T00:00:00Z', end_at: null, ...overrides };
}

export function buildLeague(id: number, series: unknown[], overrides: Overrides = {}) {
  return { id, name: `League ${id}`, image_url: null, series, ...overrides };
}

export function buildTournament(id = 100, name = 'Regular Season') {
  return { id, name, begin_at: null };
}

export const PLAYOFFS = buildTournament(200, 'Playoffs');

interface MatchOptions extends Overrides {
  teamIds?: number[];
  /** The winner of each game played so far. It also determines the score. */
  gameWinnerIds?: number[];
}

export function buildMatch(
  id: number,
  { teamIds = [1, 2], gameWinnerIds = [], ...overrides }: MatchOptions = {},
) {
  const serie = (overrides.serie ?? buildSerie()) as ProviderRecord;
  return {
    id,
    name: 'T1 vs T2',
    status: 'not_started',
    match_type: 'best_of',
    number_of_games: 3,
    scheduled_at: '2027-01-20T13:00:00Z',
    begin_at: null,
    end_at: null,
    modified_at: '2027-01-20T11:00:00Z',
    forfeit: false,
    winner_id: null,
    league_id: LEC_ID,
    serie_id: serie.id,
    serie,
    tournament: buildTournament(),
    opponents: teamIds.map(teamId => ({ type: 'Team', opponent: buildTeam(teamId) })),
    results: teamIds.map(teamId => ({
      team_id: teamId,
      score: gameWinnerIds.filter(id => id === teamId).length,
    })),
    games: [1, 2, 3].map(position => ({ position, winner: { id: gameWinnerIds[position - 1] ?? null } })),
    streams_list: [],
    ...overrides,
  };
}

/** A best-of-3 that `winnerId` won 2-0. */
export function buildResult(id: number, winnerId: number, loserId: number, overrides: Overrides = {}) {
  return buildMatch(id, {
    status: 'finished',
    scheduled_at: '2027-01-16T13:00:00Z',
    teamIds: [winnerId, loserId],
    gameWinnerIds: [winnerId, winnerId],
    ...overrides,
  });
}
