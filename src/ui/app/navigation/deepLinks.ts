import {
  getActionFromState,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';

import type { StackRoutes } from '@ui/shared/navigation/routes';

// Stream has no link, because only a tap may contact Twitch. Replay waits for one.
export const deepLinkConfig: LinkingOptions<StackRoutes>['config'] = {
  // Back from a linked screen leads to the tabs.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Home: '', Calendar: 'calendar', Leagues: 'leagues', News: 'news', Favourites: 'favourites' },
    },
    Match: 'matches/:matchId',
    Replay: 'matches/:matchId/replay',
    Game: { path: 'matches/:matchId/games/:gameNumber([0-9]+)', parse: { gameNumber: Number } },
    League: 'leagues/:leagueId',
    Team: 'teams/:teamId',
    TeamMatches: 'teams/:teamId/:list(upcoming|results)',
    Player: 'players/:playerId',
    NewsDetail: 'news/:newsId',
    Search: 'search',
    Account: 'account',
    NotificationSettings: 'account/notifications',
    Spoilers: 'account/spoilers',
    Privacy: 'account/privacy',
    About: 'account/about',
    Welcome: 'welcome',
    Onboarding: 'onboarding',
    MagicLink: 'auth/magic',
    NotFound: '*',
  },
};

type LinkAction = ReturnType<typeof getActionFromState>;

const RECORD_ROUTE_NAMES = [
  'Match',
  'Replay',
  'Game',
  'League',
  'Team',
  'TeamMatches',
  'Player',
  'NewsDetail',
];

/** The default action replaces the record of an open screen of the same kind, so another record is pushed. */
export function getLinkAction(
  state: Parameters<typeof getActionFromState>[0],
  openRoute: Route<string> | undefined,
): LinkAction {
  const linked = state.routes.at(-1);
  const openParams: Record<string, unknown> = { ...openRoute?.params };
  const isAnotherRecord = Object.entries(linked?.params ?? {}).some(
    ([name, value]) => openParams[name] !== value,
  );
  if (!linked || !RECORD_ROUTE_NAMES.includes(linked.name) || !isAnotherRecord) {
    return getActionFromState(state, deepLinkConfig);
  }
  // The library dispatches any action, though its type lists only those common to all navigators.
  return StackActions.push(linked.name, linked.params) as NavigationAction as LinkAction;
}
