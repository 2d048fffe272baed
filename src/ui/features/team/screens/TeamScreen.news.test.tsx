import { screen } from '@testing-library/react-native';

import { buildNewsItem, buildTeamDetail } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const HIDDEN_HEADLINE = 'Headline hidden to avoid spoilers';
const announcement = buildNewsItem({ title: 'Sample Wolves promote Kestrel' });
const highlight = buildNewsItem({ id: 'news-2', category: 'highlight' });

async function renderNews(news) {
  await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail({ news }) },
    preferences: { spoilers: { isEnabled: true } },
  });
  await screen.findByRole('heading', { name: 'Roster' });
}

beforeEach(() => jest.useFakeTimers());

describe('with spoilers hidden', () => {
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
