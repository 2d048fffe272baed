import type { components } from '@data/api/schema.generated';

type Schemas = components['schemas'];

export type League = Schemas['League'];
export type LeagueOverview = Schemas['LeagueOverview'];
export type LeagueDetail = Schemas['LeagueDetail'];
export type Split = Schemas['Split'];
export type Team = Schemas['Team'];
export type TeamDetail = Schemas['TeamDetail'];
export type Player = Schemas['Player'];
export type PlayerWithTeam = Schemas['PlayerWithTeam'];
export type PlayerDetail = Schemas['PlayerDetail'];
export type Match = Schemas['Match'];
export type MatchDetail = Schemas['MatchDetail'];
export type Stream = Schemas['Stream'];
export type Replay = Schemas['Replay'];
export type MatchReplays = Schemas['MatchReplays'];
export type KnockoutMatch = Schemas['KnockoutMatch'];
export type MatchGames = Schemas['MatchGames'];
export type Game = Schemas['Game'];
export type GameSummary = Schemas['GameSummary'];
export type GameTeam = Schemas['GameTeam'];
export type GamePlayer = Schemas['GamePlayer'];
export type Champion = Schemas['Champion'];
export type RecentGame = Schemas['RecentGame'];
export type PlayerStatistics = Schemas['PlayerStatistics'];
export type TeamStatistics = Schemas['TeamStatistics'];
export type SplitStatistics = Schemas['SplitStatistics'];
export type Leader = Schemas['Leader'];
export type StageTable = Schemas['StageTable'];
export type StandingRow = Schemas['StandingRow'];
export type Bracket = Schemas['Bracket'];
export type NewsItem = Schemas['NewsItem'];
export type NewsDetail = Schemas['NewsDetail'];
export type Home = Schemas['Home'];
export type CatchUpSeries = Schemas['CatchUpSeries'];
export type SearchResults = Schemas['SearchResults'];
export type UserProfile = Schemas['UserProfile'];
export type Account = Schemas['Account'];
export type About = Schemas['About'];
export type Session = Schemas['Session'];
export type MagicLinkSession = Schemas['MagicLinkSession'];
export type Favourite = Schemas['Favourite'];
export type NotificationPrefs = Schemas['NotificationPrefs'];
export type PushMessage = Schemas['PushMessage'];
export type ScheduledAlert = Schemas['ScheduledAlert'];

export type FormResult = StandingRow['form'][number];
export type FavouriteKind = Favourite['kind'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
