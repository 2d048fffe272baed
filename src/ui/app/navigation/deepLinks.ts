import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '@ui/shared/navigation/routes';

// Stream has no link, because only a tap on Watch may contact Twitch.
export const deepLinkConfig: LinkingOptions<StackRoutes>['config'] = {
  // Back from a linked screen leads to the tabs.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Home: '', Calendar: 'calendar', Leagues: 'leagues', News: 'news', Favourites: 'favourites' },
    },
    Match: 'matches/:matchId',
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
    Onboarding: 'onboarding',
    MagicLink: 'auth/magic',
    NotFound: '*',
  },
};
