import { fireEvent, screen } from '@testing-library/react-native';

import { buildNewsDetail, buildNewsItem, buildPage } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';

const rosterItem = buildNewsItem();
const resultItem = buildNewsItem({
  id: 'news-2',
  category: 'result',
  title: 'Wolves win the final',
  imageUrl: '/media/wolves',
});
const routes = { 'GET /news': buildPage([rosterItem, resultItem]) };

it('shows a skeleton while loading', async () => {
  await renderApp('news', { routes: { 'GET /news': neverRespond } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('lists each item with its category and age', async () => {
  await renderApp('news', { routes });

  expect(
    await screen.findByRole('button', { name: 'Wolves win the final, Result, 2 h ago' }),
  ).toBeOnTheScreen();
});

it('opens an item', async () => {
  await renderApp('news', { routes: { ...routes, 'GET /news/news-1': buildNewsDetail() } });

  fireEvent.press(await screen.findByRole('button', { name: /promote Kestrel/ }));

  expect(await screen.findByText(rosterItem.body)).toBeOnTheScreen();
});

it('requests the chosen category', async () => {
  await renderApp('news', {
    routes: { 'GET /news': ({ query }) => buildPage(query.category === 'result' ? [resultItem] : []) },
  });

  fireEvent.press(screen.getByRole('radio', { name: 'Results' }));

  expect(await screen.findByText(resultItem.title)).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const oldItem = buildNewsItem({ id: 'news-3', title: 'Season preview' });
  const listNews = ({ query }) =>
    query.cursor ? buildPage([oldItem]) : buildPage([rosterItem, resultItem], 'next');
  await renderApp('news', { routes: { 'GET /news': listNews } });

  fireEvent(await screen.findByText(resultItem.title), 'endReached');

  expect(await screen.findByText('Season preview')).toBeOnTheScreen();
});

it('offers all news from an empty category', async () => {
  await renderApp('news', {
    routes: { 'GET /news': ({ query }) => buildPage(query.category ? [] : [rosterItem]) },
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Highlights' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Show all news' }));

  expect(await screen.findByText(rosterItem.title)).toBeOnTheScreen();
});

it('loads on Retry after an error', async () => {
  const app = await renderApp('news', { routes: { 'GET /news': buildFailure() } });
  await screen.findByText("Couldn't load");
  app.api.setRoute('GET /news', buildPage([rosterItem]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(rosterItem.title)).toBeOnTheScreen();
});

it('shows cached news under the banner after an offline restart', async () => {
  const app = await renderApp('news', { routes });
  await screen.findByText(rosterItem.title);

  await renderApp('news', { ...(await app.kill()), isOnline: false });

  expect(await screen.findByText(rosterItem.title)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it('renders opposite results identically while spoilers are hidden', async () => {
  async function renderResult(overrides) {
    const app = await renderApp('news', {
      routes: { 'GET /news': buildPage([{ ...resultItem, ...overrides }]) },
      preferences: { spoilers: { isEnabled: true } },
    });
    await screen.findByText('Headline hidden to avoid spoilers');
    const content = getScreenContent();
    await app.kill();
    return content;
  }

  expect(await renderResult({ title: 'Ravens win the final', imageUrl: '/media/ravens' })).toEqual(
    await renderResult({}),
  );
});
