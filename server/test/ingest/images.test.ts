import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readPixelCount } from '../../src/ingest/images/decoding.js';
import { encodeImage } from '../../src/ingest/images/encode.js';
import { insertNews } from '../support/rows.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith, type Responder } from './support/provider.js';
import { buildMatch, buildPlayer, buildTeam } from './support/records.js';

const createImage = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** A PNG of a square on a transparent background. */
function drawLogo(color: string, size = 64) {
  const margin = size / 8;
  return createImage(size - 2 * margin, size - 2 * margin, color)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .png()
    .toBuffer();
}

/** A small JPEG whose header declares another size. */
async function declareJpegSize(width, height, progressive) {
  const jpeg = await createImage(8, 8).jpeg({ progressive }).toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

describe('readPixelCount', () => {
  it.each([
    ['a baseline JPEG of 50 megapixels', 10_000, 5000, false],
    ['a progressive JPEG of 25 megapixels', 5000, 5000, true],
  ])('accepts %s', async (_description, width, height, progressive) => {
    await expect(readPixelCount(await declareJpegSize(width, height, progressive))).resolves.toBe(
      width * height,
    );
  });

  it.each([
    ['a baseline JPEG over 50 megapixels', 10_000, 5001, false],
    ['a progressive JPEG over 25 megapixels', 5000, 5001, true],
    ['a side over 10,000 pixels', 10_001, 8, false],
  ])('refuses %s', async (_description, width, height, progressive) => {
    await expect(readPixelCount(await declareJpegSize(width, height, progressive))).rejects.toThrow(
      `Image of ${width}x${height} pixels exceeds`,
    );
  });

  it('allows half as many pixels of 16 bits', async () => {
    const png = await createImage(4000, 3200)
      .toColourspace('rgb16')
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer();

    await expect(readPixelCount(png)).rejects.toThrow('limit of 12500000 pixels');
  });

  it('refuses SVG', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

    await expect(readPixelCount(svg)).rejects.toThrow('unsupported image format');
  });
});

describe('encodeImage', () => {
  it.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('reads %s', async format => {
    const { content } = await encodeImage(await createImage(64, 32).toFormat(format).toBuffer(), 'news');

    expect(await sharp(content).metadata()).toMatchObject({ width: 64, height: 32 });
  });

  it('re-encodes to WebP of a bounded size', async () => {
    const { content } = await encodeImage(await drawLogo('red', 1000), 'logo');

    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: 288, hasAlpha: true });
  });

  it.each([
    ['#e02020', expect.stringMatching(/^#[de].[12].[12].$/), 'dark'],
    ['#001070', expect.stringMatching(/^#0.[01].[67].$/), 'light'],
    ['#334155', null, 'light'],
    ['white', null, 'dark'],
    ['black', null, 'light'],
  ])('derives the colours of a %s logo', async (color, accentColor, logoBackground) => {
    expect(await encodeImage(await drawLogo(color), 'logo')).toMatchObject({ accentColor, logoBackground });
  });
});

describe('encodeImage, above one megapixel', () => {
  beforeEach(() => {
    // The child process runs the TypeScript source.
    vi.stubEnv('NODE_OPTIONS', '--import tsx');
    onTestFinished(() => void vi.unstubAllEnvs());
  });

  it('resizes the image', async () => {
    const { content } = await encodeImage(await createImage(2400, 1200).jpeg().toBuffer(), 'news');

    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 600 });
  });

  it("rejects with the decoder's error", async () => {
    const png = await createImage(2400, 1200).png().toBuffer();

    await expect(encodeImage(png.subarray(0, png.length / 2), 'news')).rejects.toThrow(
      /read error|end of stream/,
    );
  });
});

describe('images job', () => {
  let feed: FeedContext;

  beforeEach(async () => {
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
    ['too many pixels', async response => response.end(await declareJpegSize(10_000, 10_000, false))],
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
