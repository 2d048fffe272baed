import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mapSplit } from '../../src/ingest/mapping/competitions.js';
import { mapMatch } from '../../src/ingest/mapping/matches.js';
import { mapPlayer, mapTeam } from '../../src/ingest/mapping/teams.js';
import { matchSchema, playerSchema, rosterSchema, serieSchema } from '../../src/ingest/provider/schemas.js';
import { buildMatch, buildPlayer, buildSerie, buildTeam } from './support/records.js';

const mapMatchRecord = overrides => mapMatch(matchSchema.parse(buildMatch(1, overrides)), 'lec').match;
const mapTeamRecord = overrides => mapTeam(rosterSchema.parse(buildTeam(1, overrides)));
const mapPlayerRecord = overrides => mapPlayer(playerSchema.parse(buildPlayer(1, overrides)), '7');
const buildStream = (raw_url, overrides = {}) => ({
  raw_url,
  language: 'en',
  main: false,
  official: true,
  ...overrides,
});

describe('match', () => {
  it.each([
    ['not_started', 'scheduled'],
    ['running', 'live'],
    ['finished', 'completed'],
    ['postponed', 'postponed'],
    ['canceled', 'cancelled'],
  ])('maps the status %s to %s', (status, expected) => {
    expect(mapMatchRecord({ status }).status).toBe(expected);
  });

  it('stays scheduled after its start time', () => {
    expect(mapMatchRecord({ scheduled_at: '2020-01-01T00:00:00Z', rescheduled: true }).status).toBe(
      'scheduled',
    );
  });

  it('lists the unplayed games while it is live', () => {
    expect(mapMatchRecord({ status: 'running', gameWinnerIds: [2] }).games).toMatchObject([
      { number: 1, winnerTeamId: '2' },
      { number: 2, winnerTeamId: null },
      { number: 3, winnerTeamId: null },
    ]);
  });

  it('completes a running series at the winning score', () => {
    const match = mapMatchRecord({ status: 'running', gameWinnerIds: [1, 1] });

    expect(match).toMatchObject({ status: 'completed', scoreA: 2, scoreB: 0, endedAt: match.updatedAt });
  });

  it('drops the unplayed game of a completed series', () => {
    expect(mapMatchRecord({ status: 'running', gameWinnerIds: [1, 1] }).games).toHaveLength(2);
  });

  it.each([
    [1, [1], 'completed'],
    [3, [1], 'live'],
    [3, [2, 1, 2], 'completed'],
    [5, [1, 1], 'live'],
    [5, [1, 1, 1], 'completed'],
  ])(
    'maps a running best-of-%i with the game winners %j to %s',
    (number_of_games, gameWinnerIds, expected) => {
      expect(mapMatchRecord({ status: 'running', number_of_games, gameWinnerIds }).status).toBe(expected);
    },
  );

  it.each(['canceled', 'finished'])('maps a %s forfeit to a result without games', status => {
    const match = mapMatchRecord({ status, forfeit: true, winner_id: 2, number_of_games: 5 });

    expect(match).toMatchObject({ status: 'completed', isForfeit: true, scoreA: 0, scoreB: 3, games: [] });
  });

  it('keeps a forfeit without a winner cancelled', () => {
    expect(mapMatchRecord({ status: 'canceled', forfeit: true })).toMatchObject({
      status: 'cancelled',
      isForfeit: false,
    });
  });

  it.each([
    [[], null, null],
    [[5], '5', null],
  ])('maps the opponents %j to %s and %s', (teamIds, teamAId, teamBId) => {
    expect(mapMatchRecord({ teamIds })).toMatchObject({ teamAId, teamBId, scoreA: 0, scoreB: 0 });
  });

  it('falls back on begin_at without scheduled_at', () => {
    const match = mapMatchRecord({ scheduled_at: null, begin_at: '2027-01-20T15:00:00+01:00' });

    expect(match.startTime).toEqual(new Date('2027-01-20T14:00:00Z'));
  });

  it.each([
    ['Semifinal 1: T1 vs T2', 'Semifinal 1', false],
    ['T1 vs T2', null, false],
    ['Tiebreaker 2: T1 vs T2', 'Tiebreaker 2', true],
    ['Last Chance Tiebreaker: T1 vs T2', 'Last Chance Tiebreaker', true],
    ['Tiebreaker', null, true],
    [null, null, false],
  ])('reads the round from the name %s', (name, round, isTiebreaker) => {
    expect(mapMatchRecord({ name })).toMatchObject({ round, isTiebreaker });
  });

  it.each([
    ['no stream list', undefined, null],
    ['a co-stream only', [buildStream('https://twitch.tv/costreamer', { official: false })], null],
    ['another platform', [buildStream('https://kick.com/lec', { main: true })], null],
    ['a host that only starts like Twitch', [buildStream('https://twitch.tv.example/lec')], null],
    ['a recording', [buildStream('https://www.twitch.tv/videos/12')], null],
    ['http and mixed case', [buildStream('http://www.twitch.tv/LEC_Stream/')], 'lec_stream'],
    [
      'English before the main stream',
      [
        buildStream('https://twitch.tv/kr', { language: 'ko', main: true }),
        buildStream('https://twitch.tv/en'),
      ],
      'en',
    ],
    [
      'the main stream among equals',
      [buildStream('https://twitch.tv/second'), buildStream('https://twitch.tv/first', { main: true })],
      'first',
    ],
  ])('selects the Twitch channel for %s', (_description, streams_list, expected) => {
    expect(mapMatchRecord({ streams_list }).twitchChannel).toBe(expected);
  });

  it('gives the same outcome for any order of results and games', () => {
    const gameWinners = fc.array(fc.constantFrom(1, 2), { maxLength: 3 });
    const property = fc.property(
      gameWinners,
      fc.constantFrom('running', 'finished'),
      (gameWinnerIds, status) => {
        const { results, games } = buildMatch(1, { gameWinnerIds });
        const match = mapMatchRecord({ status, results: results.toReversed(), games: games.toReversed() });

        expect(match.scoreA).toBe(gameWinnerIds.filter(id => id === 1).length);
        expect(match.scoreB).toBe(gameWinnerIds.filter(id => id === 2).length);
        expect(match.games.flatMap(game => game.winnerTeamId ?? [])).toEqual(gameWinnerIds.map(String));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('team', () => {
  it.each([
    [' WLF ', 'Sample Wolves', 'WLF'],
    ['NORTH.W', 'North Wolves', 'NORTH'],
    [null, 'Sample Wolves', 'SAM'],
    ['W', '늑대 군단', '늑대군'],
    [null, 'Team Owls', 'OWL'],
    [null, 'X', 'X?'],
  ])('derives a code from the acronym %s and the name %s', (acronym, name, expected) => {
    expect(mapTeamRecord({ acronym, name }).code).toBe(expected);
  });

  it('has a code of 2 to 5 characters for any acronym and name', () => {
    const text = fc.string({ unit: 'binary' });
    const property = fc.property(fc.option(text), text, (acronym, name) => {
      expect(mapTeamRecord({ acronym, name: `${name}-` }).code).toMatch(/^.{2,5}$/u);
    });

    fc.assert(property, { seed: 2 });
  });

  it.each([
    ['https://cdn.test/dark', 'https://cdn.test/dark'],
    [null, 'https://cdn.test/light'],
    ['file:///dark', 'https://cdn.test/light'],
  ])('selects the logo when the dark one is %s', (dark_mode_image_url, expected) => {
    expect(mapTeamRecord({ dark_mode_image_url, image_url: 'https://cdn.test/light' }).logoSourceUrl).toBe(
      expected,
    );
  });
});

describe('player', () => {
  it.each([
    ['top', 'top'],
    ['jun', 'jungle'],
    ['mid', 'mid'],
    ['adc', 'bot'],
    ['sup', 'support'],
    ['coach', 'coach'],
    ['sub', null],
    [null, null],
  ])('maps the role %s to %s', (role, expected) => {
    expect(mapPlayerRecord({ role }).role).toBe(expected);
  });

  it.each([
    ['xk', 'XK'],
    ['France', null],
    [null, null],
  ])('maps the nationality %s to %s', (nationality, expected) => {
    expect(mapPlayerRecord({ nationality }).nationality).toBe(expected);
  });
});

describe('competition', () => {
  it('collapses the spaces in a split name', () => {
    expect(mapSplit(serieSchema.parse(buildSerie(1, { full_name: 'Summer  2027 ' })), 'lec').name).toBe(
      'Summer 2027',
    );
  });
});
