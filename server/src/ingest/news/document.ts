import { parseFeed, type AtomFeed, type JsonFeed, type MediaNs, type RdfFeed, type RssFeed } from 'feedsmith';
import type { ImageReference } from './pictures.js';

const ROOT_END_TAG = /<\/(\w+:)?(rss|feed|rdf)\s*>/i;

export interface RichText {
  value: string;
  isHtml: boolean;
}

/** An item of any format, before its text, date and URLs are interpreted. */
export interface DocumentItem {
  id: string | undefined;
  link: string | undefined;
  title: RichText | undefined;
  body: RichText | undefined;
  date: string | undefined;
  /** Plugins put the featured image here even when the body lacks it. */
  summary: RichText | undefined;
  attachedImages: ImageReference[];
  tags: string[];
}

function createText(value: string | undefined, isHtml: boolean): RichText | undefined {
  return value ? { value, isHtml } : undefined;
}

function createImageReferences(urls: (string | undefined)[]): ImageReference[] {
  return urls.flatMap(url => (url ? { url } : []));
}

function readTypedText(text: { value?: string; type?: string } | undefined): RichText | undefined {
  return createText(text?.value, text?.type?.includes('html') ?? false);
}

/** Media RSS elements can be on the item itself or inside a group. */
function readMedia(media: MediaNs.ItemOrFeed | undefined): {
  body: RichText | undefined;
  images: ImageReference[];
} {
  const containers = media ? [media, ...(media.groups ?? [])] : [];
  const contents = containers.flatMap(container => container.contents ?? []);
  const images = contents
    .filter(content => (content.medium ?? content.type ?? 'image').startsWith('image'))
    .filter(content => !content.categories?.some(category => category.name === 'author'));
  const thumbnails = [...containers, ...contents].flatMap(container => container.thumbnails ?? []);
  return {
    body: readTypedText(containers.find(container => container.description)?.description),
    images: [...images, ...thumbnails].flatMap(({ url, width, height }) =>
      url ? { url, width, height } : [],
    ),
  };
}

function readRssItem(
  item: RssFeed.Item<string> & RdfFeed.Item<string>,
  logoUrl: string | undefined,
): DocumentItem {
  const media = readMedia(item.media);
  // Substack attaches the publication's logo to a post without a cover.
  const enclosures = (item.enclosures ?? []).filter(
    ({ type, url }) => type?.startsWith('image/') && url !== logoUrl,
  );
  const permalink =
    item.guid?.isPermaLink !== false && item.guid?.value?.startsWith('http') ? item.guid.value : undefined;
  return {
    id: item.guid?.value,
    link: item.link ?? permalink,
    // RSS does not say whether a title is HTML, and blog engines put entities and tags in it.
    title: createText(item.title, true),
    body: createText(item.content?.encoded ?? item.description, true) ?? media.body,
    date: item.pubDate ?? item.dc?.dates?.[0],
    summary: item.content?.encoded ? createText(item.description, true) : undefined,
    attachedImages: [...media.images, ...createImageReferences(enclosures.map(enclosure => enclosure.url))],
    tags: [...(item.categories ?? []).flatMap(category => category.name ?? []), ...(item.dc?.subjects ?? [])],
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>): DocumentItem {
  const media = readMedia(entry.media);
  const links = entry.links ?? [];
  const enclosures = links.filter(link => link.rel === 'enclosure' && link.type?.startsWith('image/'));
  return {
    id: entry.id,
    link: links.find(link => (link.rel ?? 'alternate') === 'alternate')?.href,
    title: readTypedText(entry.title),
    body: readTypedText(entry.content) ?? readTypedText(entry.summary) ?? media.body,
    date: entry.published ?? entry.updated,
    summary: entry.content ? readTypedText(entry.summary) : undefined,
    attachedImages: [...media.images, ...createImageReferences(enclosures.map(link => link.href))],
    tags: (entry.categories ?? []).flatMap(category =>
      [category.term, category.label].filter(tag => tag !== undefined),
    ),
  };
}

function readJsonItem(item: JsonFeed.Item<string>): DocumentItem {
  return {
    id: item.id,
    link: item.url ?? item.external_url,
    title: createText(item.title, false),
    body: createText(item.content_html, true) ?? createText(item.content_text ?? item.summary, false),
    date: item.date_published ?? item.date_modified,
    summary: undefined,
    attachedImages: createImageReferences([item.image, item.banner_image]),
    tags: item.tags ?? [],
  };
}

/** Throws unless `text` is an RSS, Atom or JSON Feed document. */
export function readDocumentItems(text: string): DocumentItem[] {
  // JSON.parse names the position of a syntax error, which feedsmith does not.
  const { format, feed } = parseFeed(/^\s*\{/.test(text) ? JSON.parse(text) : text);
  // The XML parser accepts some truncated documents, whose last item would be stored incomplete.
  if (format !== 'json' && !ROOT_END_TAG.test(text))
    throw new Error('Truncated document: the root element is not closed');

  switch (format) {
    case 'rss':
    case 'rdf':
      return (feed.items ?? []).map(item => readRssItem(item, feed.image?.url));
    case 'atom':
      return (feed.entries ?? []).map(readAtomEntry);
    case 'json':
      return (feed.items ?? []).map(readJsonItem);
  }
}
