import { describe, expect, it, vi } from 'vitest';
import { HOUR_MS, waitUnlessAborted } from '../../src/time.js';
import { TEST_NOW } from '../support/testApp.js';
import { respondWith } from './support/provider.js';
import { createReplayContext, CREDENTIALS, ENGLISH_STREAM, FRENCH_STREAM } from './support/replays.js';

// Pauses are recorded instead of waited for.
vi.mock('../../src/time.js', async importOriginal => ({
  ...(await importOriginal()),
  waitUnlessAborted: vi.fn(async () => {}),
}));

const RESET_IN_20_SECONDS = String(TEST_NOW.getTime() / 1000 + 20);

describe("Twitch's token and limits", () => {
  it('uses one token for all requests', async () => {
    const { twitch, runJobs } = await createReplayContext({ streams: [ENGLISH_STREAM, FRENCH_STREAM] });

    await runJobs('replays');

    expect(twitch.tokenCount).toBe(1);
  });

  it('renews the token before it expires', async () => {
    const { twitch, clock, runJobs } = await createReplayContext();
    await runJobs('replays');
    clock.advance(HOUR_MS);

    await runJobs('replays');

    expect(twitch.tokenCount).toBe(2);
  });

  it('replaces a revoked token within the run', async () => {
    const { twitch, syncReplays } = await createReplayContext();
    twitch.nextResponses.push(respondWith('', 401));

    expect(await syncReplays()).toHaveLength(1);
  });

  it.each([
    ['a 429', 429, ''],
    ['the last request of the bucket', 200, '{"data":[{"id":"lec"}]}'],
  ])('waits for Ratelimit-Reset after %s', async (_case, status, body) => {
    const { twitch, runJobs } = await createReplayContext();
    vi.mocked(waitUnlessAborted).mockClear();
    const headers = { 'ratelimit-remaining': '0', 'ratelimit-reset': RESET_IN_20_SECONDS };
    twitch.nextResponses.push(respondWith(body, status, headers));

    await runJobs('replays');

    expect(waitUnlessAborted).toHaveBeenCalledWith(20_000, expect.anything());
  });

  it('reports a successful run in /health', async () => {
    const { runJobs, getHealth } = await createReplayContext();

    await runJobs('replays');

    expect((await getHealth()).jobs.replays.status).toBe('ok');
  });

  it('names the variables in /health when Twitch refuses them', async () => {
    const { runJobs, getHealth } = await createReplayContext(
      {},
      { ...CREDENTIALS, TWITCH_CLIENT_SECRET: 'invalid' },
    );

    await runJobs('replays');

    expect((await getHealth()).jobs.replays).toMatchObject({
      status: 'failing',
      lastError: 'Twitch answered TWITCH_CLIENT_ID and TWITCH_CLIENT_SECRET with status 403',
    });
  });
});
