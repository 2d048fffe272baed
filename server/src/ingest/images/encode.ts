import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { analyzeLogoColors, type LogoColors } from './colors.js';
import { resizeImage } from './decoding.js';

export type ImageKind = 'logo' | 'photo' | 'news' | 'champion';

export interface EncodedImage extends LogoColors {
  content: Buffer;
}

const MAX_IN_PROCESS_PIXEL_COUNT = 1_000_000;
const RESIZE_SCRIPT_PATH = fileURLToPath(
  new URL(`resizeProcess${extname(import.meta.url)}`, import.meta.url),
);
const RESIZE_PROCESS_OPTIONS = { encoding: 'buffer', maxBuffer: Infinity, timeout: 20_000 } as const;
/** For the server and the decoding together. The rest of 512 MB covers the child's runtime and the server's growth. */
const MEMORY_BUDGET_MB = 440;
/** Enough for a photo that is decoded a few rows at a time. */
const MIN_DECODING_MEMORY_MB = 64;
const COLOR_SAMPLE_SIZE = 48;
/** The longest side in pixels: three times the largest size at which the app draws each kind. */
const MAX_SIZES: Record<ImageKind, number> = { logo: 288, photo: 384, news: 1200, champion: 144 };

/** Reads only the header. False for a format that only the child process may load. */
function isSmallBitmap(source: Buffer): Promise<boolean> {
  return sharp(source)
    .metadata()
    .then(({ width, height }) => width * height <= MAX_IN_PROCESS_PIXEL_COUNT)
    .catch(() => false);
}

/** A decoder cannot be interrupted and the allocator keeps what it frees, so only a process bounds its memory. */
async function resizeInChildProcess(source: Buffer, maxSize: number): Promise<Buffer> {
  const serverMemoryMb = Math.round(process.memoryUsage.rss() / 2 ** 20);
  const memoryLimitMb = Math.max(MEMORY_BUDGET_MB - serverMemoryMb, MIN_DECODING_MEMORY_MB);
  const nodeArguments = [...process.execArgv, RESIZE_SCRIPT_PATH, String(maxSize), String(memoryLimitMb)];
  const execution = promisify(execFile)(process.execPath, nodeArguments, RESIZE_PROCESS_OPTIONS);
  // A child that exits early breaks the pipe, and its exit status rejects `execution`.
  execution.child.stdin?.on('error', () => {}).end(source);
  return (await execution).stdout;
}

/** Rejects when `source` is not an image. The format is detected from the content, as many URLs have no extension. */
export async function encodeImage(source: Buffer, kind: ImageKind): Promise<EncodedImage> {
  const resize = (await isSmallBitmap(source)) ? resizeImage : resizeInChildProcess;
  const content = await resize(source, MAX_SIZES[kind]);
  if (kind !== 'logo') return { content, accentColor: null, logoBackground: 'dark' };

  const pixels = await sharp(content)
    .resize(COLOR_SAMPLE_SIZE, COLOR_SAMPLE_SIZE, { fit: 'inside', kernel: 'nearest' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { content, ...analyzeLogoColors(pixels) };
}
