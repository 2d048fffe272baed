import { expect, it } from 'vitest';
import { readDocumentItems } from '../../src/ingest/news/document.js';
import { mapNewsItem } from '../../src/ingest/news/mapping.js';
import { buildAtom, buildJsonFeed, buildRss } from './support/newsDocuments.js';

const mapFirstItem = (document: string) =>
  mapNewsItem(readDocumentItems(document)[0], 'https://blog.test/feed');

it.each([
  [
    'RSS',
    buildRss(`<title>Wolves &amp; Owls</title><link>https://blog.test/1</link><pubDate>Wed, 20 Jan 2027 10:00:00 +0100</pubDate>
      <description>Summary</description><content:encoded><![CDATA[<p>One</p><p>Two</p>]]></content:encoded>
      <category>Roster</category><category>Wolves</category><enclosure url="https://blog.test/1.png" type="image/png"/>`),
  ],
  [
    'Atom',
    buildAtom(`<id>1</id><title>Wolves &amp; Owls</title><link rel="replies" href="/comments"/><link href="/1"/>
      <published>2027-01-20T09:00:00Z</published><updated>2027-01-21T00:00:00Z</updated>
      <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><img src="1.png"/><p>One</p><p>Two</p></div></content>
      <category term="roster"/><category term="Wolves"/>`),
  ],
  [
    'Atom with Media RSS',
    buildAtom(`<id>1</id><title>Wolves &amp; Owls</title><link href="/1"/><updated>2027-01-20T09:00:00Z</updated>
      <category term="roster"/><category term="Wolves"/>
      <media:group><media:content url="https://blog.test/1.mp4" type="video/mp4"/><media:thumbnail url="https://blog.test/1.png"/>
      <media:description>One\n\nTwo</media:description></media:group>`),
  ],
  [
    'JSON Feed',
    buildJsonFeed({
      url: 'https://blog.test/1',
      title: 'Wolves & Owls',
      content_text: 'One\r\n\r\nTwo',
      date_published: 'Wed, 20 Jan 2027 09:00:00 GMT',
      image: '//blog.test/1.png',
      tags: ['Wolves', 'ROSTER'],
    }),
  ],
])('reads an item of %s', (_format, document) => {
  expect(mapFirstItem(document)).toEqual({
    id: expect.stringMatching(/^[0-9a-f]{20}$/),
    title: 'Wolves & Owls',
    body: 'One\n\nTwo',
    category: 'roster',
    sourceUrl: 'https://blog.test/1',
    imageSourceUrl: 'https://blog.test/1.png',
    publishedAt: new Date('2027-01-20T09:00:00Z'),
    tags: ['Wolves'],
  });
});

it.each([
  ['<p>Text</p><script>run()</script><style>p{}</style><iframe>Frame</iframe>', 'Text'],
  ['<h2>Title</h2><p>See <a href="https://a.test">the <b>link</b></a></p>', 'Title\n\nSee the link'],
  ['<p>Wrapped\nline&nbsp;&#8211; end<br>Next</p>', 'Wrapped line – end\n\nNext'],
  ['<ul><li>Top</li><li>Mid</li></ul>', '• Top\n\n• Mid'],
  ['<table><tr><td>WLF</td><td>2</td></tr><tr><td>OWL</td><td>1</td></tr></table>', 'WLF 2\n\nOWL 1'],
  ['<blockquote>Quote</blockquote>', 'Quote'],
  ['No tags &amp; 1 < 2\n\nSecond', 'No tags & 1 < 2\n\nSecond'],
  ['<p>NUL\u0000</p>', 'NUL'],
])('converts the HTML %j to paragraphs', (content_html, expected) => {
  expect(mapFirstItem(buildJsonFeed({ title: 'Title', content_html }))?.body).toBe(expected);
});

it('reads deeply nested HTML without overflowing the stack', () => {
  const content_html = `<p>Text</p>${'<div>'.repeat(20_000)}`;

  expect(mapFirstItem(buildJsonFeed({ title: 'Title', content_html }))?.body).toMatch(/^Text/);
});

it.each([
  [[' Résult '], 'result'],
  [['Highlights'], 'highlight'],
  [['Ｒｏｓｔｅｒ.'], 'roster'],
  [['Interview'], 'announcement'],
  [[], 'announcement'],
])('maps the tags %j to the category %s', (tags, expected) => {
  expect(mapFirstItem(buildJsonFeed({ title: 'Title', tags }))?.category).toBe(expected);
});

it('drops a link that is not http(s)', () => {
  expect(mapFirstItem(buildJsonFeed({ title: 'Title', url: 'javascript:run()' }))?.sourceUrl).toBeNull();
});

it('does not take a tracking pixel for the image', () => {
  const content_html = '<img src="/pixel" width="1"><img src="/photo">';

  expect(mapFirstItem(buildJsonFeed({ title: 'Title', content_html }))?.imageSourceUrl).toBe(
    'https://blog.test/photo',
  );
});

it('titles an untitled item with the start of its body', () => {
  expect(mapFirstItem(buildJsonFeed({ id: '1', content_text: 'a'.repeat(200) }))?.title).toBe(
    `${'a'.repeat(99)}…`,
  );
});
