import { isSmallImage, type ImageReference } from './pictures.js';

export type Attributes = Record<string, string | undefined>;

const EMOJI_TEXT =
  /^(\p{Extended_Pictographic}|\p{Regional_Indicator})(\p{Extended_Pictographic}|\p{Emoji_Component})*$/u;
const EMOJI_CLASS = /\b(emoji|emoticon|smiley|smilie)\b/i;
const DECORATION_CLASS = /\b(avatar|icon)\b/i;
const IMAGE_FILE_URL = /\.(jpe?g|png|webp|gif|avif)(\?|$)/i;
/** An image that is narrower looks blurred on a phone. */
const MIN_SHARP_WIDTH = 400;

/** Reads a size in pixels from the style or the attribute. A relative size, such as 100%, says nothing. */
function readPixelSize(attributes: Attributes, name: 'width' | 'height'): number | undefined {
  const styleValue = attributes.style?.match(new RegExp(`(?:^|[;\\s])${name}:\\s*(\\d+)px`))?.[1];
  const value = styleValue ?? attributes[name]?.match(/^(\d+)(px)?$/)?.[1];
  return value === undefined ? undefined : Number(value);
}

/** Returns the text that an `<img>` stands for when it draws an emoji, and null otherwise. */
export function readEmojiText(attributes: Attributes): string | null {
  const { alt = '', class: className = '' } = attributes;
  const isInline = isSmallImage({ width: readPixelSize(attributes, 'width') ?? 0 });
  return EMOJI_CLASS.test(className) || (isInline && EMOJI_TEXT.test(alt)) ? alt : null;
}

/** Returns null for an `<img>` that is hidden or decorative. `linkUrl` is the target of the link around it. */
export function readImageReference(attributes: Attributes, linkUrl = ''): ImageReference | null {
  if (DECORATION_CLASS.test(attributes.class ?? '') || /display:\s*none/.test(attributes.style ?? ''))
    return null;

  // Lazy loading puts a placeholder in src.
  const url =
    attributes['data-src'] ??
    attributes['data-lazy-src'] ??
    attributes.src ??
    attributes.srcset?.trim().split(/,?\s/)[0];
  const width = readPixelSize(attributes, 'width');
  // Blogger and WordPress link a reduced image to its original.
  const hasOriginal = width !== undefined && width < MIN_SHARP_WIDTH && IMAGE_FILE_URL.test(linkUrl);
  return url
    ? { url: hasOriginal ? linkUrl : url, width, height: readPixelSize(attributes, 'height') }
    : null;
}
