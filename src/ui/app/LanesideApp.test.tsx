import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { buildHome, buildMatch, buildMatchDetail } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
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

it('opens a launch link that the system reports late', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 2_000, 'laneside://news')));
  await renderApp();

  await advanceTime(2_000);

  expect(screen.getByRole('tab', { name: 'News', selected: true })).toBeOnTheScreen();
});

it.each([
  ['light', 'light'],
  ['system', 'unspecified'],
])('sets the native appearance for the %s theme to %s', async (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await renderApp('', { preferences: { theme } });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('shows local times when Intl rejects the name of the time zone', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z') });
  const getDefaultTimeZone = jest.mocked(getTimeZone).getMockImplementation();
  jest.mocked(getTimeZone).mockImplementation(() => 'GMT+01:00');
  const home = buildHome({ nextMatches: [buildMatch({ startTime: '2027-01-23T16:00:00Z' })] });

  await renderApp('', { routes: { 'GET /home': home } });
  const startTime = await screen.findByText('17:00');
  jest.mocked(getTimeZone).mockImplementation(getDefaultTimeZone);

  expect(startTime).toBeOnTheScreen();
});

it('uses the chosen language', async () => {
  await renderApp('', { preferences: { language: 'es' } });

  expect(screen.getByRole('tab', { name: 'Calendario' })).toBeOnTheScreen();
});

it('recovers from a render error with Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const StreamView = jest.fn(() => {
    throw new Error('Render failed');
  });
  const match = buildMatchDetail({ status: 'live', twitchChannel: 'lec' });
  await renderApp('matches/match-1', {
    routes: { 'GET /matches/match-1': match },
    services: { StreamView },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Watch' }));
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
