import { beforeEach, describe, expect, it } from 'vitest';
import { listMatchesByIds } from '../../src/content/matches/queries.js';
import { MINUTE_MS } from '../../src/time.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { buildMatch } from './support/records.js';

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
});

async function getMatch() {
  const [match] = await listMatchesByIds(feed.pool, ['1']);
  return match;
}

async function pollMatch(overrides) {
  feed.provider.matches = [buildMatch(1, overrides)];
  await feed.runJobs('catalog', 'live');
}

describe('actualStartTime', () => {
  it('is the start of a series that begins early', async () => {
    await pollMatch({ status: 'running', begin_at: '2027-01-20T11:45:00Z' });

    expect(await getMatch()).toMatchObject({
      startTime: '2027-01-20T13:00:00.000Z',
      actualStartTime: '2027-01-20T11:45:00.000Z',
    });
  });

  it.each([
    ['a match that has not begun', { begin_at: '2027-01-20T11:45:00Z' }],
    ['a forfeit', { status: 'canceled', forfeit: true, winner_id: 1, begin_at: '2027-01-20T11:45:00Z' }],
    ['a start that lies in the future', { status: 'running', begin_at: '2027-01-20T13:00:00Z' }],
  ])('is null for %s', async (_name, overrides) => {
    await pollMatch(overrides);

    expect(await getMatch()).toMatchObject({ actualStartTime: null });
  });
});

describe('isScoreDelayed', () => {
  it.each([
    ['running', MINUTE_MS / 2, false],
    ['running', 2 * MINUTE_MS, true],
    ['finished', 2 * MINUTE_MS, false],
  ])('for a %s match, %i ms after the last live poll, is %s', async (status, elapsedMs, isScoreDelayed) => {
    await pollMatch({ status });
    feed.clock.advance(elapsedMs);

    await feed.runJobs('score-delay');

    expect(await getMatch()).toMatchObject({ isScoreDelayed });
  });

  it('is cleared once the feed answers again', async () => {
    await pollMatch({ status: 'running' });
    feed.clock.advance(2 * MINUTE_MS);

    await feed.runJobs('score-delay', 'live', 'score-delay');

    expect(await getMatch()).toMatchObject({ isScoreDelayed: false });
  });
});
