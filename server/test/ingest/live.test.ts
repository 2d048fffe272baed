import { beforeEach, describe, expect, it } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { createSingleMatchFeed } from './support/singleMatch.js';

let feed: Awaited<ReturnType<typeof createSingleMatchFeed>>;

beforeEach(async () => {
  feed = await createSingleMatchFeed();
});

describe('live poll', () => {
  it('completes a series at the deciding game', async () => {
    await feed.importMatch({ status: 'running', gameWinnerIds: [1, 2] });

    await feed.pollMatch({ status: 'running', gameWinnerIds: [1, 2, 1] });

    expect(await feed.getMatch()).toMatchObject({ status: 'completed', score_a: 2, score_b: 1 });
  });

  it('updates the standings at the deciding game', async () => {
    await feed.importMatch({ status: 'running', gameWinnerIds: [1, 2] });

    await feed.pollMatch({ status: 'running', gameWinnerIds: [1, 2, 1] });

    expect(await feed.queryValues(`select wins from standings where team_id = '1'`)).toEqual([1]);
  });

  it('publishes a change once', async () => {
    await feed.importMatch({ status: 'running' });
    const messages = await collectMessages(async () => {
      await feed.pollMatch({ status: 'running', gameWinnerIds: [1] });
      await feed.runJobs('live');
    });

    expect(messages).toEqual(['match_changed ["1"]', 'content_changed']);
  });

  it.each([
    [{ status: 'running' }, 'match-start:1'],
    [{ status: 'finished', gameWinnerIds: [1, 1] }, 'match-result:1'],
    [{ status: 'canceled' }, 'match-cancelled:1'],
  ])('records an event when a scheduled match becomes %j', async (overrides, eventKey) => {
    await feed.importMatch();

    await feed.pollMatch(overrides);

    expect(await feed.queryValues('select event_key from notification_events')).toEqual([eventKey]);
  });

  it('ignores a record older than the stored one', async () => {
    await feed.importMatch({ status: 'running', gameWinnerIds: [1] });

    await feed.pollMatch({ modified_at: '2027-01-20T10:00:00Z' });

    expect(await feed.getMatch()).toMatchObject({ status: 'live', score_a: 1 });
  });

  it('accepts a correction from completed back to live', async () => {
    await feed.importMatch({ status: 'finished', gameWinnerIds: [1, 1] });

    await feed.pollMatch({ status: 'running', gameWinnerIds: [1] });

    expect(await feed.getMatch()).toMatchObject({ status: 'live', score_a: 1, ended_at: null });
  });

  it('refreshes a live match that has left the time window', async () => {
    await feed.importMatch({ status: 'running', scheduled_at: '2027-01-18T13:00:00Z' });

    await feed.pollMatch({ status: 'finished', scheduled_at: '2027-01-18T13:00:00Z', gameWinnerIds: [2, 2] });

    expect(await feed.getMatch()).toMatchObject({ status: 'completed', score_b: 2 });
  });

  it('follows a due match that moves to another week and changes sides', async () => {
    await feed.importMatch();

    await feed.pollMatch({ scheduled_at: '2027-01-27T13:00:00Z', teamIds: [3, 1] });

    expect(await feed.getMatch()).toMatchObject({
      start_time: new Date('2027-01-27T13:00:00Z'),
      team_a_id: '3',
      team_b_id: '1',
    });
  });

  it('keeps the stored start time when the provider drops it', async () => {
    await feed.importMatch();

    await feed.pollMatch({ status: 'postponed', scheduled_at: null });

    expect(await feed.getMatch()).toMatchObject({
      status: 'postponed',
      start_time: new Date('2027-01-20T13:00:00Z'),
    });
  });

  it.each([
    ['is live', { status: 'running' }, 5000],
    ['starts within 3 hours', {}, 5000],
    ['starts later', { scheduled_at: '2027-01-20T16:00:00Z' }, 60_000],
    ['is more than 6 hours overdue', { scheduled_at: '2027-01-20T05:00:00Z' }, 60_000],
    ['needs a second request', { status: 'running', scheduled_at: '2027-01-18T13:00:00Z' }, 10_000],
  ])('sets its delay when the only match %s', async (_description, overrides, expectedDelayMs) => {
    await feed.importMatch(overrides);

    expect(await feed.runJobs('live')).toBe(expectedDelayMs);
  });

  it('logs an invalid record once over several polls', async () => {
    await feed.pollMatch({ number_of_games: 2 });
    await feed.runJobs('live');

    expect(feed.logLines.filter(line => line.includes('Skipped an invalid record'))).toHaveLength(1);
  });
});

describe('a live match', () => {
  const FINISHED = { status: 'finished', gameWinnerIds: [1, 1] };
  const FUTURE_TIME = '2031-01-01T00:00:00Z';

  it.each([{ number_of_games: 2 }, { match_type: 'first_to' }, { match_type: null, number_of_games: null }])(
    'ends after its format has changed to %j',
    async format => {
      await feed.importMatch({ status: 'running' });

      await feed.pollMatch({ ...FINISHED, ...format });

      expect(await feed.getMatch()).toMatchObject({ status: 'completed', score_a: 2, best_of: 3 });
    },
  );

  it('is not completed by its score in an unsupported format', async () => {
    await feed.importMatch({ status: 'running' });

    await feed.pollMatch({ status: 'running', gameWinnerIds: [1, 1], match_type: 'first_to' });

    expect((await feed.getMatch()).status).toBe('live');
  });

  it('ends after a record with a future modified_at', async () => {
    await feed.importMatch({ status: 'running' });
    await feed.pollMatch({ status: 'running', modified_at: FUTURE_TIME });

    await feed.pollMatch(FINISHED);

    expect((await feed.getMatch()).status).toBe('completed');
  });

  it('ends when version 1.0.0 stored a future modified_at', async () => {
    await feed.importMatch({ status: 'running' });
    await feed.pool.query('update matches set updated_at = $1', [FUTURE_TIME]);

    await feed.pollMatch(FINISHED);

    expect((await feed.getMatch()).status).toBe('completed');
  });

  it('is not written again while its modified_at stays in the future', async () => {
    await feed.importMatch({ status: 'running', modified_at: FUTURE_TIME });
    const versions = await feed.listRowVersions();
    feed.clock.advance(5000);

    await feed.runJobs('live');

    expect(await feed.listRowVersions()).toEqual(versions);
  });

  it('ends by a record with an older modified_at once it has not changed for 2 hours', async () => {
    await feed.importMatch({ status: 'running' });
    feed.clock.set('2027-01-20T13:01:00Z');

    await feed.pollMatch({ ...FINISHED, modified_at: '2027-01-20T10:00:00Z' });

    expect((await feed.getMatch()).status).toBe('completed');
  });

  it.each([
    ['2027-01-21T00:59:00Z', 'live'],
    ['2027-01-21T01:01:00Z', 'scheduled'],
  ])('with an invalid record is, at %s, %s', async (time, expectedStatus) => {
    await feed.importMatch({ status: 'running' });
    feed.clock.set(time);

    await feed.pollMatch({ status: 'paused' });

    expect((await feed.getMatch()).status).toBe(expectedStatus);
  });

  it.each([
    ['not_started', 'running', 'live'],
    ['not_started', 'finished', 'live'],
    ['not_started', 'not_started', 'scheduled'],
    ['postponed', 'finished', 'postponed'],
  ])('with the status %s and a %s game is %s', async (status, gameStatus, expectedStatus) => {
    await feed.importMatch({ status, games: [{ position: 1, status: gameStatus }] });

    expect((await feed.getMatch()).status).toBe(expectedStatus);
  });
});

/** The messages published during `action`. PostgreSQL delivers in commit order, so markers delimit them. */
async function collectMessages(action) {
  const { pubSub } = feed.dependencies;
  const waitForMarker = () =>
    new Promise(resolve => {
      pubSub.subscribe('marker', resolve);
      publishMessage(feed.pool, 'marker');
    });
  const messages: string[] = [];
  await waitForMarker();
  pubSub.subscribe('match_changed', payload => messages.push(`match_changed ${payload}`));
  pubSub.subscribe('content_changed', () => messages.push('content_changed'));
  await action();
  await waitForMarker();
  return messages;
}
