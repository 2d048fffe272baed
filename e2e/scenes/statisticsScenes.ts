import { getPlayer, getTeam } from '../../dev/feed/season/teams';
import { ingestStatistics } from '../support/statistics';
import type { Scene, SceneContext } from './scene';

type PathGetter = (matches: SceneContext['matches']) => string;

const getPlayerPath = (): string => `/players/${getPlayer('Kestrel').id}`;
const getGamePath: PathGetter = ({ completed }) => `/matches/${completed.id}/games/1`;

function createStatisticsScene(
  name: string,
  viewer: Scene['viewer'],
  getPath: PathGetter,
  interact?: (context: SceneContext) => Promise<void>,
): Scene {
  return {
    name: `statistics-${name}`,
    viewer,
    async show(context) {
      await ingestStatistics(context.stack, context.matches.completed.id);
      await context.openPath(getPath(context.matches));
      await interact?.(context);
    },
  };
}

export const STATISTICS_SCENES: Scene[] = [
  createStatisticsScene('match', 'guest', ({ completed }) => `/matches/${completed.id}`),
  createStatisticsScene('game', 'guest', getGamePath),
  createStatisticsScene('game-spoilers', 'spoilerFreeUser', getGamePath),
  createStatisticsScene('game-unavailable', 'guest', ({ live }) => `/matches/${live.id}/games/3`),
  createStatisticsScene('player', 'guest', getPlayerPath),
  createStatisticsScene('player-spoilers', 'spoilerFreeUser', getPlayerPath),
  createStatisticsScene(
    'team',
    'guest',
    () => `/teams/${getTeam('WLF').id}`,
    ({ page, t }) =>
      page
        .getByRole('heading', { name: t('statistics.title') })
        .evaluate(heading => heading.parentElement?.scrollIntoView()),
  ),
  createStatisticsScene('league', 'guest', () => '/leagues/lec?tab=statistics'),
  createStatisticsScene('league-spoilers', 'spoilerFreeUser', () => '/leagues/lec?tab=statistics'),
];
