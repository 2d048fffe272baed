import { formatPatchName, getPatchIndex } from '../games/patches';
import { countWins } from '../season/series';
import type { MatchState, Team } from '../season/types';
import { CO_STREAMS } from '../twitch/channels';
import { formatGame, listGameIndexes } from './gameRecords';
import {
  formatLeague,
  formatSerie,
  formatTeam,
  formatTime,
  formatTournament,
  type ProviderRecord,
} from './records';

function formatStream(channel: string, language: string): ProviderRecord {
  return {
    raw_url: `https://www.twitch.tv/${channel}`,
    embed_url: `https://player.twitch.tv/?channel=${channel}`,
    language,
    main: language === 'en',
    official: language === 'en',
  };
}

/** As in the provider's lists, the official stream is not the first, and one stream is not on Twitch. */
function formatStreams(channel: string): ProviderRecord[] {
  return [
    { raw_url: 'http://video.example/live', embed_url: null, language: 'zh', main: false, official: false },
    ...CO_STREAMS.map(stream => formatStream(stream.channel, stream.language)),
    formatStream(channel, 'en'),
  ];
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
    games: listGameIndexes(match).map(index => formatGame(match, index)),
    streams_list: match.channel ? formatStreams(match.channel) : [],
    videogame_version: match.startedAt && { name: formatPatchName(getPatchIndex(match.startedAt)) },
  };
}

export function formatMatch(match: MatchState, champion: Team | undefined, origin: string): ProviderRecord {
  return {
    ...formatMatchFields(match, origin),
    league: formatLeague(match.stage.split.league, origin),
    serie: formatSerie(match.stage.split, champion),
    tournament: formatTournament(match.stage),
  };
}

export function formatBracketMatch(match: MatchState, origin: string): ProviderRecord {
  return {
    ...formatMatchFields(match, origin),
    previous_matches: match.sources.map(source => ({ match_id: source.matchId, type: source.outcome })),
  };
}
