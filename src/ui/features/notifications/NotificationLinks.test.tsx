import { act, screen } from '@testing-library/react-native';

import { buildMatchDetail, buildUser } from '@testing/builders';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { renderApp } from '@testing/renderApp';

const user = buildUser();

describe('a tap', () => {
  const routes = { 'GET /matches/match-1': buildMatchDetail() };

  it('opens the match', async () => {
    const { services } = await renderApp('', { user, routes });

    await act(async () => services.pushChannel.tapNotification('/matches/match-1'));

    expect(await screen.findByText('Lisbon Ravens')).toBeOnTheScreen();
  });

  it('opens the match from a cold start', async () => {
    const pushChannel = createFakePushChannel();
    pushChannel.onOpen = listener => {
      listener('/matches/match-1');
      return () => {};
    };

    await renderApp('', { user, routes, services: { pushChannel } });

    expect(await screen.findByText('Lisbon Ravens')).toBeOnTheScreen();
  });
});
