import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildPage, buildTeamDetail } from '@testing/builders';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { advanceTime } from '@testing/launchElement';
import { buildScheduledAlert } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';

import { setFollowed } from '../sync/setFollowed';

const user = buildUser();

describe('the permission', () => {
  it('is not requested at launch', async () => {
    const pushChannel = createFakePushChannel('undetermined');

    await renderApp('', { user, services: { pushChannel } });
    await advanceTime(1_000);

    expect(pushChannel.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested at the first star', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    const routes = { 'GET /teams/wolves': buildTeamDetail() };
    await renderApp('teams/wolves', { user, routes, services: { pushChannel } });

    fireEvent.press(await screen.findByLabelText(/Sample Wolves.*favourites/));

    await waitFor(() => expect(pushChannel.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('is not requested when a bell is removed', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    const app = await renderDataHook(() => null, { user, services: { pushChannel } });

    await app.runAction(() => setFollowed(app.dataLayer, { kind: 'reminder', matchId: 'match-1' }, false));

    expect(pushChannel.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested for an account that has favourites, whose alerts are then scheduled', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    const account = { favourites: [buildFavourite()] };
    const routes = { 'GET /notifications/scheduled': buildPage([buildScheduledAlert()]) };

    await renderApp('', { user, account, routes, services: { pushChannel } });

    await waitFor(() => expect(pushChannel.scheduled.size).toBe(1));
  });
});
