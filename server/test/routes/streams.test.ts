import { hash } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { describe, expect, it, vi } from 'vitest';
import { createTestApp } from '../support/testApp.js';

function extractScript(html) {
  return /<script>(.*)<\/script>/s.exec(html)[1];
}

function createTwitchApi() {
  const listeners = {};
  const playerOptions = [];
  const playerCalls = [];
  class Player {
    static READY = 'ready';
    static ONLINE = 'online';
    static OFFLINE = 'offline';
    static ENDED = 'ended';
    static PLAYING = 'playing';
    static PAUSE = 'pause';

    getCurrentTime = () => 100;
    play = () => playerCalls.push(['play']);
    pause = () => playerCalls.push(['pause']);
    seek = seconds => playerCalls.push(['seek', seconds]);

    constructor(_elementId, options) {
      playerOptions.push(options);
    }

    addEventListener(name, listener) {
      listeners[name] = listener;
    }
  }
  return { Twitch: { Player }, listeners, playerOptions, playerCalls };
}

/** Runs the page's script with the given globals, and returns the messages that it posts to the app. */
function runPage(html, globals, windowListeners = {}) {
  const messages = [];
  const dataset = Object.fromEntries([...html.matchAll(/data-(\w+)="(.*?)"/g)].map(match => match.slice(1)));
  runInNewContext(extractScript(html), {
    ...globals,
    document: {
      documentElement: { clientWidth: 420, clientHeight: 315 },
      getElementById: () => ({ dataset }),
    },
    window: {
      addEventListener: (name, listener) => (windowListeners[name] = listener),
      ReactNativeWebView: { postMessage: text => messages.push(JSON.parse(text)) },
    },
  });
  return messages;
}

describe('GET /streams/:channel', () => {
  it('creates the player with the host of PUBLIC_URL as its parent, whatever the Host header says', async () => {
    const { app } = await createTestApp();
    const { Twitch, playerOptions } = createTwitchApi();

    runPage((await app.inject({ url: '/streams/lec', headers: { host: 'other.test' } })).body, { Twitch });

    expect(playerOptions).toMatchObject([{ channel: 'lec', parent: ['api.laneside.test'] }]);
  });

  it.each([
    ['ready', 'ready'],
    ['online', 'online'],
    ['offline', 'offline'],
    ['ended', 'offline'],
    ['playing', 'playing'],
    ['pause', 'paused'],
  ])('forwards the player event %s as %s', async (eventName, type) => {
    const { app } = await createTestApp();
    const { Twitch, listeners } = createTwitchApi();
    const messages = runPage((await app.inject('/streams/lec')).body, { Twitch });

    listeners[eventName]();

    expect(messages).toEqual([{ type }]);
  });

  it("posts an error when Twitch's script did not load", async () => {
    const { app } = await createTestApp();

    expect(runPage((await app.inject('/streams/lec')).body, {})).toEqual([{ type: 'error' }]);
  });

  it("allows only its own script and Twitch's, also when served from the cache", async () => {
    const { app } = await createTestApp();
    await app.inject('/streams/lec');

    const { body, headers } = await app.inject('/streams/lec');

    const scriptHash = hash('sha256', extractScript(body), 'base64');
    expect(body).toContain('<script src="https://player.twitch.tv/js/embed/v1.js">');
    expect(headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining([
        `script-src 'sha256-${scriptHash}' https://player.twitch.tv`,
        `frame-ancestors 'none'`,
      ]),
    );
  });

  it('may be framed by CORS_ORIGINS, whose hosts become parents', async () => {
    const { app } = await createTestApp({ environment: { CORS_ORIGINS: 'https://app.laneside.test' } });

    const { body, headers } = await app.inject('/streams/lec');

    expect(headers['content-security-policy']).toContain('frame-ancestors https://app.laneside.test');
    expect(body).toContain('data-parents="api.laneside.test,app.laneside.test"');
  });
});

describe('GET /streams/videos/:videoId', () => {
  it.each([
    ['', { time: '0h0m0s', controls: true }],
    ['?startSeconds=3723&controls=false', { time: '1h2m3s', controls: false }],
  ])('creates the player for the query "%s"', async (query, expectedOptions) => {
    const { app } = await createTestApp();
    const { Twitch, playerOptions } = createTwitchApi();

    runPage((await app.inject(`/streams/videos/2201${query}`)).body, { Twitch });

    expect(playerOptions).toMatchObject([{ video: '2201', ...expectedOptions }]);
  });

  it.each([
    ['play', [['play']]],
    ['pause', [['pause']]],
    ['seek:30', [['seek', 130]]],
    ['seek:-300', [['seek', 0]]],
    [{ namespace: 'twitch-embed' }, []],
  ])('runs the message %j on the player', async (data, expectedCalls) => {
    const { app } = await createTestApp();
    const { Twitch, playerCalls } = createTwitchApi();
    const windowListeners = {};
    runPage((await app.inject('/streams/videos/2201')).body, { Twitch }, windowListeners);

    windowListeners.message({ data });

    expect(playerCalls).toEqual(expectedCalls);
  });

  describe('with endSeconds', () => {
    async function openVideo(endSeconds) {
      const { app } = await createTestApp();
      const { Twitch, playerCalls } = createTwitchApi();
      const windowListeners = {};
      const setInterval = vi.fn();
      const { body } = await app.inject(`/streams/videos/2201?endSeconds=${endSeconds}`);
      const messages = runPage(body, { Twitch, setInterval }, windowListeners);
      return { messages, playerCalls, windowListeners, runInterval: () => setInterval.mock.calls[0][0]() };
    }

    it.each([
      [100, [['pause']], [{ type: 'offline' }]],
      [101, [], []],
    ])('of %i, at second 100, makes the calls %j', async (endSeconds, expectedCalls, expectedMessages) => {
      const { messages, playerCalls, runInterval } = await openVideo(endSeconds);

      runInterval();

      expect([playerCalls, messages]).toEqual([expectedCalls, expectedMessages]);
    });

    it('ends the video in place of a seek past it', async () => {
      const { messages, playerCalls, windowListeners } = await openVideo(120);

      windowListeners.message({ data: 'seek:30' });

      expect([playerCalls, messages]).toEqual([[['pause']], [{ type: 'offline' }]]);
    });
  });

  it.each([
    '12%22%3E',
    '2201?endSeconds=%22',
    '2201?startSeconds=-1',
    '2201?startSeconds=1h',
    '2201?controls=no',
  ])('rejects %s', async path => {
    const { app } = await createTestApp();

    expect((await app.inject(`/streams/videos/${path}`)).statusCode).toBe(400);
  });
});
