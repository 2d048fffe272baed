import sharp from 'sharp';
import { analyzeLogoColors, type LogoColors } from './colors.js';
import { openImage } from './decoding.js';

export type ImageKind = 'logo' | 'photo' | 'news' | 'champion';

export interface EncodedImage extends LogoColors {
  content: Buffer;
}

const ENCODING_TIMEOUT_SECONDS = 10;
const COLOR_SAMPLE_SIZE = 48;
/** The longest side in pixels: three times the largest size at which the app draws each kind. */
const MAX_SIZES: Record<ImageKind, number> = { logo: 288, photo: 384, news: 1200, champion: 144 };

/** Rejects when `source` is not an image. The format is detected from the content, as many URLs have no extension. */
export async function encodeImage(source: Buffer, kind: ImageKind): Promise<EncodedImage> {
  const image = await openImage(source);
  const content = await image
    .resize(MAX_SIZES[kind], MAX_SIZES[kind], { fit: 'inside', withoutEnlargement: true })
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .webp({ quality: 85 })
    .toBuffer();
  if (kind !== 'logo') return { content, accentColor: null, logoBackground: 'dark' };

  const pixels = await sharp(content)
    .resize(COLOR_SAMPLE_SIZE, COLOR_SAMPLE_SIZE, { fit: 'inside', kernel: 'nearest' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { content, ...analyzeLogoColors(pixels) };
}
