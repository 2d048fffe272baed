import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMatchDetail, buildSplit } from '@testing/builders';
import { buildKnockoutMatch, buildPlayoffs, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const { semifinal, final } = buildPlayoffs(wolves);

// A split without a table opens on its playoffs.
function renderPlayoffs(matches, preferences = {}) {
  const league = buildLeagueDetail({ brackets: [{ stageId: 'playoffs', name: 'Playoffs', matches }] });
  const routes = { 'GET /leagues/lec': league, 'GET /matches/semifinal': buildMatchDetail(semifinal) };
  return renderApp('leagues/lec', { routes, preferences });
}

it('draws each match with its round and score', async () => {
  await renderPlayoffs([semifinal, final]);

  expect(
    await screen.findByRole('button', { name: /^Semifinal, Sample Wolves vs Lisbon Ravens/ }),
  ).toHaveTextContent(/WLF3.*RVN1/);
});

it('numbers a round that has no name', async () => {
  await renderPlayoffs([{ ...semifinal, round: null }, final]);

  expect(await screen.findByRole('button', { name: /^Round 1, Sample Wolves/ })).toBeOnTheScreen();
});

it('opens a match', async () => {
  const app = await renderPlayoffs([semifinal, final]);

  fireEvent.press(await screen.findByRole('button', { name: /^Semifinal, / }));

  await waitFor(() => expect(app.api.getRequests('GET /matches/semifinal')).toHaveLength(1));
});

it('has a heading for each side of a double-elimination bracket', async () => {
  await renderPlayoffs([
    buildKnockoutMatch('upper'),
    buildKnockoutMatch('lower', { losersOf: ['upper'] }),
    buildKnockoutMatch('final', { winnersOf: ['upper', 'lower'] }),
  ]);

  expect(await screen.findByRole('heading', { name: 'Upper bracket' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Lower bracket' })).toBeOnTheScreen();
});

it('lists matches by round when they have no sources', async () => {
  await renderPlayoffs(
    ['Semifinal 1', 'Semifinal 2', 'Final'].map(round => buildKnockoutMatch(round, { round })),
  );

  const headings = await screen.findAllByRole('heading', { name: /final/i });

  expect(headings.map(heading => heading.props.children)).toEqual(['Semifinal', 'Final']);
});

it('names the finalists once the match before is revealed', async () => {
  await renderPlayoffs([semifinal, final], { spoilers: { isEnabled: true } });
  await screen.findByRole('button', { name: /^Final, Hidden vs Hidden/ });

  fireEvent.press(screen.getByRole('button', { name: /^Show Semifinal/ }));

  expect(screen.getByRole('button', { name: /^Final, Sample Wolves vs Ember Foxes/ })).toBeOnTheScreen();
});

it('names the source of an undecided slot', async () => {
  const sources = [{ matchId: 'semifinal', outcome: 'winner', round: 'Semifinal 1', isPlayed: false }];
  await renderPlayoffs([semifinal, { ...buildKnockoutMatch('final', { teamB: null }), sources }]);

  expect(await screen.findByText('Winner of Semifinal 1')).toBeOnTheScreen();
});

it('opens on the bracket that is still to be played', async () => {
  const brackets = [
    { stageId: 'road', name: 'Road to MSI', matches: [semifinal] },
    { stageId: 'playoffs', name: 'Play-In', matches: [final] },
  ];
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': buildLeagueDetail({ brackets }) } });

  expect(await screen.findByRole('radio', { name: 'Play-In', checked: true })).toBeOnTheScreen();
});

it("shows the champion with the final's result", async () => {
  const matches = [{ ...semifinal, stakes: { winner: { kind: 'title' }, loser: null } }];
  const league = buildLeagueDetail({
    split: buildSplit({ champion: wolves }),
    brackets: [{ stageId: 'playoffs', name: 'Playoffs', matches }],
  });
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': league } });

  expect(
    await screen.findByRole('button', { name: 'Champions, Sample Wolves, Beat Lisbon Ravens 3–1' }),
  ).toBeOnTheScreen();
});
