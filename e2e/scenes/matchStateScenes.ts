import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { waitForContent } from '../support/phone';
import { waitForIngest } from '../support/server';
import type { Scene, SceneContext } from './scene';

/** Sets a flag of every match with `status` in this page's responses, since the scenes share one feed. */
async function setMatchFlag(
  { page, stack }: SceneContext,
  status: 'live' | 'completed',
  flag: 'isScoreDelayed' | 'isForfeit',
): Promise<void> {
  await page.route(new RegExp(`^${stack.apiUrl}/(home|matches|leagues)`), async route => {
    const response = await route.fetch();
    const json: unknown = JSON.parse(await response.text(), (_key, value) =>
      value?.status === status && flag in value ? { ...value, [flag]: true } : value,
    );
    await route.fulfill({ response, json });
  });
}

function createDelayedScene(name: string, getPath: (context: SceneContext) => string): Scene {
  return {
    name: `delayed-${name}`,
    async show(context) {
      await setMatchFlag(context, 'live', 'isScoreDelayed');
      await context.openPath(getPath(context));
    },
  };
}

export const MATCH_STATE_SCENES: Scene[] = [
  createDelayedScene('home', () => '/'),
  {
    name: 'delayed-calendar',
    async show(context) {
      const { page, t, openPath } = context;
      await setMatchFlag(context, 'live', 'isScoreDelayed');
      await openPath('/calendar');
      await page.getByRole('checkbox', { name: 'LEC' }).click();
      await waitForContent(page);
      await page.getByText(t('match.scoreDelayed')).first().scrollIntoViewIfNeeded();
    },
  },
  createDelayedScene('match', ({ matches }) => `/matches/${matches.live.id}`),
  {
    name: 'league-playoffs-forfeit',
    async show(context) {
      await setMatchFlag(context, 'completed', 'isForfeit');
      await context.openPath('/leagues/worlds?tab=playoffs');
    },
  },
  {
    name: 'league-unranked',
    async show({ page, stack, openPath }) {
      await page.route(`${stack.apiUrl}/leagues/lec*`, async route => {
        const response = await route.fetch();
        const json: unknown = JSON.parse(await response.text(), (key, value) =>
          key === 'isRanked' ? false : value,
        );
        await route.fulfill({ response, json });
      });
      await openPath('/leagues/lec');
    },
  },
  {
    name: 'stream-ended',
    async show({ stack, t, openPath, tapControl, waitForText }) {
      stack.feed.twitchMode = 'offline';
      const match = addMatch(stack.feed, { league: 'LCS', teams: ['BAT', 'GTR'], bestOf: 1, games: [] });
      await waitForIngest(stack, [match]);
      await openPath(`/matches/${match.id}`);
      await tapControl(t('match.watch'));
      changeMatch(stack.feed, match.id, { action: 'advance', winner: 'A' });
      await waitForText(t('stream.ended'));
    },
  },
];
