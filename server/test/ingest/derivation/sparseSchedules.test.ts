import { describe, expect, it } from 'vitest';
import {
  buildPairing,
  buildPlayoffs,
  buildRoundRobin,
  buildWin,
  deriveStages,
} from '../support/schedules.js';

const END_DAY_INDEX = 1;
const LATE_END_DAY_INDEX = 60;

const buildWins = pairs => pairs.split(' ').map(pair => buildWin(pair));
const buildPairings = pairs => pairs.split(' ').map(pair => buildPairing(pair));
const buildStage = (matches, endDayIndex = END_DAY_INDEX) => ['Season', matches, 0, endDayIndex];
const listRankedRecords = stages =>
  deriveStages(stages)
    .tables.filter(table => table.isRanked)
    .map(table => table.rows.map(row => `${row.teamId}${row.wins}`).join(' '));
const listSeededIndexes = stages =>
  deriveStages(stages)
    .matches.filter(match => match.id.startsWith('Season'))
    .flatMap((match, index) => (match.hasSeededTeam ? index : []));

describe('groups that meet each other in a few later matches', () => {
  const GROUPS = [...buildRoundRobin('abcd'), ...buildRoundRobin('efgh')];
  const MATCHES = [...GROUPS, ...buildWins('ed cf ba')];

  it.each([
    ['is listed to its end', [buildStage(MATCHES)]],
    ['is over', [buildStage(MATCHES, LATE_END_DAY_INDEX), ['Playoffs', buildPlayoffs('abce')]]],
  ])('have a table each, without those matches, when the stage %s', (_description, stages) => {
    expect(listRankedRecords(stages)).toEqual(['a3 b2 c1 d0', 'e3 f2 g1 h0']);
  });

  it('stay separate when there are more than two', () => {
    const matches = [...GROUPS, ...buildRoundRobin('ijkl'), ...buildWins('ed ih')];

    expect(listRankedRecords([buildStage(matches)])).toHaveLength(3);
  });

  it('are not ranked while more matches can be listed', () => {
    expect(listRankedRecords([buildStage(MATCHES, LATE_END_DAY_INDEX)])).toEqual([]);
  });

  it('have seeded teams in those matches', () => {
    expect(listSeededIndexes([buildStage(MATCHES)])).toEqual([12, 13, 14]);
  });

  it('are one table when nearly every team meets every other', () => {
    const crossMatches = buildWins('ae af ag ah be bf bg bh ce cf cg ch de df dg');

    expect(listRankedRecords([buildStage([...GROUPS, ...crossMatches])])).toHaveLength(1);
  });
});

describe('a table in which each team meets few of the others', () => {
  const FIRST_ROUND = buildWins('ah bg cf de');
  const MATCHES = [...FIRST_ROUND, ...buildWins('ab cg dh ef')];
  const SECOND_ROUND_INDEXES = [4, 5, 6, 7];

  it.each([
    ['is listed to its end', [buildStage(MATCHES)]],
    ['is over', [buildStage(MATCHES, LATE_END_DAY_INDEX), ['Playoffs', buildPlayoffs('abcd')]]],
    ['lists matches without teams', [buildStage([...FIRST_ROUND, ...buildPairings('ab c? ?? ??')])]],
  ])('has seeded teams after its first round when it %s', (_description, stages) => {
    expect(listSeededIndexes(stages)).toEqual(SECOND_ROUND_INDEXES);
  });

  it.each([
    ['ends weeks later', buildStage(MATCHES, LATE_END_DAY_INDEX)],
    ['has no end date', ['Season', MATCHES]],
    ['has enough matches for a round robin', buildStage([...MATCHES, ...Array(20).fill(buildPairing('??'))])],
    ['has over half of a round robin', buildStage(buildWins('ab cd ef ac be df ad bf ce'))],
    ['consists of groups', buildStage([...buildRoundRobin('abcd'), ...buildRoundRobin('efgh')])],
  ])('has no seeded teams when it %s', (_description, stage) => {
    expect(listSeededIndexes([stage])).toEqual([]);
  });

  it('counts every match', () => {
    expect(deriveStages([buildStage(MATCHES)]).tables[0].rows[0]).toMatchObject({ teamId: 'a', wins: 2 });
  });

  it('keeps its later rounds out of a seeded phase, whose reveal would show them', () => {
    const { matches } = deriveStages([
      ['Opening', buildRoundRobin('abcdefgh')],
      ['Season', MATCHES, 7, 8],
    ]);

    expect(matches.filter(match => match.seededPhaseId === 'Season')).toHaveLength(FIRST_ROUND.length);
  });
});
