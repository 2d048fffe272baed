// What Twitch and the stores require of the server's pages. `npm run check:native` runs it, without a database.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createDependencies } from '../../src/dependencies.js';
import { TEST_ENVIRONMENT } from '../support/environment.js';

const config = parseConfig({
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://database.invalid/laneside',
  LOG_LEVEL: 'silent',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_EMAIL: 'privacy@example.com',
});
const app = await createApp(createDependencies(config));
after(() => app.close());

/** The player's size in CSS pixels, after its page has set the viewport for a frame of this many points. */
async function getPlayerSize(clientWidth: number, clientHeight: number) {
  const [, script] = /<script>(.*)<\/script>/s.exec((await app.inject('/streams/lec')).body);
  const element = { content: `width=${clientWidth}`, dataset: {} };
  runInNewContext(script, {
    document: { documentElement: { clientWidth, clientHeight }, getElementById: () => element },
    window: { addEventListener() {} },
  });
  const width = Number(element.content.replace('width=', ''));
  return { width, height: (width * clientHeight) / clientWidth };
}

for (const [frameWidth, frameHeight] of [
  [320, 240],
  [568, 260],
  [960, 280],
]) {
  test(`the player is at least 400 by 300 in a frame of ${frameWidth} by ${frameHeight}`, async () => {
    const { width, height } = await getPlayerSize(frameWidth, frameHeight);

    assert.ok(width >= 400 && height >= 300, `The player is ${width} by ${height}`);
  });
}

for (const url of ['/privacy', '/delete-account']) {
  test(`${url} is public and names the operator`, async () => {
    assert.match((await app.inject(url)).body, /Example Ltd.*mailto:privacy@example\.com/);
  });
}
