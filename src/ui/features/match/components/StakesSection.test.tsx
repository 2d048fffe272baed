import { screen } from '@testing-library/react-native';

import { buildSeries, renderMatch } from '@testing/matchDetail';

const stakes = {
  winner: { kind: 'match', matchId: 'final', name: 'Grand final' },
  loser: { kind: 'elimination', name: 'Playoffs' },
};
const result = { stakes, ...buildSeries('completed', ['ravens', 'ravens']) };

const listDestinations = () =>
  screen.getAllByRole('button', { name: /, (Next:|Out of)/ }).map(row => row.props.accessibilityLabel);

it('says what a match decides', async () => {
  await renderMatch({ stakes });

  expect(listDestinations()).toEqual(['Winner, Next: Grand final', 'Loser, Out of Playoffs']);
});

it('says who went where', async () => {
  await renderMatch(result);

  expect(listDestinations()).toEqual(['Lisbon Ravens, Next: Grand final', 'Sample Wolves, Out of Playoffs']);
});

it('names no team while the score is hidden', async () => {
  await renderMatch(result, { preferences: { spoilers: { isEnabled: true } } });

  expect(listDestinations()).toEqual(['Winner, Next: Grand final', 'Loser, Out of Playoffs']);
});
