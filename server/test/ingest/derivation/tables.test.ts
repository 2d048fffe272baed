import { describe, expect, it } from 'vitest';
import {
  buildPairing,
  buildPlayoffs,
  buildRound,
  buildRoundRobin,
  buildWin,
  deriveStages,
} from '../support/schedules.js';

const formatRow = row => `${row.rank}${row.teamId} ${row.wins}-${row.losses}`;
const formatTable = table => `${table.name}: ${table.rows.map(formatRow).join(', ')}`;
const listDefaultTables = (stages, overrides) =>
  deriveStages(stages, overrides)
    .tables.filter(table => table.isDefault)
    .map(formatTable);
const getOnlyTable = matches => deriveStages([['Season', matches]]).tables[0];

describe('groups', () => {
  const expected = ['Group A: 1a 2-0, 2b 1-1, 3c 0-2', 'Group B: 1d 2-0, 2e 1-1, 3f 0-2'];

  it('are one phase when each is a stage', () => {
    expect(
      listDefaultTables([
        ['Group B', buildRoundRobin('def')],
        ['Group A', buildRoundRobin('abc')],
      ]),
    ).toEqual(expected);
  });

  it('are separated when they share a stage', () => {
    expect(listDefaultTables([['Season', [...buildRoundRobin('abc'), ...buildRoundRobin('def')]]])).toEqual(
      expected,
    );
  });

  it('stay separate after a seeding match between them', () => {
    const seedingMatch = buildWin('ad', { round: '1st place seeding' });

    expect(
      listDefaultTables([['Season', [...buildRoundRobin('abc'), ...buildRoundRobin('def'), seedingMatch]]]),
    ).toEqual(expected);
  });

  it.each([
    ['one stage', matches => [['Season', [...matches, ...buildRoundRobin('def')]]]],
    [
      'two stages',
      matches => [
        ['Group A', matches],
        ['Group B', buildRoundRobin('def')],
      ],
    ],
  ])('of %s stay as they are after a cancelled match between them', (_description, buildStages) => {
    const matches = [...buildRoundRobin('abc'), buildPairing('ad', { status: 'cancelled' })];

    expect(listDefaultTables(buildStages(matches))).toEqual(expected);
  });

  it('stay separate after a cancelled match within one', () => {
    const matches = [buildWin('ab'), buildWin('ac'), buildPairing('bc', { status: 'cancelled' })];

    expect(listDefaultTables([['Season', [...matches, ...buildRoundRobin('def')]]])).toHaveLength(2);
  });

  it('are found when each team meets only the other group', () => {
    const matches = 'ad ae af bd be fb cd ec fc'.split(' ').map(pair => buildWin(pair));

    expect(listDefaultTables([['Season', matches]])).toEqual([
      'Group A: 1a 3-0, 2b 2-1, 3c 1-2',
      'Group B: 1f 2-1, 2e 1-2, 3d 0-3',
    ]);
  });

  it.each([
    ['one round', 'ab cd ef gh'],
    ['two rounds', 'ab cd ef gh ac bd eg fh'],
  ])('are not inferred from %s of a round robin', (_description, pairs) => {
    expect(listDefaultTables([['Season', pairs.split(' ').map(pair => buildWin(pair))]])).toHaveLength(1);
  });
});

describe('a second phase', () => {
  const firstPhase = ['Opening', buildRoundRobin('abcd')];
  const secondPhase = [
    ['Legend', [buildWin('ab')]],
    ['Rise', [buildPairing('cd')], 7],
  ];

  it('starts from zero', () => {
    expect(listDefaultTables([firstPhase, ...secondPhase])).toEqual([
      'Legend: 1a 1-0, 2b 0-1',
      'Rise: 1c 0-0, 1d 0-0',
    ]);
  });

  it('carries the records over in the LCK', () => {
    expect(listDefaultTables([firstPhase, ...secondPhase], { leagueId: 'lck' })).toEqual([
      'Legend: 1a 4-0, 2b 2-2',
      'Rise: 1c 1-2, 2d 0-3',
    ]);
  });

  it('is not the default before its teams are known', () => {
    expect(
      listDefaultTables([
        ['Opening', [buildWin('ab')]],
        ['Legend', [buildPairing('??')]],
      ]),
    ).toEqual(['Opening: 1a 1-0, 2b 0-1']);
  });

  it('is not the default while the first is being played', () => {
    const stages = [
      ['Opening', [buildWin('ab'), buildPairing('ba')]],
      ['Legend', [buildPairing('ab')]],
    ];

    expect(listDefaultTables(stages)).toEqual(['Opening: 1a 1-0, 2b 0-1']);
  });
});

describe('a table', () => {
  it('ranks by wins, then gameDiff, and skips the rank after a tie', () => {
    const matches = [
      buildWin('ae', { scoreB: 1 }),
      buildWin('ae', { scoreB: 1 }),
      buildWin('be', { scoreA: 3 }),
    ];

    expect(formatTable(getOnlyTable([...matches, buildWin('ce'), buildWin('de')]))).toBe(
      'Season: 1a 2-0, 2b 1-0, 3c 1-0, 3d 1-0, 5e 0-5',
    );
  });

  it.each([
    ['a tiebreaker', { isTiebreaker: true }],
    ['a cancelled match with a score', { status: 'cancelled' }],
    ['a live match', { status: 'live' }],
  ])('does not count %s', (_description, overrides) => {
    expect(formatTable(getOnlyTable([buildWin('ab'), buildWin('ba', overrides)]))).toBe(
      'Season: 1a 1-0, 2b 0-1',
    );
  });

  it('omits a team whose every match is cancelled', () => {
    expect(getOnlyTable([buildWin('ab'), buildPairing('ac', { status: 'cancelled' })]).rows).toHaveLength(2);
  });

  it('counts scheduled, live and postponed matches as remaining', () => {
    const statuses = ['scheduled', 'live', 'postponed', 'cancelled'];

    expect(
      getOnlyTable(statuses.map(status => buildPairing('ab', { status }))).rows[0].remainingMatchCount,
    ).toBe(3);
  });

  it('keeps the last five results as form, oldest first', () => {
    const matches = 'ab ab ba ab ab ab'.split(' ').map(pair => buildWin(pair));

    expect(getOnlyTable(matches).rows[0].form).toEqual(['win', 'loss', 'win', 'win', 'win']);
  });

  it('is not ranked before its first result', () => {
    expect(getOnlyTable([buildPairing('ab')]).isRanked).toBe(false);
  });

  it('does not exist for a bracket', () => {
    expect(deriveStages([['Group Stage', buildPlayoffs('abcd')]]).tables).toEqual([]);
  });
});

describe('a Swiss stage', () => {
  const firstRounds = [...buildRound(1, 'ah bg cf de'), ...buildRound(2, 'ab cd ef gh')];

  it('ranks by record, whatever the gameDiff', () => {
    const lastRound = [buildWin('be', { round: 'Round 3', scoreA: 3 }), buildWin('dg', { round: 'Round 3' })];

    expect(formatTable(getOnlyTable([...firstRounds, ...lastRound]))).toBe(
      'Season: 1a 2-0, 1c 2-0, 3b 2-1, 3d 2-1, 5g 1-2, 5e 1-2, 7h 0-2, 7f 0-2',
    );
  });

  it('does not count a seeding match', () => {
    const table = getOnlyTable([...firstRounds, buildWin('ac', { round: 'Seeding match 1' })]);

    expect(table).toMatchObject({ swissRound: { count: 2 }, rows: getOnlyTable(firstRounds).rows });
  });

  it('has the first round with a match to play', () => {
    expect(getOnlyTable([...firstRounds, ...buildRound(3, 'be dg', buildPairing)]).swissRound).toEqual({
      number: 3,
      count: 3,
      matchIds: ['Season 8', 'Season 9'],
    });
  });
});
