import { createFeedContext } from './feedContext.js';
import { buildMatch } from './records.js';

/** A feed whose only match has the id 1. */
export async function createSingleMatchFeed() {
  const feed = await createFeedContext();

  function readMatch(job: 'catalog' | 'live', overrides: object) {
    feed.provider.matches = [buildMatch(1, overrides)];
    return feed.runJobs(job);
  }

  return {
    ...feed,
    importMatch: (overrides = {}) => readMatch('catalog', overrides),
    pollMatch: (overrides = {}) => readMatch('live', overrides),
    getMatch: async () => (await feed.queryRows(`select * from matches where id = '1'`))[0],
  };
}
