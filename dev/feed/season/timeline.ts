import { DAY_MS, MINUTE_MS } from './time';
import type { GameTimes, MatchState, PlannedMatch } from './types';

export const POSTPONEMENT_MS = 5 * DAY_MS;
/** How long before its start a match is announced as postponed or cancelled. */
const NOTICE_MS = 5 * DAY_MS;
/** How long after its original start a postponed match gets its new date. */
const RESCHEDULING_DELAY_MS = 2 * DAY_MS;
const BREAK_MS = 15 * MINUTE_MS;

function getScheduledState(match: PlannedMatch, now: number): MatchState {
  const knownEntrants = match.entrants.filter(entrant => entrant.knownAt <= now);
  return {
    id: match.id,
    stage: match.stage,
    round: match.round,
    bestOf: match.bestOf,
    teams: knownEntrants.map(entrant => entrant.team),
    sources: match.entrants.flatMap(entrant => entrant.source ?? []),
    status: 'not_started',
    gameWinners: [],
    gameTimes: [],
    winner: null,
    channel: match.stage.split.league.channel,
    scheduledAt: match.startsAt,
    originalScheduledAt: match.startsAt,
    startedAt: null,
    endedAt: null,
    modifiedAt: Math.max(match.stage.publishedAt, ...knownEntrants.map(entrant => entrant.knownAt)),
  };
}

/** Applies the games that have started by `now`. They divide the match's slot evenly, with breaks between. */
function applyPlayedGames(state: MatchState, match: PlannedMatch, now: number): MatchState {
  const startedAt = state.scheduledAt;
  if (now < startedAt) return state;
  const gameMs = (match.endsAt - match.startsAt) / match.gameWinners.length;
  const gameTimes = match.gameWinners
    .map((_, index): GameTimes => {
      const endedAt = startedAt + (index + 1) * gameMs;
      return {
        startedAt: index === 0 ? startedAt : endedAt - gameMs + BREAK_MS,
        endedAt: endedAt <= now ? endedAt : null,
      };
    })
    .filter(game => game.startedAt <= now);
  const gameWinners = match.gameWinners.filter((_, index) => gameTimes[index]?.endedAt);
  const modifiedAt = Math.max(...gameTimes.map(game => game.endedAt ?? game.startedAt));
  const running: MatchState = { ...state, status: 'running', gameWinners, gameTimes, startedAt, modifiedAt };
  if (gameWinners.length < match.gameWinners.length) return running;
  return { ...running, status: 'finished', winner: match.winner, endedAt: modifiedAt };
}

/** Returns what the provider would report about `match` at `now`. */
export function getMatchState(match: PlannedMatch, now: number): MatchState {
  const state = getScheduledState(match, now);
  const announcedAt = match.startsAt - NOTICE_MS;
  const rescheduledAt = match.startsAt + RESCHEDULING_DELAY_MS;
  switch (match.incident) {
    case 'cancelled':
      return now < announcedAt ? state : { ...state, status: 'canceled', modifiedAt: announcedAt };
    case 'forfeit':
      return now < match.startsAt
        ? state
        : { ...state, status: 'canceled', winner: match.winner, modifiedAt: match.startsAt };
    case 'postponed':
      if (now < announcedAt) return state;
      if (now < rescheduledAt) return { ...state, status: 'postponed', modifiedAt: announcedAt };
      return applyPlayedGames(
        { ...state, scheduledAt: match.startsAt + POSTPONEMENT_MS, modifiedAt: rescheduledAt },
        match,
        now,
      );
    default:
      return applyPlayedGames(state, match, now);
  }
}
