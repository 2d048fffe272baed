import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildHome, buildLeague, buildMatch, buildNewsItem, buildTeam } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';

function renderHome(home, options = {}) {
  return renderApp('', {
    routes: { 'GET /home': home },
    preferences: { spoilers: { isEnabled: true } },
    ...options,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

const final = { id: 'final', previousMatchIds: ['semifinal'] };

async function renderContent(home, options = {}) {
  const app = await renderHome(home, options);
  await screen.findByText('Recent results');
  const content = getScreenContent();
  await app.kill();
  return content;
}

function buildOutcome(scores, finalist, headline) {
  return buildHome({
    liveMatches: [buildMatch({ status: 'live', bestOf: 5, ...scores })],
    nextMatches: [buildMatch({ ...final, teamA: buildTeam(finalist) })],
    recentResults: [buildMatch({ id: 'semifinal', status: 'completed', ...scores })],
    news: [buildNewsItem({ category: 'result', title: headline })],
  });
}

it('renders opposite results identically', async () => {
  const win = await renderContent(buildOutcome({ scoreA: 2, scoreB: 0 }, {}, 'Wolves sweep'));
  const loss = await renderContent(
    buildOutcome({ scoreA: 1, scoreB: 2 }, { id: 'foxes', name: 'Ember Foxes', code: 'FOX' }, 'Wolves fall'),
  );

  expect(win).toBe(loss);
});

it('does not tell whether a favourite team advanced', async () => {
  const options = { user: buildUser(), account: { favourites: [buildFavourite()] } };
  const home = {
    isPersonalised: true,
    recentResults: [buildMatch({ id: 'semifinal', status: 'completed' })],
  };

  const advanced = await renderContent(buildHome({ ...home, nextMatches: [buildMatch(final)] }), options);
  const eliminated = await renderContent(buildHome(home), options);

  expect(advanced).toBe(eliminated);
});

it("keeps a favourite league's playoff match, with its teams hidden", async () => {
  await renderHome(
    buildHome({ isPersonalised: true, listedLeagueIds: ['lec'], nextMatches: [buildMatch(final)] }),
    {
      user: buildUser(),
      account: { favourites: [buildFavourite({ kind: 'league', league: buildLeague() })] },
    },
  );

  expect(await screen.findByRole('button', { name: /^Hidden vs Hidden/ })).toBeOnTheScreen();
});

it('reveals a live score on a tap', async () => {
  await renderHome(buildHome({ liveMatches: [buildMatch({ status: 'live', scoreA: 1 })] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' }));

  expect(await screen.findByRole('button', { name: /Live, 1 to 0$/ })).toBeOnTheScreen();
});

it('keeps the highlights of a favourite team whose league is not protected', async () => {
  const highlight = buildNewsItem({ category: 'highlight', leagueIds: ['lec'] });

  await renderHome(buildHome({ isPersonalised: true, news: [highlight] }), {
    user: buildUser(),
    account: { favourites: [buildFavourite()] },
    preferences: { spoilers: { isEnabled: true, leagueIds: ['lck'] } },
  });

  expect(await screen.findByText(highlight.title)).toBeOnTheScreen();
});
