import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readPixelCount } from '../../src/ingest/images/decoding.js';
import { encodeImage } from '../../src/ingest/images/encode.js';
import { createImage, declareJpegSize, drawLogo } from './support/images.js';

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
