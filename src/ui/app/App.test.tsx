import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatchDetail } from '@testing/builders';
import { renderApp } from '@testing/renderApp';

it('opens a tab from the tab bar', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'News' }));

  expect(await screen.findByRole('heading', { name: 'No news yet' })).toBeOnTheScreen();
});

it('leads back to the tabs from a deep link', async () => {
  await renderApp('search');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

it.each(['no/such/page', 'news/unknown'])('explains that the link %s leads nowhere', async path => {
  await renderApp(path);

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('speaks the chosen language', async () => {
  await renderApp('', { preferences: { language: 'es' } });

  expect(screen.getByRole('tab', { name: 'Calendario' })).toBeOnTheScreen();
});

it('recovers from a render error with Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const StreamView = jest.fn(() => {
    throw new Error('Render failed');
  });
  const match = buildMatchDetail({ status: 'live', twitchChannel: 'lec' });
  await renderApp('matches/match-1/stream', {
    routes: { 'GET /matches/match-1': match },
    services: { StreamView },
  });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
