import { without } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildPairing,
  buildPlayoffs,
  buildRound,
  buildRoundRobin,
  buildWin,
  deriveStages,
  linkLoser,
  linkWinner,
  listPairs,
} from '../support/schedules.js';

const SEASON = ['Season', buildRoundRobin('abcdef')];
const PLAYOFFS = ['Playoffs', buildPlayoffs()];

/** The qualified teams, a slash, and the eliminated teams of the first phase. */
function formatMarks(stages, overrides) {
  const tables = deriveStages(stages, overrides).tables.filter(table => table.phaseNumber === 1);
  const rows = tables.flatMap(table => table.rows).toSorted((a, b) => a.teamId.localeCompare(b.teamId));
  return ['qualified', 'eliminated']
    .map(mark => rows.flatMap(row => (row.qualification === mark ? row.teamId : [])).join(''))
    .join('/');
}

describe('the qualifying line', () => {
  const getLine = stages => deriveStages(stages).tables[0].qualifyingLine;

  it("follows from the next bracket's entry slots", () => {
    expect(getLine([SEASON, PLAYOFFS])).toEqual({ teamCount: 4, stageName: 'Playoffs' });
  });

  /** Five teams: the first round is single elimination, and the rest double elimination. */
  const buildHybridBracket = lowerSources => [
    buildPairing('??', { id: '1', round: 'Upper bracket round 1' }),
    buildPairing('??', { id: '2', round: 'Upper bracket semifinal 1', sources: [linkWinner('1')] }),
    buildPairing('??', { id: '3', round: 'Upper bracket semifinal 2' }),
    buildPairing('??', { id: '4', round: 'Upper bracket final', sources: ['2', '3'].map(linkWinner) }),
    buildPairing('??', { id: '5', round: 'Lower bracket semifinal', sources: lowerSources }),
    buildPairing('??', { id: '6', round: 'Lower bracket final', sources: [linkLoser('4'), linkWinner('5')] }),
    buildPairing('??', { round: 'Grand final', sources: ['4', '6'].map(linkWinner) }),
  ];

  it('follows from an upper bracket whose first round eliminates', () => {
    expect(getLine([SEASON, ['Playoffs', buildHybridBracket(['2', '3'].map(linkLoser))]]).teamCount).toBe(5);
  });

  it.each([
    [
      "a loser's link is missing",
      [
        ['Season', buildRoundRobin('abcdefgh')],
        ['Playoffs', buildHybridBracket([linkLoser('2')])],
      ],
    ],
    ['no bracket is listed', [SEASON]],
    [
      'the bracket has no links',
      [SEASON, ['Playoffs', buildPlayoffs().map(match => ({ ...match, sources: [] }))]],
    ],
    ['only the first round is listed', [SEASON, ['Playoffs', buildPlayoffs().slice(0, 2)]]],
    ['another phase fits before the bracket', [SEASON, [...PLAYOFFS, 33]]],
    ['a team enters from elsewhere', [SEASON, ['Playoffs', buildPlayoffs('z???')]]],
    ['a play-in comes first', [SEASON, ['Play-In', [buildPairing('??', { round: 'Final' })]], PLAYOFFS]],
    [
      'groups share the slots',
      [['Season', [...buildRoundRobin('abc'), ...buildRoundRobin('def')]], PLAYOFFS],
    ],
  ])('is absent when %s', (_description, stages) => {
    expect(getLine(stages)).toBeNull();
  });
});

describe("a group's qualifying line", () => {
  const listLines = stages =>
    deriveStages(stages).tables.map(
      ({ qualifyingLine: line }) => line && `${line.teamCount} ${line.stageName}`,
    );
  const GROUP_A = ['Group A', buildRoundRobin('abcd')];
  const GROUP_B = ['Group B', buildRoundRobin('efgh'), 0];
  const TIERS = ['Season', [...buildRoundRobin('abcd'), ...buildRoundRobin('efgh')]];

  it('has an equal share of the entry slots when the groups are lettered and of one size', () => {
    expect(listLines([GROUP_A, GROUP_B, PLAYOFFS])).toEqual(['2 Playoffs', '2 Playoffs']);
  });

  it('gives marks before the next stage names its teams', () => {
    expect(formatMarks([GROUP_A, GROUP_B, PLAYOFFS])).toBe('abef/cdgh');
  });

  it.each([
    ['the names of the groups may be tiers', [['Legend', GROUP_A[1]], ['Rise', GROUP_B[1], 0], PLAYOFFS]],
    [
      'the bracket does not end the split, and so may be for teams of any rank',
      [GROUP_A, GROUP_B, PLAYOFFS, ['Championship', [buildPairing('??', { round: 'Final' })], 60]],
    ],
    ['the groups differ in size', [GROUP_A, ['Group B', buildRoundRobin('efg'), 0], PLAYOFFS]],
    ['the next stage names only some teams', [TIERS, ['Playoffs', buildPlayoffs('a?e?')]]],
  ])('is absent when %s', (_description, stages) => {
    expect(listLines(stages)).toEqual([null, null]);
  });

  it('follows the teams that the next stage names', () => {
    expect(listLines([TIERS, ['Playoffs', buildPlayoffs('aebc')]])).toEqual(['3 Playoffs', '1 Playoffs']);
  });

  it('is not an equal share once the next stage contradicts it', () => {
    expect(listLines([GROUP_A, GROUP_B, ['Playoffs', buildPlayoffs('a?bc')]])).toEqual([null, null]);
  });

  it('names the stage that its first team enters', () => {
    const playIn = ['Play-In', ['de', 'fg'].map(pair => buildWin(pair, { round: 'Qualification match' }))];

    expect(listLines([TIERS, playIn, ['Playoffs', [...buildPlayoffs('afbc'), buildPairing('d?')]]])[0]).toBe(
      '3 Playoffs',
    );
  });

  it('is absent when the teams that advance are not the first', () => {
    expect(listLines([TIERS, ['Playoffs', buildPlayoffs('aecf')]])).toEqual([null, '2 Playoffs']);
  });
});

describe('marks', () => {
  it('follow the final wins', () => {
    expect(formatMarks([SEASON, PLAYOFFS])).toBe('abcd/ef');
  });

  it('leave out the teams that are level on wins across the line', () => {
    const matches = [...without(listPairs('abcdef'), 'df'), 'fd'].map(pair => buildWin(pair));

    expect(formatMarks([['Season', matches], PLAYOFFS])).toBe('abc/');
  });

  it.each([
    ['scheduled', [buildPairing('de')]],
    ['cancelled', [buildPairing('de', { status: 'cancelled' })]],
    ['not listed', []],
  ])('wait for a deciding match that is %s', (_description, decidingMatches) => {
    const results = without(listPairs('abcdef'), 'de').map(pair => buildWin(pair));

    expect(formatMarks([['Season', [...results, ...decidingMatches]], PLAYOFFS])).toBe('abc/f');
  });

  it.each([
    ['the next day', 1, 'abc/f'],
    ['after a week, which could hold a return leg', 7, '/'],
  ])('after one repeated pairing depend on playoffs that start %s', (_description, dayIndex, expected) => {
    const matches = [...buildRoundRobin('abcdef'), buildWin('ed')];

    expect(
      formatMarks([
        ['Season', matches],
        [...PLAYOFFS, dayIndex],
      ]),
    ).toBe(expected);
  });

  it('ignore a cancelled match of the next stage', () => {
    const playoffs = [buildPairing('af', { status: 'cancelled' }), ...buildPlayoffs('adbc')];

    expect(formatMarks([SEASON, ['Playoffs', playoffs]])).toBe('abcd/ef');
  });

  it('eliminate nobody when the split lasts long after its listed matches', () => {
    expect(formatMarks([SEASON, PLAYOFFS], { endsAt: new Date('2027-04-01') })).toBe('abcd/');
  });

  it('follow the teams that the next stage names', () => {
    const groups = ['Season', [...buildRoundRobin('abc'), ...buildRoundRobin('def')]];

    expect(formatMarks([groups, ['Playoffs', buildPlayoffs('aebd')]])).toBe('abde/cf');
  });

  it("qualify the teams above a play-in's teams", () => {
    const playIn = ['Play-In', [buildPairing('de', { round: 'Qualification match' })]];

    expect(formatMarks([SEASON, playIn, PLAYOFFS])).toBe('abcde/');
  });

  it('are absent when every team advances', () => {
    expect(formatMarks([SEASON, ['Second Half', buildRoundRobin('abcdef', buildPairing)]])).toBe('/');
  });

  it('follow the records of a Swiss stage', () => {
    const rounds = [
      ...buildRound(1, 'ah bg cf de'),
      ...buildRound(2, 'ab cd ef gh'),
      ...buildRound(3, '?? ??', buildPairing),
    ];

    expect(formatMarks([['Swiss Stage', rounds], PLAYOFFS])).toBe('ac/fh');
  });

  it('are absent from a Swiss stage in which teams with two wins advance', () => {
    const rounds = [
      ...buildRound(1, 'ah bg cf de'),
      ...buildRound(2, 'ab cd ef gh'),
      ...buildRound(3, 'ac be fh', buildPairing),
    ];

    expect(formatMarks([['Swiss Stage', rounds], PLAYOFFS])).toBe('/');
  });
});

describe('marks, at any moment of any round robin', () => {
  const TEAMS = 'abcdef';
  const pairs = listPairs(TEAMS);
  const reversePair = pair => pair[1] + pair[0];
  const season = fc.record({
    results: fc
      .tuple(...pairs.map(pair => fc.constantFrom(pair, reversePair(pair))))
      .chain(results => fc.shuffledSubarray(results, { minLength: results.length })),
    openMatches: fc.array(fc.constantFrom('scheduled', 'postponed', 'cancelled', 'unlisted'), {
      maxLength: 6,
    }),
    playoffsDayIndex: fc.constantFrom(1, 7),
  });

  function listCompletions([pair, ...otherPairs]) {
    if (pair === undefined) return [[]];
    return listCompletions(otherPairs).flatMap(rest => [pair, reversePair(pair)].map(won => [won, ...rest]));
  }

  /** A tiebreaker can put a team anywhere among those with its wins. */
  function isMarkCertain(row, results) {
    const countWins = team => results.filter(pair => pair[0] === team).length;
    const rivalWins = [...TEAMS.replace(row.teamId, '')].map(countWins);
    const bestRank = 1 + rivalWins.filter(wins => wins > countWins(row.teamId)).length;
    const worstRank = 1 + rivalWins.filter(wins => wins >= countWins(row.teamId)).length;
    return row.qualification === 'qualified' ? worstRank <= 4 : bestRank > 4;
  }

  it('hold in every completion of the schedule', () => {
    const property = fc.property(season, ({ results, openMatches, playoffsDayIndex }) => {
      const openPairs = results.slice(0, openMatches.length);
      const playedPairs = results.slice(openMatches.length);
      const matches = [
        ...playedPairs.map(pair => buildWin(pair)),
        ...openPairs.map((pair, index) => buildPairing(pair, { status: openMatches[index] })),
      ].filter(match => match.status !== 'unlisted');
      const rows = deriveStages([
        ['Season', matches],
        [...PLAYOFFS, playoffsDayIndex],
      ]).tables.flatMap(table => table.rows);

      const contradictedRows = listCompletions(openPairs).flatMap(completion =>
        rows.filter(row => row.qualification && !isMarkCertain(row, [...playedPairs, ...completion])),
      );

      expect(contradictedRows).toEqual([]);
    });

    fc.assert(property, { seed: 12, numRuns: 300 });
  });
});
