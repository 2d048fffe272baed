import { buildKnockoutMatch } from '@testing/knockoutBuilders';

import { findCurrentColumn, layOutBracket } from './bracketLayout';

function getPositions(matches) {
  const { nodes } = layOutBracket(matches);
  return Object.fromEntries(
    nodes.map(({ match, column, row }) => [match.id, [column, Number(row.toFixed(2))]]),
  );
}

const singleElimination = [
  buildKnockoutMatch('semi-1'),
  buildKnockoutMatch('semi-2'),
  buildKnockoutMatch('final', { winnersOf: ['semi-1', 'semi-2'] }),
];

const doubleElimination = [
  buildKnockoutMatch('upper-1'),
  buildKnockoutMatch('upper-2'),
  buildKnockoutMatch('lower-1', { losersOf: ['upper-1'] }),
  buildKnockoutMatch('lower-2', { losersOf: ['upper-2'] }),
  buildKnockoutMatch('upper-final', { winnersOf: ['upper-1', 'upper-2'] }),
  buildKnockoutMatch('lower-semi', { winnersOf: ['lower-1', 'lower-2'] }),
  buildKnockoutMatch('lower-final', { winnersOf: ['lower-semi'], losersOf: ['upper-final'] }),
  buildKnockoutMatch('grand-final', { winnersOf: ['lower-final', 'upper-final'] }),
];

describe('single elimination', () => {
  it('centres a match between its sources, one column further', () => {
    expect(getPositions(singleElimination)).toEqual({ 'semi-1': [0, 0], 'semi-2': [0, 1], final: [1, 0.5] });
  });

  it('connects each match to the next match of its winner', () => {
    expect(layOutBracket(singleElimination).connectors).toEqual([
      { from: { column: 0, row: 0 }, to: { column: 1, row: 0.5 } },
      { from: { column: 0, row: 1 }, to: { column: 1, row: 0.5 } },
    ]);
  });

  it('measures the grid', () => {
    expect(layOutBracket(singleElimination)).toMatchObject({ columnCount: 2, rowCount: 2 });
  });

  it('orders rows by sources rather than by start time', () => {
    const matches = [
      buildKnockoutMatch('early'),
      buildKnockoutMatch('late'),
      buildKnockoutMatch('final', { winnersOf: ['late', 'early'] }),
    ];

    expect(getPositions(matches)).toMatchObject({ late: [0, 0], early: [0, 1] });
  });

  it('puts a match between two seeded teams in the column of its round', () => {
    const matches = [
      buildKnockoutMatch('quarter'),
      buildKnockoutMatch('semi-1', { winnersOf: ['quarter'] }),
      ...singleElimination.slice(1),
    ];

    expect(getPositions(matches)).toMatchObject({ 'semi-1': [1, 0], 'semi-2': [1, 1] });
  });

  it('puts a third-place match under the final, without a lower bracket', () => {
    const matches = [buildKnockoutMatch('third', { losersOf: ['semi-1', 'semi-2'] }), ...singleElimination];

    expect(getPositions(matches).third).toEqual([1, 2]);
    expect(layOutBracket(matches).headings).toEqual([]);
  });
});

describe('double elimination', () => {
  it('stacks the upper bracket on the lower one and joins them in the grand final', () => {
    expect(getPositions(doubleElimination)).toEqual({
      'upper-1': [0, 0.4],
      'upper-2': [0, 1.4],
      'upper-final': [1, 0.9],
      'lower-1': [0, 2.8],
      'lower-2': [0, 3.8],
      'lower-semi': [1, 3.3],
      'lower-final': [2, 3.3],
      'grand-final': [3, 2.1],
    });
  });

  it('gives each bracket a heading', () => {
    expect(layOutBracket(doubleElimination).headings).toEqual([
      { side: 'upper', row: 0 },
      { side: 'lower', row: 2.4 },
    ]);
  });

  it('keeps a bracket reset after the grand final', () => {
    const reset = buildKnockoutMatch('reset', { winnersOf: ['grand-final'], losersOf: ['grand-final'] });

    expect(getPositions([...doubleElimination, reset])).toEqual({
      ...getPositions(doubleElimination),
      reset: [4, 2.1],
    });
  });

  it('lays out a group whose two brackets never meet', () => {
    const matches = [
      buildKnockoutMatch('opening-1'),
      buildKnockoutMatch('opening-2'),
      buildKnockoutMatch('winners', { winnersOf: ['opening-1', 'opening-2'] }),
      buildKnockoutMatch('elimination', { losersOf: ['opening-1', 'opening-2'] }),
      buildKnockoutMatch('decider', { winnersOf: ['elimination'], losersOf: ['winners'] }),
    ];

    expect(getPositions(matches)).toMatchObject({
      winners: [1, 0.9],
      elimination: [0, 2.8],
      decider: [1, 2.8],
    });
  });
});

describe('incomplete sources', () => {
  it.each([
    ['have no sources', [buildKnockoutMatch('a'), buildKnockoutMatch('b')]],
    ['follow a match of another stage', [buildKnockoutMatch('a', { winnersOf: ['play-in'] })]],
    [
      'form a cycle',
      [buildKnockoutMatch('a', { winnersOf: ['b'] }), buildKnockoutMatch('b', { winnersOf: ['a'] })],
    ],
  ])('leaves matches that %s to the list', (_, matches) => {
    expect(layOutBracket(matches)).toMatchObject({ nodes: [], unlinkedMatches: matches });
  });

  it('draws only the linked matches', () => {
    const showMatch = buildKnockoutMatch('show-match');

    const layout = layOutBracket([...singleElimination, showMatch]);

    expect(layout.nodes).toHaveLength(3);
  });

  it('lists a match without links separately', () => {
    const showMatch = buildKnockoutMatch('show-match');

    const layout = layOutBracket([...singleElimination, showMatch]);

    expect(layout.unlinkedMatches).toEqual([showMatch]);
  });

  it('draws a match once when two matches claim its winner', () => {
    const matches = [...singleElimination, buildKnockoutMatch('rematch', { winnersOf: ['semi-1'] })];

    expect(layOutBracket(matches).nodes).toHaveLength(4);
  });
});

it('finds the column of the next match to finish', () => {
  const [first, second, final] = singleElimination;
  const matches = [{ ...first, status: 'completed' }, { ...second, status: 'completed' }, final];

  expect(findCurrentColumn(layOutBracket(matches))).toBe(1);
});
