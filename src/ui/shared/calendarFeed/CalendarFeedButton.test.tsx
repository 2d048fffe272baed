import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { buildTeamDetail } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const routes = { 'GET /teams/wolves': buildTeamDetail(), 'GET /leagues/lec': buildLeagueDetail() };

const SUBSCRIBE_LABEL = Platform.select({ ios: 'Subscribe', android: 'Open in another app' });
const LEADING_LABEL = Platform.select({ ios: 'Subscribe', android: 'Share link' });

async function openSheet(path, preferences = {}) {
  const app = await renderApp(path, { routes, preferences });
  fireEvent.press(await screen.findByRole('button', { name: 'Add to your calendar' }));
  return app;
}

it(`leads with ${LEADING_LABEL}`, async () => {
  await openSheet('teams/wolves');

  const [firstAction] = await screen.findAllByRole('button', { name: /Subscribe|Share link|another app/ });

  expect(firstAction).toHaveAccessibleName(LEADING_LABEL);
});

it.each(['teams/wolves', 'leagues/lec'])('subscribes to the feed of %s through webcal', async path => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const app = await openSheet(path);

  fireEvent.press(await screen.findByRole('button', { name: SUBSCRIBE_LABEL }));
  await advanceTime(0);

  const { host } = new URL(app.services.apiBaseUrl);
  expect(Linking.openURL).toHaveBeenLastCalledWith(`webcal://${host}/calendars/${path}.ics`);
});

it('says what to do when no app handles webcal', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  await openSheet('teams/wolves');

  fireEvent.press(await screen.findByRole('button', { name: SUBSCRIBE_LABEL }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Share the link/);
});

it('shares the link to the feed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await openSheet('teams/wolves');

  fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));

  expect(share).toHaveBeenCalledWith({ message: `${app.services.apiBaseUrl}/calendars/teams/wolves.ics` });
});

describe('with spoilers hidden', () => {
  const preferences = { spoilers: { isEnabled: true } };

  it.each(['teams/wolves', 'leagues/lec'])('offers the spoiler-free feed of %s', async path => {
    const app = await openSheet(path, preferences);

    const url = `${app.services.apiBaseUrl}/calendars/${path}.ics?hideSpoilers=true`;
    expect(await screen.findByText(url)).toBeOnTheScreen();
  });

  it('offers the full feed once its switch is off', async () => {
    const app = await openSheet('teams/wolves', preferences);

    fireEvent.press(await screen.findByRole('switch', { name: 'Hide spoilers' }));

    expect(screen.getByText(`${app.services.apiBaseUrl}/calendars/teams/wolves.ics`)).toBeOnTheScreen();
  });
});
