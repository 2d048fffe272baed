import { describe, expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { createFeedContext } from './support/feedContext.js';
import { buildGame } from './support/gameRecords.js';
import { buildMatch, buildPlayer, buildTeam } from './support/records.js';

const RUNNING_GAME = buildGame(2, { status: 'running', complete: false, length: null, winner: { id: null } });
const UNPLAYED_GAME = { position: 3, status: 'not_started', begin_at: null, winner: { id: null } };
const LIVE_SERIES = {
  status: 'running',
  gameWinnerIds: [1],
  games: [buildGame(1), RUNNING_GAME, UNPLAYED_GAME],
};

async function importMatch(overrides: Record<string, unknown>, players: unknown[] = []) {
  const feed = await createFeedContext();
  feed.provider.matches = [buildMatch(1, overrides)];
  feed.provider.teams = [buildTeam(1, { players })];
  await feed.runJobs('catalog', 'rosters');
  return (path: string) => getJson(feed.app, path);
}

const importPlayer = (overrides: Record<string, unknown>) => importMatch({}, [buildPlayer(11, overrides)]);

function buildStream(raw_url: string, language: string, official = false) {
  return { raw_url, language, official, main: false };
}

describe('the games of a match', () => {
  it('have their status, start and length in its detail', async () => {
    const fetchJson = await importMatch(LIVE_SERIES);

    expect((await fetchJson('/matches/1')).games).toMatchObject([
      { status: 'completed', startTime: '2027-01-16T13:05:00.000Z', lengthSeconds: 1800 },
      { status: 'live', startTime: '2027-01-16T14:05:00.000Z', lengthSeconds: null },
      { status: 'scheduled', startTime: null, lengthSeconds: null },
    ]);
  });

  it('give a list the start of the live one', async () => {
    const fetchJson = await importMatch(LIVE_SERIES);

    expect((await fetchJson('/matches')).items[0].liveGame).toEqual({
      startTime: '2027-01-16T14:05:00.000Z',
    });
  });

  it('include a live one whose start the provider omits', async () => {
    const games = LIVE_SERIES.games.map(game => ({ ...game, begin_at: null }));
    const fetchJson = await importMatch({ ...LIVE_SERIES, games });

    expect((await fetchJson('/matches')).items[0].liveGame).toEqual({ startTime: null });
  });

  it('include no live one once the match is postponed', async () => {
    const fetchJson = await importMatch({ ...LIVE_SERIES, status: 'postponed' });

    expect((await fetchJson('/matches/1')).liveGame).toBeNull();
  });
});

describe('a match', () => {
  it('has its patch without the build number', async () => {
    const fetchJson = await importMatch({ videogame_version: { name: '15.17.1' } });

    expect((await fetchJson('/matches/1')).patch).toBe('15.17');
  });

  it('has each Twitch channel once, official ones first', async () => {
    const fetchJson = await importMatch({
      streams_list: [
        buildStream('http://video.example/live', 'zh', true),
        buildStream('https://www.twitch.tv/Sample_FR', 'fr'),
        buildStream('https://www.twitch.tv/sample_fr', 'fr'),
        buildStream('https://twitch.tv/sample_ko', 'ko', true),
      ],
    });

    expect((await fetchJson('/matches/1')).streams).toEqual([
      { channel: 'sample_ko', language: 'ko', isOfficial: true },
      { channel: 'sample_fr', language: 'fr', isOfficial: false },
    ]);
  });
});

describe('a player', () => {
  it.each([
    ['Asger', 'Brøndum', 'Asger Brøndum'],
    ['Asger', null, 'Asger'],
    ['', null, null],
  ])('named %j %j has the full name %j', async (first_name, last_name, expected) => {
    const fetchJson = await importPlayer({ first_name, last_name });

    expect((await fetchJson('/players/11')).fullName).toBe(expected);
  });

  it.each([
    [{ birthday: '2007-01-20', age: 19 }, 20],
    [{ birthday: '2007-01-21' }, 19],
    [{ birthday: null, age: 22 }, 22],
    [{ birthday: 'unknown' }, null],
  ])('with %j is aged %j on 20 January 2027', async (fields, expected) => {
    const fetchJson = await importPlayer(fields);

    expect((await fetchJson('/players/11')).age).toBe(expected);
  });

  it('is found by a part of the full name', async () => {
    const fetchJson = await importPlayer({ first_name: 'Asger', last_name: 'Brøndum' });

    expect((await fetchJson('/search?q=brondum')).players).toMatchObject([{ id: '11' }]);
  });
});
