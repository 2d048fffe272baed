import { expect, it } from 'vitest';
import {
  buildPairing,
  buildPlayoffs,
  buildRound,
  buildRoundRobin,
  buildWin,
  deriveStages,
  linkWinner,
} from '../support/schedules.js';

const FIRST_ROUND = buildRound(1, 'ah bg cf de');
const NUMBERED_ROUND_ROBIN = [
  'ah bg cf de',
  'ab cd ef gh',
  'ac be dg fh',
  'ad bh ce fg',
  'ae bf cg dh',
  'af bd ch eg',
  'ag bc df eh',
].flatMap((pairs, index) => buildRound(index + 1, pairs));
const UNNAMED_BRACKET = [
  buildWin('ab', { id: '1' }),
  buildWin('cd', { id: '2' }),
  buildPairing('ac', { sources: [linkWinner('1'), linkWinner('2')] }),
];
const FOUR_TEAM_GROUP = [
  buildWin('ad'),
  buildWin('bc'),
  buildWin('ab', { round: 'Winners match' }),
  buildWin('cd', { round: 'Elimination match' }),
  buildWin('bc', { round: 'Decider match' }),
];

it.each([
  ['knockout', 'knockout rounds', 'Group Stage', buildPlayoffs()],
  ['knockout', 'bracket links', 'Group Stage', UNNAMED_BRACKET],
  ['knockout', 'a double-elimination group', 'Group A', FOUR_TEAM_GROUP],
  ['knockout', 'matches that show nothing', 'Play-In', [buildWin('ab'), buildWin('cd')]],
  ['table', 'a round robin', 'Play-In', buildRoundRobin('abcd')],
  [
    'table',
    'one seeding match',
    'Stage 1',
    [...buildRoundRobin('abcd'), buildWin('ab', { round: 'Seeding' })],
  ],
  ['table', 'rounds of unequal records', 'Stage 1', [...FIRST_ROUND, ...buildRound(2, 'ag bf ce dh')]],
  [
    'table',
    'rounds paired in advance',
    'Stage 1',
    [...buildRound(1, 'ah bg cf de', buildPairing), ...buildRound(2, 'ab cd ef gh', buildPairing)],
  ],
  ['swiss', 'rounds of equal records', 'Group Stage', [...FIRST_ROUND, ...buildRound(2, 'ab cd ef gh')]],
  [
    'swiss',
    'a first round with a deleted match',
    'Group Stage',
    [...FIRST_ROUND.slice(1), ...buildRound(2, 'ab cd ef gh')],
  ],
  [
    'swiss',
    'a second round with a cancelled match',
    'Group Stage',
    [
      ...FIRST_ROUND,
      ...buildRound(2, 'ab cd ef'),
      buildPairing('gh', { round: 'Round 2', status: 'cancelled' }),
    ],
  ],
  ['knockout', 'a second round of winners', 'Playoffs', [...FIRST_ROUND, ...buildRound(2, 'ab cd')]],
  [
    'knockout',
    'a second round of winners and seeded teams',
    'Playoffs',
    [...FIRST_ROUND, ...buildRound(2, 'ia jb kc ld')],
  ],
  [
    'swiss',
    'an undrawn round',
    'Group Stage',
    [...FIRST_ROUND, ...buildRound(2, '?? ?? ?? ??', buildPairing)],
  ],
  [
    'swiss',
    'last rounds that have to pair unequal records',
    'Group Stage',
    [
      ...FIRST_ROUND,
      ...buildRound(2, 'ab cd ef gh'),
      ...buildRound(3, 'ac be dg fh'),
      ...buildRound(4, 'ce bg df'),
      ...buildRound(5, 'ad bh', buildPairing),
    ],
  ],
  ['table', 'a round robin whose first rounds pair equal records by chance', 'Stage 1', NUMBERED_ROUND_ROBIN],
  ['table', 'such a round robin with a deleted match', 'Stage 1', NUMBERED_ROUND_ROBIN.slice(1)],
  ['knockout', 'matches that show nothing', 'Knights Rivals', [buildPairing('??')]],
  ['swiss', 'one round', 'Swiss Stage', FIRST_ROUND],
  ['other', 'a round robin', 'Promotion', buildRoundRobin('abc')],
])('detects %s from %s under the name %s', (expectedKind, _description, name, matches) => {
  expect(deriveStages([[name, matches]]).stages[0].kind).toBe(expectedKind);
});

it.each([
  ['knockout', 'the playoffs follow directly', 'Crossover', 14],
  ['table', 'more rounds fit before the playoffs', 'Crossover', 40],
  ['table', 'it is a group', 'Group B', 14],
])(
  'detects %s from one unnamed round after a table when %s',
  (expectedKind, _description, name, dayIndex) => {
    const stages = [
      ['Season', buildRoundRobin('abcdef')],
      [name, [buildWin('cf'), buildWin('de')]],
      ['Playoffs', buildPlayoffs(), dayIndex],
    ];

    expect(deriveStages(stages).stages[1].kind).toBe(expectedKind);
  },
);

it.each([
  ['Group Stage', 'Swiss Stage'],
  ['Group A', 'Group A'],
  ['Regular Season', 'Regular Season'],
])('shows the Swiss stage %s as %s', (name, expectedName) => {
  const matches = [...FIRST_ROUND, ...buildRound(2, 'ab cd ef gh')];

  expect(deriveStages([[name, matches]]).stages[0].name).toBe(expectedName);
});
