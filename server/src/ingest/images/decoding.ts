import sharp from 'sharp';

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

/** Returns a WebP image whose longest side is at most `maxSize` pixels. */
export async function resizeImage(source: Buffer, maxSize: number): Promise<Buffer> {
  // An SVG image is drawn at the output size, so its declared size neither costs nor limits anything.
  const isVector = (await sharp(source, { limitInputPixels: false }).metadata()).format === 'svg';
  return sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: !isVector })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: !isVector })
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .webp({ quality: 85 })
    .toBuffer();
}
