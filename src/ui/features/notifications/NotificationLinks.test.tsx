import { act, screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildMatchDetail, buildTeam } from '@testing/builders';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const user = buildUser();

describe('a tap', () => {
  const routes = { 'GET /matches/match-1': buildMatchDetail() };

  it('opens the match', async () => {
    const { services } = await renderApp('', { user, routes });

    await act(async () => services.pushChannel.tapNotification('/matches/match-1'));

    expect(await screen.findByText('Lisbon Ravens')).toBeOnTheScreen();
  });

  it('stacks on the open match', async () => {
    const otherMatch = buildMatchDetail({ id: 'match-2', teamB: buildTeam({ name: 'Seoul Tigers' }) });
    const { services } = await renderApp('matches/match-2', {
      user,
      routes: { ...routes, 'GET /matches/match-2': otherMatch },
    });
    await act(async () => services.pushChannel.tapNotification('/matches/match-1'));

    await pressControl('Back');

    expect(screen.getByText('Seoul Tigers')).toBeOnTheScreen();
  });

  it('does not stack the open match on itself', async () => {
    const { services } = await renderApp('matches/match-1', { user, routes });
    await act(async () => services.pushChannel.tapNotification('/matches/match-1'));

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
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
