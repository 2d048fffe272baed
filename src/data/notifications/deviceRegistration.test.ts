import { waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { FAKE_CHANNEL_TOKEN } from '@testing/fakePushChannel';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';

import { sessionStarted } from '../store/session';

const user = buildUser();

it('registers again for the next session', async () => {
  const app = await renderDataHook(() => null, { user });

  await app.runAction(() => app.dataLayer.store.dispatch(sessionStarted({ token: 'next-token', user })));

  expect(app.api.getRequests('PUT /devices').at(-1).token).toBe('next-token');
});

it('registers the device of a signed-in user', async () => {
  const { api } = await renderApp('', { user });

  await waitFor(() => expect(api.getRequests('PUT /devices')[0]?.body).toEqual(FAKE_CHANNEL_TOKEN));
});

it('registers again after a failure', async () => {
  const { api } = await renderApp('', { user, routes: { 'PUT /devices': buildFailure() } });
  api.resetRoute('PUT /devices');

  await advanceTime(60_000);

  expect(api.getRequests('PUT /devices').map(request => request.status)).toEqual([503, 204]);
});

it('registers once the device is online', async () => {
  const app = await renderApp('', { user, isOnline: false });

  await app.setOnline(true);

  await waitFor(() => expect(app.api.getRequests('PUT /devices')).toHaveLength(1));
});
