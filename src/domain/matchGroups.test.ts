import { buildMatch } from '@testing/builders';

import { getRoundName, groupAdjacentMatches } from './matchGroups';

it('starts another group when a key recurs after a different one', () => {
  const matches = ['spring', 'spring', 'msi', 'spring'].map(splitId => buildMatch({ splitId }));

  const groups = groupAdjacentMatches(matches, match => match.splitId);

  expect(groups.map(group => [group.key, group.matches.length])).toEqual([
    ['spring', 2],
    ['msi', 1],
    ['spring', 1],
  ]);
});

it.each([
  ['Semifinal 2', 'Semifinal'],
  ['Semifinals 1', 'Semifinals'],
  ['Lower bracket round 1 match 2', 'Lower bracket round 1'],
  ['Round 2', 'Round 2'],
  [null, null],
])('names the round of "%s" "%s"', (round, expected) => {
  expect(getRoundName(buildMatch({ round }))).toBe(expected);
});
