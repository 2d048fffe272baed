import { parseHttpUrl } from '../text.js';

/** An image of an item, with the size that the document declares for it. */
export interface ImageReference {
  url: string;
  width?: number;
  height?: number;
}

/** Anything smaller is an icon, a button or a tracking pixel. */
const MIN_PICTURE_SIZE = 100;
/** An attached image that is narrower is a reduced copy of a picture that may follow in full. */
const MIN_FULL_WIDTH = 300;

const DECORATION_URLS = [
  /\/\/([\w-]+\.)?gravatar\.com\//,
  /\/(avatars?|emojis?|smilies|twemoji|wpcom-smileys|favicon[\w-]*|tracker)(\.\w+)?([/?]|$)/i,
  // The view counters of WordPress.com, Medium and FeedBurner.
  /\/\/(pixel\.wp\.com|stats\.wordpress\.com|medium\.com\/_\/stat|feeds\.feedburner\.com\/~)/,
];

/** Blogger attaches a 72-pixel crop of the first picture. A segment of its URL selects the size. */
const BLOGGER_THUMBNAIL_SIZE = /(?<=[/=])s72(-[a-z]\d*)+(?=\/|$)/;

export function isSmallImage({ width = Infinity, height = Infinity }: Omit<ImageReference, 'url'>): boolean {
  return Math.min(width, height) < MIN_PICTURE_SIZE;
}

function isReducedImage({ width = Infinity }: Omit<ImageReference, 'url'>): boolean {
  return width < MIN_FULL_WIDTH;
}

function enlargeBloggerThumbnail(image: ImageReference): ImageReference {
  return BLOGGER_THUMBNAIL_SIZE.test(image.url)
    ? { url: image.url.replace(BLOGGER_THUMBNAIL_SIZE, 's1200') }
    : image;
}

/** Returns the URL of the item's own picture: a full-sized attachment, else the first in its text, else a thumbnail. */
export function selectPictureUrl(
  attachedImages: ImageReference[],
  textImages: ImageReference[],
  baseUrl: string,
): string | null {
  const candidates = [
    ...attachedImages.filter(image => !isReducedImage(image)),
    ...textImages,
    ...attachedImages.filter(isReducedImage).map(enlargeBloggerThumbnail),
  ];
  const urls = candidates
    .filter(image => !isSmallImage(image))
    .flatMap(image => parseHttpUrl(image.url, baseUrl) ?? []);
  return urls.find(url => !DECORATION_URLS.some(pattern => pattern.test(url))) ?? null;
}
