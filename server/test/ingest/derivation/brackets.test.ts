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
} from '../support/schedules.js';

const findMatch = (stages, id) => deriveStages(stages).matches.find(match => match.id === id);
const FINAL = buildWin('ab', { round: 'Grand final' });

describe('the origins of the teams', () => {
  it.each([
    [
      'the bracket links',
      [buildWin('ab'), buildPairing('a?', { sources: [linkLoser('9')] })],
      { previousMatchIds: ['9'], hasSeededTeam: true },
    ],
    [
      "each team's latest match, without links",
      [buildWin('ab'), buildWin('cd'), buildWin('ae'), buildPairing('ac')],
      { previousMatchIds: ['Playoffs 2', 'Playoffs 1'], hasSeededTeam: false },
    ],
    [
      'never a cancelled match',
      [buildWin('ab'), buildPairing('ac', { status: 'cancelled' }), buildPairing('ab')],
      { previousMatchIds: ['Playoffs 0'], hasSeededTeam: false },
    ],
    ['seeds in the first round', [buildPairing('ab')], { previousMatchIds: [], hasSeededTeam: true }],
  ])('of a knockout match are %s', (_description, matches, expected) => {
    expect(deriveStages([['Playoffs', matches]]).matches.at(-1)).toMatchObject(expected);
  });

  it('of a Swiss match are the whole previous round', () => {
    const stages = [['Swiss', [...buildRound(1, 'ab cd'), ...buildRound(2, 'ac bd', buildPairing)]]];

    expect(findMatch(stages, 'Swiss 2')).toMatchObject({ previousMatchIds: ['Swiss 0', 'Swiss 1'] });
  });

  it("are seeds for a table's tiebreaker only", () => {
    const { matches } = deriveStages([
      ['Season', [buildWin('ab'), buildPairing('ab', { isTiebreaker: true })]],
    ]);

    expect(matches.map(match => match.hasSeededTeam)).toEqual([false, true]);
  });

  it("of an international event's table match are seeds", () => {
    const { matches } = deriveStages([['Round Robin', [buildWin('ab')]]], { isInternational: true });

    expect(matches).toMatchObject([{ hasSeededTeam: true }]);
  });
});

describe('the stakes', () => {
  it('of a semifinal are the final or elimination', () => {
    expect(findMatch([['Playoffs', buildPlayoffs()]], 'semifinal-1').stakes).toEqual({
      winner: { kind: 'match', matchId: 'final', name: 'Final' },
      loser: { kind: 'elimination', name: 'Playoffs' },
    });
  });

  it('of the final are the title', () => {
    expect(findMatch([['Playoffs', buildPlayoffs()]], 'final').stakes.winner).toEqual({ kind: 'title' });
  });

  it("of an upper bracket match omit the loser's elimination when its link is missing", () => {
    const matches = [
      buildPairing('ab', { id: 'upper', round: 'Upper bracket final' }),
      buildPairing('??', { round: 'Grand final', sources: [linkWinner('upper')] }),
    ];

    expect(findMatch([['Playoffs', matches]], 'upper').stakes.loser).toBeNull();
  });

  it("omit the loser's elimination while only the first rounds are listed", () => {
    const matches = [
      buildPairing('ab', { id: 'opener', round: 'Round 1' }),
      buildPairing('c?', { round: 'Round 2', sources: [linkWinner('opener')] }),
    ];

    expect(findMatch([['Playoffs', matches]], 'opener').stakes.loser).toBeNull();
  });

  it("of a qualification match omit the loser's elimination when an unlinked lower bracket follows", () => {
    const group = [
      buildPairing('ab', { round: 'Qualification match 1' }),
      buildPairing('cd', { round: "Losers' bracket" }),
    ];

    expect(
      findMatch(
        [
          ['Group A', group],
          ['Playoffs', buildPlayoffs()],
        ],
        'Group A 0',
      ).stakes.loser,
    ).toBeNull();
  });

  it("of a group's decider are the playoffs, not the other group", () => {
    const stages = [
      ['Group A', [buildPairing('ab', { round: 'Qualification match' })]],
      ['Group B', [buildPairing('cd', { round: 'Qualification match' })]],
      ['Playoffs', buildPlayoffs()],
    ];

    expect(findMatch(stages, 'Group A 0').stakes.winner).toEqual({ kind: 'stage', name: 'Playoffs' });
  });

  it('of a qualification match are the next stage', () => {
    const stages = [
      ['Play-In', [buildPairing('ab', { round: 'Qualification match' })]],
      ['Playoffs', buildPlayoffs()],
    ];

    expect(findMatch(stages, 'Play-In 0').stakes.winner).toEqual({ kind: 'stage', name: 'Playoffs' });
  });
});

describe("the final's winner", () => {
  it('is the champion, also when regional finals follow', () => {
    const stages = [
      ['Playoffs', [FINAL]],
      ['Regional Finals', [buildWin('cd', { round: 'Final' })]],
    ];

    expect(deriveStages(stages).finalWinnerTeamId).toBe('a');
  });

  it.each([
    ['it is live', [['Playoffs', [{ ...FINAL, status: 'live' }]]], {}],
    ['it ends a play-in', [['Play-In', [FINAL]]], {}],
    ['it ends the upper bracket', [['Playoffs', [{ ...FINAL, round: 'Upper bracket final' }]]], {}],
    ['the split is a qualifier', [['Playoffs', [FINAL]]], { name: 'Regional Finals 2027' }],
    ['the provider names another team', [['Playoffs', [FINAL]]], { providerWinnerTeamId: 'b' }],
    ['the split lasts months longer', [['Playoffs', [FINAL]]], { endsAt: new Date('2027-04-01') }],
  ])('is no champion when %s', (_description, stages, overrides) => {
    expect(deriveStages(stages, overrides).finalWinnerTeamId).toBeNull();
  });
});

describe('a last match that is not named a final', () => {
  const SPLIT_END = { endsAt: new Date('2027-01-01T12:00:00Z') };
  const getWinner = (pairs, overrides) =>
    deriveStages([['Playoffs', pairs.split(' ').map(pair => buildWin(pair))]], overrides).finalWinnerTeamId;

  it('decides the title when every other winner has advanced', () => {
    expect(getWinner('ad bc ab', SPLIT_END)).toBe('a');
  });

  it.each([
    ['the bracket has several winners', 'ab cd bc', SPLIT_END],
    ['the split ends a week later', 'ad bc ab', { endsAt: new Date('2027-01-08') }],
    ['the split has no end date', 'ad bc ab', {}],
  ])('decides no title when %s', (_description, pairs, overrides) => {
    expect(getWinner(pairs, overrides)).toBeNull();
  });
});

it.each([
  [true, 'Playoffs', buildPlayoffs()],
  [false, 'Group Stage', buildPlayoffs()],
  [false, 'Season', buildRoundRobin('abc')],
])('sets isPostSeason to %s for a split whose only stage is %s', (expected, name, matches) => {
  expect(deriveStages([[name, matches]]).isPostSeason).toBe(expected);
});
