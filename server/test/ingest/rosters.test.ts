import { beforeEach, expect, it } from 'vitest';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import {
  buildLeague,
  buildMatch,
  buildPlayer,
  buildSerie,
  buildTeam,
  buildTournament,
  LEC_ID,
} from './support/records.js';

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
  feed.provider.matches = [buildMatch(1)];
  feed.provider.teams = [buildTeam(1, { players: [buildPlayer(11)] }), buildTeam(2)];
  await feed.runJobs('catalog');
});

const getTeamId = async () => (await feed.queryValues(`select team_id from players where id = '11'`))[0];
const listEventKeys = () => feed.queryValues('select event_key from notification_events');

it('imports the rosters with the first backfill', async () => {
  expect(await getTeamId()).toBe('1');
});

it('records a transfer as one event', async () => {
  feed.provider.teams = [
    buildTeam(1, { players: [buildPlayer(11, { active: false })] }),
    buildTeam(2, { players: [buildPlayer(11)] }),
  ];

  await feed.runJobs('rosters', 'rosters');

  expect(await getTeamId()).toBe('2');
  expect(await listEventKeys()).toEqual([expect.stringMatching(/^player-team:11:/)]);
});

it.each([
  ['omits', []],
  ['marks inactive', [buildPlayer(11, { active: false })]],
])('releases a player whom the team %s', async (_description, players) => {
  feed.provider.teams = [buildTeam(1, { players }), buildTeam(2)];

  await feed.runJobs('rosters');

  expect(await getTeamId()).toBeNull();
});

it.each([
  ['is missing from the response', [buildTeam(2)]],
  ['has no player list', [buildTeam(1, { players: null }), buildTeam(2)]],
  ['has an invalid player', [buildTeam(1, { players: [buildPlayer(11, { name: '' })] })]],
])('keeps a player whose team %s', async (_description, teams) => {
  feed.provider.teams = teams;

  await feed.runJobs('rosters');

  expect(await getTeamId()).toBe('1');
  expect(await listEventKeys()).toEqual([]);
});

it('keeps a player in the team that played last when a former team lists them too', async () => {
  const serie = buildSerie(9, { begin_at: '2026-01-01T00:00:00Z' });
  feed.provider.leagues = [buildLeague(LEC_ID, [serie, buildSerie()])];
  feed.provider.matches.push(buildMatch(2, { teamIds: [2, 3], serie, tournament: buildTournament(90) }));
  feed.provider.teams.push(buildTeam(3, { players: [buildPlayer(11)] }));

  await feed.runJobs('catalog');

  expect(await getTeamId()).toBe('1');
});

it('keeps a renamed team renamed when a match embeds its former name', async () => {
  feed.provider.teams = [buildTeam(1, { name: 'Sample Wolves', acronym: 'WLF' })];

  await feed.runJobs('rosters', 'live');

  expect(await feed.queryValues(`select name, code from teams where id = '1'`)).toEqual([
    'Sample Wolves',
    'WLF',
  ]);
});
