import { compile } from 'html-to-text';
import { normalizeLine } from '../text.js';
import type { RichText } from './document.js';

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
  'hr',
];

// The converter's second argument reaches the formatters as `builder.metadata`; the type declarations omit both.
const convertHtml: (html: string, imageUrls: string[]) => string = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
    image(element, _walk, builder) {
      const { src, width }: Record<string, string | undefined> = element.attribs;
      // An image one pixel wide is a tracker.
      if (src && width !== '1') (builder as typeof builder & { metadata: string[] }).metadata.push(src);
    },
  },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'image' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'td', format: 'cell' },
    { selector: 'th', format: 'cell' },
    ...BLOCK_ELEMENTS.map(selector => ({ selector, format: 'block' })),
    ...OMITTED_ELEMENTS.map(selector => ({ selector, format: 'skip' })),
  ],
});

export function parseRichText(text: RichText | undefined): { paragraphs: string[]; imageUrls: string[] } {
  const imageUrls: string[] = [];
  const value = text?.value ?? '';
  // Without tags, an empty line ends a paragraph and a single line break only wraps it.
  const sections = text?.isHtml && HTML_TAG.test(value) ? [value] : value.split(/\n\s*\n/);
  const blocks = text?.isHtml ? sections.flatMap(html => convertHtml(html, imageUrls).split('\n')) : sections;
  return { paragraphs: blocks.map(normalizeLine).filter(paragraph => paragraph !== ''), imageUrls };
}
