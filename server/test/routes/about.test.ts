import { expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { createTestApp } from '../support/testApp.js';

it.each([
  ['Data by Example', 'Data by Example'],
  ['', null],
])('returns the FEED_ATTRIBUTION %j as %j', async (FEED_ATTRIBUTION, feedAttribution) => {
  const { app } = await createTestApp({ environment: { FEED_ATTRIBUTION } });

  expect(await getJson(app, '/about')).toEqual({ feedAttribution });
});
