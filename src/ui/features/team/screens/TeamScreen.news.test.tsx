import { screen } from '@testing-library/react-native';

import { buildNewsItem, buildTeamDetail } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const HIDDEN_HEADLINE = 'Headline hidden to avoid spoilers';
const announcement = buildNewsItem({ title: 'Sample Wolves promote Kestrel' });
const highlight = buildNewsItem({ id: 'news-2', category: 'highlight' });

async function renderNews(news, spoilers = { isEnabled: true }) {
  await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail({ news }) },
    preferences: { spoilers },
  });
  await screen.findByRole('heading', { name: 'Roster' });
}

beforeEach(() => jest.useFakeTimers());

const stories = [1, 2, 3, 4, 5, 6].map(number =>
  buildNewsItem({ id: `${number}`, title: `Story ${number}` }),
);

it('lists five stories', async () => {
  await renderNews(stories, { isEnabled: false });

  expect(screen.getAllByText(/^Story \d$/)).toHaveLength(5);
});

describe('with spoilers hidden', () => {
  it('fills the list with older stories', async () => {
    await renderNews([highlight, ...stories]);

    expect(screen.getAllByText(/^Story \d$/)).toHaveLength(5);
  });

  it('omits a revealed highlight too, which a hidden one could displace', async () => {
    await renderNews([highlight], { isEnabled: true, revealedKeys: [`news:${highlight.id}`] });

    expect(screen.queryByText(highlight.title)).not.toBeOnTheScreen();
  });

  it('omits a hidden story and keeps the others', async () => {
    await renderNews([highlight, announcement]);

    expect(screen.queryByText(HIDDEN_HEADLINE)).not.toBeOnTheScreen();
    expect(screen.getByText(announcement.title)).toBeOnTheScreen();
  });

  it('says that stories are left out even when there is none', async () => {
    await renderNews([]);

    expect(screen.getByText('Stories about results and highlights are left out.')).toBeOnTheScreen();
  });

  it('lists an omitted story on request, without its headline', async () => {
    await renderNews([highlight]);

    await pressControl('Show stories that are left out');

    expect(screen.getByText(HIDDEN_HEADLINE)).toBeOnTheScreen();
  });
});
