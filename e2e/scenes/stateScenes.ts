import { MINUTE_MS } from '../../dev/feed/season/time';
import { createScene, type Scene, type SceneContext } from './scene';

const PATHS = {
  home: '/',
  calendar: '/calendar',
  leagues: '/leagues',
  league: '/leagues/lec',
  match: '/matches/1',
  team: '/teams/101',
  player: '/players/1013',
  news: '/news',
};

async function failRequests({ page, stack }: SceneContext): Promise<void> {
  await page.route(`${stack.apiUrl}/**`, route =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } }),
  );
}

function createLoadingScene([name, path]: [string, string]): Scene {
  return {
    name: `loading-${name}`,
    async show({ page, stack }) {
      await page.route(`${stack.apiUrl}/**`, () => {});
      await page.goto(path);
      await page.getByRole('progressbar').filter({ visible: true }).last().waitFor();
    },
  };
}

function createOfflineScene(name: string, getPath: (context: SceneContext) => string): Scene {
  return {
    name: `offline-${name}`,
    viewer: 'user',
    async show(context) {
      await context.openPath(getPath(context));
      await context.page.waitForFunction(() => [...document.images].every(image => image.complete));
      await context.page.context().setOffline(true);
      await context.waitForText(context.t('common.states.offlineSince', { time: '' }));
    },
  };
}

export const STATE_SCENES: Scene[] = [
  ...Object.entries(PATHS).map(createLoadingScene),
  createOfflineScene('league', () => PATHS.league),
  createOfflineScene('match', ({ matches }) => `/matches/${matches.live.id}`),
  {
    name: 'offline-search',
    async show({ page, t, openPath, waitForText }) {
      await openPath('/search');
      await page.context().setOffline(true);
      await page.getByRole('searchbox').fill('ra');
      await waitForText(t('search.teams'));
    },
  },
  {
    name: 'offline-list-end',
    async show({ page, t, openPath }) {
      await openPath(PATHS.news);
      await page.context().setOffline(true);
      await page.getByText(t('common.states.moreWhenOnline')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'error-without-cache',
    async show(context) {
      await failRequests(context);
      await context.openPath(PATHS.news);
    },
  },
  {
    name: 'error-over-cache',
    async show(context) {
      await context.page.clock.install();
      await context.openPath(PATHS.home);
      await failRequests(context);
      await context.page.clock.fastForward(MINUTE_MS);
      await context.waitForText(context.t('common.states.loadFailed'));
    },
  },
  createScene('not-found', 'guest', '/matches/1'),
];
