import { insertMatch } from '../../support/rows.js';
import { createFeedContext } from './feedContext.js';
import { buildVideo, startFakeTwitch } from './twitch.js';

export const CREDENTIALS = { TWITCH_CLIENT_ID: 'client', TWITCH_CLIENT_SECRET: 'secret' };
export const ENGLISH_STREAM = { channel: 'lec', language: 'en', isOfficial: true };
export const FRENCH_STREAM = { channel: 'sample_fr', language: 'fr', isOfficial: false };
export const FIRST_GAME = {
  number: 1,
  status: 'completed',
  winnerTeamId: null,
  startTime: '2027-01-18T17:00:00Z',
};

/** A match of two days ago with one game, which is in the only video of its channel. */
export async function createReplayContext(matchOverrides = {}, environment = CREDENTIALS) {
  const twitch = await startFakeTwitch();
  twitch.videosByChannel.lec = [buildVideo()];
  const context = await createFeedContext({}, environment, { twitchUrls: twitch.urls });
  const matchId = await insertMatch(context.pool, {
    status: 'completed',
    start_time: '2027-01-18T17:00:00Z',
    games: [FIRST_GAME],
    streams: [ENGLISH_STREAM],
    ...matchOverrides,
  });
  const getMatchReplays = async () => (await context.app.inject(`/matches/${matchId}/replays`)).json();
  async function syncReplays() {
    await context.runJobs('replays');
    return (await getMatchReplays()).replays;
  }
  return { ...context, twitch, getMatchReplays, syncReplays };
}
