import { decodeBuffer } from 'encoding-sniffer';
import { downloadUrl } from '../download.js';
import type { JobContext } from '../scheduler.js';
import { withContentTransaction } from '../store/transaction.js';
import { readDocumentItems, type DocumentItem } from './document.js';
import { mapNewsItem } from './mapping.js';
import { storeNews } from './store.js';

const MAX_DOCUMENT_BYTE_COUNT = 5_000_000;

async function fetchDocumentItems(
  { signal, intervals }: JobContext,
  documentUrl: string,
): Promise<DocumentItem[]> {
  const { status, headers, body } = await downloadUrl(documentUrl, {
    signal,
    timeoutMs: intervals.requestTimeoutMs,
    maxByteCount: MAX_DOCUMENT_BYTE_COUNT,
  });
  if (status !== 200) throw new Error(`HTTP ${status}`);

  const charset = headers.get('content-type')?.match(/charset="?([\w-]+)/i)?.[1];
  return readDocumentItems(
    decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' }),
  );
}

export async function syncNews(context: JobContext): Promise<void> {
  const documentUrl = context.config.newsFeedUrl;
  if (!documentUrl) return;

  const items = await fetchDocumentItems(context, documentUrl).catch((cause: unknown) => {
    throw new Error('Could not read NEWS_FEED_URL', { cause });
  });
  const entries = items.flatMap((item, index) => {
    const entry = mapNewsItem(item, documentUrl);
    if (!entry)
      context.reportSkippedRecord(`news item ${item.id ?? item.link ?? index + 1}`, 'no title and no body');
    return entry ?? [];
  });
  await withContentTransaction(context.pool, db => storeNews(db, documentUrl, entries, context.clock.now()));
}
