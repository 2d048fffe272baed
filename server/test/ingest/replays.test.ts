import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { insertMatch } from '../support/rows.js';
import { respondWith } from './support/provider.js';
import { createReplayContext, ENGLISH_STREAM, FIRST_GAME, FRENCH_STREAM } from './support/replays.js';
import { buildVideo } from './support/twitch.js';

const SECOND_GAME = { ...FIRST_GAME, number: 2, startTime: '2027-01-18T18:00:00Z' };

describe("the end of a game's replay", () => {
  async function findEndSeconds(otherMatch) {
    const { pool, syncReplays } = await createReplayContext({
      games: [{ ...FIRST_GAME, lengthSeconds: 1800 }],
    });
    await insertMatch(pool, { start_time: SECOND_GAME.startTime, ...otherMatch });
    return (await syncReplays())[0].endSeconds;
  }

  it("is the start of the series' next game, or else the end of the video", async () => {
    const { syncReplays } = await createReplayContext({ games: [FIRST_GAME, SECOND_GAME] });

    expect(await syncReplays()).toMatchObject([{ endSeconds: 5400 }, { endSeconds: 11_313 }]);
  });

  it("is the start of the channel's next match", async () => {
    expect(await findEndSeconds({ games: [SECOND_GAME], streams: [ENGLISH_STREAM] })).toBe(5400);
  });

  it.each([
    ['on another channel', { games: [SECOND_GAME], streams: [FRENCH_STREAM] }],
    [
      'played in parallel',
      { games: [{ ...FIRST_GAME, startTime: '2027-01-18T17:20:00Z' }], streams: [ENGLISH_STREAM] },
    ],
  ])('ignores a match %s', async (_description, otherMatch) => {
    expect(await findEndSeconds(otherMatch)).toBe(11_313);
  });

  it('follows the end of a game that a running broadcast does not list yet', async () => {
    const { twitch, syncReplays } = await createReplayContext({
      games: [{ ...FIRST_GAME, lengthSeconds: 1800 }],
    });
    twitch.videosByChannel.lec = [buildVideo({ duration: '45m' })];

    expect(await syncReplays()).toMatchObject([{ startSeconds: 1800, endSeconds: 5400 }]);
  });
});

describe('finding a game in the broadcasts', () => {
  it('starts each game at its offset in the video', async () => {
    const { syncReplays } = await createReplayContext({ games: [FIRST_GAME, SECOND_GAME] });

    expect(await syncReplays()).toMatchObject([
      { gameNumber: 1, channel: 'lec', videoId: '7001', startSeconds: 1800 },
      { gameNumber: 2, channel: 'lec', videoId: '7001', startSeconds: 5400 },
    ]);
  });

  it('finds the game on the channel of each language', async () => {
    const { twitch, syncReplays } = await createReplayContext({ streams: [ENGLISH_STREAM, FRENCH_STREAM] });
    twitch.videosByChannel.sample_fr = [buildVideo({ id: '8001', created_at: '2027-01-18T16:55:00Z' })];

    expect(await syncReplays()).toMatchObject([
      { channel: 'lec', videoId: '7001' },
      { channel: 'sample_fr', videoId: '8001', startSeconds: 300 },
    ]);
  });

  it('takes the second video when the broadcast restarted during the draft', async () => {
    const { twitch, syncReplays } = await createReplayContext();
    twitch.videosByChannel.lec = [
      buildVideo({ id: '7002', created_at: '2027-01-18T17:04:00Z' }),
      buildVideo({ duration: '32m' }),
    ];

    expect(await syncReplays()).toMatchObject([{ videoId: '7002', startSeconds: 0 }]);
  });

  it('has no replay when the video ended before the game', async () => {
    const { twitch, syncReplays } = await createReplayContext();
    twitch.videosByChannel.lec = [buildVideo({ duration: '25m10s' })];

    expect(await syncReplays()).toEqual([]);
  });

  it('has no replay of a game that is still running', async () => {
    const { syncReplays } = await createReplayContext({
      status: 'live',
      games: [FIRST_GAME, { ...SECOND_GAME, status: 'live' }],
    });

    expect(await syncReplays()).toMatchObject([{ gameNumber: 1 }]);
  });

  it('follows the cursor to an older page', async () => {
    const { twitch, syncReplays } = await createReplayContext();
    twitch.videosByChannel.lec = [
      buildVideo({ id: '7003', created_at: '2027-01-19T20:00:00Z' }),
      buildVideo({ id: '7002', created_at: '2027-01-19T10:00:00Z' }),
      buildVideo(),
    ];

    expect(await syncReplays()).toMatchObject([{ videoId: '7001' }]);
  });

  it('requests no page that is older than the first stored match', async () => {
    const { twitch, runJobs } = await createReplayContext();
    twitch.videosByChannel.lec = [
      buildVideo(),
      buildVideo({ id: '6002', created_at: '2026-12-02T10:00:00Z' }),
      buildVideo({ id: '6001', created_at: '2026-12-01T10:00:00Z' }),
    ];

    await runJobs('replays');

    expect(twitch.requests.at(-1)?.path).toBe('/helix/videos?user_id=lec&type=archive&first=100');
  });

  it('keeps the valid videos beside an invalid one', async () => {
    const { twitch, syncReplays } = await createReplayContext();
    twitch.videosByChannel.lec = [buildVideo({ id: '"><script>' }), buildVideo()];

    expect(await syncReplays()).toMatchObject([{ videoId: '7001' }]);
  });

  it('reads the other channels when Twitch refuses one name', async () => {
    const streams = [{ ...FRENCH_STREAM, channel: 'a' }, ENGLISH_STREAM];
    const { twitch, syncReplays } = await createReplayContext({ streams });
    twitch.nextResponses.push(respondWith('{"status":400,"message":"Bad Identifiers."}', 400));

    expect(await syncReplays()).toMatchObject([{ channel: 'lec' }]);
  });

  it('answers 404 for an unknown match', async () => {
    const { app } = await createReplayContext();

    expect((await app.inject('/matches/404/replays')).statusCode).toBe(404);
  });
});

describe('keeping the broadcasts current', () => {
  it('drops a replay when Twitch drops its video', async () => {
    const { twitch, clock, runJobs, syncReplays } = await createReplayContext();
    await runJobs('replays');
    twitch.videosByChannel.lec = [];
    clock.advance(HOUR_MS);

    expect(await syncReplays()).toEqual([]);
  });

  it('keeps a replay while Twitch fails', async () => {
    const { twitch, clock, runJobs, syncReplays } = await createReplayContext();
    await runJobs('replays');
    twitch.nextResponses.push(respondWith('', 503));
    clock.advance(HOUR_MS);

    expect(await syncReplays()).toHaveLength(1);
  });

  it('does not read an idle channel again within the hour', async () => {
    const { twitch, runJobs } = await createReplayContext();
    await runJobs('replays');
    twitch.requests = [];

    await runJobs('replays');

    expect(twitch.requests).toEqual([]);
  });

  it('reads the growing video of a recent match at every run', async () => {
    const { twitch, clock, runJobs, syncReplays } = await createReplayContext();
    clock.set('2027-01-18T18:00:00Z');
    twitch.videosByChannel.lec = [buildVideo({ duration: '20m' })];
    await runJobs('replays');
    twitch.videosByChannel.lec = [buildVideo({ duration: '1h30m' })];

    expect(await syncReplays()).toHaveLength(1);
  });
});

describe('without credentials', () => {
  it('sends no request to Twitch', async () => {
    const { twitch, runJobs } = await createReplayContext({}, {});

    await runJobs('replays');

    expect(twitch.requests).toEqual([]);
  });

  it('has no replay job in /health', async () => {
    const { getHealth } = await createReplayContext({}, {});

    expect((await getHealth()).jobs).not.toHaveProperty('replays');
  });

  it("still names the match's channels", async () => {
    const { getMatchReplays } = await createReplayContext({}, {});

    expect(await getMatchReplays()).toMatchObject({ areReplaysEnabled: false, streams: [ENGLISH_STREAM] });
  });
});
