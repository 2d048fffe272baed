export const buildRss = (...items: string[]) =>
  `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:content="http://purl.org/rss/1.0/modules/content/">
     <channel><title>News</title>${items.map(item => `<item>${item}</item>`).join('')}</channel>
   </rss>`;

export const buildAtom = (entry: string) =>
  `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/">
     <title>News</title><entry>${entry}</entry>
   </feed>`;

export const buildJsonFeed = (...items: object[]) =>
  JSON.stringify({ version: 'https://jsonfeed.org/version/1.1', title: 'News', items });
