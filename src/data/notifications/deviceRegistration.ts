import type { ChannelToken } from '@platform/pushChannel';

import type { DataLayer, Viewer } from '../dataContext';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { startRetryLoop } from '../sync/retryLoop';

/** Registers this device for the viewer's session, and again when its channel token changes. */
export function startDeviceRegistration({ services }: DataLayer, { api }: Viewer): StopFunction {
  const { pushChannel } = services;
  let latestToken: ChannelToken | undefined;
  let registeredChannelId: string | undefined;

  const { requestAttempt, stop } = startRetryLoop(async () => {
    const token = latestToken ?? (await pushChannel.register());
    if (token.channelId !== registeredChannelId) await api.PUT('/devices', { body: token });
    registeredChannelId = token.channelId;
    return true;
  });

  function handleToken(token: ChannelToken): void {
    // The first token is the one that `register` returns to the attempt in progress.
    if (latestToken) requestAttempt();
    latestToken = token;
  }

  return combineStopFunctions(stop, pushChannel.onToken(handleToken));
}
