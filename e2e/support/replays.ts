import type { MatchState } from '../../dev/feed/season/types';
import { waitUntil } from '../../dev/waitUntil';
import { waitForIngest } from './server';
import type { Stack } from './stack';

/** Waits until the server has every finished game of `match` on each of its channels. */
export async function waitForReplays(stack: Stack, match: MatchState): Promise<void> {
  await waitForIngest(stack, [match]);
  // A response without them would stay cached for 30 s, so the job runs once before the first request.
  const ingestTime = Date.now();
  await waitUntil('the replays job', async () => {
    const { jobs } = await (await fetch(`${stack.apiUrl}/health`)).json();
    return Date.parse(jobs.replays.lastSuccessAt) > ingestTime;
  });
  await waitUntil(`the replays of match ${match.id}`, async () => {
    const { streams, replays } = await (await fetch(`${stack.apiUrl}/matches/${match.id}/replays`)).json();
    return replays.length === streams.length * match.gameWinners.length;
  });
}
