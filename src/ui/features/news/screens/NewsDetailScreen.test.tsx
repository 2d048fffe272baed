import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildNewsDetail,
  buildPlayerDetail,
  buildPlayerWithTeam,
  buildTeam,
  buildTeamDetail,
} from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';

const player = buildPlayerWithTeam();
const item = buildNewsDetail({
  body: 'First paragraph.\n\nSecond paragraph.',
  sourceUrl: 'https://news.example/kestrel',
  teams: [buildTeam()],
  players: [player],
});

function renderItem(responder, options = {}) {
  const routes = {
    'GET /news/news-1': responder,
    'GET /teams/wolves': buildTeamDetail(),
    [`GET /players/${player.id}`]: buildPlayerDetail(),
  };
  return renderApp('news/news-1', { routes, ...options });
}

it('shows a skeleton while loading', async () => {
  await renderItem(neverRespond);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the body as paragraphs', async () => {
  await renderItem(item);

  expect(await screen.findByText('Second paragraph.')).toBeOnTheScreen();
});

it('shows the title of an item without a body, image or tags', async () => {
  await renderItem(buildNewsDetail({ body: '' }));

  expect(await screen.findByRole('heading', { name: item.title })).toBeOnTheScreen();
});

it.each([
  ['Sample Wolves', 'GET /teams/wolves'],
  [player.handle, `GET /players/${player.id}`],
])('opens the profile of the tag %s', async (name, route) => {
  const app = await renderItem(item);

  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);

  expect(app.api.getRequests(route)).toHaveLength(1);
});

it('shares the source link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderItem(item);

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({ message: 'https://news.example/kestrel' });
});

it('reports a failed request', async () => {
  await renderItem(buildFailure());

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});

it('keeps the item under the banner when the connection drops', async () => {
  const app = await renderItem(item);
  await screen.findByText('First paragraph.');

  await app.setOnline(false);

  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
  expect(screen.getByText('First paragraph.')).toBeOnTheScreen();
});

describe('with spoilers hidden', () => {
  const preferences = { spoilers: { isEnabled: true } };

  it('shows no title, body or tag of a result', async () => {
    await renderItem({ ...item, category: 'result' }, { preferences });
    await screen.findByText('This story gives a result away');

    expect(getScreenContent()).not.toMatch(/Wolves|Kestrel|paragraph/);
  });

  it('has no Share button for a result', async () => {
    await renderItem({ ...item, category: 'result' }, { preferences });
    await screen.findByText('This story gives a result away');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('reveals a result on request', async () => {
    await renderItem({ ...item, category: 'result' }, { preferences });

    fireEvent.press(await screen.findByRole('button', { name: 'Show the story' }));

    expect(screen.getByText('First paragraph.')).toBeOnTheScreen();
  });
});
