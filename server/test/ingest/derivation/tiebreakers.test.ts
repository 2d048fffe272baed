import { describe, expect, it } from 'vitest';
import { buildPairing, buildRound, buildRoundRobin, buildWin, deriveStages } from '../support/schedules.js';

const buildWins = pairs => pairs.split(' ').map(pair => buildWin(pair));
const listRows = (stages, overrides) =>
  deriveStages(stages, overrides)
    .tables.filter(table => table.isDefault)
    .map(table => table.rows);

/** Teams a and b end at 2–1, c and d at 1–2. */
const ROUND_ROBIN = buildWins('ab ac da bc bd cd');

describe('an unnamed tiebreaker', () => {
  it.each([
    ['a round robin', ROUND_ROBIN, buildWins('ba')],
    ['a double round robin', [...ROUND_ROBIN, ...ROUND_ROBIN], buildWins('ba')],
    ['a round robin with two ties', ROUND_ROBIN, buildWins('ba dc')],
    ['a tie of three teams', buildWins('ab bc ca ad bd cd'), buildWins('ab ca')],
    ['one of two groups', [...ROUND_ROBIN, ...buildRoundRobin('efg')], buildWins('ba')],
    ['two groups that only meet each other', buildWins('ad ae af bd be bf dc ec cf'), buildWins('ba')],
    ['a round robin, before it is played', ROUND_ROBIN, [buildPairing('ba')]],
    [
      'a round robin with a cancelled match',
      [...ROUND_ROBIN.slice(0, -1), buildPairing('cd', { status: 'cancelled' })],
      buildWins('ba'),
    ],
    ['a round robin with a deleted match', ROUND_ROBIN.slice(0, -1), buildWins('ba')],
    ['a round robin that lacks a win of a tied team', buildWins('ab da bc bd cd'), buildWins('ba')],
    [
      'a double round robin with a deleted match',
      [...ROUND_ROBIN, ...ROUND_ROBIN.slice(0, -1)],
      buildWins('ba'),
    ],
    ['two groups that lack a match with each other', buildWins('ad ae af bd be bf dc ec'), buildWins('ba')],
    [
      'a Swiss stage',
      [...buildRound(1, 'ah bg cf de'), ...buildRound(2, 'ab cd ef gh'), ...buildRound(3, 'ac bd eg fh')],
      buildWins('df'),
    ],
    [
      'a Swiss stage with a deleted match',
      [...buildRound(1, 'bg cf de'), ...buildRound(2, 'ab cd ef gh'), ...buildRound(3, 'ac bd eg fh')],
      buildWins('df'),
    ],
  ])('does not count after %s', (_description, matches, tiebreakers) => {
    expect(listRows([['Season', [...matches, ...tiebreakers]]])).toEqual(listRows([['Season', matches]]));
  });

  it('does not count between teams that are level with their carried records', () => {
    const opening = ['Opening', buildWins('ba')];
    const closing = buildRoundRobin('abc');

    expect(listRows([opening, ['Closing', [...closing, buildWin('ba')]]], { leagueId: 'lck' })).toEqual(
      listRows([opening, ['Closing', closing]], { leagueId: 'lck' }),
    );
  });

  it('does not count between two eliminated teams of a Swiss stage that goes on', () => {
    const firstRounds = [...buildRound(1, 'ah bg cf de'), ...buildRound(2, 'ab cd ef gh')];
    const lastRound = buildRound(3, 'be dg');

    expect(listRows([['Swiss', [...firstRounds, buildWin('fh'), ...lastRound]]])).toEqual(
      listRows([['Swiss', [...firstRounds, ...lastRound]]]),
    );
  });

  it('has teams that come from the table', () => {
    const { matches } = deriveStages([['Season', [...ROUND_ROBIN, buildPairing('ba')]]]);

    expect(matches.at(-1).hasSeededTeam).toBe(true);
  });
});

it('counts the matches of a team that begins after the others have all met', () => {
  const [rows] = listRows([['Season', buildWins('ab ac bc ad dc')]]);

  expect(rows.find(row => row.teamId === 'd')).toMatchObject({ wins: 1, losses: 1 });
});

describe('a repeated pairing', () => {
  it.each([
    ['its teams are not level', ['Season', [...ROUND_ROBIN, buildWin('ac')]]],
    ['another one is between teams that are not level', ['Season', [...ROUND_ROBIN, ...buildWins('ab cb')]]],
    ['the stage ends weeks later', ['Season', [...ROUND_ROBIN, buildWin('ab')], 0, 30]],
    ['its teams play regular matches after it', ['Season', buildWins('ab ab ac da bc bd cd')]],
    ['it comes before the last round', ['Season', buildWins('ab ab cd ac bd bc da')]],
    ['it belongs to a full leg', ['Season', buildWins('ab bc ca ab bc ac')]],
    ['the round robin is incomplete', ['Season', buildWins('ab ac bd cd eb ec ad')]],
  ])('counts when %s', (_description, stage) => {
    expect(listRows([stage])[0].find(row => row.teamId === 'a').wins).toBe(3);
  });
});
