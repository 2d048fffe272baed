import pLimit from 'p-limit';
import { computeRetryDelayMs } from '../../jobs/backoff.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../time.js';
import { downloadUrl } from '../download.js';
import { describeError } from '../errors.js';
import type { JobResult } from '../../jobs/runner.js';
import type { JobContext } from '../feedJob.js';
import { withContentTransaction } from '../store/transaction.js';
import { encodeImage, type EncodedImage } from './encode.js';
import { linkImages } from './links.js';
import {
  deleteUnusedMedia,
  listDueImages,
  recordImageAttempt,
  registerImageSources,
  storeImage,
  storeImageFailure,
  type ImageSource,
} from './queries.js';

const BATCH_SIZE = 64;
const DOWNLOAD_CONCURRENCY = 2;
const MAX_IMAGE_BYTE_COUNT = 10_000_000;
const MAX_REDIRECT_COUNT = 3;
const RETRY_LIMITS = {
  failed: { firstDelayMs: MINUTE_MS, maxDelayMs: DAY_MS },
  refused: { firstDelayMs: MINUTE_MS, maxDelayMs: HOUR_MS },
};

/** One image at a time, because decoding can take half of the process's memory. */
const limitEncoding = pLimit(1);

class RefusedHostError extends Error {}

async function downloadImage(context: JobContext, url: URL, redirectCount = 0): Promise<Buffer> {
  if (!context.config.mediaHosts.includes(url.hostname)) {
    throw new RefusedHostError(`Host "${url.hostname}" is not in MEDIA_HOSTS`);
  }
  const { status, headers, body } = await downloadUrl(url, {
    redirect: 'manual',
    signal: context.signal,
    timeoutMs: context.intervals.requestTimeoutMs,
    maxByteCount: MAX_IMAGE_BYTE_COUNT,
  });
  if (status === 200) return body;

  const location = headers.get('location');
  if (!location || redirectCount === MAX_REDIRECT_COUNT) throw new Error(`HTTP ${status}`);
  return downloadImage(context, new URL(location, url), redirectCount + 1);
}

function computeRetryTime(
  { clock }: JobContext,
  source: ImageSource,
  status: keyof typeof RETRY_LIMITS,
): Date {
  return addMilliseconds(clock.now(), computeRetryDelayMs(source.attemptCount, RETRY_LIMITS[status]));
}

async function handleImageFailure(context: JobContext, source: ImageSource, error: unknown): Promise<void> {
  if (context.signal.aborted) return;
  const status = error instanceof RefusedHostError ? 'refused' : 'failed';
  const logLevel = source.attemptCount === 0 ? 'warn' : 'debug';
  context.logger[logLevel](
    { url: source.sourceUrl, reason: describeError(error) },
    'Could not copy an image',
  );
  await storeImageFailure(context.pool, source, status, computeRetryTime(context, source, status));
}

async function copyImage(context: JobContext, source: ImageSource): Promise<void> {
  if (context.signal.aborted) return;
  // Recorded first, so that an image that ends the process is not tried again at every start.
  await recordImageAttempt(context.pool, source, computeRetryTime(context, source, 'failed'));
  let image: EncodedImage;
  try {
    const content = await downloadImage(context, new URL(source.sourceUrl));
    image = await limitEncoding(encodeImage, content, source.kind);
  } catch (error) {
    return handleImageFailure(context, source, error);
  }
  await storeImage(context.pool, source, image);
}

/** Copies one batch of images, and asks for the next run at once while more are due. */
export async function syncImages(context: JobContext): Promise<JobResult> {
  const { pool, clock, intervals } = context;
  await registerImageSources(pool);
  const sources = await listDueImages(pool, clock.now(), BATCH_SIZE);
  await pLimit(DOWNLOAD_CONCURRENCY).map(sources, source => copyImage(context, source));
  await withContentTransaction(pool, async db => {
    await linkImages(db);
    await deleteUnusedMedia(db);
  });
  return { nextDelayMs: sources.length === BATCH_SIZE ? 0 : intervals.imagesMs };
}
