import { getPlayer, getTeam } from '../../dev/feed/season/teams';
import type { FeedState } from '../../dev/feed/state';
import { waitForContent } from '../support/phone';
import { MATCH_NAMES } from './fixtures';
import { createScene, type Scene, type SceneContext } from './scene';

function getTeamPath(code: string): string {
  return `/teams/${getTeam(code).id}`;
}

/** Opens the league's oldest split. In LCK and LPL, that split is complete at any time. */
async function showPastSplit(
  { page, t, openPath, tapControl }: SceneContext,
  leagueId: string,
): Promise<void> {
  await openPath(`/leagues/${leagueId}`);
  await tapControl(t('leagues.split.label', { name: '' }));
  await page
    .getByRole('radiogroup', { name: t('leagues.split.title') })
    .getByRole('radio')
    .last()
    .click();
  await waitForContent(page);
}

async function showPastBracket(context: SceneContext, leagueId: string): Promise<void> {
  await showPastSplit(context, leagueId);
  await context.tapControl(context.t('leagues.tabs.playoffs'));
}

async function showStream(
  { stack, matches, openPath, tapControl, t }: SceneContext,
  mode: FeedState['twitchMode'],
): Promise<void> {
  stack.feed.twitchMode = mode;
  await openPath(`/matches/${matches.live.id}`);
  await tapControl(t('match.watch'));
}

async function showSearch(
  { page, openPath, waitForText }: SceneContext,
  text: string,
  expectedText: string,
): Promise<void> {
  await openPath('/search');
  await page.getByRole('searchbox').fill(text);
  await waitForText(expectedText);
}

async function showCatchUp({ openPath, page, t }: SceneContext): Promise<void> {
  await openPath('/');
  await page
    .getByRole('heading', { name: t('home.catchUp.title') })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

export const CONTENT_SCENES: Scene[] = [
  createScene('home-guest', 'guest', '/'),
  createScene('home-user', 'user', '/'),
  createScene('home-no-favourites', 'newUser', '/'),
  createScene('home-spoilers', 'spoilerFreeUser', '/'),
  createScene('home-revealed', 'spoilerFreeUser', '/', t => [
    t('common.spoilers.showLabel', { subject: '' }),
  ]),
  { name: 'home-catch-up', viewer: 'user', show: showCatchUp },
  { name: 'home-catch-up-spoilers', viewer: 'spoilerFreeUser', show: showCatchUp },
  createScene('calendar', 'user', '/calendar'),
  createScene('calendar-one-day', 'guest', '/calendar', t => [t('time.tomorrow')]),
  createScene('calendar-date-picker', 'guest', '/calendar', t => [t('calendar.pickDate')]),
  createScene('calendar-team-picker', 'guest', '/calendar', t => [t('calendar.allTeams')]),
  createScene('calendar-empty', 'newUser', '/calendar', t => [t('calendar.favouritesOnly')]),
  createScene('calendar-spoilers', 'spoilerFreeUser', '/calendar'),
  createScene('calendar-omitted-matches', 'spoilerFreeUser', '/calendar', t => [
    t('calendar.favouritesOnly'),
  ]),
  ...MATCH_NAMES.map((name): Scene => ({
    name: `match-${name}`,
    viewer: 'user',
    show: ({ openPath, matches }) => openPath(`/matches/${matches[name].id}`),
  })),
  {
    name: 'match-spoilers',
    viewer: 'spoilerFreeUser',
    show: ({ openPath, matches }) => openPath(`/matches/${matches.completed.id}`),
  },
  { name: 'stream-online', show: context => showStream(context, 'online') },
  { name: 'stream-offline', show: context => showStream(context, 'offline') },
  { name: 'stream-failed', show: context => showStream(context, 'broken') },
  createScene('leagues', 'user', '/leagues'),
  createScene('league-standings', 'user', '/leagues/lec'),
  { name: 'league-groups', show: context => showPastSplit(context, 'lck') },
  createScene('league-results', 'guest', '/leagues/lec', t => [t('leagues.tabs.results')]),
  createScene('league-upcoming', 'guest', '/leagues/lck', t => [t('leagues.tabs.upcoming')]),
  createScene('league-playoffs', 'guest', '/leagues/lcp', t => [t('leagues.tabs.playoffs')]),
  createScene('league-split-picker', 'guest', '/leagues/lec', t => [t('leagues.split.label', { name: '' })]),
  createScene('league-spoilers', 'spoilerFreeUser', '/leagues/lck'),
  { name: 'league-double-elimination', show: context => showPastBracket(context, 'lck') },
  { name: 'league-single-elimination', show: context => showPastBracket(context, 'lpl') },
  {
    name: 'league-playoffs-spoilers',
    viewer: 'spoilerFreeUser',
    show: context => showPastBracket(context, 'lck'),
  },
  createScene('league-international', 'guest', '/leagues/worlds'),
  {
    name: 'match-stakes',
    async show(context) {
      await showPastBracket(context, 'lpl');
      await context.tapControl(context.t('stages.semifinal'));
    },
  },
  createScene('team', 'user', getTeamPath('WLF')),
  createScene('team-long-name', 'guest', getTeamPath('SFE')),
  createScene('team-other-region', 'guest', getTeamPath('TCN')),
  createScene('team-results', 'guest', `${getTeamPath('WLF')}/results`),
  createScene('team-calendar-feed', 'guest', getTeamPath('WLF'), t => [t('common.addToCalendar')]),
  createScene('team-calendar-feed-spoilers', 'spoilerFreeUser', getTeamPath('WLF'), t => [
    t('common.addToCalendar'),
  ]),
  createScene('team-spoilers', 'spoilerFreeUser', getTeamPath('TGR')),
  createScene('account-spoilers-international', 'spoilerFreeUser', '/account/spoilers', () => ['LEC']),
  {
    name: 'team-international-spoilers',
    viewer: 'spoilerFreeUser',
    async show({ openPath, tapControl }) {
      await openPath('/account/spoilers');
      await tapControl('LEC');
      await openPath(getTeamPath('WLF'));
    },
  },
  {
    name: 'match-revealed',
    viewer: 'spoilerFreeUser',
    async show({ openPath, tapControl, matches, t }) {
      await openPath(`/matches/${matches.live.id}`);
      await tapControl(t('common.spoilers.showLabel', { subject: 'Sample Wolves' }));
    },
  },
  createScene('player', 'user', `/players/${getPlayer('Kestrel').id}`),
  createScene('player-free-agent', 'guest', `/players/${getPlayer('Nomad').id}`),
  createScene('news', 'guest', '/news'),
  createScene('news-detail', 'guest', '/news', () => ['Sample Wolves promote Kestrel']),
  createScene('news-spoilers', 'spoilerFreeUser', '/news'),
  createScene('search-browse', 'user', '/search'),
  { name: 'search-results', viewer: 'user', show: context => showSearch(context, 'ra', 'Ráfaga') },
  { name: 'search-leagues', show: context => showSearch(context, 'worlds', context.t('search.leagues')) },
  { name: 'search-empty', show: context => showSearch(context, 'zzz', context.t('search.noResultsHint')) },
];
