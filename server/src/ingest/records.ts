// Each record has the columns of its table that ingest writes, in camel case.

export interface LeagueRecord {
  id: string;
  name: string;
  logoSourceUrl: string | null;
}

export interface SplitRecord {
  id: string;
  leagueId: string;
  name: string;
  startsAt: Date | null;
  endsAt: Date | null;
  isRegular: boolean;
  winnerTeamId: string | null;
}

export interface StageRecord {
  id: string;
  splitId: string;
  name: string;
  hasBracket: boolean;
  startsAt: Date | null;
  endsAt: Date | null;
}

export interface TeamRecord {
  id: string;
  name: string;
  code: string;
  logoSourceUrl: string | null;
}

export interface PlayerRecord {
  id: string;
  handle: string;
  fullName: string | null;
  /** An ISO 8601 date. */
  birthDate: string | null;
  estimatedAge: number | null;
  role: 'top' | 'jungle' | 'mid' | 'bot' | 'support' | 'coach' | null;
  teamId: string | null;
  nationality: string | null;
  photoSourceUrl: string | null;
}

export type BestOf = 1 | 3 | 5;

export interface GameRecord {
  number: number;
  winnerTeamId: string | null;
  status: 'scheduled' | 'live' | 'completed';
  startTime: Date | null;
  lengthSeconds: number | null;
  /** True once the provider's statistics are final. */
  isComplete: boolean;
}

export interface MatchRecord {
  id: string;
  leagueId: string;
  splitId: string;
  stageId: string;
  round: string | null;
  teamAId: string | null;
  teamBId: string | null;
  /** Null when the provider has no time: the stored one is kept. */
  startTime: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
  /** Null for a format that the app does not support: the stored one is kept. */
  bestOf: BestOf | null;
  status: 'scheduled' | 'live' | 'completed' | 'postponed' | 'cancelled';
  scoreA: number;
  scoreB: number;
  games: GameRecord[];
  patch: string | null;
  streams: { channel: string; language: string | null; isOfficial: boolean }[];
  twitchChannel: string | null;
  isForfeit: boolean;
  isTiebreaker: boolean;
  updatedAt: Date;
}

export interface MatchSource {
  matchId: string;
  outcome: 'winner' | 'loser';
}

/** A match with the records that it references. */
export interface MatchBundle {
  match: MatchRecord;
  split: SplitRecord;
  stage: StageRecord;
  teams: TeamRecord[];
}
