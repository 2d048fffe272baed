import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { decodeBuffer } from 'encoding-sniffer';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { downloadUrl } from '../download.js';
import type { JobContext } from '../feedJob.js';
import { withContentTransaction } from '../store/transaction.js';
import { readDocumentItems } from './document.js';
import { mapNewsItem, type NewsEntry } from './mapping.js';
import { storeNews } from './store.js';

const MAX_DOCUMENT_BYTE_COUNT = 5_000_000;
/** Some engines write the time of the request here, so it does not show a change. */
const BUILD_DATE_ELEMENT = /<lastBuildDate>[^<]*/;

interface NewsDocument {
  url: string;
  text: string;
}

interface ParsedDocument {
  entries: NewsEntry[];
  emptyItemNames: string[];
}

async function fetchDocument({ signal, intervals }: JobContext, url: string): Promise<NewsDocument> {
  const { status, headers, body } = await downloadUrl(url, {
    signal,
    timeoutMs: intervals.requestTimeoutMs,
    maxByteCount: MAX_DOCUMENT_BYTE_COUNT,
  });
  if (status !== 200) throw new Error(`HTTP ${status}`);

  const charset = headers.get('content-type')?.match(/charset="?([\w-]+)/i)?.[1];
  return {
    url,
    text: decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' }),
  };
}

async function parseDocument({ url, text }: NewsDocument): Promise<ParsedDocument> {
  const entries: NewsEntry[] = [];
  const emptyItemNames: string[] = [];
  for (const [index, item] of readDocumentItems(text).entries()) {
    // Converting HTML is slow, so requests are served between items.
    await setImmediate();
    const entry = mapNewsItem(item, url);
    if (entry) entries.push(entry);
    else emptyItemNames.push(`news item ${item.id ?? item.link ?? index + 1}`);
  }
  return { entries, emptyItemNames };
}

const parseChangedDocument = memoize(parseDocument, {
  cache: new LRUCache({ max: 1 }),
  getCacheKey: ({ url, text }) => hash('sha256', url + text.replace(BUILD_DATE_ELEMENT, '')),
});

/** An unchanged document is stored again, because its tags can name a team or player that has appeared since. */
export async function syncNews(context: JobContext): Promise<void> {
  const documentUrl = context.config.newsFeedUrl;
  if (!documentUrl) return;

  const { entries, emptyItemNames } = await fetchDocument(context, documentUrl)
    .then(parseChangedDocument)
    .catch((cause: unknown) => {
      throw new Error('Could not read NEWS_FEED_URL', { cause });
    });
  for (const name of emptyItemNames) context.reportSkippedRecord(name, 'no title and no body');
  await withContentTransaction(context.pool, db => storeNews(db, documentUrl, entries, context.clock.now()));
}
