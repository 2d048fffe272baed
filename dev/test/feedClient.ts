import { FEED_TOKEN } from '../feed/provider/routes';
import { createFeedServer } from '../feed/server';
import { createFeedState } from '../feed/state';

export function createFeed() {
  const app = createFeedServer(createFeedState({ getSeasonTime: Date.now, pastSplitCount: 1 }));
  return {
    app,
    get: url => app.inject({ url, headers: { authorization: `Bearer ${FEED_TOKEN}` } }),
    post: (path, body) => app.inject({ method: 'POST', url: `/control/${path}`, body }),
  };
}
