import type { ChannelToken } from '@platform/pushChannel';

import type { DataLayer } from '../dataContext';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { deviceRegistered, selectSession } from '../store/session';
import { startRetryLoop } from '../sync/retryLoop';

/** Registers this device once for the current session, and again when its channel token changes. */
export function startDeviceRegistration({ store, services, getApi }: DataLayer): StopFunction {
  const { pushChannel } = services;
  let latestToken: ChannelToken | undefined;

  const { requestAttempt, stop } = startRetryLoop(async () => {
    const channelToken = latestToken ?? (await pushChannel.register());
    const session = selectSession(store.getState());
    if (session && session.channelId !== channelToken.channelId) {
      await getApi(session.token).PUT('/devices', { body: channelToken });
      store.dispatch(deviceRegistered({ token: session.token, channelId: channelToken.channelId }));
    }
    return true;
  });

  function handleToken(token: ChannelToken): void {
    // The first token is the one that `register` returns to the attempt in progress.
    if (latestToken) requestAttempt();
    latestToken = token;
  }

  return combineStopFunctions(stop, pushChannel.onToken(handleToken));
}
