import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMatchDetail, buildTeamDetail } from '@testing/builders';
import { neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const REDEEM_ROUTE = 'POST /auth/magic/redeem';

const routes = {
  'GET /matches/match-1': buildMatchDetail({ status: 'live', twitchChannel: 'lec' }),
  'GET /teams/wolves': buildTeamDetail(),
  'GET /teams/tigers': buildTeamDetail({ id: 'tigers', name: 'Seoul Tigers' }),
  [REDEEM_ROUTE]: neverRespond,
};

/** Sends the event with which both systems pass a link to a running app. */
async function sendLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await advanceTime(0);
}

it('opens Home at a launch without a link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(null);

  await renderApp('news');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

it('opens a link while the app is running', async () => {
  await renderApp('', { routes });

  await sendLink('laneside://teams/wolves');

  expect(await screen.findByRole('heading', { name: 'Sample Wolves' })).toBeOnTheScreen();
});

it('opens a link to another record of the kind on screen', async () => {
  await renderApp('teams/wolves', { routes });

  await sendLink('laneside://teams/tigers');

  expect(await screen.findByRole('heading', { name: 'Seoul Tigers' })).toBeOnTheScreen();
});

it('leads back from a link to the screen that it covered', async () => {
  await renderApp('calendar', { routes });
  await sendLink('laneside://teams/wolves');

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
});

it('leads back from a link to a covered record of the same kind', async () => {
  await renderApp('teams/wolves', { routes });
  await sendLink('laneside://teams/tigers');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Sample Wolves' })).toBeOnTheScreen();
});

it('redeems a sign-in link while the app is running', async () => {
  const app = await renderApp('', { routes });

  await sendLink('laneside://auth/magic?token=link-token');

  expect(app.api.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { token: 'link-token' } }]);
});

it('redeems once a sign-in link that arrives both at launch and as an event', async () => {
  const app = await renderApp('auth/magic?token=link-token', { routes });

  await sendLink('laneside://auth/magic?token=link-token');

  expect(app.api.getRequests(REDEEM_ROUTE)).toHaveLength(1);
});

it('redeems a second sign-in link that arrives on the screen of the first', async () => {
  const app = await renderApp('auth/magic?token=first', { routes });

  await sendLink('laneside://auth/magic?token=second');

  expect(app.api.getRequests(REDEEM_ROUTE).map(request => request.body.token)).toEqual(['first', 'second']);
});

it('does not open the stream from a link while the app is running', async () => {
  await renderApp('matches/match-1', { routes });

  await sendLink('laneside://Stream?matchId=match-1');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
