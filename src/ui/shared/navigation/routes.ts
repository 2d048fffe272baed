import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Leagues: undefined;
  News: undefined;
  Favourites: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Match: { matchId: string };
  Game: { matchId: string; gameNumber: number };
  Stream: { matchId: string };
  Replay: { matchId: string };
  League: { leagueId: string; splitId?: string; tab?: 'playoffs' | 'statistics' };
  Team: { teamId: string };
  TeamMatches: { teamId: string; list: 'upcoming' | 'results' };
  Player: { playerId: string };
  NewsDetail: { newsId: string };
  Search: { list: 'players' } | undefined;
  Account: undefined;
  NotificationSettings: undefined;
  Spoilers: undefined;
  Privacy: undefined;
  About: undefined;
  Welcome: undefined;
  Onboarding: undefined;
  MagicLink: { token?: string } | undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = { route: RouteProp<StackRoutes, Name> };

// React Navigation types useNavigation() through this global interface.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
