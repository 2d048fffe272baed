import { hash } from 'node:crypto';
import { normalizeLine, parseHttpUrl, removeAccents } from '../text.js';
import { parseNewsDate } from './dates.js';
import type { DocumentItem } from './document.js';
import { removeFooter } from './footer.js';
import { selectPictureUrl } from './pictures.js';
import { parseRichText } from './richText.js';

const CATEGORIES = ['roster', 'announcement', 'highlight', 'result'] as const;
const MAX_TITLE_LENGTH = 300;
const MAX_DERIVED_TITLE_LENGTH = 100;

export interface NewsEntry {
  id: string;
  title: string;
  body: string;
  category: (typeof CATEGORIES)[number];
  sourceUrl: string | null;
  imageSourceUrl: string | null;
  /** Null when the item has no readable date. */
  publishedAt: Date | null;
  /** The tags that can name a team or a player. */
  tags: string[];
}

export function hashIdentifier(identifier: string): string {
  return hash('sha256', identifier).slice(0, 20);
}

function findCategory(tag: string): NewsEntry['category'] | undefined {
  const singular = removeAccents(tag)
    .toLowerCase()
    .replace(/s?\.?$/, '');
  return CATEGORIES.find(category => category === singular);
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** Null for an item with neither a title nor a body. */
export function mapNewsItem(item: DocumentItem, documentUrl: string): NewsEntry | null {
  const { paragraphs, images } = parseRichText(item.body);
  const title =
    truncateText(parseRichText(item.title).paragraphs.join(' '), MAX_TITLE_LENGTH) ||
    truncateText(paragraphs[0] ?? '', MAX_DERIVED_TITLE_LENGTH);
  if (title === '') return null;

  const sourceUrl = parseHttpUrl(item.link, documentUrl);
  const textImages = [...images, ...parseRichText(item.summary).images];
  const tags = item.tags.map(normalizeLine);
  return {
    id: hashIdentifier(item.id ?? item.link ?? `${title} ${item.date ?? ''}`),
    title,
    body: removeFooter(paragraphs, title).join('\n\n'),
    category: tags.map(findCategory).find(category => category !== undefined) ?? 'announcement',
    sourceUrl,
    imageSourceUrl: selectPictureUrl(item.attachedImages, textImages, sourceUrl ?? documentUrl),
    publishedAt: parseNewsDate(item.date),
    tags: tags.filter(tag => !findCategory(tag)),
  };
}
