import { compile, type FormatCallback } from 'html-to-text';
import { normalizeLine } from '../text.js';
import type { RichText } from './document.js';
import { readEmojiText, readImageReference } from './htmlImages.js';
import type { ImageReference } from './pictures.js';

const HTML_TAG = /<[a-z!]/i;
const BLOCK_ELEMENTS = [
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
  'blockquote',
  'table',
  'tr',
  'figcaption',
  'dt',
  'dd',
];
const OMITTED_ELEMENTS = [
  'script',
  'style',
  'noscript',
  'iframe',
  'object',
  'video',
  'audio',
  'svg',
  'form',
  'button',
  'hr',
  '[hidden]',
  '[style*="display:none"]',
  '[style*="display: none"]',
];
/** The controls, prompts and previews of other pages that blog engines add to an article. */
const OMITTED_WIDGETS = [
  // WordPress
  '.more-link',
  '.screen-reader-text',
  '.sharedaddy',
  '.jp-relatedposts',
  '.wp-block-jetpack-subscriptions',
  '.wp-block-post-author',
  // Ghost
  '.kg-signup-card',
  '.kg-button-card',
  '.kg-audio-card',
  '.kg-video-player-container',
  '.kg-bookmark-metadata',
  '.kg-bookmark-thumbnail',
  // Substack
  '.subscription-widget-wrap',
  '.subscription-widget-wrap-editor',
  '.button-wrapper',
  '.captioned-button-wrap',
  '.embedded-publication-wrap',
  // Medium
  '.medium-feed-link',
  // FeedBurner
  '.feedflare',
];

const formatCell: FormatCallback = (element, walk, builder) => {
  walk(element.children, builder);
  builder.addInline(' ');
};

const formatImage: FormatCallback = (element, _walk, builder) => {
  const emojiText = readEmojiText(element.attribs);
  if (emojiText !== null) return builder.addInline(emojiText);

  const image = readImageReference(element.attribs, element.parent?.attribs?.href);
  if (image) (builder as typeof builder & { metadata: ImageReference[] }).metadata.push(image);
};

// The converter's second argument reaches the formatters as `builder.metadata`; the type declarations omit both.
const convertHtml: (html: string, images: ImageReference[]) => string = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: { cell: formatCell, image: formatImage },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'image' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'td', format: 'cell' },
    { selector: 'th', format: 'cell' },
    ...BLOCK_ELEMENTS.map(selector => ({ selector, format: 'block' })),
    ...[...OMITTED_ELEMENTS, ...OMITTED_WIDGETS].map(selector => ({ selector, format: 'skip' })),
  ],
});

export function parseRichText(text: RichText | undefined): {
  paragraphs: string[];
  images: ImageReference[];
} {
  const images: ImageReference[] = [];
  const value = text?.value ?? '';
  // Without tags, an empty line ends a paragraph and a single line break only wraps it.
  const sections = text?.isHtml && HTML_TAG.test(value) ? [value] : value.split(/\n\s*\n/);
  const blocks = text?.isHtml ? sections.flatMap(html => convertHtml(html, images).split('\n')) : sections;
  return { paragraphs: blocks.map(normalizeLine).filter(paragraph => paragraph !== ''), images };
}
