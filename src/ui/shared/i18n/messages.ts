import { aboutMessages } from './locales/about';
import { accountMessages } from './locales/account';
import { authMessages } from './locales/auth';
import { calendarMessages } from './locales/calendar';
import { commonMessages } from './locales/common';
import { favouritesMessages } from './locales/favourites';
import { homeMessages } from './locales/home';
import { leaguesMessages } from './locales/leagues';
import { matchMessages } from './locales/match';
import { newsMessages } from './locales/news';
import { notificationsMessages } from './locales/notifications';
import { onboardingMessages } from './locales/onboarding';
import { playerMessages } from './locales/player';
import { privacyMessages } from './locales/privacy';
import { searchMessages } from './locales/search';
import { stagesMessages } from './locales/stages';
import { streamMessages } from './locales/stream';
import { teamMessages } from './locales/team';
import { timeMessages } from './locales/time';

export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const messagesByFeature = {
  about: aboutMessages,
  account: accountMessages,
  auth: authMessages,
  calendar: calendarMessages,
  common: commonMessages,
  favourites: favouritesMessages,
  home: homeMessages,
  leagues: leaguesMessages,
  match: matchMessages,
  news: newsMessages,
  notifications: notificationsMessages,
  onboarding: onboardingMessages,
  player: playerMessages,
  privacy: privacyMessages,
  search: searchMessages,
  stages: stagesMessages,
  stream: streamMessages,
  team: teamMessages,
  time: timeMessages,
};

type EnglishMessages = {
  [Feature in keyof typeof messagesByFeature]: (typeof messagesByFeature)[Feature]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}

export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(messagesByFeature).map(([feature, messages]) => [feature, messages[language]]),
  );
}
