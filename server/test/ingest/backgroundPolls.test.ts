import { beforeEach, describe, expect, it } from 'vitest';
import { createSingleMatchFeed } from './support/singleMatch.js';
import { buildMatch } from './support/records.js';

let feed: Awaited<ReturnType<typeof createSingleMatchFeed>>;

beforeEach(async () => {
  feed = await createSingleMatchFeed();
});

describe('a slow background response', () => {
  /** Starts a reconciliation whose page, with the match as it is now, arrives when the returned function is called. */
  async function startSlowReconciliation() {
    const page = JSON.stringify(feed.provider.matches);
    let completion;
    const response = await new Promise(resolve => {
      feed.provider.intercept = url => (url.searchParams.has('filter[serie_id]') ? resolve : undefined);
      completion = feed.runJobs('reconciliation');
    });
    return () => {
      response.end(page);
      return completion;
    };
  }

  it('does not delay a live score', async () => {
    await feed.importMatch({ status: 'running' });
    await startSlowReconciliation();

    await feed.pollMatch({ status: 'running', gameWinnerIds: [1] });

    expect((await feed.getMatch()).score_a).toBe(1);
  });

  it('does not undo a newer score with the same modified_at', async () => {
    await feed.importMatch({ status: 'running' });
    const completeReconciliation = await startSlowReconciliation();
    await feed.pollMatch({ status: 'running', gameWinnerIds: [1] });

    await completeReconciliation();

    expect((await feed.getMatch()).score_a).toBe(1);
  });
});

describe('changes poll', () => {
  it('reads the changes of a whole outage', async () => {
    await feed.runJobs('changes');
    feed.provider.matches = [
      buildMatch(1, { scheduled_at: '2027-03-01T13:00:00Z', modified_at: '2027-01-21T00:00:00Z' }),
    ];
    feed.clock.set('2027-01-25T00:00:00Z');

    await feed.runJobs('changes');

    expect(await feed.getMatch()).toMatchObject({ start_time: new Date('2027-03-01T13:00:00Z') });
  });
});
