import { waitUntil } from '../../dev/waitUntil';
import type { Stack } from './stack';

/**
 * Uses the historical plan until the match has statistics and the LEC has leaders. Reading the whole season
 * would slow the other tests, and what is stored stays on the free plan.
 */
export async function ingestStatistics({ feed, apiUrl }: Stack, matchId: number): Promise<void> {
  feed.plan = 'historical';
  await waitUntil(`the statistics of match ${matchId} and the LEC`, async () => {
    const { games } = await (await fetch(`${apiUrl}/matches/${matchId}/games`)).json();
    const { statistics } = await (await fetch(`${apiUrl}/leagues/lec`)).json();
    return games.length > 0 && statistics?.leaders.kda.length > 0;
  });
  feed.plan = 'free';
}
