import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertNews } from '../support/rows.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { declareJpegSize, drawLogo, enableResizeProcess } from './support/images.js';
import { respondWith, type Responder } from './support/provider.js';
import { buildMatch, buildPlayer, buildTeam } from './support/records.js';

describe('images job', () => {
  let feed: FeedContext;

  beforeEach(async () => {
    enableResizeProcess();
    feed = await createFeedContext();
    feed.provider.matches = [buildMatch(1)];
    await feed.runJobs('catalog');
  });

  const getTeam = async () => (await feed.queryRows(`select * from teams where id = '1'`))[0];

  async function importLogo(responder: Responder, path = '/logo-png') {
    feed.provider.files[path] = responder;
    feed.provider.teams = [buildTeam(1, { image_url: feed.provider.url + path })];
    await feed.runJobs('rosters', 'images');
  }

  it('stores a logo that the API serves', async () => {
    await importLogo(respondWith(await drawLogo('black')));
    const team = await getTeam();

    const response = await feed.app.inject(`/media/${team.logo_hash}`);

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: 'webp', width: 64 });
  });

  it("stores a logo's background on its team", async () => {
    await importLogo(respondWith(await drawLogo('black')));

    expect((await getTeam()).logo_background).toBe('light');
  });

  it("stores a player's photo", async () => {
    feed.provider.files['/photo'] = respondWith(await drawLogo('tan'));
    feed.provider.teams = [
      buildTeam(1, { players: [buildPlayer(11, { image_url: `${feed.provider.url}/photo` })] }),
    ];

    await feed.runJobs('rosters', 'images');

    expect(await feed.queryValues('select photo_hash from players')).toEqual([expect.any(String)]);
  });

  it('requests an image once, without the feed token', async () => {
    await importLogo(respondWith(await drawLogo('red')));

    await feed.runJobs('rosters', 'images');

    const requests = feed.provider.requests.filter(request => request.url.pathname === '/logo-png');
    expect(requests.map(request => request.authorization)).toEqual([undefined]);
  });

  it('requests nothing that an SVG logo references', async () => {
    const image = `<image width="8" height="8" href="${feed.provider.url}/referenced"/>`;

    await importLogo(respondWith(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8">${image}</svg>`));

    expect((await getTeam()).logo_hash).toEqual(expect.any(String));
    expect(feed.provider.requests.map(request => request.url.pathname)).not.toContain('/referenced');
  });

  it('follows a redirect to an allowed host', async () => {
    feed.provider.files['/moved'] = respondWith(await drawLogo('red'));

    await importLogo(respondWith('', 302, { location: '/moved' }));

    expect((await getTeam()).logo_hash).toEqual(expect.any(String));
  });

  it('refuses a redirect to a host outside MEDIA_HOSTS', async () => {
    // The same test server, under a name that MEDIA_HOSTS does not list.
    const location = `${feed.provider.url.replace('127.0.0.1', 'localhost')}/moved`;

    await importLogo(respondWith('', 302, { location }));

    expect(feed.provider.requests.map(request => request.url.pathname)).not.toContain('/moved');
    expect((await feed.getHealth()).images).toEqual({ pendingCount: 0, failedCount: 0, refusedCount: 1 });
  });

  it.each([
    ['missing', respondWith('', 404)],
    ['not an image', respondWith('<html></html>', 200, { 'content-type': 'image/png' })],
    ['oversized', respondWith(Buffer.alloc(10_000_001))],
    ['too many pixels', async response => response.end(await declareJpegSize(20_000, 20_000))],
    ['a redirect loop', respondWith('', 302, { location: '/logo-png' })],
  ])('leaves the record without an image when the file is %s', async (_description, responder) => {
    await importLogo(responder);

    expect((await getTeam()).logo_hash).toBeNull();
    expect(await feed.getHealth()).toMatchObject({
      images: { failedCount: 1 },
      jobs: { images: { status: 'ok' } },
    });
  });

  it.each([
    [30_000, null],
    [60_000, expect.any(String)],
  ])('retries a failed image only after a minute (%i ms)', async (elapsedMs, expectedHash) => {
    await importLogo(respondWith('', 500));
    feed.clock.advance(elapsedMs);

    await importLogo(respondWith(await drawLogo('red')));

    expect((await getTeam()).logo_hash).toEqual(expectedHash);
  });

  it('replaces a logo whose URL changes', async () => {
    await importLogo(respondWith(await drawLogo('black')));

    await importLogo(respondWith(await drawLogo('white')), '/new-logo');

    expect((await getTeam()).logo_background).toBe('dark');
  });

  it('deletes the file of a replaced logo', async () => {
    await importLogo(respondWith(await drawLogo('black')));

    await importLogo(respondWith(await drawLogo('white')), '/new-logo');

    const team = await getTeam();
    expect(await feed.queryValues('select hash from media')).toEqual([team.logo_hash]);
  });

  it('deletes the file of a withdrawn news item', async () => {
    feed.provider.files['/picture'] = respondWith(await drawLogo('red'));
    await insertNews(feed.pool, { image_source_url: `${feed.provider.url}/picture` });
    await feed.runJobs('images');
    await feed.pool.query('delete from news');

    await feed.runJobs('images');

    expect(await feed.queryValues('select hash from media')).toEqual([]);
  });

  it('records an attempt before it has the image', async () => {
    await new Promise(resolve => void importLogo(resolve));

    expect(await feed.queryRows('select attempt_count, next_attempt_at from images')).toEqual([
      { attempt_count: 1, next_attempt_at: new Date('2027-01-20T12:01:00Z') },
    ]);
  });

  it('removes a logo that the provider has dropped', async () => {
    await importLogo(respondWith(await drawLogo('red')));
    feed.provider.teams = [buildTeam(1)];

    await feed.runJobs('rosters', 'images');

    expect(await getTeam()).toMatchObject({ logo_hash: null, accent_color: null });
  });
});
