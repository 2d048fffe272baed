import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { encodeImage } from '../../src/ingest/images/encode.js';
import { createImage, declareJpegSize, drawLogo, enableResizeProcess } from './support/images.js';

function setServerMemory(megabyteCount) {
  vi.spyOn(process.memoryUsage, 'rss').mockReturnValue(megabyteCount * 2 ** 20);
  onTestFinished(() => void vi.restoreAllMocks());
}

function createSvg(content, size = 24) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`,
  );
}

beforeEach(enableResizeProcess);

describe('encodeImage', () => {
  it.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'])('reads %s', async format => {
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
  const createProgressiveJpeg = () => createImage(8192, 5464).jpeg({ progressive: true }).toBuffer();

  it('resizes an ordinary photo in a server that uses 400 MB', async () => {
    setServerMemory(400);

    const { content } = await encodeImage(await createImage(6000, 3000).jpeg().toBuffer(), 'news');

    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 600 });
  });

  it('resizes a progressive JPEG of 45 megapixels in a server that uses 120 MB', async () => {
    setServerMemory(120);

    const { content } = await encodeImage(await createProgressiveJpeg(), 'news');

    expect(await sharp(content).metadata()).toMatchObject({ width: 1200, height: 800 });
  });

  it('stops decoding that JPEG in a server that uses 350 MB', async () => {
    setServerMemory(350);

    await expect(encodeImage(await createProgressiveJpeg(), 'news')).rejects.toThrow(
      /memory limit of \d+ MB/,
    );
  });

  it('refuses 400 megapixels', async () => {
    await expect(encodeImage(await declareJpegSize(20_000, 20_000), 'news')).rejects.toThrow('pixel limit');
  });

  it("rejects with the decoder's error", async () => {
    const png = await createImage(2400, 1200).png().toBuffer();

    await expect(encodeImage(png.subarray(0, png.length / 2), 'news')).rejects.toThrow(
      /read error|end of stream/,
    );
  });
});

describe('encodeImage, with SVG', () => {
  const createEmbeddingSvg = url => createSvg(`<image width="24" height="24" href="${url}"/>`);

  it.each([24, 100_000])('draws a logo of %i units at the full size', async size => {
    const svg = createSvg('<rect width="100%" height="100%" fill="red"/>', size);

    const { content } = await encodeImage(svg, 'logo');

    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: 288, height: 288 });
  });

  it('draws an embedded image', async () => {
    const url = `data:image/png;base64,${(await drawLogo('red')).toString('base64')}`;

    expect((await encodeImage(createEmbeddingSvg(url), 'logo')).accentColor).toMatch(/^#f/);
  });

  it('does not draw a referenced file', async () => {
    const directory = await mkdtemp(`${tmpdir()}/laneside-`);
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(`${directory}/logo.png`, await drawLogo('red'));
    const svg = createEmbeddingSvg(pathToFileURL(`${directory}/logo.png`));

    expect((await encodeImage(svg, 'logo')).accentColor).toBeNull();
  });

  it('stops at the memory limit', async () => {
    setServerMemory(400);

    await expect(encodeImage(createSvg('<g/>'.repeat(900_000)), 'logo')).rejects.toThrow('memory limit');
  });
});
