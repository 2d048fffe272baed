import { buildMatch, buildPlayer, buildTeam } from '@testing/builders';

import { countSeriesWins, listSeriesGames, pairRosters } from './matchContext';

const games = [
  { number: 1, winnerTeamId: 'ravens' },
  { number: 2, winnerTeamId: null },
  { number: 3, winnerTeamId: null },
];

describe('listSeriesGames', () => {
  it('ends a live series with the game in progress', () => {
    const liveGame = { startTime: '2027-01-23T17:00:00Z' };

    expect(listSeriesGames(buildMatch({ status: 'live', scoreB: 1, games, liveGame }))).toMatchObject([
      { number: 1, winner: { id: 'ravens' }, isInProgress: false },
      { number: 2, winner: null, isInProgress: true },
    ]);
  });

  it('lists no game in progress between games', () => {
    expect(listSeriesGames(buildMatch({ status: 'live', scoreB: 1, games }))).toMatchObject([{ number: 1 }]);
  });

  it('keeps a played game whose winner the feed omits', () => {
    expect(listSeriesGames(buildMatch({ status: 'completed', scoreB: 2, games }))).toMatchObject([
      { number: 1, winner: { id: 'ravens' } },
      { number: 2, winner: null, isInProgress: false },
    ]);
  });

  it.each([
    { status: 'scheduled' },
    { status: 'cancelled' },
    { status: 'completed', isForfeit: true, scoreA: 2 },
  ])('lists no game for %j', changes => {
    expect(listSeriesGames(buildMatch({ games, ...changes }))).toEqual([]);
  });
});

describe('countSeriesWins', () => {
  it.each([
    ['wolves', 2],
    ['ravens', 1],
  ])('counts the wins of %s on either side as %d', (teamId, expected) => {
    const swapped = { teamA: buildTeam({ id: 'ravens' }), teamB: buildTeam() };
    const meetings = [
      buildMatch({ status: 'completed', scoreA: 2, scoreB: 0 }),
      buildMatch({ status: 'completed', scoreA: 1, scoreB: 2, ...swapped }),
      buildMatch({ status: 'completed', scoreA: 2, scoreB: 1, ...swapped }),
    ];

    expect(countSeriesWins(meetings, teamId)).toBe(expected);
  });
});

describe('pairRosters', () => {
  it('pairs partial rosters by role, with substitutes and unknown roles before coaches', () => {
    const pairs = pairRosters(
      [
        buildPlayer({ id: 'coach', role: 'coach' }),
        buildPlayer({ id: 'starter', role: 'mid' }),
        buildPlayer({ id: 'substitute', role: 'mid' }),
      ],
      [buildPlayer({ id: 'unknown', role: null }), buildPlayer({ id: 'opponent', role: 'mid' })],
    );

    expect(pairs.map(({ role, playerA, playerB }) => [role, playerA?.id, playerB?.id])).toEqual([
      ['mid', 'starter', 'opponent'],
      ['mid', 'substitute', undefined],
      [null, undefined, 'unknown'],
      ['coach', 'coach', undefined],
    ]);
  });
});
