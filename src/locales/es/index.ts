import { es as dateLocale } from 'date-fns/locale/es';
import countryData from 'i18n-iso-countries/langs/es.json';

import type { Locale } from '../translation';
import { about } from './about';
import { account } from './account';
import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { favourites } from './favourites';
import { games } from './games';
import { home } from './home';
import { leagues } from './leagues';
import { match } from './match';
import { news } from './news';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { player } from './player';
import { privacy } from './privacy';
import { search } from './search';
import { spoilers } from './spoilers';
import { stages } from './stages';
import { statistics } from './statistics';
import { stream } from './stream';
import { team } from './team';
import { time } from './time';

export const spanishLocale: Locale = {
  name: 'Español',
  dateLocale,
  countryNames: countryData.countries,
  messages: {
    about,
    account,
    auth,
    calendar,
    common,
    favourites,
    games,
    home,
    leagues,
    match,
    news,
    notifications,
    onboarding,
    player,
    privacy,
    search,
    spoilers,
    stages,
    statistics,
    stream,
    team,
    time,
  },
};
