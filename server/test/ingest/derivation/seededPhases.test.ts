import { describe, expect, it } from 'vitest';
import { buildPairing, buildRoundRobin, buildWin, deriveStages } from '../support/schedules.js';

const TABLE = ['Opening', buildRoundRobin('abcdef')];
const UPPER_GROUP = ['Upper', buildRoundRobin('abc', buildPairing), 7];
const LOWER_GROUP = ['Lower', buildRoundRobin('def', buildPairing), 7];

/** The distinct ids, in start order. */
function listSeededPhaseIds(stages, overrides = {}) {
  return [...new Set(deriveStages(stages, overrides).matches.map(match => match.seededPhaseId))];
}

describe('a later table phase', () => {
  it('is seeded, with one id for all of its groups', () => {
    expect(listSeededPhaseIds([TABLE, UPPER_GROUP, LOWER_GROUP])).toEqual([null, 'Lower']);
  });

  it.each([
    ['its groups share a stage', [...UPPER_GROUP[1], ...LOWER_GROUP[1]]],
    ['only its first round is listed', ['ab', 'de', 'cf'].map(teams => buildPairing(teams))],
    ['some teams are eliminated', buildRoundRobin('abcd')],
  ])('is seeded when %s', (_description, matches) => {
    expect(listSeededPhaseIds([TABLE, ['Second', matches]])).toEqual([null, 'Second']);
  });

  it('is not seeded when every team meets every other again', () => {
    expect(listSeededPhaseIds([TABLE, ['Second', buildRoundRobin('abcdef')]])).toEqual([null]);
  });

  it('leaves out a tiebreaker, which follows from its own results', () => {
    const matches = [...buildRoundRobin('abcd'), buildWin('ab', { isTiebreaker: true })];

    expect(deriveStages([TABLE, ['Second', matches]]).matches.at(-1).seededPhaseId).toBeNull();
  });

  it('of an international event is not seeded, since each of its matches is', () => {
    expect(listSeededPhaseIds([TABLE, UPPER_GROUP, LOWER_GROUP], { isInternational: true })).toEqual([null]);
  });
});

describe("a split's first phase", () => {
  it.each([
    ['one group has the teams that went furthest in the previous split', 'cabfde', 'Lower'],
    ['the groups mix strong and weak teams', 'adebcf', null],
    ['there is no previous split', '', null],
  ])('when %s (%s), has the id %s', (_description, order, expected) => {
    const previousSplitTeamIds = [...order];

    expect(listSeededPhaseIds([UPPER_GROUP, LOWER_GROUP], { previousSplitTeamIds })).toEqual([expected]);
  });

  it('is seeded when its tiers meet each other later in one stage', () => {
    const matches = [...UPPER_GROUP[1], ...LOWER_GROUP[1], buildPairing('cd'), buildPairing('af')];

    expect(listSeededPhaseIds([['Groups', matches]], { previousSplitTeamIds: [...'abcdef'] })).toEqual([
      'Groups',
    ]);
  });

  it('is not seeded as a single table', () => {
    expect(listSeededPhaseIds([TABLE], { previousSplitTeamIds: [...'abcdef'] })).toEqual([null]);
  });
});
