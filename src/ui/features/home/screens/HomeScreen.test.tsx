import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import {
  buildHome,
  buildLeague,
  buildMatch,
  buildMatchDetail,
  buildNewsDetail,
  buildNewsItem,
  buildTeam,
} from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';

const PROMPT = 'Add favourites to personalise';
const LIVE_CARD = 'Sample Wolves vs Lisbon Ravens, LEC, Live, 1 to 0';

function buildLiveMatch(overrides = {}) {
  return buildMatch({ status: 'live', scoreA: 1, ...overrides });
}

function buildMatches(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildMatch({ id: `${overrides.status}-${index}`, ...overrides }),
  );
}

function buildFullHome(overrides = {}) {
  return buildHome({
    liveMatches: [buildLiveMatch()],
    nextMatches: buildMatches(10, { status: 'scheduled' }),
    recentResults: buildMatches(10, { status: 'completed', scoreA: 2 }),
    news: [buildNewsItem()],
    ...overrides,
  });
}

function renderHome(home, options = {}) {
  return renderApp('', { ...options, routes: { 'GET /home': home, ...options.routes } });
}

async function findHeadings() {
  await screen.findByText(/next matches/i);
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

describe('variants', () => {
  it('gives a guest the lists first and the prompt last', async () => {
    await renderHome(buildFullHome());

    expect(await findHeadings()).toEqual([
      'Laneside',
      'Live now',
      'Next matches',
      'Latest news',
      'Recent results',
      PROMPT,
    ]);
  });

  it('gives a user without favourites the prompt before the lists', async () => {
    await renderHome(buildFullHome(), { user: buildUser() });

    expect(await findHeadings()).toEqual([
      'Laneside',
      'Live now',
      PROMPT,
      'Next matches',
      'Latest news',
      'Recent results',
    ]);
  });

  it('gives a user with favourites personal lists and no prompt', async () => {
    await renderHome(buildFullHome({ isPersonalised: true }), { user: buildUser() });

    expect(await findHeadings()).toEqual([
      'Laneside',
      'Live now',
      'Your next matches',
      'News for you',
      'Recent results',
    ]);
  });

  it('shows 5 next matches', async () => {
    await renderHome(buildFullHome());

    expect(await screen.findAllByRole('button', { name: /LEC, Scheduled/ })).toHaveLength(5);
  });

  it('shows 3 results', async () => {
    await renderHome(buildFullHome());

    expect(await screen.findAllByRole('button', { name: /LEC, Completed/ })).toHaveLength(3);
  });

  it("puts a favourite team's series first in the strip", async () => {
    const otherMatch = buildLiveMatch({ id: 'other', teamA: buildTeam({ id: 'foxes', code: 'FOX' }) });
    await renderHome(buildHome({ isPersonalised: true, liveMatches: [otherMatch, buildLiveMatch()] }), {
      user: buildUser(),
      account: { favourites: [buildFavourite()] },
    });
    await advanceTime(1_000);

    expect(screen.getAllByRole('button', { name: /, Live, / })[0]).toHaveTextContent(/WLF/);
  });

  it('explains the off-season', async () => {
    await renderHome(buildHome());

    expect(await screen.findByText('No matches scheduled yet')).toBeOnTheScreen();
  });

  it('has no live strip while nothing is live', async () => {
    await renderHome(buildFullHome({ liveMatches: [] }));
    await screen.findByText('Next matches');

    expect(screen.queryByText('Live now')).not.toBeOnTheScreen();
  });

  it('says when the favourites have no next match', async () => {
    await renderHome(buildHome({ isPersonalised: true }), { user: buildUser() });

    expect(await screen.findByText('Nothing scheduled for your favourites')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderHome(neverRespond);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const app = await renderHome(buildFailure());
    await screen.findByText("Couldn't load");
    app.api.setRoute('GET /home', buildFullHome());

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Live now')).toBeOnTheScreen();
  });

  it('shows the cached lists under the offline banner after a restart', async () => {
    const app = await renderHome(buildFullHome());
    await screen.findByText('Live now');

    await renderApp('', { ...(await app.kill()), isOnline: false });

    expect(await screen.findByText('Offline – last updated 18:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: LIVE_CARD })).toBeOnTheScreen();
  });

  it('shows a new score at the next poll', async () => {
    const app = await renderHome(buildHome({ liveMatches: [buildLiveMatch()] }));
    await screen.findByText('Between games');
    app.api.setRoute('GET /home', buildHome({ liveMatches: [buildLiveMatch({ scoreB: 1 })] }));

    await advanceTime(30_100);

    expect(screen.getByText('1 – 1')).toBeOnTheScreen();
  });

  it('removes a finished series from the strip without waiting for the lists', async () => {
    const app = await renderHome(buildHome({ liveMatches: [buildLiveMatch()] }));
    await screen.findByText('Live now');
    app.api.setRoute('GET /home', neverRespond);

    await app.sendEvent('match', buildLiveMatch({ status: 'completed', scoreA: 2 }));
    await advanceTime(100);

    expect(screen.queryByText('Live now')).not.toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    { control: LIVE_CARD, expected: 'Watch' },
    { control: /Sample Wolves promote Kestrel/, expected: 'The academy mid laner joins the starting five.' },
    { control: 'Calendar, Next matches', expected: 'All teams' },
  ])('opens the screen behind $control', async ({ control, expected }) => {
    const routes = {
      'GET /matches/match-1': buildMatchDetail({ status: 'live' }),
      'GET /news/news-1': buildNewsDetail(),
    };
    await renderHome(buildFullHome(), { routes });

    fireEvent.press(await screen.findByLabelText(control));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('opens Browse from the prompt', async () => {
    await renderHome(buildHome());

    fireEvent.press(await screen.findByRole('button', { name: 'Browse' }));

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });
});

it('warns that scores may be late when the feed fails during a series', async () => {
  const match = buildMatch({ status: 'live' });
  const app = await renderApp('', { routes: { 'GET /home': buildHome({ liveMatches: [match] }) } });
  await screen.findByText('Live now');

  await app.sendEvent('match', { ...match, isScoreDelayed: true });

  expect(await screen.findByText(/^Scores may be late/)).toBeOnTheScreen();
});

it('names an international event once when it has all the next matches', async () => {
  const league = buildLeague({ code: 'WORLDS', kind: 'international' });
  await renderHome(buildHome({ nextMatches: buildMatches(3, { status: 'scheduled', league }) }));

  expect(await screen.findAllByText(/WORLDS/)).toHaveLength(1);
});
