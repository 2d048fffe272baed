import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';

/** Lets the child process that decodes images run its TypeScript source. */
export function enableResizeProcess() {
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  onTestFinished(() => void vi.unstubAllEnvs());
}

export const createImage = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** A PNG of a square on a transparent background. */
export function drawLogo(color: string, size = 64) {
  const margin = size / 8;
  return createImage(size - 2 * margin, size - 2 * margin, color)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .png()
    .toBuffer();
}

/** A small JPEG whose header declares another size. */
export async function declareJpegSize(width, height) {
  const jpeg = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}
