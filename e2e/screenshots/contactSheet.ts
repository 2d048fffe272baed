import path from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 5;
const GAP = 16;
const CAPTION_HEIGHT = 28;

export const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

/** Writes the screenshots, each captioned with its file name, into one image. */
export async function writeContactSheet(
  screenshotPaths: string[],
  { width, height }: { width: number; height: number },
  outputPath: string,
): Promise<void> {
  const cellWidth = width + GAP;
  const cellHeight = CAPTION_HEIGHT + height;
  const layers = await Promise.all(
    screenshotPaths.map(async (screenshotPath, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
      const caption = `<svg width="${width}" height="${CAPTION_HEIGHT}"><text y="21" font-family="sans-serif" font-size="15">${path.parse(screenshotPath).name}</text></svg>`;
      return [
        { input: Buffer.from(caption), left, top },
        {
          input: await sharp(screenshotPath).resize(width, height).toBuffer(),
          left,
          top: top + CAPTION_HEIGHT,
        },
      ];
    }),
  );
  await sharp({
    create: {
      width: GAP + Math.min(screenshotPaths.length, COLUMN_COUNT) * cellWidth,
      height: GAP + Math.ceil(screenshotPaths.length / COLUMN_COUNT) * cellHeight,
      channels: 3,
      background: '#aab3c5',
    },
  })
    .composite(layers.flat())
    .toFile(outputPath);
}
