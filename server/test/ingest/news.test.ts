import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readDocumentItems } from '../../src/ingest/news/document.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { buildJsonFeed, buildRss } from './support/newsDocuments.js';
import { respondWith, type Responder } from './support/provider.js';
import { buildMatch, buildPlayer, buildTeam } from './support/records.js';

vi.mock('../../src/ingest/news/document.js', { spy: true });

const ITEM = { id: '1', title: 'Title', date_published: '2027-01-20T11:00:00Z', tags: ['roster', 'team:1'] };
const EDITED_ITEM = { ...ITEM, title: 'Edited', date_published: '2027-01-20T11:30:00Z', tags: ['Zoé'] };

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
  feed.provider.matches = [buildMatch(1)];
  feed.provider.teams = [
    buildTeam(1, {
      name: 'Sample Wolves',
      players: [buildPlayer(11, { name: 'Zoé' }), buildPlayer(12, { name: 'Twin' })],
    }),
    buildTeam(2, { players: [buildPlayer(21, { name: 'Twin' })] }),
  ];
  await feed.runJobs('catalog');
});

async function readDocument(responder: Responder) {
  feed.provider.files['/news'] = responder;
  await feed.runJobs('news');
}

const publishItems = (...items: object[]) => readDocument(respondWith(buildJsonFeed(...items)));
const listTitles = () => feed.queryValues('select title from news order by title');
const listTags = () =>
  feed.queryValues(
    `select 'team ' || team_id from news_teams union all select 'player ' || player_id from news_players`,
  );
const countEvents = async () => (await feed.queryRows('table notification_events')).length;

describe('tags', () => {
  it.each([
    [['sample  WOLVES'], ['team 1']],
    [['ZOE'], ['player 11']],
    [
      ['Team:2', 'player: 21'],
      ['team 2', 'player 21'],
    ],
    [['Sample Wolves', 'team:1'], ['team 1']],
    [['Twin'], []],
    [['team:99', 'Sample', "%'"], []],
  ])('resolves %j to %j', async (tags, expected) => {
    await publishItems({ ...ITEM, tags });

    expect(await listTitles()).toEqual(['Title']);
    expect(await listTags()).toEqual(expected);
  });
});

describe('a resolved tag', () => {
  it.each([
    ['its team is renamed', 'Sample Wolves', [buildTeam(1, { name: 'Renamed' })], 'team 1'],
    [
      'a second player takes the handle',
      'Zoé',
      [buildTeam(2, { players: [buildPlayer(22, { name: 'Zoé' })] })],
      'player 11',
    ],
    [
      'its name passes to another team',
      'Sample Wolves',
      [buildTeam(1, { name: 'Renamed' }), buildTeam(2, { name: 'Sample Wolves' })],
      'team 1',
    ],
  ])('stays when %s', async (_description, tag, teams, expectedTag) => {
    await publishItems({ ...ITEM, tags: [tag] });
    feed.provider.teams = teams;
    await feed.runJobs('rosters');

    await publishItems({ ...ITEM, title: 'Edited', tags: [tag] });

    expect(await listTags()).toEqual([expectedTag]);
  });
});

describe('later reads', () => {
  it('resolve the tag of a player who has appeared since', async () => {
    await publishItems({ ...ITEM, tags: ['Rookie'] });
    feed.provider.teams = [buildTeam(2, { players: [buildPlayer(22, { name: 'Rookie' })] })];

    await feed.runJobs('rosters', 'news');

    expect(await listTags()).toEqual(['player 22']);
  });

  it('do not parse a document that differs only in lastBuildDate', async () => {
    const buildDocument = date =>
      buildRss('<title>Title</title>').replace('<item>', `<lastBuildDate>${date}</lastBuildDate><item>`);
    await readDocument(respondWith(buildDocument('Wed, 20 Jan 2027 11:59:00 GMT')));
    vi.mocked(readDocumentItems).mockClear();

    await readDocument(respondWith(buildDocument('Wed, 20 Jan 2027 12:00:00 GMT')));

    expect(readDocumentItems).not.toHaveBeenCalled();
  });

  it('write nothing for an unchanged document', async () => {
    await publishItems(ITEM, { url: 'https://blog.test/2', title: 'Undated' });
    const versions = await feed.listRowVersions();
    feed.clock.advance(60_000);

    await feed.runJobs('news');

    expect(await feed.listRowVersions()).toEqual(versions);
  });

  it('update the text of an edited item', async () => {
    await publishItems(ITEM);

    await publishItems(EDITED_ITEM);

    expect(await listTitles()).toEqual(['Edited']);
  });

  it('update the tags of an edited item', async () => {
    await publishItems(ITEM);

    await publishItems(EDITED_ITEM);

    expect(await listTags()).toEqual(['player 11']);
  });

  it('record no event for an edited item', async () => {
    await publishItems(ITEM);

    await publishItems(EDITED_ITEM);

    expect(await countEvents()).toBe(0);
  });

  it('keep an item that has left the document', async () => {
    await publishItems(ITEM);

    await publishItems({ ...ITEM, id: '2', title: 'Newer' });

    expect(await listTitles()).toEqual(['Newer', 'Title']);
  });

  it('record an event for a new item only', async () => {
    await publishItems(ITEM);

    await publishItems({ ...ITEM, id: '2' }, ITEM);

    expect(await countEvents()).toBe(1);
  });
});

describe('items', () => {
  it.each([undefined, 'last week', '2031-01-01T00:00:00Z'])(
    'take the time of their first read for the date %s',
    async date_published => {
      await publishItems({ ...ITEM, date_published });

      expect(await feed.queryValues('select published_at from news')).toEqual([feed.clock.now()]);
    },
  );

  it('are stored once when the document repeats an id', async () => {
    await publishItems(ITEM, { ...ITEM, title: 'Repeated' });

    expect(await listTitles()).toEqual(['Title']);
  });

  it('are skipped and counted when they have no text', async () => {
    await publishItems({ id: '2' }, ITEM);

    expect(await listTitles()).toEqual(['Title']);
    expect((await feed.getHealth()).jobs.news.skippedRecordCount).toBe(1);
  });
});

describe('documents', () => {
  const rss = buildRss('<title>Café final</title>');

  it.each([
    ['UTF-8 without a declaration', Buffer.from(rss), {}],
    ['UTF-8 with a byte-order mark and CRLF', Buffer.from(`\ufeff${rss.replaceAll('\n', '\r\n')}`), {}],
    ['UTF-16', Buffer.from(`\ufeff${rss}`, 'utf16le'), {}],
    ['declared Latin-1', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${rss}`, 'latin1'), {}],
    [
      'Latin-1 named by the header',
      Buffer.from(rss, 'latin1'),
      { 'content-type': 'text/xml; charset=ISO-8859-1' },
    ],
  ])('are decoded from %s', async (_description, body, headers) => {
    await readDocument(respondWith(body, 200, headers));

    expect(await listTitles()).toEqual(['Café final']);
  });

  describe.each([
    ['missing', respondWith('', 404), 'HTTP 404'],
    ['an HTML page', respondWith('<html></html>'), 'Unrecognized feed format'],
    ['invalid JSON', respondWith('{"items": [],}'), 'JSON at position'],
    ['truncated', respondWith(rss.slice(0, rss.indexOf('</item>'))), 'Truncated document'],
    ['over 5 MB', respondWith(rss.padEnd(5_000_001)), 'exceeds the limit of 5000000 bytes'],
  ])('that are %s', (_description, responder, cause) => {
    it('leave the stored news', async () => {
      await publishItems(ITEM);

      await readDocument(responder);

      expect(await listTitles()).toEqual(['Title']);
    });

    it('fail the job, with the cause in the log', async () => {
      await readDocument(responder);

      expect(feed.logLines.join()).toContain(cause);
      expect((await feed.getHealth()).jobs.news.status).toBe('failing');
    });
  });
});
