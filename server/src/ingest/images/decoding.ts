import sharp, { type Metadata } from 'sharp';

// These limits keep the decoding of one image under 200 MB.
const MAX_SIDE_LENGTH = 10_000;
const MAX_STREAMED_PIXEL_COUNT = 50_000_000;
const MAX_BUFFERED_PIXEL_COUNT = 25_000_000;
const MAX_AVIF_PIXEL_COUNT = 9_000_000;
const ENCODING_TIMEOUT_SECONDS = 10;

// The declared size of another format, such as SVG or TIFF, does not bound the memory that it needs.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
    'VipsForeignLoadHeifBuffer',
  ],
});
// No image is decoded twice, and a cached decoder holds its buffers.
sharp.cache(false);

/** A baseline JPEG or plain PNG is decoded a few rows at a time. Any other image is held whole. */
function getFormatPixelLimit({ format, isProgressive }: Metadata): number {
  if (format === 'heif') return MAX_AVIF_PIXEL_COUNT;
  const isStreamed = (format === 'jpeg' || format === 'png') && !isProgressive;
  return isStreamed ? MAX_STREAMED_PIXEL_COUNT : MAX_BUFFERED_PIXEL_COUNT;
}

/** Reads only the header, and rejects unless `source` is a JPEG, PNG, WebP, GIF or AVIF image within the limits. */
export async function readPixelCount(source: Buffer): Promise<number> {
  const metadata = await sharp(source).metadata();
  const { width, height, depth, space } = metadata;
  const hasLargePixels = depth !== 'uchar' || space === 'cmyk';
  const maxPixelCount = getFormatPixelLimit(metadata) / (hasLargePixels ? 2 : 1);
  if (width * height > maxPixelCount || Math.max(width, height) > MAX_SIDE_LENGTH) {
    throw new Error(
      `Image of ${width}x${height} pixels exceeds its format's limit of ${maxPixelCount} pixels, or ${MAX_SIDE_LENGTH} a side`,
    );
  }
  return width * height;
}

/** Returns a WebP image whose longest side is at most `maxSize` pixels. */
export function resizeImage(source: Buffer, maxSize: number): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .webp({ quality: 85 })
    .toBuffer();
}
