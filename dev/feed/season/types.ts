/** Every time in the stand-in feed is a Unix timestamp in milliseconds. */

export interface Emblem {
  /** The name of a game-icons.net icon. */
  icon: string;
  color: string;
}

export interface League extends Emblem {
  /** The provider's id of the real league, which the server selects by. */
  id: number;
  code: string;
  name: string;
  channel: string;
}

export interface Team extends Emblem {
  id: number;
  name: string;
  code: string;
  country: string;
  /** From 0 to 1; the difference between two ratings biases each game. */
  rating: number;
}

export interface PersonalDetails {
  firstName: string;
  lastName: string;
  bornAt: number;
}

export interface Player {
  id: number;
  handle: string;
  /** Null for the players whose details the provider lacks. */
  details: PersonalDetails | null;
  role: string;
  nationality: string;
  /** The provider keeps listing a free agent under their last team, as inactive. */
  teamId: number;
  isActive: boolean;
}

export interface Split {
  id: number;
  league: League;
  name: string;
  year: number;
  startsAt: number;
  endsAt: number;
  publishedAt: number;
}

export interface Stage {
  id: number;
  split: Split;
  name: string;
  hasBracket: boolean;
  startsAt: number;
  endsAt: number;
  /** The feed omits the stage and its matches before this time. */
  publishedAt: number;
}

export type BestOf = 1 | 3 | 5;

export interface MatchSource {
  matchId: number;
  outcome: 'winner' | 'loser';
}

/** One side of a planned match. The feed omits it (TBD) before `knownAt`. */
export interface Entrant {
  team: Team;
  knownAt: number;
  source?: MatchSource;
}

export interface Slot {
  id: number;
  startsAt: number;
  endsAt: number;
}

export type Incident = 'postponed' | 'cancelled' | 'forfeit';

/** A match with its whole future decided. `getMatchState` reveals the part that has happened. */
export interface PlannedMatch extends Slot {
  stage: Stage;
  round: string;
  bestOf: BestOf;
  entrants: [Entrant, Entrant];
  gameWinners: Team[];
  winner: Team;
  loser: Team;
  incident?: Incident;
}

export interface PlannedSplit {
  split: Split;
  stages: Stage[];
  matches: PlannedMatch[];
}

export interface GameTimes {
  startedAt: number;
  endedAt: number | null;
}

export interface MatchState {
  id: number;
  stage: Stage;
  round: string;
  bestOf: BestOf;
  teams: Team[];
  sources: MatchSource[];
  status: 'not_started' | 'running' | 'finished' | 'postponed' | 'canceled';
  gameWinners: Team[];
  /** One entry per game that has started. */
  gameTimes: GameTimes[];
  /** Set on a finished match, and on a canceled one when it is a forfeit. */
  winner: Team | null;
  channel: string | null;
  scheduledAt: number;
  originalScheduledAt: number;
  startedAt: number | null;
  endedAt: number | null;
  modifiedAt: number;
}
