import { expect, it } from 'vitest';
import { buildRoundRobin, deriveStages } from '../support/schedules.js';

// The order of play is ab, ac, ad, bc, bd, cd, and the earlier letter wins.
const [{ priorRanks }] = deriveStages([['Season', buildRoundRobin('abcd')]]).tables;

it('ranks the teams of a match by the results before it', () => {
  expect(priorRanks.at(-1)).toEqual({ matchId: 'Season 5', rankA: 3, rankB: 3 });
});

it('gives no ranks until both teams have a result', () => {
  expect(priorRanks.map(ranks => ranks.matchId)).toEqual(['Season 3', 'Season 4', 'Season 5']);
});
