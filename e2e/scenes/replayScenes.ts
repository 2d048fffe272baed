import { addMatch } from '../../dev/feed/control/commands';
import { DAY_MS, MINUTE_MS } from '../../dev/feed/season/time';
import type { MatchState } from '../../dev/feed/season/types';
import type { components } from '../../src/data/api/schema.generated';
import { waitForReplays } from '../support/replays';
import type { Stack } from '../support/stack';
import type { Scene, SceneContext } from './scene';

type MatchReplays = components['schemas']['MatchReplays'];

const seriesByStack = new WeakMap<Stack, MatchState>();

/** A best of five that ended after four games. */
async function getSeries(stack: Stack): Promise<MatchState> {
  const series =
    seriesByStack.get(stack) ??
    addMatch(stack.feed, {
      teams: ['OWL', 'BUL'],
      bestOf: 5,
      games: ['B', 'A', 'B', 'B'],
      startTime: new Date(Date.now() - 480 * MINUTE_MS).toISOString(),
    });
  seriesByStack.set(stack, series);
  await waitForReplays(stack, series);
  return series;
}

type ReplayScene = {
  viewer?: Scene['viewer'];
  /** Rewrites this page's response, since the scenes share one server. */
  changeResponse?: (response: MatchReplays) => MatchReplays;
  act?: (context: SceneContext) => Promise<unknown>;
};

function createReplayScene(
  name: string,
  { viewer = 'spoilerFreeUser', changeResponse, act }: ReplayScene,
): Scene {
  return {
    name: `replay-${name}`,
    viewer,
    async show(context) {
      const { page, stack, openPath } = context;
      const { id } = await getSeries(stack);
      stack.feed.twitchMode = 'online';
      if (changeResponse) {
        await page.route(`${stack.apiUrl}/matches/${id}/replays`, async route => {
          const response = await route.fetch();
          await route.fulfill({ response, json: changeResponse(await response.json()) });
        });
      }
      await openPath(`/matches/${id}/replay`);
      await act?.(context);
    },
  };
}

function openGame({ tapControl, t }: SceneContext, number = 1): Promise<void> {
  return tapControl(t('common.match.game', { number }));
}

export const REPLAY_SCENES: Scene[] = [
  createReplayScene('start', {}),
  createReplayScene('playing', {
    async act(context) {
      const { t, tapControl, page } = context;
      await openGame(context);
      await tapControl(
        t('common.spoilers.showLabel', { subject: t('stream.replay.winnerOfGame', { number: 1 }) }),
      );
      await page.reload();
      await openGame(context, 2);
    },
  }),
  createReplayScene('results-shown', { viewer: 'guest', act: openGame }),
  createReplayScene('series-over', { act: context => openGame(context, 5) }),
  createReplayScene('pending', { changeResponse: response => ({ ...response, replays: [] }), act: openGame }),
  createReplayScene('expired', {
    changeResponse: response => ({
      ...response,
      match: { ...response.match, startTime: new Date(Date.now() - 90 * DAY_MS).toISOString() },
      replays: [],
    }),
    act: openGame,
  }),
  createReplayScene('no-stream', { changeResponse: response => ({ ...response, streams: [], replays: [] }) }),
  createReplayScene('no-credentials', {
    changeResponse: response => ({ ...response, areReplaysEnabled: false, replays: [] }),
  }),
  createReplayScene('failed', {
    async act(context) {
      context.stack.feed.twitchMode = 'broken';
      await openGame(context);
    },
  }),
  createReplayScene('offline', {
    async act(context) {
      await context.page.context().setOffline(true);
      await openGame(context);
    },
  }),
];
