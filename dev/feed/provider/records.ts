import { countWins } from '../season/series';
import type { League, MatchState, Player, Split, Stage, Team } from '../season/types';

/** A record in the provider's JSON format. */
export type ProviderRecord = Record<string, unknown>;

// The provider has photos of only some players.
const TEAM_ID_WITH_PHOTOS = 101;

function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString().replace('.000', '');
}

export function formatLeague(league: League, origin: string): ProviderRecord {
  return {
    id: league.id,
    name: league.name,
    slug: `league-of-legends-${league.code.toLowerCase()}`,
    image_url: `${origin}/images/logos/${league.code}.png`,
    url: null,
  };
}

export function formatSerie(split: Split): ProviderRecord {
  return {
    id: split.id,
    league_id: split.league.id,
    full_name: `${split.name} ${split.year}`.trim(),
    name: null,
    season: split.name || null,
    year: split.year,
    begin_at: formatTime(split.startsAt),
    end_at: formatTime(split.endsAt),
    winner_id: null,
  };
}

export function formatTournament(stage: Stage): ProviderRecord {
  return {
    id: stage.id,
    name: stage.name,
    serie_id: stage.split.id,
    league_id: stage.split.league.id,
    begin_at: formatTime(stage.split.startsAt),
    end_at: formatTime(stage.split.endsAt),
    has_bracket: stage.hasBracket,
    tier: 'a',
  };
}

export function formatTeam(team: Team, origin: string): ProviderRecord {
  return {
    id: team.id,
    name: team.name,
    acronym: team.code,
    location: team.country,
    slug: team.code.toLowerCase(),
    image_url: `${origin}/images/logos/${team.code}.png`,
    dark_mode_image_url: null,
  };
}

export function formatPlayer(player: Player, origin: string): ProviderRecord {
  return {
    id: player.id,
    name: player.handle,
    role: player.role,
    nationality: player.nationality,
    image_url: player.teamId === TEAM_ID_WITH_PHOTOS ? `${origin}/images/portraits/WLF.png` : null,
    active: player.isActive,
  };
}

/** The provider lists bestOf games until the series ends, and then only those that were played. */
function formatGames(match: MatchState): ProviderRecord[] {
  const gameCount = match.status === 'finished' ? match.gameWinners.length : match.bestOf;
  return Array.from({ length: gameCount }, (_, index) => {
    const winner = match.gameWinners[index];
    const isRunning = match.status === 'running' && index === match.gameWinners.length;
    const unfinishedStatus = isRunning ? 'running' : 'not_started';
    return {
      id: match.id * 10 + index,
      position: index + 1,
      status: winner ? 'finished' : unfinishedStatus,
      finished: winner !== undefined,
      forfeit: false,
      winner: { id: winner?.id ?? null, type: 'Team' },
    };
  });
}

function formatStream(channel: string): ProviderRecord {
  return {
    raw_url: `https://www.twitch.tv/${channel}`,
    embed_url: `https://player.twitch.tv/?channel=${channel}`,
    language: 'en',
    main: true,
    official: true,
  };
}

/** Returns the fields that requests filter and sort by, which cost far less than the whole record. */
export function getMatchKeys(match: MatchState): ProviderRecord {
  return {
    id: match.id,
    status: match.status,
    league_id: match.stage.split.league.id,
    serie_id: match.stage.split.id,
    tournament_id: match.stage.id,
    scheduled_at: match.scheduledAt,
    modified_at: match.modifiedAt,
  };
}

/** Returns the fields that the match list and the bracket have in common. */
function formatMatchFields(match: MatchState, origin: string): ProviderRecord {
  const [codeA = 'TBD', codeB = 'TBD'] = match.teams.map(team => team.code);
  return {
    ...getMatchKeys(match),
    name: `${match.round}: ${codeA} vs ${codeB}`,
    match_type: 'best_of',
    number_of_games: match.bestOf,
    scheduled_at: formatTime(match.scheduledAt),
    original_scheduled_at: formatTime(match.originalScheduledAt),
    rescheduled: match.scheduledAt !== match.originalScheduledAt,
    begin_at: formatTime(match.startedAt),
    end_at: formatTime(match.endedAt),
    modified_at: formatTime(match.modifiedAt),
    forfeit: match.status === 'canceled' && match.winner !== null,
    draw: false,
    game_advantage: null,
    winner_id: match.winner?.id ?? null,
    opponents: match.teams.map(team => ({ type: 'Team', opponent: formatTeam(team, origin) })),
    // The provider orders results independently of opponents.
    results: match.teams
      .toSorted((first, second) => first.id - second.id)
      .map(team => ({ team_id: team.id, score: countWins(match.gameWinners, team) })),
    games: formatGames(match),
    streams_list: match.channel ? [formatStream(match.channel)] : [],
  };
}

export function formatMatch(match: MatchState, origin: string): ProviderRecord {
  return {
    ...formatMatchFields(match, origin),
    league: formatLeague(match.stage.split.league, origin),
    serie: formatSerie(match.stage.split),
    tournament: formatTournament(match.stage),
  };
}

export function formatBracketMatch(match: MatchState, origin: string): ProviderRecord {
  return {
    ...formatMatchFields(match, origin),
    previous_matches: match.sources.map(source => ({ match_id: source.matchId, type: source.outcome })),
  };
}
