import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildPairing,
  buildPlayoffs,
  buildRoundRobin,
  buildWin,
  deriveStages,
} from '../support/schedules.js';

const LATE_END_DAY_INDEX = 60;

const buildWins = pairs => pairs.split(' ').map(pair => buildWin(pair));
const buildPartialStage = (name, matches, dayIndex = 0) => [name, matches, dayIndex, LATE_END_DAY_INDEX];
const listRankedTeams = stages =>
  deriveStages(stages)
    .tables.filter(table => table.isRanked)
    .map(table =>
      table.rows
        .map(row => row.teamId)
        .toSorted()
        .join(''),
    );

describe('a stage that ends long after its listed matches', () => {
  it.each([
    ['may be in separate groups', 'ab cd'],
    ['may be in two groups that only meet each other', 'ad ae bd bf ce cf'],
    ['may still meet those of the other half', 'ab cd ef gh ac bd eg fh ad bc eh fg'],
  ])('ranks no teams that %s', (_description, pairs) => {
    expect(listRankedTeams([buildPartialStage('Season', buildWins(pairs))])).toEqual([]);
  });

  it('has the records of unranked teams', () => {
    expect(deriveStages([buildPartialStage('Season', buildWins('ab cd'))]).tables[0].rows).toMatchObject([
      { teamId: 'a', rank: 1, wins: 1 },
      { teamId: 'b', rank: 1, losses: 1 },
      { teamId: 'c', rank: 1, wins: 1 },
      { teamId: 'd', rank: 1, losses: 1 },
    ]);
  });

  it('gives the matches of unranked teams no prior ranks', () => {
    const stage = buildPartialStage('Season', buildWins('ab cd ef ba'));

    expect(deriveStages([stage]).tables[0].priorRanks).toEqual([]);
  });

  it.each([
    ['a cycle of three', 'ab cd ef ac be df bc'],
    ['two teams, too few for a group', 'ac ad ae af bc bd be bf'],
  ])('ranks teams that are connected through %s', (_description, pairs) => {
    expect(listRankedTeams([buildPartialStage('Season', buildWins(pairs))])).toEqual(['abcdef']);
  });

  it('ranks groups that stay separate over five matches', () => {
    const leg = [...buildRoundRobin('abcd'), ...buildRoundRobin('efgh')];

    expect(listRankedTeams([buildPartialStage('Season', [...leg, ...leg])])).toEqual(['abcd', 'efgh']);
  });

  it('ranks groups that are stages', () => {
    const stages = [
      buildPartialStage('East', buildWins('ab cd')),
      buildPartialStage('West', buildWins('ef')),
    ];

    expect(listRankedTeams(stages)).toEqual(['abcd', 'ef']);
  });

  it('ranks its teams once they play in the next stage', () => {
    const stages = [
      buildPartialStage('Group Stage', buildWins('ab cd')),
      ['Playoffs', buildPlayoffs('adbc')],
    ];

    expect(listRankedTeams(stages)).toEqual(['abcd']);
  });

  it('does not replace an earlier table before it begins', () => {
    const stages = [
      ['Opening', buildRoundRobin('abcd')],
      buildPartialStage('Closing', [buildPairing('ab')], 7),
    ];

    expect(deriveStages(stages).tables).toMatchObject([{ name: 'Opening', isDefault: true }]);
  });

  it('never ranks teams of separate groups together, whichever matches are listed', () => {
    const matches = [...buildRoundRobin('abcde'), ...buildRoundRobin('fghij')];
    const property = fc.property(fc.shuffledSubarray(matches, { minLength: 1 }), listedMatches => {
      expect(listRankedTeams([buildPartialStage('Season', listedMatches)]).join(' ')).not.toMatch(
        /[a-e][f-j]/,
      );
    });

    fc.assert(property, { seed: 17, numRuns: 200 });
  });
});

it('ranks the teams of a sparse schedule that reaches the end of its stage', () => {
  expect(listRankedTeams([['Season', buildWins('ab cd ef ac'), 0, 1]])).toEqual(['abcdef']);
});

it('ranks no teams of a sparse schedule without an end date that can hold two groups', () => {
  expect(listRankedTeams([['Season', buildWins('ab cd ef ac')]])).toEqual([]);
});
