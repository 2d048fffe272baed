import { describe, expect, it } from 'vitest';
import { readDocumentItems } from '../../src/ingest/news/document.js';
import { mapNewsItem } from '../../src/ingest/news/mapping.js';
import { buildRss } from './support/newsDocuments.js';

const PICTURE_URL = 'https://blog.test/final.jpg';
const PICTURE = `<img src="${PICTURE_URL}" width="800">`;
const AVATAR = '<media:content url="https://0.gravatar.com/avatar/1a2b?s=96&#38;r=G" medium="image"/>';
const WORDPRESS_EMOJI =
  '<img src="https://s.w.org/images/core/emoji/15.0.3/72x72/1f3c6.png" alt="🏆" class="wp-smiley" style="height: 1em; max-height: 1em;" />';
const BLOGGER_THUMBNAIL =
  '<media:thumbnail url="https://blog.test/img/s72-c/final.jpg" width="72" height="72"/>';
const GHOST_BOOKMARK = `<figure class="kg-card kg-bookmark-card"><a class="kg-bookmark-container" href="https://other.test">
  <div class="kg-bookmark-content"><div class="kg-bookmark-title">Patch notes</div><div class="kg-bookmark-metadata">
  <img class="kg-bookmark-icon" src="https://other.test/touch.png"><span class="kg-bookmark-author">Other</span></div></div>
  <div class="kg-bookmark-thumbnail"><img src="https://other.test/preview.jpg"></div></a></figure>`;

const buildItem = (html, elements = '') =>
  `<title>Title</title>${elements}<content:encoded><![CDATA[${html}]]></content:encoded>`;
const mapFirstItem = document => mapNewsItem(readDocumentItems(document)[0], 'https://blog.test/feed');
const mapItem = (html, elements) => mapFirstItem(buildRss(buildItem(html, elements)));

describe("an item's picture", () => {
  it.each([
    ['a WordPress emoji', WORDPRESS_EMOJI],
    ['an emoji without a class', '<img src="/1f1f0-1f1f7.png" alt="🇰🇷">'],
    ['a classic WordPress smiley', '<img src="/wp-includes/images/smilies/icon_smile.gif" alt=":)">'],
    ["the author's avatar", '<img src="/author.jpg" class="avatar avatar-96 photo">'],
    ['a Ghost bookmark card', GHOST_BOOKMARK],
    ["Medium's view counter", '<img src="https://medium.com/_/stat?event=post.clientViewed">'],
    ["WordPress.com's view counter", '<img src="https://pixel.wp.com/b.gif?post=1">'],
    ['a pixel sized by its style', '<img src="/open.gif" style="border: 0; width: 1px; height: 1px">'],
    ['a hidden image', '<img src="/open.gif" style="display:none">'],
    ["the site's icon", '<img src="/favicon-192x192.png">'],
    ['a share button', '<img src="/share.png" height="24">'],
    ['an inline data URL', '<img src="data:image/gif;base64,R0lGOD">'],
  ])('is not %s', (_description, html) => {
    expect(mapItem(html + PICTURE).imageSourceUrl).toBe(PICTURE_URL);
  });

  it.each([
    ['a Gravatar', AVATAR],
    ['a self-hosted avatar', '<media:content url="https://blog.test/avatar?s=96" medium="image"/>'],
    [
      "an author's portrait",
      '<media:content url="https://blog.test/me.jpg" medium="image"><media:category>author</media:category></media:content>',
    ],
    ['a reduced copy', '<media:content url="https://blog.test/final-140.jpg" width="140"/>'],
    ['a video', '<media:content url="https://blog.test/final.mp4" medium="video"/>'],
  ])('is the attachment that follows %s', (_description, element) => {
    const elements = `${element}<media:content url="${PICTURE_URL}" medium="image"/>`;

    expect(mapItem('<img src="/other.jpg">', elements).imageSourceUrl).toBe(PICTURE_URL);
  });

  it.each([
    ['behind a lazy-loading placeholder', `<img src="/blank.gif" data-lazy-src="${PICTURE_URL}">`, ''],
    ['given only by srcset', `<img srcset="${PICTURE_URL} 800w, /large.jpg 1600w">`, ''],
    ['of a relative width', `<img src="${PICTURE_URL}" width="50%" style="max-width: 20px">`, ''],
    ['described by an emoji', `<img src="${PICTURE_URL}" width="800" alt="🏆">`, ''],
    ['described by a number', `<img src="${PICTURE_URL}" alt="2027">`, ''],
    ['in the text when only an avatar is attached', PICTURE, AVATAR],
    ["in the text when Blogger's thumbnail is attached", PICTURE, BLOGGER_THUMBNAIL],
    [
      'linked from its reduced copy',
      `<a href="${PICTURE_URL}"><img src="/s320/final.jpg" width="320"></a>`,
      '',
    ],
    ['only in the summary', '<p>Text</p>', `<description><![CDATA[${PICTURE}]]></description>`],
    ['only a thumbnail', '<p>Text</p>', `<media:thumbnail url="${PICTURE_URL}" width="150" height="150"/>`],
  ])('can be %s', (_description, html, elements) => {
    expect(mapItem(html, elements).imageSourceUrl).toBe(PICTURE_URL);
  });

  it("is the enlarged thumbnail in Blogger's summary feed", () => {
    expect(mapItem('Text', BLOGGER_THUMBNAIL).imageSourceUrl).toBe('https://blog.test/img/s1200/final.jpg');
  });

  it('can have "avatar" in its file name', () => {
    expect(mapItem('<img src="/avatar-skins.jpg">').imageSourceUrl).toBe(
      'https://blog.test/avatar-skins.jpg',
    );
  });

  it('is missing when every image is a decoration', () => {
    expect(mapItem(WORDPRESS_EMOJI, AVATAR).imageSourceUrl).toBeNull();
  });

  it("is not the publication's logo, which Substack attaches to a post without a cover", () => {
    const item = buildItem(
      PICTURE,
      '<enclosure url="https://blog.test/logo.png" length="0" type="image/jpeg"/>',
    );
    const document = buildRss(item).replace(
      '<item>',
      '<image><url>https://blog.test/logo.png</url></image><item>',
    );

    expect(mapFirstItem(document).imageSourceUrl).toBe(PICTURE_URL);
  });
});

describe("an item's text", () => {
  it('keeps an emoji that is drawn as an image', () => {
    expect(mapItem(`<p>Well played ${WORDPRESS_EMOJI} team</p>`).body).toBe('Well played 🏆 team');
  });

  it.each([
    'The post match interview first appeared on the stream of the league.',
    'Read more about the format in the rulebook.',
  ])('keeps the last paragraph "%s"', paragraph => {
    expect(mapItem(`<p>Text</p><p>${paragraph}</p>`).body).toBe(`Text\n\n${paragraph}`);
  });

  it('keeps the title of a Ghost bookmark card', () => {
    expect(mapItem(GHOST_BOOKMARK).body).toBe('Patch notes');
  });

  it.each([
    ["Ghost's sign-up card", '<div class="kg-card kg-signup-card"><h2>Sign up</h2></div>'],
    [
      "Ghost's video controls",
      '<div class="kg-video-player-container"><span>0:00</span><button>1×</button></div>',
    ],
    [
      "Substack's subscription prompt",
      '<div class="subscription-widget-wrap-editor"><p>Thanks for reading!</p></div>',
    ],
    [
      "Substack's buttons",
      '<p class="button-wrapper"><a class="button primary" href="/subscribe">Subscribe now</a></p>',
    ],
    ["Jetpack's share links", '<div class="sharedaddy sd-sharing-enabled"><h3>Share this:</h3></div>'],
    ["WordPress's link to the rest", '<a href="/1" class="more-link">Continue reading</a>'],
    ["WordPress's footer", '<p>The post <a href="/1">Title</a> appeared first on <a href="/">News</a>.</p>'],
    ["WordPress's French footer", '<p>L’article <a href="/1">Title</a> est apparu en premier sur News.</p>'],
    ["WordPress's Spanish footer", '<p>La entrada <a href="/1">Title</a> se publicó primero en News.</p>'],
    ["Ghost's buttons", '<div class="kg-card kg-button-card"><a class="kg-btn" href="/join">Join</a></div>'],
    ['a last link to the rest', '<p><a href="/1">Read more</a></p>'],
    ['a last link to the rest in French', '<p><a href="/1">Lire la suite →</a></p>'],
    [
      "Medium's link to the rest",
      '<p class="medium-feed-link"><a href="/1">Continue reading on News »</a></p>',
    ],
    ['text for screen readers', '<span class="screen-reader-text">Opens in a new tab</span>'],
    ['text hidden by an attribute', '<p hidden>Preview</p>'],
    ['text hidden by its style', '<div style="color: red; display: none">Preview</div>'],
    [
      "Medium's footer",
      '<hr><p><a href="/1">Title</a> was originally published in <a href="/">News</a> on Medium, where people are continuing the conversation by highlighting and responding to this story.</p>',
    ],
  ])('leaves out %s', (_description, html) => {
    expect(mapItem(`<p>Text</p>${html}`).body).toBe('Text');
  });
});
